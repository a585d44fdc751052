import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/modals';
import { Row } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { joinParts } from '@/services/formatting';
import InviteSheet from '../../leases/InviteSheet';

const listUnjoinedTenants = (lease) => lease.tenants.filter(({ userId }) => !userId);

/** Invites a tenant of a sent or active lease. If there is none, it links to the step before that. */
export default function InviteTenantRow({ unit, leases }) {
  const { t } = useTranslation('units');
  const sheet = useSheet();
  const openLeases = leases.filter(({ status }) => ['sent', 'active'].includes(status)).reverse();
  const lease = openLeases.find((openLease) => listUnjoinedTenants(openLease).length > 0);
  const draft = leases.find(({ status }) => status === 'draft');
  const openInvite = (tenant) => sheet.open(InviteSheet, { lease, tenant });

  function chooseTenant() {
    const tenants = listUnjoinedTenants(lease);
    if (tenants.length === 1) return openInvite(tenants[0]);
    const items = tenants.map((tenant) => ({
      icon: 'person-outline',
      tone: 'info',
      title: tenant.name,
      detail: joinParts(tenant.email, tenant.invite && t(`leases:invite.${tenant.invite}`)),
      onPress: () => openInvite(tenant),
    }));
    return sheet.open(MenuSheet, { title: t('invite.title'), items });
  }

  function getRowProps() {
    if (lease) return { detail: t('invite.detail'), onPress: chooseTenant };
    if (draft) return { detail: t('invite.finishDraft'), href: `/leases/${draft.id}` };
    if (openLeases.length > 0)
      return { detail: t('invite.allJoined'), href: `/leases/${openLeases[0].id}` };
    return { detail: t('invite.startLease'), href: `/leases/new?unitId=${unit.id}` };
  }

  return (
    <>
      <Row icon="person-add-outline" tone="info" title={t('invite.title')} {...getRowProps()} />
      {sheet.element}
    </>
  );
}
