import { TARGET_DAYS } from '@gablebook/rules/work-orders/order.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import EntryPermissionFields from '@/components/common/work-orders/EntryPermissionFields';
import ProblemFields from '@/components/common/work-orders/ProblemFields';
import { useNewOrderForm } from '@/components/common/work-orders/useNewOrderForm';
import { Form, FormButtons, SegmentsField, SelectField } from '@/components/fields';
import { Grid, Screen } from '@/components/ui';
import { usePropertyUnits } from '@/hooks/usePropertyUnits';
import LeaseField from '../LeaseField';
import { getPriorityOptions } from '../order-text';

export default function OrderForm({ properties, propertyId, unitId = null }) {
  const { t } = useTranslation('workOrders');
  const onlyPropertyId = properties.length === 1 ? properties[0].id : null;
  const form = useNewOrderForm({
    defaultValues: {
      propertyId: propertyId ?? onlyPropertyId,
      unitId,
      leaseId: null,
      priority: 'normal',
    },
    draftKey: `work-order:new:${unitId}`,
    successText: t('form.created'),
  });
  const priority = useWatch({ control: form.control, name: 'priority' });
  return (
    <Screen
      narrow
      back="/work-orders"
      title={t('new')}
      footer={<FormButtons form={form} label={t('form.submit')} />}
    >
      <Form form={form}>
        <LocationFields form={form} properties={properties} />
        <ProblemFields />
        <SegmentsField
          name="priority"
          label={t('filters.priority')}
          hint={t('target.hint', { count: TARGET_DAYS[priority] })}
          options={getPriorityOptions()}
        />
        <EntryPermissionFields />
      </Form>
    </Screen>
  );
}

function LocationFields({ form, properties }) {
  const { t } = useTranslation('workOrders');
  const [propertyId, unitId] = useWatch({ control: form.control, name: ['propertyId', 'unitId'] });
  const { units, query: unitsQuery } = usePropertyUnits(propertyId);
  // Without its option, a picker would show a preselected unit as "Whole property".
  const unitOptions =
    unitId && units.length === 0
      ? [{ value: unitId, label: t('form.selectedUnit') }]
      : units.map(({ id, label }) => ({ value: id, label }));
  const clearFields = (...names) => names.forEach((name) => form.setValue(name, null));
  return (
    <>
      <Grid minWidth={200}>
        <SelectField
          name="propertyId"
          label={t('filters:property')}
          options={properties.map(({ id, name }) => ({ value: id, label: name }))}
          onValueChange={() => clearFields('unitId', 'leaseId')}
        />
        <SelectField
          name="unitId"
          label={t('form.unit')}
          emptyLabel={t('form.wholeProperty')}
          options={unitOptions}
          query={unitsQuery}
          onValueChange={() => clearFields('leaseId')}
        />
      </Grid>
      {unitId && <LeaseField unitId={unitId} />}
    </>
  );
}
