import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { screeningEvent } from '../../backend/providers/screening-provider.js';
import { assertRejectsForgeries } from './callbacks.js';

export function defineScreeningProviderTests(provider, fixture) {
  const applicationId = randomUUID();
  const consentAt = new Date().toISOString();
  const requestReport = (reportId) =>
    provider.request(applicationId, { reportId, consentAt, applicant: fixture.applicant });
  const confirm = async (callback) => screeningEvent.parse(await provider.confirm(callback));

  async function createCompletedReport() {
    const reportId = randomUUID();
    await requestReport(reportId);
    return { reportId, callback: await fixture.getCallback(reportId) };
  }

  test('a repeated request orders one report and returns the same providerRef', async () => {
    const reportId = randomUUID();
    const firstResult = await requestReport(reportId);
    const secondResult = await requestReport(reportId);

    assert.match(firstResult.providerRef, /./);
    assert.equal(secondResult.providerRef, firstResult.providerRef);
    assert.equal(await fixture.countOrders(reportId), 1);
  });

  test('a result callback yields the same complete event each time', async () => {
    const { reportId, callback } = await createCompletedReport();
    const event = await confirm(callback);

    assert.deepEqual([event.reportId, event.status], [reportId, 'complete']);
    assert.deepEqual(await confirm(callback), event);
  });

  test('a forged callback is rejected', async () => {
    const { callback } = await createCompletedReport();
    await assertRejectsForgeries(provider, callback);
  });
}
