import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import DocumentBanner from '@/components/common/documents/DocumentBanner';
import DocumentBody from '@/components/common/documents/DocumentBody';
import DocumentMenu from '@/components/common/documents/DocumentMenu';
import SaveCopySheet from '@/components/common/documents/SaveCopySheet';
import SignerList from '@/components/common/documents/SignerList';
import { useMainAction } from '@/components/common/documents/useMainAction';
import { Button, Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { getDocument } from '@/store/endpoints/documents';

export default function DocumentScreen() {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams();
  const user = useUser();
  const sheet = useSheet();
  const query = useScreenQuery(getDocument, { id });
  const document = query.data;
  const mainAction = useMainAction(document, sheet.open);
  const hasMenu = document?.ownerId === user.id && document.status !== 'void';
  return (
    <>
      <Screen
        narrow
        back="/"
        title={document?.title ?? t('document')}
        actions={[
          document?.signedAt && {
            icon: 'download-outline',
            label: t('saveCopy.open'),
            onPress: () => sheet.open(SaveCopySheet, { document }),
          },
          hasMenu && {
            icon: 'ellipsis-horizontal',
            iconOnly: true,
            label: t('moreActions'),
            onPress: () => sheet.open(DocumentMenu, { document, openSheet: sheet.open }),
          },
        ]}
        query={query}
        footer={mainAction && <Button {...mainAction} />}
      >
        {() => (
          <>
            <DocumentBanner document={document} />
            <DocumentBody document={document} />
            <SignerList document={document} />
          </>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}
