import { useTranslation } from 'react-i18next';
import { FieldLayout, useField } from '@/components/fields';
import { RowGroup, SwitchRow } from '@/components/ui';

/** Unlike `SwitchField`, it renders its error below the row, so the terms always stay visible. */
export default function ConsentField({ hint }) {
  const { t } = useTranslation('applications');
  const { value, onChange, error } = useField('consent');
  return (
    <FieldLayout hint={hint} error={error}>
      <RowGroup>
        <SwitchRow
          title={t('consent.agree')}
          detail={t('consent.terms')}
          value={value}
          onChange={onChange}
        />
      </RowGroup>
    </FieldLayout>
  );
}
