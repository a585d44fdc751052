import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Header from './Header';
import styles from './styles';
import { useColumnStyle, useBottomInset } from './useScrollProps';

/** A screen's header and footer around `children`, which supply their own scroll view. */
export default function Frame({ narrow, footer, hideHeader, pageTitle, children, ...header }) {
  const { top, left, right } = useSafeAreaInsets();
  const column = useColumnStyle(narrow);
  const bottomInset = useBottomInset();
  usePageTitle(pageTitle ?? header.title);
  // An open keyboard covers the bottom inset, so the footer sits directly on the keyboard.
  const keyboardOffset = footer ? -bottomInset : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.frame}
    >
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
    </KeyboardAvoidingView>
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
