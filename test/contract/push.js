import assert from 'node:assert/strict';
import { test } from 'node:test';

const NOTIFICATION = {
  to: 'tenant@example.com',
  subject: 'Contract test',
  text: 'This is a test notification.',
  data: { link: '/inbox' },
};

export function definePushTests(sendPush, fixture) {
  test("a registered device's token is accepted", async () => {
    const result = await sendPush({ ...NOTIFICATION, ...fixture.device });
    assert.ok(!result?.isTokenInvalid);
  });

  if (fixture.unregisteredDevice) {
    test("an unregistered device's token is reported as invalid", async () => {
      const result = await sendPush({ ...NOTIFICATION, ...fixture.unregisteredDevice });
      assert.equal(result?.isTokenInvalid, true);
    });
  }
}
