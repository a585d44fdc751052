import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { clientOf } from '../../../dev/acting/client.js';
import { waitUntil } from '../wait-until.js';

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
    createClient: (session) => createHttpClient(server.url, session),
    getLogEntries: () => [...server.stdout.matchAll(/^\{.*\n/gm)].map(([line]) => JSON.parse(line)),
    waitForLogEntry: (message) =>
      waitUntil(`the server logs "${message}"`, () => {
        const entry = server.getLogEntries().find(({ msg }) => msg === message);
        if (!entry && child.exitCode !== null)
          throw new Error(`The server exited: ${server.stderr}`);
        return entry;
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return server.exited;
    },
    /** Under `npm start` the server is a grandchild, which a SIGKILL to `child` would not reach. */
    kill() {
      if (server.pid && server.pid !== child.pid && !child.stdout.closed)
        process.kill(server.pid, 'SIGKILL');
      return server.stop('SIGKILL');
    },
    async waitUntilStarted() {
      const { url, pid } = await server.waitForLogEntry('started');
      return Object.assign(server, { url, pid });
    },
  };
  child.stdout.setEncoding('utf8').on('data', (chunk) => (server.stdout += chunk));
  child.stderr.setEncoding('utf8').on('data', (chunk) => (server.stderr += chunk));
  return server;
}
