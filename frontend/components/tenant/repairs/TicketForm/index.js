import { useTranslation } from 'react-i18next';
import EntryPermissionFields from '@/components/common/work-orders/EntryPermissionFields';
import ProblemFields from '@/components/common/work-orders/ProblemFields';
import { useNewOrderForm } from '@/components/common/work-orders/useNewOrderForm';
import { Form, FormButtons, SelectField, SwitchField } from '@/components/fields';
import { Screen } from '@/components/ui';

export default function TicketForm({ unitOptions, defaultUnitId }) {
  const { t } = useTranslation('repairs');
  const form = useNewOrderForm({
    defaultValues: { unitId: defaultUnitId, isUrgent: false },
    draftKey: `ticket:${defaultUnitId}`,
    toInput: ({ isUrgent, ...values }) => ({ ...values, priority: isUrgent ? 'urgent' : 'normal' }),
    successText: t('form.sent'),
  });
  return (
    <Screen
      narrow
      back="/repairs"
      title={t('report')}
      footer={<FormButtons form={form} label={t('form.submit')} />}
    >
      <Form form={form}>
        {unitOptions.length > 1 && (
          <SelectField name="unitId" label={t('form.unit')} options={unitOptions} />
        )}
        <ProblemFields />
        <EntryPermissionFields>
          <SwitchField
            name="isUrgent"
            icon="warning-outline"
            tone="danger"
            title={t('form.urgent')}
            detail={t('form.emergency')}
          />
        </EntryPermissionFields>
      </Form>
    </Screen>
  );
}
