import { pathToFileURL } from 'node:url';
import { createSmtpSender } from './smtp.js';

const METHODS_BY_PROVIDER = {
  paymentGateway: ['startMethodSetup', 'createPayment', 'confirm'],
  screeningProvider: ['request', 'confirm'],
  creditReporter: ['report'],
};
const EXPORT_NAMES = [...Object.keys(METHODS_BY_PROVIDER), 'sendPush'];

/** Imports the operator's module. Throws if it exports no provider, or an incomplete one. */
export async function importProvidersModule(modulePath) {
  const providers = await import(pathToFileURL(modulePath));
  if (!EXPORT_NAMES.some((name) => providers[name]))
    throw new Error(`the module must have one of the named exports ${EXPORT_NAMES.join(', ')}`);
  if (providers.sendPush) assertIsFunction(providers.sendPush, 'sendPush');
  for (const [name, methods] of Object.entries(METHODS_BY_PROVIDER)) {
    if (!providers[name]) continue;
    for (const method of methods) assertIsFunction(providers[name][method], `${name}.${method}`);
  }
  return providers;
}

function assertIsFunction(value, name) {
  if (typeof value !== 'function') throw new Error(`${name} must be a function`);
}

/** Returns production's providers: SMTP, and whatever the operator's module exports. */
export async function loadProviders(settings) {
  const { paymentGateway, screeningProvider, creditReporter, sendPush } = settings.providersModule
    ? await importProvidersModule(settings.providersModule)
    : {};
  return {
    notifier: { sendEmail: createSmtpSender(settings), sendPush },
    paymentGateway,
    screeningProvider,
    creditReporter,
  };
}
