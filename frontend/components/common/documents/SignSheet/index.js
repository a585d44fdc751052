import { signatureInput } from '@gablebook/rules/inputs/documents.js';
import { useTranslation } from 'react-i18next';
import { SwitchField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { RowGroup } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { signDocument } from '@/store/endpoints/documents';
import SignatureField from '../../SignatureField';

export default function SignSheet({ document, onClose }) {
  const { t } = useTranslation('documents');
  // No `draftKey`: a signature and its consent must be given anew each time.
  const form = useInputForm({
    schema: signatureInput,
    defaultValues: { typedName: '', imageId: null, consent: false },
    async onSubmit(input, mutate) {
      await mutate(signDocument, { id: document.id, ...input });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="create-outline"
      title={t('sign.title')}
      subtitle={document.title}
      submitLabel={t('sign.submit')}
      onClose={onClose}
    >
      <TextField
        name="typedName"
        label={t('sign.name')}
        autoComplete="name"
        autoCapitalize="words"
        submitOnReturn={false}
      />
      <SignatureField name="imageId" label={t('sign.draw')} typedName={form.watch('typedName')} />
      <RowGroup>
        <SwitchField name="consent" title={t('sign.consent')} detail={t('sign.consentDetail')} />
      </RowGroup>
    </FormSheet>
  );
}
