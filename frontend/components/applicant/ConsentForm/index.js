import { applicantDetailsInput, consentInput } from '@gablebook/rules/inputs/applications.js';
import { useTranslation } from 'react-i18next';
import { Form, FormButtons } from '@/components/fields';
import { useInputForm } from '@/hooks/useInputForm';
import { giveConsent } from '@/store/endpoints/applications';
import ApplicantFields, { EMPTY_APPLICANT_DETAILS } from '../ApplicantFields';
import ConsentField from '../ConsentField';

const tenantConsentInput = consentInput.extend(applicantDetailsInput.shape);

/** A current tenant has filled in no application form, so they also enter their details here. */
export default function ConsentForm({ application, privateKey }) {
  const { t } = useTranslation('applications');
  const isCurrentTenant = !application.listingId;
  const tenantDetails = { ...EMPTY_APPLICANT_DETAILS, fullName: application.fullName };
  const form = useInputForm({
    schema: isCurrentTenant ? tenantConsentInput : consentInput,
    defaultValues: { ...(isCurrentTenant && tenantDetails), consent: false },
    onSubmit: (input, mutate) => mutate(giveConsent, { key: privateKey, ...input }),
  });
  return (
    <Form form={form}>
      {isCurrentTenant && <ApplicantFields isCurrentTenant />}
      <ConsentField />
      <FormButtons form={form} label={t('consent.submit')} />
    </Form>
  );
}
