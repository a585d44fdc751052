import { router } from 'expo-router';
import { useEffect } from 'react';
import { Spinner } from '@/components/ui';
import { readGatewayReturnPath } from '@/services/gateway-page';
import { goBack } from '@/services/navigation';

/** The gateway's page redirects here. Returns to the screen that opened it. */
export default function GatewayReturnScreen() {
  useEffect(() => {
    readGatewayReturnPath().then((path) => (path ? router.replace(path) : goBack()));
  }, []);
  return <Spinner />;
}
