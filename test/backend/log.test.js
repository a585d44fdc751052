import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '../../backend/log.js';
import { administer } from '../../dev/databases.js';

/** Returns the line that the production logger writes for `log.error(...args)`. */
function formatLogLine(...args) {
  let output = '';
  createLog('error', { write: (line) => (output += line) }).error(...args);
  return output;
}

const getQueryError = (query) => administer((pool) => pool.query(query)).catch((error) => error);

test('a database error that quotes a value is logged by its code and stack frames', async () => {
  const error = await getQueryError("select 'dana@example.com'::uuid");
  const line = formatLogLine({ err: error }, 'request failed');

  assert.match(error.message, /dana@example\.com/);
  assert.doesNotMatch(line, /dana@example\.com/);
  assert.equal(JSON.parse(line).err.code, '22P02');
  assert.match(JSON.parse(line).err.stack, /^ {4}at /);
});

test('a constraint violation is logged by its constraint name, without the row', async () => {
  const error = await getQueryError(`
    create temporary table doors (code text constraint short_code check (length(code) < 5));
    insert into doors values ('lockbox 4417')`);
  const line = formatLogLine({ err: error }, 'request failed');

  assert.match(error.detail, /lockbox/);
  assert.doesNotMatch(line, /lockbox/);
  assert.equal(JSON.parse(line).err.constraint, 'short_code');
});

test("an error's message never becomes the log message", () => {
  const error = new Error('Unknown user dana@example.com');
  for (const args of [[error], [{ err: error }], [{ err: error }, error.message]]) {
    assert.doesNotMatch(formatLogLine(...args), /dana@example\.com/);
  }
});

test('a message line that looks like a stack frame is omitted', () => {
  const error = new Error('Rejected note:\n    at 412 Alder Court');
  assert.doesNotMatch(formatLogLine({ err: error }, 'job failed'), /Alder/);
});

test('a thrown value that is not an Error is logged by its type', () => {
  const line = formatLogLine({ err: 'dana@example.com' }, 'job failed');
  assert.deepEqual(JSON.parse(line).err, { name: 'string' });
});
