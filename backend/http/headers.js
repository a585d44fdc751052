import helmet from '@fastify/helmet';

export async function addSecurityHeaders(server, { publicUrl }) {
  const isHttps = publicUrl.startsWith('https:');
  await server.register(helmet, {
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        // Private files are fetched with a token and then shown from memory.
        'img-src': ["'self'", 'data:', 'blob:'],
        'frame-src': ["'self'", 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        // pdf.js decodes scanned pages with WebAssembly.
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
}

/** Answers hold private data, so no browser or proxy may keep one. */
export async function forbidCaching(request, reply) {
  reply.header('cache-control', 'no-store');
}
