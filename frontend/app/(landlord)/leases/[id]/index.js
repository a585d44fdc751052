import { moneyTerms } from '@gablebook/rules/lease-terms.js';
import { placeName } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import KeyTermsCard from '@/components/common/documents/KeyTermsCard';
import LeaseDocuments from '@/components/common/documents/LeaseDocuments';
import DraftActions from '@/components/landlord/leases/DraftActions';
import LeaseOverview from '@/components/landlord/leases/LeaseOverview';
import LeaseTenants from '@/components/landlord/leases/LeaseTenants';
import { Grid, Screen, Section, Stack } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getLease } from '@/store/endpoints/leases';

export default function LeaseScreen() {
  const { t } = useTranslation('leases');
  const { id } = useLocalSearchParams();
  const query = useScreenQuery(getLease, { id });
  return (
    <Screen
      back="/leases"
      title={t('lease')}
      subtitle={query.data && placeName(query.data)}
      query={query}
    >
      {(lease) => (
        <Grid minWidth={400} gap="md">
          <Stack gap="md">
            <LeaseOverview lease={lease} />
            <Section title={t('terms')}>
              <KeyTermsCard terms={moneyTerms(lease)} />
            </Section>
          </Stack>
          <Stack gap="md">
            <LeaseTenants lease={lease} />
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
