import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '@/components/ui';
import FileSection from '../../FileSection';
import KeyTermsCard from '../KeyTermsCard';

/** Everything that a signature covers: the key terms, the written terms and the attached file. */
export default function DocumentBody({ document: { title, keyTerms, terms, fileUrl } }) {
  const { t } = useTranslation('documents');
  return (
    <>
      {keyTerms.length > 0 && <KeyTermsCard terms={keyTerms} />}
      {Boolean(terms) && (
        <Section title={t('writtenTerms')}>
          {/* Focusable, so that a keyboard can scroll a page that has no other control. */}
          <Card tabIndex={0}>
            <Text selectable>{terms}</Text>
          </Card>
        </Section>
      )}
      {Boolean(fileUrl) && (
        <FileSection title={t('attachedFile')} fileTitle={title} url={fileUrl} />
      )}
    </>
  );
}
