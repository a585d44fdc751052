import { serializerCompiler } from 'fastify-type-provider-zod';
import { checked } from './refusals.js';

/** Reads requests and writes answers by the routes' zod schemas. */
export function readBodies(server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  const isRaw = (request) => request.routeOptions.config.rawBody;

  // A provider signs the exact bytes of its callback, so those routes get them untouched.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (isRaw(request)) done(null, bytes);
    else if (bytes.length === 0) done(null, undefined);
    else parseJson(request, bytes.toString(), done);
  });
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (isRaw(request)) done(null, bytes);
    else if (bytes.length === 0) done(null, undefined);
    else done(Object.assign(new Error('Unsupported content type'), { statusCode: 415 }));
  });

  server.setSerializerCompiler(serializerCompiler);
  server.setValidatorCompiler(({ schema }) => (input) => {
    try {
      return { value: checked(schema, input ?? {}) };
    } catch (error) {
      return { error };
    }
  });
}
