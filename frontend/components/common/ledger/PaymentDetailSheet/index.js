import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { getPaymentActions } from '@/components/landlord/ledger/payment-actions';
import { Card, KeyValue, Section } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { listAllocatedItems } from '../charge-amounts';
import { getChargeTitle } from '../charge-text';
import DetailSheet from '../DetailSheet';
import { PAYMENT_STATUS_STYLES } from '../payment-status';
import { getPaymentEndKey, getPaymentMethodText } from '../payment-text';

/** A payment with the charges that it went to, and for a landlord its corrections. */
export default function PaymentDetailSheet({ payment, ledger, openSheet, onClose }) {
  const { t } = useTranslation('ledger');
  const isLandlord = useUser().role === 'landlord';
  const { status, paidOn, recordedOn, endedOn, note, fromDeposit } = payment;
  const charges = listAllocatedItems(
    ledger.charges,
    ledger.allocations.filter(({ paymentId }) => paymentId === payment.id),
    'chargeId',
  );
  const statusText = endedOn
    ? t(`paymentEnds.${getPaymentEndKey(payment)}`, { date: formatDate(endedOn) })
    : t(`paymentStatus.${status}`);
  return (
    <DetailSheet
      {...PAYMENT_STATUS_STYLES[status]}
      title={t('paymentWithAmount', { amount: formatMoney(payment.amountCents) })}
      subtitle={fromDeposit ? null : getPaymentMethodText(payment)}
      actions={isLandlord ? getPaymentActions(payment, openSheet) : []}
      onClose={onClose}
    >
      <Card>
        <KeyValue label={t('date')} value={formatDate(paidOn)} />
        {recordedOn !== paidOn && (
          <KeyValue label={t('enteredOn')} value={formatDate(recordedOn)} />
        )}
        <KeyValue label={t('status')} value={statusText} />
        {Boolean(note) && <KeyValue label={t('offlinePayment.note')} value={note} />}
      </Card>
      <Section title={t(endedOn ? 'wasAppliedTo' : 'appliedTo')}>
        <Card>
          {charges.map((charge) => (
            <KeyValue
              key={charge.id}
              label={getChargeTitle(charge, ledger.today)}
              cents={charge.allocatedCents}
            />
          ))}
        </Card>
      </Section>
    </DetailSheet>
  );
}
