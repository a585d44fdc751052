import { plusDays } from '@gablebook/rules/calendar.js';
import { tenantBillInput } from '@gablebook/rules/inputs/work-orders.js';
import { CHARGE_NOTICE_DAYS } from '@gablebook/rules/ledger/charge.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, MoneyField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Banner, Grid, Text } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { billTenant } from '@/store/endpoints/work-orders';

export default function BillSheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const unbilledCents = order.costCents - order.billedCents;
  const form = useInputForm({
    schema: tenantBillInput,
    defaultValues: { amountCents: unbilledCents, dueOn: plusDays(order.today, CHARGE_NOTICE_DAYS) },
    draftKey: `work-order:${order.id}:bill`,
    onSubmit: (input, mutate) => mutate(billTenant, { id: order.id, ...input }).then(onClose),
  });
  const amountCents = useWatch({ control: form.control, name: 'amountCents' });
  return (
    <FormSheet
      form={form}
      icon="card-outline"
      title={t('bill.title')}
      subtitle={order.tenantNames}
      submitLabel={t('bill.submit')}
      onClose={onClose}
    >
      <Grid minWidth={160}>
        <MoneyField name="amountCents" label={t('amount')} />
        <DateField name="dueOn" label={t('bill.dueOn')} />
      </Grid>
      {amountCents > unbilledCents && (
        <Banner
          tone="warning"
          text={t('bill.exceedsCost', { amount: formatMoney(unbilledCents) })}
        />
      )}
      <Text variant="small">{t('bill.explanation')}</Text>
    </FormSheet>
  );
}
