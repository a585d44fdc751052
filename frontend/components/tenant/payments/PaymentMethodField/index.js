import { useTranslation } from 'react-i18next';
import { FieldLayout, useField } from '@/components/fields';
import { Button, ChoiceRow, RowGroup, Stack } from '@/components/ui';
import { useMethodSetup } from '@/hooks/useMethodSetup';

const METHOD_ICONS = { ach: 'business-outline', card: 'card-outline' };

export default function PaymentMethodField({ name, methods, selectedMethod }) {
  const { t } = useTranslation('payments');
  const { onChange, error } = useField(name);
  const methodSetup = useMethodSetup();

  function addMethod(method) {
    onChange(null);
    methodSetup.run(method);
  }

  return (
    <FieldLayout label={t('payWith')} error={error}>
      {methods.length > 0 && (
        <RowGroup role="radiogroup" aria-label={t('payWith')}>
          {methods.map(({ id, method, label, ref }) => (
            <ChoiceRow
              key={id}
              icon={METHOD_ICONS[method]}
              tone="info"
              title={label}
              detail={t(`ledger:methods.${method}`)}
              selected={id === selectedMethod.id}
              onPress={() => onChange(ref)}
            />
          ))}
        </RowGroup>
      )}
      <Stack row wrap gap="sm">
        {Object.keys(METHOD_ICONS).map((method) => (
          <Button
            key={method}
            grow
            compact
            variant="secondary"
            label={t(`addMethod.${method}`)}
            disabled={methodSetup.isPending}
            onPress={() => addMethod(method)}
          />
        ))}
      </Stack>
    </FieldLayout>
  );
}
