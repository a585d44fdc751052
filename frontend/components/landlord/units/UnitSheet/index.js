import { unitInput } from '@gablebook/rules/inputs/properties.js';
import { useTranslation } from 'react-i18next';
import { MoneyField, NumberField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Grid } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { createUnit, updateUnit } from '@/store/endpoints/properties';

const EMPTY_UNIT = { beds: 1, baths: 1, rentCents: null, depositCents: null };

/** Edits `unit`, or without it adds a unit to `property`. */
export default function UnitSheet({ property, unit, onClose }) {
  const { t } = useTranslation('units');
  const isWholeHouse = property?.type === 'single' && property.unitCount === 0;
  const form = useInputForm({
    schema: unitInput,
    defaultValues: unit ?? {
      ...EMPTY_UNIT,
      propertyId: property.id,
      label: isWholeHouse ? t('wholeHouse') : '',
    },
    draftKey: `unit:${(unit ?? property).id}`,
    isEdit: Boolean(unit),
    toInput: (values) => ({ ...values, depositCents: values.depositCents ?? 0 }),
    async onSubmit(input, mutate) {
      await (unit
        ? mutate(updateUnit, { id: unit.id, ...form.pickChanges(input) })
        : mutate(createUnit, input));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="home-outline"
      title={t(unit ? 'edit' : 'add')}
      subtitle={unit?.propertyName ?? property.name}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <TextField
        name="label"
        label={t('fields.label')}
        placeholder={t('fields.labelExample')}
        autoCapitalize="words"
      />
      <Grid>
        <NumberField name="beds" label={t('fields.beds')} selectTextOnFocus />
        <NumberField name="baths" label={t('fields.baths')} selectTextOnFocus decimal />
      </Grid>
      <Grid>
        <MoneyField name="rentCents" label={t('fields.rent')} />
        <MoneyField name="depositCents" label={t('fields.deposit')} />
      </Grid>
    </FormSheet>
  );
}
