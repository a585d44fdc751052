import { plusDays } from '@gablebook/rules/calendar.js';
import { chargeInput } from '@gablebook/rules/inputs/ledger.js';
import { CHARGE_KINDS, CHARGE_NOTICE_DAYS } from '@gablebook/rules/ledger/charge.js';
import { useTranslation } from 'react-i18next';
import { DateField, MoneyField, SelectField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Grid } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { createCharge } from '@/store/endpoints/ledger';

export default function ChargeSheet({ lease, defaultDueOn, onSaved, onClose }) {
  const { t } = useTranslation('ledger');
  const form = useInputForm({
    schema: chargeInput,
    defaultValues: {
      leaseId: lease.id,
      kind: 'other',
      amountCents: null,
      dueOn: defaultDueOn ?? plusDays(lease.today, CHARGE_NOTICE_DAYS),
      note: '',
    },
    draftKey: `charge:${lease.id}`,
    async onSubmit(input, mutate) {
      await mutate(createCharge, input);
      onClose();
      onSaved?.();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="receipt-outline"
      title={t('charge.title')}
      subtitle={lease.tenantNames}
      submitLabel={t('charge.submit')}
      onClose={onClose}
    >
      <SelectField
        name="kind"
        label={t('charge.kind')}
        options={CHARGE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <Grid minWidth={160}>
        <MoneyField name="amountCents" label={t('amount')} />
        <DateField name="dueOn" label={t('charge.dueOn')} />
      </Grid>
      <TextField name="note" label={t('charge.note')} hint={t('charge.noteHint')} />
    </FormSheet>
  );
}
