import { costFields, costInput } from '@gablebook/rules/inputs/work-orders.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields';
import { ConfirmSheet, FormSheet } from '@/components/modals';
import { Banner, Button } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { toFormFile } from '@/services/file-picker';
import { createCost, deleteCost, updateCost } from '@/store/endpoints/work-orders';
import CostFields, { getNewCostValues } from '../CostFields';

const toFormValues = ({ description, amountCents, paidOn, category, receiptUrl }) => ({
  description,
  amountCents,
  paidOn,
  category,
  receiptId: toFormFile(receiptUrl),
});

/** Edits `cost`, or adds a line to `order` when it is omitted. */
export default function CostSheet({ order, cost, openSheet, onClose }) {
  const { t } = useTranslation('workOrders');
  const ids = { id: order.id, costId: cost?.id };
  const form = useInputForm({
    schema: cost ? costFields : costInput,
    defaultValues: cost ? toFormValues(cost) : { description: '', ...getNewCostValues(order) },
    draftKey: `work-order:${order.id}:cost:${cost?.id ?? 'new'}`,
    isEdit: Boolean(cost),
    async onSubmit(input, mutate) {
      if (cost) await mutate(updateCost, { ...ids, ...form.pickChanges(input) });
      else await mutate(createCost, { id: order.id, ...input });
      onClose();
    },
  });
  const confirmRemoval = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('costs.removeTitle', { amount: formatMoney(cost.amountCents) }),
      text: t(cost.transactionId ? 'costs.removePostedText' : 'costs.removeText'),
      confirmLabel: t('costs.remove'),
      onConfirm: (mutate) => mutate(deleteCost, ids),
    });
  return (
    <FormSheet
      form={form}
      icon="receipt-outline"
      title={t(cost ? 'costs.edit' : 'costs.add')}
      submitLabel={t('save')}
      extraButton={
        cost && <Button variant="quietDanger" label={t('costs.remove')} onPress={confirmRemoval} />
      }
      onClose={onClose}
    >
      {cost?.transactionId && (
        <Banner
          icon="wallet-outline"
          text={t('costs.linked')}
          action={{
            label: t('costs.openExpense'),
            href: `/accounting/${cost.transactionId}`,
            onPress: onClose,
          }}
        />
      )}
      <TextField
        name="description"
        label={t('costs.description')}
        placeholder={t('costs.descriptionExample')}
      />
      <CostFields amountLabel={t('amount')} />
    </FormSheet>
  );
}
