import { paymentInput } from '@gablebook/rules/inputs/ledger.js';
import { useTranslation } from 'react-i18next';
import {
  getDefaultPaymentCents,
  getPayableCharges,
} from '@/components/common/ledger/charge-amounts';
import { DateField, MoneyField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Grid } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { createPayment } from '@/store/endpoints/payments';
import ChargeIdsField from './ChargeIdsField';

/** Records a check, cash or transfer. `lease` needs only `id` and `tenantNames`. */
export default function OfflinePaymentSheet({ lease, ledger, onClose }) {
  const { t } = useTranslation('ledger');
  const charges = getPayableCharges(ledger.charges);
  const form = useInputForm({
    schema: paymentInput,
    defaultValues: {
      leaseId: lease.id,
      method: 'offline',
      amountCents: getDefaultPaymentCents(charges, ledger.today),
      paidOn: ledger.today,
      chargeIds: null,
      note: '',
    },
    draftKey: `offline-payment:${lease.id}`,
    onSubmit: (input, mutate) => mutate(createPayment, input).then(onClose),
  });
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
      {charges.length > 1 && (
        <ChargeIdsField name="chargeIds" charges={charges} today={ledger.today} />
      )}
    </FormSheet>
  );
}
