import { createFakeCreditReporter } from './credit-reporter.js';
import { createFakeGateway } from './gateway.js';
import { createFakeNotifier } from './notifier.js';
import { createFakeScreeningProvider } from './screening.js';

/** Returns the providers that development and tests pass to `buildApp`. */
export const createFakeProviders = (dependencies) => ({
  notifier: createFakeNotifier(dependencies),
  paymentGateway: createFakeGateway(dependencies),
  screeningProvider: createFakeScreeningProvider(dependencies),
  creditReporter: createFakeCreditReporter(dependencies),
});
