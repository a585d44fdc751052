import { placeName } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LedgerView from '@/components/common/ledger/LedgerView';
import { Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { joinParts } from '@/services/formatting';
import { getLease } from '@/store/endpoints/leases';

export default function LedgerScreen() {
  const { t } = useTranslation('ledger');
  const { id } = useLocalSearchParams();
  const query = useScreenQuery(getLease, { id });
  const subtitle = query.data && joinParts(placeName(query.data), query.data.tenantNames);
  return (
    <Screen back="/" title={t('title')} subtitle={subtitle} query={query}>
      {(lease) => <LedgerView lease={lease} />}
    </Screen>
  );
}
