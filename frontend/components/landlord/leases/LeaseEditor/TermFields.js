import { presetBillFrom } from '@gablebook/rules/rent-schedule.js';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields';
import { Grid } from '@/components/ui';
import { getDefaultEndOn } from './form-values';

export default function TermFields({ form, today, isRenewal, isSaved }) {
  const { t } = useTranslation('leases');
  const startOn = useWatch({ control: form.control, name: 'startOn' });
  const isStartPast = typeof startOn === 'string' && startOn < today;
  const wasRunningLease = useRef(false);

  // A running lease's deposit was paid long ago. Correcting the date keeps the user's own choice.
  function presetDepositHeld(isRunningLease) {
    if (isRunningLease !== wasRunningLease.current) form.setValue('depositHeld', isRunningLease);
    wasRunningLease.current = isRunningLease;
  }

  function presetDependentFields(nextStartOn) {
    const billFrom = presetBillFrom(nextStartOn, today);
    form.setValue('billFrom', billFrom);
    if (!isSaved && !isRenewal) presetDepositHeld(billFrom > nextStartOn);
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
          onValueChange={presetDependentFields}
        />
        <DateField name="endOn" label={t('editor.endOn')} />
      </Grid>
      {isStartPast && !isRenewal && (
        <DateField name="billFrom" label={t('editor.billFrom')} hint={t('editor.billFromHint')} />
      )}
    </>
  );
}
