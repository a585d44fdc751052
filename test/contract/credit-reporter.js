import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

export function defineCreditReporterTests(reporter, fixture) {
  test('a repeated report is filed once', async () => {
    const report = {
      reportId: randomUUID(),
      leaseId: randomUUID(),
      tenantId: randomUUID(),
      ...fixture.tenant,
      month: '2027-01',
      amountCents: 100_000,
    };
    await reporter.report(report);
    await reporter.report(report);

    assert.equal(await fixture.countReports(report.reportId), 1);
  });
}
