import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/fields';
import { Grid } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listAllProperties } from '@/store/endpoints/properties';

/** A picker of `units`. With `isFilteredByProperty`, a property picker precedes it. */
export default function UnitFields({ form, units, unitsQuery, isFilteredByProperty }) {
  const { t } = useTranslation('units');
  const propertiesQuery = useScreenQuery(listAllProperties, undefined, {
    skip: !isFilteredByProperty,
  });
  const properties = propertiesQuery.data?.items.filter(({ unitCount }) => unitCount > 0) ?? [];

  function copyUnitAmounts(unitId) {
    const unit = units.find(({ id }) => id === unitId);
    for (const name of ['rentCents', 'depositCents']) {
      if (unit && !form.getFieldState(name).isTouched) form.setValue(name, unit[name]);
    }
  }

  const unitField = (
    <SelectField
      name="unitId"
      label={t('unit')}
      options={units.map(({ id, propertyName, label }) => ({
        value: id,
        label: isFilteredByProperty
          ? label
          : formatClampedPlace({ propertyName, unitLabel: label }),
      }))}
      query={unitsQuery}
      onValueChange={copyUnitAmounts}
    />
  );
  if (!isFilteredByProperty) return unitField;
  return (
    <Grid minWidth={200}>
      <SelectField
        name="propertyId"
        label={t('filters:property')}
        options={properties.map(({ id, name }) => ({ value: id, label: name }))}
        query={propertiesQuery}
        onValueChange={() => form.setValue('unitId', null)}
      />
      {unitField}
    </Grid>
  );
}
