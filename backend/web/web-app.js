import staticFiles from '@fastify/static';
import { notFound } from '../http/refusals.js';

/** Serves the built web app. Any page's address gets the one HTML file, and the app routes it. */
export async function serveWebApp(server, { folder }) {
  await server.register(staticFiles, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
  });
  server.addHook('onSend', async (request, reply) => {
    // These files carry a hash of their content in their name.
    const isFingerprinted = /^\/(_expo|assets)\//.test(request.url) && reply.statusCode < 400;
    reply.header(
      'cache-control',
      isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
  server.setNotFoundHandler((request, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(request.method) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!isPage) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
