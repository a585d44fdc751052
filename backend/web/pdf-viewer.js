import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { compressResponses } from '../http/compression.js';

const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

const DIRECTORIES = {
  '': fileURLToPath(new URL('pdf-viewer', import.meta.url)),
  'pdfjs/': path.join(PDFJS, 'legacy/build'),
  'fonts/': path.join(PDFJS, 'standard_fonts'),
  'cmaps/': path.join(PDFJS, 'cmaps'),
  'wasm/': path.join(PDFJS, 'wasm'),
};

/** Android's WebView and phones' browsers show no PDF in a frame, so the app frames this page. */
export async function servePdfViewer(server) {
  await compressResponses(server);
  for (const [name, root] of Object.entries(DIRECTORIES)) {
    await server.register(staticFiles, {
      root,
      prefix: `/pdf-viewer/${name}`,
      decorateReply: false,
    });
  }
}
