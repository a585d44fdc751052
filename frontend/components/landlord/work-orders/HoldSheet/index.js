import { holdInput } from '@gablebook/rules/inputs/work-orders.js';
import { useTranslation } from 'react-i18next';
import { useOrderEditForm } from '@/components/common/work-orders/useOrderEditForm';
import { TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Chip, Stack } from '@/components/ui';

const PRESET_REASONS = ['part', 'quote', 'tenant', 'weather'];

export default function HoldSheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const form = useOrderEditForm({
    order,
    fieldNames: ['holdReason'],
    schema: holdInput,
    onSaved: onClose,
  });
  const reasons = PRESET_REASONS.map((name) => t(`hold.reasons.${name}`));
  const readersHint = order.leaseId
    ? t('comment.readers.landlord', { names: order.tenantNames })
    : t('hold.readersOnceShared');
  return (
    <FormSheet
      form={form}
      icon="pause-circle-outline"
      tone="warning"
      title={t('hold.title')}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <TextField name="holdReason" label={t('hold.reason')} hint={order.unitId && readersHint} />
      <Stack row wrap gap="sm">
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('holdReason', reason, { shouldValidate: true })}
          />
        ))}
      </Stack>
    </FormSheet>
  );
}
