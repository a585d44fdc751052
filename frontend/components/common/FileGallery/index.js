import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import FileViewer from '../FileViewer';
import ThumbnailButton from '../ThumbnailButton';

/** Thumbnails of the uploaded files at `urls`. Pressing one opens it full screen. */
export default function FileGallery({ urls, title }) {
  const { t } = useTranslation('files');
  const viewer = useSheet();
  if (urls.length === 0) return null;
  return (
    <Stack row wrap gap="sm">
      {urls.map((url, index) => (
        <ThumbnailButton
          key={url}
          url={url}
          label={t('open', { title, number: index + 1 })}
          onPress={() => viewer.open(FileViewer, { urls, title, initialIndex: index })}
        />
      ))}
      {viewer.element}
    </Stack>
  );
}
