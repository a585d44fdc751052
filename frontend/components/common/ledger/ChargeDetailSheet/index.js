import { useTranslation } from 'react-i18next';
import { getChargeActions } from '@/components/landlord/ledger/charge-actions';
import { Banner, Card, KeyValue, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import {
  formatDateRange,
  formatShortDate,
  formatTimestamp,
  joinParts,
} from '@/services/formatting';
import { getUnpaidCents, hasPayments, listAllocatedItems } from '../charge-amounts';
import { getChargeTitle } from '../charge-text';
import DetailSheet from '../DetailSheet';

/** A charge with the payments and credits on it, and for a landlord its corrections. */
export default function ChargeDetailSheet({ charge, ledger, openSheet, onClose }) {
  const { t } = useTranslation('ledger');
  const isLandlord = useUser().role === 'landlord';
  const { today } = ledger;
  const lateRent = ledger.charges.find(({ id }) => id === charge.rentChargeId);
  const isOnCharge = ({ chargeId }) => chargeId === charge.id;
  const payments = listAllocatedItems(
    ledger.payments.filter(({ endedOn }) => !endedOn),
    ledger.allocations.filter(isOnCharge),
    'paymentId',
  );
  const actions = [
    charge.workOrderId && {
      icon: 'construct-outline',
      tone: 'warning',
      title: t('openWorkOrder'),
      href: `/work-orders/${charge.workOrderId}`,
    },
    ...(isLandlord ? getChargeActions(charge, today, openSheet) : []),
  ];
  return (
    <DetailSheet
      icon="receipt-outline"
      tone="neutral"
      title={getChargeTitle(charge, today)}
      subtitle={joinParts(
        t('dueOn', { date: formatShortDate(charge.dueOn, today) }),
        charge.periodStart &&
          t('chargeFor', {
            subject: formatDateRange({ from: charge.periodStart, to: charge.periodEnd }),
          }),
        lateRent && t('chargeFor', { subject: getChargeTitle(lateRent, today) }),
      )}
      actions={actions}
      onClose={onClose}
    >
      {charge.status === 'void' && (
        <Banner
          text={joinParts(t(`voidReasons.${charge.voidReason}`), formatTimestamp(charge.voidedAt))}
        />
      )}
      <Card>
        <KeyValue label={t('charged')} cents={charge.amountCents} />
        {payments.map(({ id, status, paidOn, allocatedCents }) => (
          <KeyValue
            key={id}
            label={t(`allocations.${status}`, { date: formatShortDate(paidOn, today) })}
            cents={-allocatedCents}
            tone={status === 'pending' ? 'info' : undefined}
          />
        ))}
        {ledger.credits.filter(isOnCharge).map(({ id, creditedOn, note, amountCents }) => (
          <KeyValue
            key={id}
            label={t('allocations.credit', { date: formatShortDate(creditedOn, today), note })}
            cents={-amountCents}
          />
        ))}
        <KeyValue
          label={t('unpaid')}
          cents={charge.status === 'open' ? getUnpaidCents(charge) : 0}
        />
      </Card>
      {isLandlord && hasPayments(charge) && (
        <Text variant="caption">{t('voidCharge.hasPayments')}</Text>
      )}
    </DetailSheet>
  );
}
