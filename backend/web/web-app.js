import { existsSync } from 'node:fs';
import path from 'node:path';
import staticFiles from '@fastify/static';
import { notFound } from '../http/refusals.js';

// These files have a content hash in their name.
const FINGERPRINTED_URL = /^\/(_expo|assets)\/[^?]*\.\w+(\?|$)/;
const FILE_URL = /^[^?]*\.\w+(\?|$)/;

const isPageRequest = ({ method, url }) => ['GET', 'HEAD'].includes(method) && !FILE_URL.test(url);

/** Serves the web build in `directory`. Every page URL gets index.html, and the app routes it. */
export async function serveWebApp(server, { directory }) {
  const isBuilt = existsSync(path.join(directory, 'index.html'));
  if (!isBuilt) server.log.warn('the web app is not built; run `npm run build` and restart');

  await server.register(staticFiles, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  server.addHook('onSend', async (request, reply) => {
    const isImmutable = FINGERPRINTED_URL.test(request.url) && reply.statusCode < 400;
    reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  server.setNotFoundHandler((request, reply) => {
    if (!isBuilt || !isPageRequest(request)) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
