import { openAuthSessionAsync } from 'expo-web-browser';

/** The `returnTo` value of `POST /payment-methods/setup`. */
export const GATEWAY_RETURN_TARGET = 'app';

export const GATEWAY_RETURN_URL = 'gablebook://gateway-return';

/** Opens the gateway's hosted page, and resolves when the user is back in the app. */
export const openGatewayPage = (url) => openAuthSessionAsync(url, GATEWAY_RETURN_URL);

/** A phone keeps its navigation stack while the page is open, so there is no path to restore. */
export const readGatewayReturnPath = async () => null;
