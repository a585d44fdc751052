import { LIMITS } from '@gablebook/rules/limits.js';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/fields';
import { Button, Card, Grid } from '@/components/ui';

export default function TenantFields({ form }) {
  const { t } = useTranslation('leases');
  const {
    fields: tenants,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'tenants' });
  const getLabel = (key, index) =>
    t(key, { number: index + 1, context: index === 0 ? 'first' : undefined });
  return (
    <>
      {tenants.map(({ id }, index) => (
        <Card key={id}>
          <Grid minWidth={240}>
            <TextField
              name={`tenants.${index}.name`}
              label={getLabel('editor.tenantName', index)}
              autoCapitalize="words"
              autoComplete="off"
            />
            <TextField
              name={`tenants.${index}.email`}
              label={getLabel('editor.tenantEmail', index)}
              autoComplete="off"
              {...EMAIL_INPUT_PROPS}
            />
          </Grid>
          {tenants.length > 1 && (
            <Button
              compact
              variant="quietDanger"
              label={t('editor.removeTenant', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {tenants.length < LIMITS.tenantsPerLease && (
        <Button
          compact
          variant="quiet"
          icon="person-add-outline"
          label={t('editor.addTenant')}
          onPress={() => append({ name: '', email: '' })}
        />
      )}
    </>
  );
}
