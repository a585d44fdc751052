import { useTranslation } from 'react-i18next';
import { Pill, Row, RowGroup, Section, Text } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import InviteSheet from '../InviteSheet';

const INVITE_TONES = { sent: 'info', expired: 'danger', accepted: 'good' };

/** The lease's tenants. Pressing one who has not joined opens their invite. */
export default function LeaseTenants({ lease }) {
  const { t } = useTranslation('leases');
  const sheet = useSheet();

  function renderTenant(tenant) {
    const { id, name, email, invite, userId } = tenant;
    const canInvite = lease.status !== 'draft' && !userId;
    return (
      <Row
        key={id}
        icon="person-outline"
        tone="info"
        title={name}
        detail={email ?? t('noEmail')}
        onPress={canInvite ? () => sheet.open(InviteSheet, { lease, tenant }) : undefined}
      >
        {invite && <Pill tone={INVITE_TONES[invite]} label={t(`invite.${invite}`)} />}
        {canInvite && (
          <Text variant="tag" tone="good">
            {t(invite ? 'tenancy:invite.resend' : 'tenancy:invite.send')}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <Section title={t('tenants', { count: lease.tenants.length })}>
      <RowGroup>{lease.tenants.map(renderTenant)}</RowGroup>
      {sheet.element}
    </Section>
  );
}
