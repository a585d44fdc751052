import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { clientOf } from '../../../dev/acting/client.js';
import { waitUntil } from '../wait-until.js';

const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)"/;

/** Returns the usual API client, with its requests sent over HTTP to `origin`. */
function createHttpClient(origin, session) {
  async function inject({ method, url, payload, headers }) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(`${origin}${url}`, {
      method,
      headers: isJson ? { 'content-type': 'application/json', ...headers } : headers,
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload,
      body: rawPayload.toString(),
      json: () => JSON.parse(rawPayload),
    };
  }
  return clientOf({ server: { inject } }, session);
}

/** Spawns `command` and collects its `stdout` and `stderr`. `exited` resolves to its exit code. */
export function spawnServerProcess([executable, ...args], { cwd, env }) {
  const child = spawn(executable, args, { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const server = {
    stdout: '',
    stderr: '',
    exited: once(child, 'close').then(([exitCode]) => exitCode),
    sendSignal: (signal) => child.kill(signal),
    createClient: (session) => createHttpClient(server.url, session),
    getLogEntries: () => server.stdout.match(/^\{.*\}$/gm).map((line) => JSON.parse(line)),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return server.exited;
    },
    async waitUntilListening() {
      server.url = await waitUntil('the server listens', () => {
        if (child.exitCode !== null) throw new Error(`The server exited: ${server.stderr}`);
        return LISTENING_PATTERN.exec(server.stdout)?.[1];
      });
      return server;
    },
  };
  child.stdout.setEncoding('utf8').on('data', (chunk) => (server.stdout += chunk));
  child.stderr.setEncoding('utf8').on('data', (chunk) => (server.stderr += chunk));
  return server;
}
