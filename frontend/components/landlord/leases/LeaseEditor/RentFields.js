import { useTranslation } from 'react-i18next';
import { MoneyField, NumberField, SwitchField } from '@/components/fields';
import { Grid, RowGroup } from '@/components/ui';

export default function RentFields({ isRenewal }) {
  const { t } = useTranslation('leases');
  const switchNames = ['prorate', 'monthToMonth', ...(isRenewal ? [] : ['depositHeld'])];
  return (
    <>
      <Grid>
        <MoneyField name="rentCents" label={t('editor.rent')} />
        <MoneyField
          name="depositCents"
          label={t('editor.deposit')}
          hint={isRenewal ? t('editor.renewalDepositHint') : undefined}
        />
        <NumberField
          name="dueDay"
          label={t('editor.dueDay')}
          hint={t('editor.dueDayHint')}
          selectTextOnFocus
        />
      </Grid>
      <RowGroup>
        {switchNames.map((name) => (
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
