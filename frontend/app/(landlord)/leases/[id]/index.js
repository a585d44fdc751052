import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LeaseDocuments from '@/components/common/documents/LeaseDocuments';
import DraftActions from '@/components/landlord/leases/DraftActions';
import LeaseOverview from '@/components/landlord/leases/LeaseOverview';
import LeaseTenants from '@/components/landlord/leases/LeaseTenants';
import LeaseTerms from '@/components/landlord/leases/LeaseTerms';
import TenancyActions from '@/components/landlord/leases/TenancyActions';
import { useLeaseDetails } from '@/components/landlord/leases/useLeaseDetails';
import { ConfirmSheet } from '@/components/modals';
import { Grid, Screen, Stack } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { goBack } from '@/services/navigation';
import { deleteLease } from '@/store/endpoints/leases';

export default function LeaseScreen() {
  const { t } = useTranslation('leases');
  const { id } = useLocalSearchParams();
  const { query, lease, ledger, renewal } = useLeaseDetails(id);
  const sheet = useSheet();
  const isDraft = lease?.status === 'draft';

  const confirmDeletion = () =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('confirmDelete.title'),
      text: t('confirmDelete.text'),
      confirmLabel: t('delete'),
      onConfirm: (mutate) => mutate(deleteLease, { id }).then(() => goBack('/leases')),
    });
  const draftActions = [
    { icon: 'trash-outline', iconOnly: true, label: t('delete'), onPress: confirmDeletion },
    { icon: 'create-outline', label: t('edit'), href: `/leases/${id}/edit` },
  ];

  return (
    <>
      <Screen
        back="/leases"
        title={t('lease')}
        subtitle={lease && formatClampedPlace(lease)}
        actions={isDraft ? draftActions : []}
        footer={isDraft && <DraftActions lease={lease} openSheet={sheet.open} />}
        query={query}
      >
        {() => (
          <Grid minWidth={400} gap="md">
            <Stack gap="md">
              <LeaseOverview lease={lease} />
              {Boolean(lease.activatedOn) && (
                <TenancyActions lease={lease} ledger={ledger} renewal={renewal} />
              )}
              <LeaseTenants lease={lease} />
            </Stack>
            <Stack gap="md">
              <LeaseTerms lease={lease} ledger={ledger} />
              {!isDraft && <LeaseDocuments lease={lease} />}
            </Stack>
          </Grid>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}
