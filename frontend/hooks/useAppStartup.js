import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { subscribeToDeviceEvents } from '@/store';
import { restoreSession } from '@/store/session';
import { font } from '@/styles/theme';

const FONT_FILES = {
  [font.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [font.semibold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [font.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stored session behind the splash screen. Returns true when done. */
export function useAppStartup() {
  const store = useStore();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionRestored = useSelector((state) => state.session.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    store.dispatch(restoreSession());
    return subscribeToDeviceEvents(store);
  }, [store]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
