import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVER_ORIGIN } from '@/services/http';
import styles from './styles';
import ViewerFrame from './ViewerFrame';

/** Renders the PDF in the data URI `uri` with pdf.js, because Android's WebView has no PDF support. */
export default function PdfViewer({ uri, title, style }) {
  const { t } = useTranslation('files');
  const message = useMemo(
    () =>
      JSON.stringify({
        base64: uri.slice(uri.indexOf(',') + 1),
        failureText: t('unreadablePdf'),
      }),
    [uri, t],
  );
  return (
    <View style={[styles.container, style]}>
      <ViewerFrame url={`${SERVER_ORIGIN}/pdf-viewer/`} title={title} message={message} />
    </View>
  );
}
