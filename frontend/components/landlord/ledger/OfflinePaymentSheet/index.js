import { paymentInput } from '@gablebook/rules/inputs/ledger.js';
import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import {
  getDefaultPaymentCents,
  getPayableCharges,
} from '@/components/common/ledger/charge-amounts';
import { DateField, MoneyField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Grid } from '@/components/ui';
import { getPresetDate } from '@/hooks/form/preset-date';
import { useInputForm } from '@/hooks/useInputForm';
import { createPayment } from '@/store/endpoints/payments';
import ChargeIdsField, { filterChargeIds } from './ChargeIdsField';
import NextRentField from './NextRentField';

/** Records a check, cash or transfer. `lease` needs only `id` and `tenantNames`. */
export default function OfflinePaymentSheet({ lease, ledger, onClose }) {
  const { t } = useTranslation('ledger');
  const charges = getPayableCharges(ledger.charges);
  const { nextRent, today } = ledger;
  const currentRent = ledger.charges.findLast(
    ({ periodStart, dueOn }) => periodStart && dueOn <= today,
  );
  const isPrepayment = Boolean(nextRent) && ledger.payableCents < MIN_PAYMENT_CENTS;
  const getDefaultCents = (withNextRent) =>
    getDefaultPaymentCents(charges, today) + (withNextRent ? nextRent.amountCents : 0);
  const form = useInputForm({
    schema: paymentInput,
    defaultValues: {
      leaseId: lease.id,
      method: 'offline',
      amountCents: getDefaultCents(isPrepayment),
      paidOn: getPresetDate(ledger),
      withNextRent: isPrepayment,
      chargeIds: null,
      note: '',
    },
    // A draft's amount and date must not carry over to the next period's rent.
    draftKey: `offline-payment:${currentRent?.id ?? lease.id}`,
    toInput: (values) => ({ ...values, chargeIds: filterChargeIds(values.chargeIds, charges) }),
    onSubmit: (input, mutate) => mutate(createPayment, input).then(onClose),
  });

  function presetAmount(withNextRent) {
    if (!form.getFieldState('amountCents').isTouched)
      form.setValue('amountCents', getDefaultCents(withNextRent));
    form.clearErrors('amountCents');
  }

  return (
    <FormSheet
      form={form}
      icon="cash-outline"
      title={t('offlinePayment.title')}
      subtitle={lease.tenantNames}
      submitLabel={t('offlinePayment.submit')}
      onClose={onClose}
    >
      <Grid minWidth={160}>
        <MoneyField name="amountCents" label={t('amount')} selectTextOnFocus />
        <DateField name="paidOn" label={t('offlinePayment.paidOn')} />
      </Grid>
      <TextField name="note" label={t('offlinePayment.note')} hint={t('offlinePayment.noteHint')} />
      {nextRent && (
        <NextRentField
          name="withNextRent"
          nextRent={nextRent}
          today={today}
          onValueChange={presetAmount}
        />
      )}
      {charges.length > 1 && <ChargeIdsField name="chargeIds" charges={charges} today={today} />}
    </FormSheet>
  );
}
