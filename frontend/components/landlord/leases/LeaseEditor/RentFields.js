import { useTranslation } from 'react-i18next';
import { MoneyField, NumberField, SwitchField } from '@/components/fields';
import { Grid, RowGroup } from '@/components/ui';

const SWITCH_NAMES = ['prorate', 'monthToMonth', 'depositHeld'];

export default function RentFields() {
  const { t } = useTranslation('leases');
  return (
    <>
      <Grid>
        <MoneyField name="rentCents" label={t('editor.rent')} />
        <MoneyField name="depositCents" label={t('editor.deposit')} />
        <NumberField
          name="dueDay"
          label={t('editor.dueDay')}
          hint={t('editor.dueDayHint')}
          selectTextOnFocus
        />
      </Grid>
      <RowGroup>
        {SWITCH_NAMES.map((name) => (
          <SwitchField
            key={name}
            name={name}
            title={t(`editor.${name}.title`)}
            detail={t(`editor.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
