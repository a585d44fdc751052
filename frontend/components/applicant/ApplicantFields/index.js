import { useTranslation } from 'react-i18next';
import { DateField, MoneyField, TextField } from '@/components/fields';
import { Grid } from '@/components/ui';

export const EMPTY_APPLICANT_DETAILS = {
  fullName: '',
  dob: null,
  monthlyIncomeCents: null,
  employer: '',
  priorAddress: '',
};

/** The fields of `applicantDetailsInput`. `children` render after the name. */
export default function ApplicantFields({ isCurrentTenant, children }) {
  const { t } = useTranslation('applications', { keyPrefix: 'fields' });
  return (
    <>
      <TextField name="fullName" label={t('fullName')} autoComplete="name" autoCapitalize="words" />
      {children}
      <Grid minWidth={180} gap="md">
        <DateField name="dob" label={t('dob')} />
        <MoneyField name="monthlyIncomeCents" label={t('income')} hint={t('incomeHint')} />
      </Grid>
      <TextField
        name="employer"
        label={t('employer')}
        hint={t('employerHint')}
        autoCapitalize="words"
      />
      <TextField
        name="priorAddress"
        label={t('priorAddress')}
        hint={t(isCurrentTenant ? 'tenantPriorAddressHint' : 'priorAddressHint')}
        autoCapitalize="words"
        // The Return key must not submit the form before the consent switch has been seen.
        submitOnReturn={false}
      />
    </>
  );
}
