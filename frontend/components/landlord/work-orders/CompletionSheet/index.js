import { completionInput } from '@gablebook/rules/inputs/work-orders.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Banner, RowGroup } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useInputForm } from '@/hooks/useInputForm';
import { completeWorkOrder } from '@/store/endpoints/work-orders';
import CostFields, { getNewCostValues } from '../CostFields';

export default function CompletionSheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const showToast = useToast();
  const hasCosts = order.costCents > 0;
  const form = useInputForm({
    schema: completionInput,
    defaultValues: { ...getNewCostValues(order), addToExpenses: true },
    draftKey: `work-order:${order.id}:completion`,
    async onSubmit(input, mutate) {
      await mutate(completeWorkOrder, { id: order.id, ...input });
      showToast(t('statusChanged.completed', { number: order.number }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="checkmark-circle-outline"
      title={t('moveTo.completed')}
      subtitle={order.title}
      submitLabel={t('completion.submit')}
      onClose={onClose}
    >
      {hasCosts && (
        <Banner text={t('completion.existingCosts', { amount: formatMoney(order.costCents) })} />
      )}
      <CostFields amountLabel={t(hasCosts ? 'completion.furtherCost' : 'completion.cost')}>
        <RowGroup>
          <SwitchField
            name="addToExpenses"
            icon="wallet-outline"
            title={t('costs.post')}
            detail={t('completion.postDetail', { propertyName: order.propertyName })}
          />
        </RowGroup>
      </CostFields>
    </FormSheet>
  );
}
