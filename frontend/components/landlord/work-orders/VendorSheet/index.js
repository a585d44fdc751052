import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrderEditForm } from '@/components/common/work-orders/useOrderEditForm';
import { TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Chip, Stack } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listVendors } from '@/store/endpoints/work-orders';

const MAX_SUGGESTIONS = 4;

export default function VendorSheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const form = useOrderEditForm({
    order,
    fieldNames: ['vendorName', 'vendorPhone'],
    onSaved: onClose,
  });
  const vendors = useScreenQuery(listVendors, { category: order.category }).data?.items ?? [];
  const vendorName = useWatch({ control: form.control, name: 'vendorName' });
  const search = vendorName === order.vendorName ? '' : vendorName.trim().toLowerCase();
  const suggestions = vendors
    .filter(({ name }) => name !== order.vendorName && name.toLowerCase().includes(search))
    .slice(0, MAX_SUGGESTIONS);

  function selectVendor({ name, phone }) {
    form.setValue('vendorName', name, { shouldValidate: true });
    form.setValue('vendorPhone', phone, { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      icon="person-outline"
      tone="info"
      title={t('vendor.title')}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <TextField
        name="vendorName"
        label={t('vendor.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Stack row wrap gap="sm" role="group" aria-label={t('vendor.suggestions')}>
          {suggestions.map((vendor) => (
            <Chip
              key={vendor.name}
              label={vendor.name}
              selected={vendor.name === vendorName}
              onPress={() => selectVendor(vendor)}
            />
          ))}
        </Stack>
      )}
      <TextField name="vendorPhone" label={t('vendor.phone')} inputMode="tel" />
    </FormSheet>
  );
}
