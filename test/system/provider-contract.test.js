// The operators' contract tests, run on the development stand-ins.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openDatabase } from '../../backend/db/database.js';
import { createCallbackSender } from '../../dev/stand-ins/callbacks.js';
import { addPretendMethod } from '../../dev/stand-ins/gateway.js';
import { createFakeProviders } from '../../dev/stand-ins/providers.js';
import { openStore } from '../../dev/stand-ins/store.js';
import { assertRejectsForgeries } from '../contract/callbacks.js';
import { defineContractTests } from '../contract/contract.js';
import { createEmptyDatabase } from '../support/databases.js';

const { url, drop } = await createEmptyDatabase();
const database = openDatabase(url);
after(() => database.close().then(drop));

const store = await openStore(database);
const receivedCallbacks = [];
const callbacks = createCallbackSender({
  store,
  inject({ headers, payload }) {
    receivedCallbacks.push({ headers, body: Buffer.from(payload) });
    return { statusCode: 200 };
  },
});
const providers = createFakeProviders({
  store,
  callbacks,
  settings: { publicUrl: 'http://localhost' },
});

async function findCallback(id) {
  await callbacks.deliver(Infinity);
  return receivedCallbacks.find(({ body }) => body.includes(id));
}

const countRecords = async (list, fields) => (await store.list(list, fields)).length;

const fixtures = {
  paymentGateway: {
    order: { method: 'ach', paymentMethodRef: 'ach_1', payoutRef: 'payout_1' },
    listDebitAmounts: async (paymentId) =>
      (await store.list('debits', { paymentId })).map(({ amountCents }) => amountCents),
    getPaymentCallback: findCallback,
    async completeSetup(setupUrl) {
      const [setup] = await store.list('setups', { id: setupUrl.split('/').at(-1) });
      await addPretendMethod({ callbacks }, setup);
      return findCallback(setup.userId);
    },
  },
  screeningProvider: {
    applicant: {
      fullName: 'Nadia Brooks',
      email: 'nadia@example.com',
      dob: '1991-04-23',
      priorAddress: '9 Elm Street, Dayton, OH 45402',
    },
    countOrders: (reportId) => countRecords('screenings', { reportId }),
    getCallback: findCallback,
  },
  creditReporter: {
    tenant: {
      tenantName: 'Sam Ferreira',
      address: {
        street: '412 Alder Court',
        unitLabel: '2B',
        city: 'Columbus',
        state: 'OH',
        zip: '43206',
      },
    },
    countReports: (reportId) => countRecords('creditReports', { reportId }),
  },
  sendPush: { device: { token: 'device-token', platform: 'ios' } },
};

defineContractTests({ ...providers, sendPush: providers.notifier.sendPush }, fixtures);

test('the contract fails a provider that only checks that a signature is present', async () => {
  const provider = { confirm: ({ headers }) => assert.ok(headers['x-signature']) };
  const callback = { headers: { 'x-signature': 'any' }, body: Buffer.from('{"id":1}') };

  await assert.rejects(assertRejectsForgeries(provider, callback), /accepted an altered body/);
});
