import { LATE_FEE_TYPES } from '@gablebook/rules/inputs/leases.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField, NumberField, SegmentsField } from '@/components/fields';
import { Grid } from '@/components/ui';

export default function LateFeeFields({ form }) {
  const { t } = useTranslation('leases');
  const lateFeeType = useWatch({ control: form.control, name: 'lateFeeType' });
  const options = ['none', ...LATE_FEE_TYPES].map((value) => ({
    value,
    label: t(`editor.lateFeeTypes.${value}`),
  }));
  // `lateFeeValue` is cents for a flat fee and a percentage otherwise, so it cannot carry over.
  const clearFeeValue = () => form.setValue('lateFeeValue', null);
  return (
    <>
      <SegmentsField
        name="lateFeeType"
        label={t('editor.lateFee')}
        hint={t('editor.lateFeeHint')}
        options={options}
        onValueChange={clearFeeValue}
      />
      {lateFeeType !== 'none' && (
        <Grid>
          {lateFeeType === 'flat' ? (
            <MoneyField name="lateFeeValue" label={t('editor.feeAmount')} />
          ) : (
            <NumberField name="lateFeeValue" label={t('editor.feePercent')} />
          )}
          <NumberField name="graceDays" label={t('editor.graceDays')} selectTextOnFocus />
        </Grid>
      )}
    </>
  );
}
