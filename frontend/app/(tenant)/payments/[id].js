import { formatDate } from '@gablebook/rules/date-text.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PAYMENT_STATUS_STYLES } from '@/components/common/ledger/payment-status';
import { getPaymentMethodText } from '@/components/common/ledger/payment-text';
import { Button, Card, EmptyState, KeyValue, Screen } from '@/components/ui';
import { usePolledQuery } from '@/hooks/useScreenQuery';
import { goBack } from '@/services/navigation';
import { getPayment } from '@/store/endpoints/payments';

export default function PaymentResultScreen() {
  const { t } = useTranslation('payments');
  const { id } = useLocalSearchParams();
  const query = usePolledQuery(getPayment, { id }, ({ status }) => status === 'pending');
  return (
    <Screen
      narrow
      back="/portal"
      title={t('ledger:payment')}
      query={query}
      footer={
        <Button
          variant={query.data?.status === 'failed' ? 'secondary' : 'primary'}
          label={t('done')}
          onPress={() => goBack('/portal')}
        />
      }
    >
      {({ status, leaseId, amountCents, paidOn, method, methodLabel }) => (
        <>
          <EmptyState
            {...PAYMENT_STATUS_STYLES[status]}
            title={t(`result.${status}.title`)}
            text={t(`result.${status}.text`)}
            action={
              status === 'failed' && {
                label: t('tryAgain'),
                href: `/pay/${leaseId}`,
                navigate: router.replace,
              }
            }
          />
          <Card>
            <KeyValue label={t('amount')} cents={amountCents} />
            <KeyValue
              label={t('result.method')}
              value={getPaymentMethodText({ method, methodLabel })}
            />
            <KeyValue label={t('date')} value={formatDate(paidOn)} />
          </Card>
        </>
      )}
    </Screen>
  );
}
