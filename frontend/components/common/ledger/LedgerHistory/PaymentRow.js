import { useTranslation } from 'react-i18next';
import { Amount, Pill, Row } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';
import { PAYMENT_STATUS_STYLES } from '../payment-status';

export default function PaymentRow({ payment, today }) {
  const { t } = useTranslation('ledger');
  const { icon, tone } = PAYMENT_STATUS_STYLES[payment.status];
  const detail = joinParts(
    formatShortDate(payment.paidOn, today),
    payment.methodLabel ?? t(`methods.${payment.method}`),
    payment.note,
  );
  return (
    <Row icon={icon} tone={tone} title={t('payment')} detail={detail} lines={2}>
      <Amount
        cents={-payment.amountCents}
        struck={['failed', 'refunded'].includes(payment.status)}
      />
      <Pill tone={tone} label={t(`paymentStatus.${payment.status}`)} />
    </Row>
  );
}
