import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { defineCreditReporterTests } from './credit-reporter.js';
import { definePaymentGatewayTests } from './payment-gateway.js';
import { definePushTests } from './push.js';
import { defineScreeningProviderTests } from './screening-provider.js';

const SUITES_BY_EXPORT = {
  paymentGateway: definePaymentGatewayTests,
  screeningProvider: defineScreeningProviderTests,
  creditReporter: defineCreditReporterTests,
  sendPush: definePushTests,
};

/** Defines a suite for each export of `providers`, using the export of that name in `fixtures`. */
export function defineContractTests(providers, fixtures) {
  for (const [name, defineTests] of Object.entries(SUITES_BY_EXPORT)) {
    if (!providers[name]) continue;
    describe(name, () => {
      assert.ok(fixtures[name], `The fixtures module must export ${name}`);
      defineTests(providers[name], fixtures[name]);
    });
  }
}
