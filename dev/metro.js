import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';

const USUAL_PORT = 8081;

/** Metro's usual port, or the next one that is free. */
export async function metroPort(port = USUAL_PORT) {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch {
    return metroPort(port + 1);
  }
  await once(probe.close(), 'close');
  return port;
}

/** Serves the web app through the API's own origin, as production does, so cookies work alike. */
export const proxyMetro = (server, port) =>
  server.register(proxy, {
    upstream: `http://localhost:${port}`,
    websocket: true,
    // The first bundle can take minutes on a small machine.
    undici: { headersTimeout: 0, bodyTimeout: 0 },
    replyOptions: {
      rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
    },
  });

/** Starts Expo's development server, and answers the process once it is ready. */
export async function startMetro(port, apiUrl) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [cli, 'start', '--port', String(port)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
  process.once('exit', () => metro.kill());
  const isReady = () =>
    fetch(`http://localhost:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (metro.exitCode !== null) throw new Error("Expo's development server stopped.");
    await pause(250);
  }
  return metro;
}
