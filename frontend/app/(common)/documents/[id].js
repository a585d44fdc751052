import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import DocumentBody from '@/components/common/documents/DocumentBody';
import SignerList from '@/components/common/documents/SignerList';
import SignSheet from '@/components/common/documents/SignSheet';
import { Banner, Button, Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { getDocument } from '@/store/endpoints/documents';

const BANNER_TONES = { draft: 'neutral', sent: 'info', signed: 'good', void: 'warning' };

export default function DocumentScreen() {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams();
  const sheet = useSheet();
  const query = useScreenQuery(getDocument, { id });
  const signButton = query.data?.awaitsMySignature && (
    <Button
      icon="create-outline"
      label={t('sign.open')}
      onPress={() => sheet.open(SignSheet, { document: query.data })}
    />
  );
  return (
    <>
      <Screen
        narrow
        back="/"
        title={query.data?.title ?? t('document')}
        query={query}
        footer={signButton}
      >
        {(document) => (
          <>
            <Banner
              tone={BANNER_TONES[document.status]}
              text={t(
                document.awaitsMySignature ? 'banner.awaitsYou' : `banner.${document.status}`,
              )}
            />
            <DocumentBody document={document} />
            <SignerList document={document} />
          </>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}
