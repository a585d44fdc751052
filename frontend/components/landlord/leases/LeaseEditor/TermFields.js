import { plusDays, plusMonths } from '@gablebook/rules/calendar.js';
import { presetBillFrom } from '@gablebook/rules/rent-schedule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields';
import { Grid } from '@/components/ui';

const DEFAULT_TERM_MONTHS = 12;

export default function TermFields({ form, today }) {
  const { t } = useTranslation('leases');
  const startOn = useWatch({ control: form.control, name: 'startOn' });
  const isStartPast = typeof startOn === 'string' && startOn < today;

  function presetDependentDates(nextStartOn) {
    form.setValue('billFrom', presetBillFrom(nextStartOn, today));
    const isEndChosen =
      Boolean(form.formState.defaultValues.endOn) || form.getFieldState('endOn').isTouched;
    if (!isEndChosen)
      form.setValue('endOn', plusDays(plusMonths(nextStartOn, DEFAULT_TERM_MONTHS), -1), {
        shouldValidate: true,
      });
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
      {isStartPast && (
        <DateField name="billFrom" label={t('editor.billFrom')} hint={t('editor.billFromHint')} />
      )}
    </>
  );
}
