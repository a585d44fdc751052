import { moneyTerms } from '@gablebook/rules/lease-terms.js';
import { placeName } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import KeyTermsCard from '@/components/common/documents/KeyTermsCard';
import LeaseDocuments from '@/components/common/documents/LeaseDocuments';
import DraftActions from '@/components/landlord/leases/DraftActions';
import LeaseOverview from '@/components/landlord/leases/LeaseOverview';
import LeaseTenants from '@/components/landlord/leases/LeaseTenants';
import TenancyActions from '@/components/landlord/leases/TenancyActions';
import { useLeaseDetails } from '@/components/landlord/leases/useLeaseDetails';
import { Grid, Screen, Section, Stack } from '@/components/ui';

export default function LeaseScreen() {
  const { t } = useTranslation('leases');
  const { id } = useLocalSearchParams();
  const { query, lease, ledger, renewal } = useLeaseDetails(id);
  return (
    <Screen back="/leases" title={t('lease')} subtitle={lease && placeName(lease)} query={query}>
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
            <Section title={t('terms')}>
              <KeyTermsCard terms={moneyTerms(lease)} />
            </Section>
            {lease.status === 'draft' ? (
              <DraftActions lease={lease} />
            ) : (
              <LeaseDocuments lease={lease} />
            )}
          </Stack>
        </Grid>
      )}
    </Screen>
  );
}
