import { useDispatch } from 'react-redux';
import { GATEWAY_RETURN_TARGET, openGatewayPage } from '@/services/gateway-page';
import { invalidateAllQueries } from '@/store/api';
import { startMethodSetup } from '@/store/endpoints/payments';
import { useAction } from './useAction';

/** `run(method)` opens the gateway's page for adding an `ach`, `card` or `payout` method. */
export function useMethodSetup() {
  const dispatch = useDispatch();
  return useAction(async (mutate, method) => {
    const { url } = await mutate(startMethodSetup, { method, returnTo: GATEWAY_RETURN_TARGET });
    await openGatewayPage(url);
    dispatch(invalidateAllQueries());
  });
}
