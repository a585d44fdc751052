import { Refusal } from '../http/refusals.js';

/** Long enough for a slow bank or mail server, short enough that a hung one frees its worker. */
const PROVIDER_TIMEOUT_MS = 30_000;

export const getProviderTimeoutMs = (settings) => settings.providerTimeoutMs ?? PROVIDER_TIMEOUT_MS;

const createUnavailableError = () =>
  new Refusal(503, 'provider_unavailable', 'The provider is not answering. Try again shortly.');

/** Which of the optional services this server has, so that the app can say "not set up". */
export const servicesSetUp = ({ notifier, paymentGateway, screeningProvider, creditReporter }) => ({
  payments: Boolean(paymentGateway),
  screening: Boolean(screeningProvider),
  creditReporting: Boolean(creditReporter),
  push: Boolean(notifier.sendPush),
});

export function required(provider, service) {
  if (!provider) throw new Refusal(503, 'not_set_up', `${service} is not set up on this server.`);
  return provider;
}

/** Calls a provider, outside any transaction. A timeout means that the outcome is unknown. */
export async function callProvider({ settings }, call) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const error = Object.assign(new Error('The provider call timed out'), { code: 'ETIMEDOUT' });
    timer = setTimeout(reject, getProviderTimeoutMs(settings), error);
  });
  try {
    return await Promise.race([call(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the event in `request` once `provider.confirm` has verified it, or null for no event. */
export async function verifyCallback(ctx, provider, eventSchema, request) {
  const callback = { headers: request.headers, body: request.body ?? Buffer.alloc(0) };
  try {
    return eventSchema.nullish().parse(await callProvider(ctx, () => provider.confirm(callback)));
  } catch (error) {
    ctx.log.warn({ err: error }, 'callback not verified');
    // Providers resend a callback after a 5xx response, but may drop it after a 400.
    if (error?.code === 'ETIMEDOUT') throw createUnavailableError();
    throw new Refusal(400, 'unverified', 'The callback could not be verified.');
  }
}

/** Like `callProvider`, inside an HTTP request: any failure becomes a 503 response. */
export const callProviderForRequest = (ctx, call) =>
  callProvider(ctx, call).catch((error) => {
    ctx.log.error({ err: error }, 'provider call failed');
    throw createUnavailableError();
  });
