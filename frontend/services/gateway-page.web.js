import { readStoredValue, writeStoredValue } from './device-storage';

const RETURN_PATH_KEY = 'gateway-return-path';

export const GATEWAY_RETURN_TARGET = 'web';

/** Navigates this tab to `url`, because a tab opened after a request is blocked as a pop-up. */
export async function openGatewayPage(url) {
  await writeStoredValue(RETURN_PATH_KEY, location.pathname + location.search);
  location.assign(url);
}

export const readGatewayReturnPath = () => readStoredValue(RETURN_PATH_KEY);
