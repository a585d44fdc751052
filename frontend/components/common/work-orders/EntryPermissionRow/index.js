import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/modals';
import { Row } from '@/components/ui';
import EntryPermissionFields from '../EntryPermissionFields';
import { useOrderEditForm } from '../useOrderEditForm';

export default function EntryPermissionRow({ order, openSheet }) {
  const { t } = useTranslation('workOrders');
  return (
    <Row
      icon="key-outline"
      tone={order.entryPermitted ? 'good' : 'neutral'}
      title={t(order.entryPermitted ? 'entry.permitted' : 'entry.notPermitted')}
      detail={order.entryNote}
      onPress={() => openSheet(EntryPermissionSheet, { order })}
    />
  );
}

function EntryPermissionSheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const form = useOrderEditForm({
    order,
    fieldNames: ['entryPermitted', 'entryNote'],
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      icon="key-outline"
      title={t('entry.title')}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <EntryPermissionFields />
    </FormSheet>
  );
}
