import { useTranslation } from 'react-i18next';
import { FieldLayout, useField } from '@/components/fields';
import { ChoiceRow, RowGroup } from '@/components/ui';
import AddMethodButtons from '../AddMethodButtons';
import { METHOD_ICONS } from '../payment-methods';

export default function PaymentMethodField({ name, methods, selectedMethod }) {
  const { t } = useTranslation('payments');
  const { onChange, error } = useField(name);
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
      <AddMethodButtons onStart={() => onChange(null)} />
    </FieldLayout>
  );
}
