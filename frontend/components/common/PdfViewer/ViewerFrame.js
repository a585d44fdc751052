import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import styles from './styles';

/** Loads `url`, and posts `message` to it when the page reports that it is ready. */
export default function ViewerFrame({ url, title, message }) {
  const webViewRef = useRef(null);
  return (
    <WebView
      ref={webViewRef}
      aria-label={title}
      source={{ uri: url }}
      nestedScrollEnabled
      style={styles.webView}
      onMessage={() => webViewRef.current.postMessage(message)}
      onContentProcessDidTerminate={() => webViewRef.current.reload()}
    />
  );
}
