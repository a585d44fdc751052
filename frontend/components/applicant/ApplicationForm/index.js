import { applicationInput } from '@gablebook/rules/inputs/applications.js';
import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, Form, FormButtons, TextField } from '@/components/fields';
import { Stack, Text } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { submitApplication } from '@/store/endpoints/applications';
import ApplicantFields, { EMPTY_APPLICANT_DETAILS } from '../ApplicantFields';
import ConsentField from '../ConsentField';

/** `ref.current.focus()` focuses the first field. There is no draft, as it would persist a birth date. */
export default function ApplicationForm({ ref, slug, onSubmitted }) {
  const { t } = useTranslation('applications');
  const form = useInputForm({
    schema: applicationInput,
    defaultValues: { ...EMPTY_APPLICANT_DETAILS, applicantEmail: '', consent: false },
    async onSubmit(input, mutate) {
      onSubmitted(await mutate(submitApplication, { slug, ...input }));
    },
  });
  useImperativeHandle(ref, () => ({ focus: () => form.setFocus('fullName') }));
  return (
    <Form form={form}>
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {t('form.title')}
        </Text>
        <Text variant="small">{t('form.text')}</Text>
      </Stack>
      <ApplicantFields>
        <TextField
          name="applicantEmail"
          label={t('fields.email')}
          hint={t('fields.emailHint')}
          autoComplete="email"
          {...EMAIL_INPUT_PROPS}
        />
      </ApplicantFields>
      <ConsentField hint={t('consent.optional')} />
      <FormButtons form={form} label={t('form.submit')} />
    </Form>
  );
}
