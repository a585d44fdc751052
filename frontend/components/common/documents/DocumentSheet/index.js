import { documentInput } from '@gablebook/rules/inputs/documents.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Banner } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { toFormFile } from '@/services/file-picker';
import { createDocument, updateDocument } from '@/store/endpoints/documents';
import FileField from '../../FileField';

const MODES_BY_STATUS = { draft: 'edit', void: 'replace' };

/** Edits a draft `document`, drafts the replacement of a void one, or without it drafts a new one. */
export default function DocumentSheet({ leaseId, document, onClose }) {
  const { t } = useTranslation('documents');
  const mode = MODES_BY_STATUS[document?.status] ?? 'add';
  const form = useInputForm({
    schema: documentInput,
    defaultValues: {
      leaseId,
      replacesId: mode === 'replace' ? document.id : null,
      title: document?.title ?? '',
      terms: document?.terms ?? '',
      fileId: toFormFile(document?.fileUrl),
    },
    draftKey: `document:${mode}:${document?.id ?? leaseId}`,
    isEdit: mode === 'edit',
    async onSubmit(input, mutate) {
      const { id } = await (mode === 'edit'
        ? mutate(updateDocument, { id: document.id, ...form.pickChanges(input) })
        : mutate(createDocument, input));
      onClose();
      if (mode !== 'edit') router.push(`/documents/${id}`);
    },
  });
  return (
    <FormSheet
      form={form}
      icon="document-text-outline"
      title={t(`editor.${mode}`)}
      submitLabel={t('editor.submit')}
      onClose={onClose}
    >
      {document?.isLease && <Banner text={t('editor.leaseHint')} />}
      <TextField
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titleExample')}
        submitOnReturn={false}
      />
      <TextField name="terms" label={t('writtenTerms')} multiline />
      <FileField
        name="fileId"
        label={t('editor.file')}
        hint={t('editor.fileHint')}
        sources={['pdf']}
      />
    </FormSheet>
  );
}
