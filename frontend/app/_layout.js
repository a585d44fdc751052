import '@/locales';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Provider } from 'react-redux';
import AppNavigator from '@/components/navigation/AppNavigator';
import { GestureRoot } from '@/components/ui';
import { ToastProvider } from '@/contexts/toasts';
import { useAppStartup } from '@/hooks/useAppStartup';
import { createStore } from '@/store';

export { default as ErrorBoundary } from '@/components/common/CrashScreen';

export default function App() {
  const [store] = useState(createStore);
  return (
    <Provider store={store}>
      <GestureRoot>
        <StatusBar style="light" />
        <ToastProvider>
          <AppContent />
        </ToastProvider>
      </GestureRoot>
    </Provider>
  );
}

function AppContent() {
  const isReady = useAppStartup();
  return isReady ? <AppNavigator /> : null;
}
