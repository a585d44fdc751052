import { DEFAULT_COST_CATEGORY } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import FileField from '@/components/common/FileField';
import { DateField, MoneyField, SelectField } from '@/components/fields';
import { getCategoryOptions } from '@/components/landlord/accounting/category-text';
import { Grid } from '@/components/ui';
import { getPresetDate } from '@/hooks/form/preset-date';

export const getNewCostValues = (order) => ({
  amountCents: null,
  paidOn: getPresetDate(order),
  category: DEFAULT_COST_CATEGORY,
  receiptId: null,
});

/** `children` render directly under the amount. */
export default function CostFields({ amountLabel, children }) {
  const { t } = useTranslation('workOrders');
  return (
    <>
      <Grid minWidth={160}>
        <MoneyField name="amountCents" label={amountLabel} />
        <DateField name="paidOn" label={t('costs.paidOn')} />
      </Grid>
      {children}
      <SelectField
        name="category"
        label={t('costs.category')}
        options={getCategoryOptions('expense')}
      />
      <FileField
        name="receiptId"
        label={t('costs.receipt')}
        sources={['camera', 'library', 'pdf']}
      />
    </>
  );
}
