import { useTranslation } from 'react-i18next';
import CategoryField from '@/components/common/work-orders/CategoryField';
import { useOrderEditForm } from '@/components/common/work-orders/useOrderEditForm';
import { TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import LeaseField from '../LeaseField';

export default function DetailsSheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const form = useOrderEditForm({
    order,
    fieldNames: ['title', 'category', 'description', 'leaseId'],
    onSaved: onClose,
  });
  const isOwnOrder = order.creatorRole === 'landlord';
  return (
    <FormSheet
      form={form}
      icon="create-outline"
      title={t('details.title')}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <TextField name="title" label={t('details.orderTitle')} />
      {isOwnOrder && order.unitId && <LeaseField unitId={order.unitId} />}
      <CategoryField />
      {isOwnOrder && <TextField multiline name="description" label={t('form.description')} />}
    </FormSheet>
  );
}
