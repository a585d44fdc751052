import { MAX_WORK_ORDER_PHOTOS } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields';
import FileField from '../../FileField';
import CategoryField from '../CategoryField';

export default function ProblemFields() {
  const { t } = useTranslation('workOrders');
  return (
    <>
      <CategoryField />
      <TextField
        multiline
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionExample')}
      />
      <FileField name="photoIds" label={t('photos')} maxCount={MAX_WORK_ORDER_PHOTOS} />
    </>
  );
}
