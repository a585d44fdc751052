import { createFakeCreditReporter } from './credit-reporter.js';
import { pretendGateway } from './gateway.js';
import { recordingNotifier } from './notifier.js';
import { createFakeScreeningProvider } from './screening.js';

/** The providers that development and tests hand to the server. */
export const standInProviders = (kit) => ({
  notifier: recordingNotifier(kit),
  paymentGateway: pretendGateway(kit),
  screeningProvider: createFakeScreeningProvider(kit),
  creditReporter: createFakeCreditReporter(kit),
});
