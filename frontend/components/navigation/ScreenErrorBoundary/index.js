import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import CrashScreen from '@/components/common/CrashScreen';
import { ScreenFrame } from '@/components/ui';

/** Confines a rendering error to one screen, so that the back button and the tabs keep working. */
export default function ScreenErrorBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={Fallback}>{children}</ErrorBoundary>;
}

function Fallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame back="/" title={t('appName')}>
      <CrashScreen retry={resetErrorBoundary} />
    </ScreenFrame>
  );
}
