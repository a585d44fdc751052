import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { WEB_BUILD_DIRECTORY } from '../../backend/web/build-directory.js';

const MAX_FIRST_LOAD_BYTES = 750_000;

test("the web app's first load is under 750 kB of JavaScript with Brotli", (t) => {
  const html = readFileSync(path.join(WEB_BUILD_DIRECTORY, 'index.html'), 'utf8');
  const totalBytes = [...html.matchAll(/<script[^>]* src="([^"]+)"/g)]
    .map(([, scriptPath]) => statSync(path.join(WEB_BUILD_DIRECTORY, `${scriptPath}.br`)).size)
    .reduce((sum, byteCount) => sum + byteCount);

  t.diagnostic(`${totalBytes} bytes`);
  assert.ok(totalBytes < MAX_FIRST_LOAD_BYTES, `The scripts total ${totalBytes} bytes.`);
});
