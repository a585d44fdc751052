import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInInput } from '@gablebook/rules/inputs/accounts.js';
import { inviteCodeInput } from '@gablebook/rules/inputs/leases.js';

const { email: emailField, code: codeField } = signInInput.shape;

test('an address is the same however it was copied', () => {
  for (const input of [
    ' Dana@Example.com ',
    'dana@example.com\u00a0\r\n',
    '\u202adana@example.com\u202c',
    'mailto:dana@example.com',
    'Dana Whitfield <Dana@example.com>',
    '"Whitfield, Dana" <dana@example.com>',
  ])
    assert.equal(emailField.parse(input), 'dana@example.com');
});

test('an address keeps its apostrophe and plus tag', () => {
  assert.equal(emailField.parse("O'Brien+rent@example.com"), "o'brien+rent@example.com");
});

test('a list of addresses is rejected rather than cut to one', () => {
  for (const input of [
    'dana@example.com, sam@example.com',
    'Dana <dana@example.com>, Sam <sam@example.com>',
    'dana@example.com, Sam <sam@example.com>',
  ])
    assert.equal(emailField.safeParse(input).success, false, input);
});

test('a sign-in code is the same however it was copied', () => {
  for (const input of [' 042 917 ', '042-917', '042917.', '\u200b042917\n'])
    assert.equal(codeField.parse(input), '042917');
});

test('an invite code is the same however it was copied', () => {
  for (const code of [
    ' k7mp 2qrs ',
    'K7MP–2QRS',
    'K7MP2QRS.',
    'https://example.com/invite/K7MP2QRS',
  ])
    assert.deepEqual(inviteCodeInput.parse({ code }), { code: 'K7MP2QRS' });
});
