import { buildFileName } from '@gablebook/rules/file-names.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/modals';
import { Banner, Button, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useDownload } from '@/hooks/useDownload';
import { useFileUriFetcher } from '@/hooks/useFile';
import { exportPdf } from '@/services/file-export';
import { PDF_MIME_TYPE } from '@/services/file-picker';
import { renderSignedCopy } from './signed-copy';

/** Saves a signed document. An attached PDF is saved apart and unaltered, so its hash still matches. */
export default function SaveCopySheet({ document, onClose }) {
  const { t } = useTranslation('documents');
  const fetchFileUri = useFileUriFetcher();
  const download = useDownload();
  const [error, setError] = useState(null);
  const { title, fileId, fileUrl, fileContentType, signatures } = document;
  const hasPdf = fileContentType === PDF_MIME_TYPE;

  const saveRecord = useAction(
    async () => {
      setError(null);
      const imageUrls = [hasPdf ? null : fileUrl, ...signatures.map(({ imageUrl }) => imageUrl)];
      const [photoUri, ...signatureUris] = await Promise.all(
        imageUrls.map((url) => url && fetchFileUri(url)),
      );
      await exportPdf({
        html: renderSignedCopy(document, { photoUri, signatureUris }),
        fileName: buildFileName([title, 'signed'], 'pdf'),
      });
    },
    { onError: setError },
  );
  const savePdf = useAction(
    () => {
      setError(null);
      return download({
        url: `/media/${fileId}`,
        fileName: buildFileName([title, 'attachment'], 'pdf'),
        mimeType: PDF_MIME_TYPE,
      });
    },
    { onError: setError },
  );

  const footer = (
    <>
      {error && <Banner tone="danger" text={error.message} />}
      <Button label={t('saveCopy.record')} busy={saveRecord.isPending} onPress={saveRecord.run} />
      {hasPdf && (
        <Button
          variant="secondary"
          label={t('saveCopy.attachment')}
          busy={savePdf.isPending}
          onPress={savePdf.run}
        />
      )}
    </>
  );
  return (
    <Sheet
      icon="download-outline"
      title={t('saveCopy.open')}
      subtitle={title}
      footer={footer}
      onClose={onClose}
    >
      <Text tone="secondary">{t(hasPdf ? 'saveCopy.twoFiles' : 'saveCopy.oneFile')}</Text>
    </Sheet>
  );
}
