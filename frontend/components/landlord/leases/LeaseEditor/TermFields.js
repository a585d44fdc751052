import { presetBillFrom } from '@gablebook/rules/rent-schedule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields';
import { Grid } from '@/components/ui';
import { getDefaultEndOn } from './form-values';

export default function TermFields({ form, today, isRenewal, isSaved }) {
  const { t } = useTranslation('leases');
  const startOn = useWatch({ control: form.control, name: 'startOn' });
  const isStartPast = typeof startOn === 'string' && startOn < today;

  function presetDependentDates(nextStartOn) {
    form.setValue('billFrom', presetBillFrom(nextStartOn, today));
    const isEndChosen = isSaved || form.getFieldState('endOn').isTouched;
    if (!isEndChosen)
      form.setValue('endOn', getDefaultEndOn(nextStartOn), { shouldValidate: true });
  }

  return (
    <>
      <Grid minWidth={160}>
        <DateField
          name="startOn"
          label={t('editor.startOn')}
          onValueChange={presetDependentDates}
        />
        <DateField name="endOn" label={t('editor.endOn')} />
      </Grid>
      {isStartPast && !isRenewal && (
        <DateField name="billFrom" label={t('editor.billFrom')} hint={t('editor.billFromHint')} />
      )}
    </>
  );
}
