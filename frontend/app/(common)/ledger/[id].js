import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LedgerView from '@/components/common/ledger/LedgerView';
import { Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { joinParts } from '@/services/formatting';
import { getLease } from '@/store/endpoints/leases';

export default function LedgerScreen() {
  const { t } = useTranslation('ledger');
  const { id } = useLocalSearchParams();
  const query = useScreenQuery(getLease, { id });
  const subtitle = query.data && joinParts(formatClampedPlace(query.data), query.data.tenantNames);
  const leaseAction = useUser().role === 'landlord' && {
    icon: 'document-text-outline',
    label: t('leases:lease'),
    href: `/leases/${id}`,
  };
  return (
    <Screen back="/" title={t('title')} subtitle={subtitle} actions={[leaseAction]} query={query}>
      {(lease) => <LedgerView lease={lease} />}
    </Screen>
  );
}
