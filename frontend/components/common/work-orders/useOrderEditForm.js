import { workOrderChange } from '@gablebook/rules/inputs/work-orders.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickFields } from '@/hooks/form/field-changes';
import { useInputForm } from '@/hooks/useInputForm';
import { updateWorkOrder } from '@/store/endpoints/work-orders';

/** Returns the `updateWorkOrder` input for `changes`, which fails if those fields of `order` are stale. */
export const buildGuardedUpdate = (order, changes) => ({
  id: order.id,
  ...changes,
  expected: pickFields(order, Object.keys(changes)),
});

/**
 * A form for the `fieldNames` of `order` that sends only the changed ones. If another user changed
 * one of those first, the first submit shows a warning and the second overwrites it.
 */
export function useOrderEditForm({
  order,
  fieldNames,
  defaultValues,
  schema = workOrderChange,
  onSaved,
}) {
  const { t } = useTranslation('workOrders');
  const [isConflictShown, setIsConflictShown] = useState(false);
  const form = useInputForm({
    schema,
    defaultValues: { ...pickFields(order, fieldNames), ...defaultValues },
    draftKey: `work-order:${order.id}:${fieldNames[0]}`,
    isEdit: true,
    async onSubmit(input, mutate) {
      const { expected, ...update } = buildGuardedUpdate(order, form.pickChanges(input));
      try {
        await mutate(updateWorkOrder, isConflictShown ? update : { ...update, expected });
      } catch (error) {
        if (error.code !== 'edit_conflict') throw error;
        setIsConflictShown(true);
        throw { ...error, message: t('editConflict') };
      }
      onSaved();
    },
  });
  return form;
}
