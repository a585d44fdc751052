import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import KeyboardAvoider from '../KeyboardAvoider';
import Header from './Header';
import styles from './styles';
import { useColumnStyle, useBottomInset } from './useScrollProps';

/** A screen's header and footer around `children`, which supply their own scroll view. */
export default function Frame(props) {
  return <MemoizedLayout {...props} isFocused={useIsFocused()} />;
}

// A screen renders when it loses focus, because its queries stop. Skipping its content then lets
// the next screen start sooner.
const MemoizedLayout = memo(Layout, (previousProps, { isFocused }) => !isFocused);

function Layout({ narrow, footer, hideHeader, pageTitle, isFocused, children, ...header }) {
  const { top, left, right } = useSafeAreaInsets();
  const column = useColumnStyle(narrow);
  const bottomInset = useBottomInset();
  usePageTitle(pageTitle ?? header.title);
  useBackFallback(header.back);

  return (
    <KeyboardAvoider bottomInset={footer ? bottomInset : 0} style={styles.frame}>
      <View
        role="main"
        style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {!hideHeader && <Header {...header} style={column} />}
        {children}
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoider>
  );
}

/** A screen opened by a link has no history, so Android's back button would exit the app. */
function useBackFallback(fallbackHref) {
  useAndroidBack(
    useCallback(() => {
      if (!fallbackHref || router.canGoBack()) return false;
      router.replace(fallbackHref);
      return true;
    }, [fallbackHref]),
  );
}

function usePageTitle(title) {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = t('pageTitle', { title });
    }, [t, title]),
  );
}
