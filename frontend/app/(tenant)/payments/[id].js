import { formatDate } from '@gablebook/rules/date-text.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PAYMENT_STATUS_STYLES } from '@/components/common/ledger/payment-status';
import { Button, Card, EmptyState, KeyValue, Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { goBack } from '@/services/navigation';
import { getPayment } from '@/store/endpoints/payments';

const POLLING_INTERVAL_MS = 2000;

export default function PaymentResultScreen() {
  const { t } = useTranslation('payments');
  const { id } = useLocalSearchParams();
  const isPending = getPayment.useQueryState({ id }).data?.status === 'pending';
  const query = useScreenQuery(
    getPayment,
    { id },
    { pollingInterval: isPending ? POLLING_INTERVAL_MS : 0 },
  );
  return (
    <Screen
      narrow
      back="/portal"
      title={t('ledger:payment')}
      query={query}
      footer={<Button label={t('done')} onPress={() => goBack('/portal')} />}
    >
      {({ status, amountCents, paidOn, method, methodLabel }) => (
        <>
          <EmptyState
            {...PAYMENT_STATUS_STYLES[status]}
            title={t(`result.${status}.title`)}
            text={t(`result.${status}.text`)}
          />
          <Card>
            <KeyValue label={t('amount')} cents={amountCents} />
            <KeyValue
              label={t('result.method')}
              value={methodLabel ?? t(`ledger:methods.${method}`)}
            />
            <KeyValue label={t('date')} value={formatDate(paidOn)} />
          </Card>
        </>
      )}
    </Screen>
  );
}
