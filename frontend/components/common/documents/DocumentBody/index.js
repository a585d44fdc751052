import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import FileContent from '../../FileContent';
import FileViewer from '../../FileViewer';
import KeyTermsCard from '../KeyTermsCard';
import styles from './styles';

/** Everything that a signature covers: the key terms, the written terms and the attached file. */
export default function DocumentBody({ document: { title, keyTerms, terms, fileUrl } }) {
  const { t } = useTranslation('documents');
  const viewer = useSheet();
  const fullScreenAction = {
    label: t('fullScreen'),
    onPress: () => viewer.open(FileViewer, { urls: [fileUrl], title }),
  };
  return (
    <>
      {keyTerms.length > 0 && <KeyTermsCard terms={keyTerms} />}
      {Boolean(terms) && (
        <Section title={t('writtenTerms')}>
          <Card>
            <Text selectable>{terms}</Text>
          </Card>
        </Section>
      )}
      {Boolean(fileUrl) && (
        <Section title={t('attachedFile')} action={fullScreenAction}>
          <FileContent url={fileUrl} title={title} style={styles.file} />
        </Section>
      )}
      {viewer.element}
    </>
  );
}
