import { PROPERTY_TYPES, propertyInput } from '@gablebook/rules/inputs/properties.js';
import { STATES, STATE_TIME_ZONES, findState } from '@gablebook/rules/states.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SegmentsField, SelectField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Grid } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { createProperty, updateProperty } from '@/store/endpoints/properties';

const EMPTY_PROPERTY = { name: '', type: 'single', street: '', city: '', state: null, zip: '' };
const STATE_OPTIONS = STATES.map(({ code, name }) => ({ value: code, label: name }));

/** Edits `property`, or without it creates one and navigates to it. */
export default function PropertySheet({ property, onClose }) {
  const { t } = useTranslation('properties');
  const form = useInputForm({
    schema: propertyInput,
    defaultValues: property ?? EMPTY_PROPERTY,
    draftKey: `property:${property?.id ?? 'new'}`,
    isEdit: Boolean(property),
    async onSubmit(input, mutate) {
      const { id } = await (property
        ? mutate(updateProperty, { id: property.id, ...form.pickChanges(input) })
        : mutate(createProperty, input));
      onClose();
      if (!property) router.push(`/properties/${id}`);
    },
  });
  const timeZone = form.watch('timeZone');
  const timeZoneOptions = [...new Set([...STATE_TIME_ZONES, timeZone])].map((value) => ({
    value,
    label: t(`timeZones.${value}`, { defaultValue: value }),
  }));

  return (
    <FormSheet
      form={form}
      icon="business-outline"
      title={t(property ? 'edit' : 'add')}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.nameExample')}
        autoCapitalize="words"
      />
      <SegmentsField
        name="type"
        label={t('fields.type')}
        options={PROPERTY_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <TextField name="street" label={t('fields.street')} autoCapitalize="words" />
      <TextField name="city" label={t('fields.city')} autoCapitalize="words" />
      <Grid>
        <SelectField
          name="state"
          label={t('fields.state')}
          options={STATE_OPTIONS}
          onValueChange={(code) => code && form.setValue('timeZone', findState(code).timeZone)}
        />
        <TextField name="zip" label={t('fields.zip')} inputMode="numeric" />
      </Grid>
      {Boolean(timeZone) && (
        <SelectField
          name="timeZone"
          label={t('fields.timeZone')}
          hint={t('fields.timeZoneHint')}
          options={timeZoneOptions}
        />
      )}
    </FormSheet>
  );
}
