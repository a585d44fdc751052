import { paperCopyInput } from '@gablebook/rules/inputs/documents.js';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { useInputForm } from '@/hooks/useInputForm';
import { toFormFile } from '@/services/file-picker';
import { recordPaperDocument } from '@/store/endpoints/documents';
import FileField from '../../FileField';

export default function PaperCopySheet({ document: { id, title, fileUrl }, onClose }) {
  const { t } = useTranslation('documents');
  const form = useInputForm({
    schema: paperCopyInput,
    defaultValues: { fileId: toFormFile(fileUrl), signedOn: null },
    draftKey: `document:paper:${id}`,
    onSubmit: (input, mutate) => mutate(recordPaperDocument, { id, ...input }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      icon="document-attach-outline"
      title={t('paper.title')}
      subtitle={title}
      submitLabel={t('paper.submit')}
      onClose={onClose}
    >
      <FileField
        name="fileId"
        label={t('paper.file')}
        hint={t('paper.fileHint')}
        sources={['pdf', 'camera', 'library']}
      />
      <DateField name="signedOn" label={t('paper.signedOn')} />
    </FormSheet>
  );
}
