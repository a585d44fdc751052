import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { importProvidersModule } from '../../backend/providers/load.js';
import { openDeployment } from '../support/production/deployment.js';

const deployment = await openDeployment();
after(deployment.close);

/** Asserts that the server exits with 1 and a single line on stderr, and returns that line. */
async function getStartupError(env) {
  const server = deployment.spawnServer(env);
  assert.equal(await server.exited, 1);
  assert.match(server.stderr, /^Gablebook can't start\. .+\n$/);
  return server.stderr;
}

async function writeModule(source) {
  const modulePath = path.join(deployment.directory, `${randomUUID()}.mjs`);
  await writeFile(modulePath, source);
  return modulePath;
}

test('a missing setting stops the server', async () => {
  assert.match(await getStartupError({ PUBLIC_URL: undefined }), /PUBLIC_URL: must be set/);
});

test('an unreachable PostgreSQL stops the server without printing the password', async () => {
  const urlWithoutSocket = `postgres://user:hunter2@/gablebook?host=${deployment.directory}`;
  const message = await getStartupError({ DATABASE_URL: urlWithoutSocket });

  assert.match(message, /DATABASE_URL: connect ENOENT/);
  assert.doesNotMatch(message, /hunter2/);
});

test('a rejected SMTP password stops the server', async () => {
  const { href } = Object.assign(new URL(deployment.smtp.url), { password: 'incorrect' });
  assert.match(await getStartupError({ SMTP_URL: href }), /SMTP_URL: Invalid login/);
});

test('a port in use stops the server', async () => {
  const { port } = new URL(deployment.smtp.url);
  assert.match(await getStartupError({ PORT: port }), /PORT: listen EADDRINUSE/);
});

test('a PROVIDERS_MODULE that throws on import stops the server', async () => {
  const modulePath = await writeModule(String.raw`throw new Error('No API key.\n  Set it.');`);
  assert.match(
    await getStartupError({ PROVIDERS_MODULE: `./${path.basename(modulePath)}` }),
    /PROVIDERS_MODULE: No API key\. Set it\./,
  );
});

test('a providers module without a known named export is rejected', async () => {
  const modulePath = await writeModule('export default { sendPush() {} };');
  await assert.rejects(importProvidersModule(modulePath), /named exports paymentGateway, /);
});

test('a provider that lacks a method is rejected', async () => {
  const modulePath = await writeModule('export const screeningProvider = { request() {} };');
  await assert.rejects(importProvidersModule(modulePath), {
    message: 'screeningProvider.confirm must be a function',
  });
});
