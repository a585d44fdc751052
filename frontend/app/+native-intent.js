import { GATEWAY_RETURN_URL } from '@/services/gateway-page';

/**
 * On Android the gateway's return also reaches the router as a link, which would navigate away
 * from the form that is waiting for it. Returning null leaves the current screen in place.
 */
export function redirectSystemPath({ path, initial }) {
  if (!path.startsWith(GATEWAY_RETURN_URL)) return path;
  return initial ? '/' : null;
}
