import '@/locales';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import AppNavigator from '@/components/navigation/AppNavigator';
import { ToastProvider } from '@/contexts/toasts';
import { useAppStartup } from '@/hooks/useAppStartup';
import { createStore } from '@/store';

export { default as ErrorBoundary } from '@/components/common/CrashScreen';

export default function App() {
  const [store] = useState(createStore);
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <ToastProvider>
          <AppContent />
        </ToastProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

function AppContent() {
  const isReady = useAppStartup();
  return isReady ? <AppNavigator /> : null;
}
