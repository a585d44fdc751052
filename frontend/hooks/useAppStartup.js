import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { subscribeToDeviceEvents } from '@/store';
import { restoreSession } from '@/store/session';
import { fontNames } from '@/styles/theme';

const toTextFont = (uri) => ({ uri, display: FontDisplay.SWAP });

const FONT_FILES = {
  [fontNames.regular]: toTextFont(
    require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  ),
  [fontNames.semibold]: toTextFont(
    require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  ),
  [fontNames.bold]: toTextFont(require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stored session behind the splash screen. Returns true when done. */
export function useAppStartup() {
  const store = useStore();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionRestored = useSelector((state) => state.session.isRestored);
  // A browser has to download the fonts, and swaps them in by itself.
  const canRenderText = Platform.OS === 'web' || areFontsLoaded || Boolean(fontError);
  const isReady = isSessionRestored && canRenderText;

  useEffect(() => {
    store.dispatch(restoreSession());
    return subscribeToDeviceEvents(store);
  }, [store]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
