import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import FileContent from '../FileContent';
import FileViewer from '../FileViewer';
import styles from './styles';

/** A section that shows the uploaded photo or PDF at `url` inline, and can open it full screen. */
export default function FileSection({ title, fileTitle = title, url }) {
  const { t } = useTranslation('documents');
  const viewer = useSheet();
  const fullScreenAction = {
    label: t('fullScreen'),
    onPress: () => viewer.open(FileViewer, { urls: [url], title: fileTitle }),
  };
  return (
    <Section title={title} action={fullScreenAction}>
      <FileContent url={url} title={fileTitle} style={styles.file} />
      {viewer.element}
    </Section>
  );
}
