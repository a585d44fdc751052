import { workOrderInput } from '@gablebook/rules/inputs/work-orders.js';
import { router } from 'expo-router';
import { useToast } from '@/contexts/toasts';
import { useInputForm } from '@/hooks/useInputForm';
import { createWorkOrder } from '@/store/endpoints/work-orders';

const EMPTY_VALUES = {
  category: null,
  description: '',
  photoIds: [],
  entryPermitted: false,
  entryNote: '',
};

/** A form that creates an order and opens it. The other `options` are those of `useInputForm`. */
export function useNewOrderForm({ defaultValues, successText, ...options }) {
  const showToast = useToast();
  return useInputForm({
    schema: workOrderInput,
    defaultValues: { ...EMPTY_VALUES, ...defaultValues },
    async onSubmit(input, mutate) {
      const { id } = await mutate(createWorkOrder, input);
      showToast(successText);
      router.replace(`/work-orders/${id}`);
    },
    ...options,
  });
}
