import { creditInput } from '@gablebook/rules/inputs/ledger.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { getPayableCents } from '@/components/common/ledger/charge-amounts';
import { MoneyField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { useInputForm } from '@/hooks/useInputForm';
import { creditCharge } from '@/store/endpoints/ledger';

export default function CreditSheet({ charge, subtitle, onClose }) {
  const { t } = useTranslation('ledger');
  const form = useInputForm({
    schema: creditInput,
    defaultValues: { amountCents: null, note: '' },
    draftKey: `credit:${charge.id}`,
    onSubmit: (input, mutate) => mutate(creditCharge, { id: charge.id, ...input }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      icon="pricetag-outline"
      tone="info"
      title={t('credit.title')}
      subtitle={subtitle}
      submitLabel={t('credit.submit')}
      onClose={onClose}
    >
      <MoneyField
        name="amountCents"
        label={t('amount')}
        hint={t('credit.amountHint', { amount: formatMoney(getPayableCents(charge)) })}
      />
      <TextField name="note" label={t('credit.note')} hint={t('credit.noteHint')} />
    </FormSheet>
  );
}
