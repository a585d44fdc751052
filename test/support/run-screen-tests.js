// Runs Jest against one real server. Each test creates its own accounts, and none moves the clock.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startTestServer } from './test-server.js';

const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const args = process.argv.length > 2 ? process.argv.slice(2) : ['--testMatch', '**/all-tests.js'];
const server = await startTestServer({ now: '2027-03-01' });
const jestProcess = spawn(process.execPath, [jestPath, ...args], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: await server.listen() },
});
const [exitCode] = await once(jestProcess, 'exit');
await server.close();
process.exitCode = exitCode ?? 1;
