import { formatDate } from '@gablebook/rules/date-text.js';
import { getDefaultTargetDate } from '@gablebook/rules/work-orders/order.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrderEditForm } from '@/components/common/work-orders/useOrderEditForm';
import { DateField, SegmentsField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { getPriorityOptions } from '../order-text';

export default function PrioritySheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const form = useOrderEditForm({
    order,
    fieldNames: ['priority', 'targetOn'],
    defaultValues: { targetOn: order.hasCustomTarget ? order.targetOn : null },
    onSaved: onClose,
  });
  const priority = useWatch({ control: form.control, name: 'priority' });
  const defaultTargetOn = getDefaultTargetDate({ createdOn: order.createdOn, priority });
  return (
    <FormSheet
      form={form}
      icon="flag-outline"
      title={t('target.title')}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <SegmentsField name="priority" label={t('filters.priority')} options={getPriorityOptions()} />
      <DateField
        name="targetOn"
        label={t('target.custom')}
        hint={t('target.customHint', { date: formatDate(defaultTargetOn) })}
      />
    </FormSheet>
  );
}
