import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { route } from './routes.js';

export const describeRoutes = (server) =>
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Gablebook',
        version: '1.0.0',
        description:
          'Money is integer cents. Dates are YYYY-MM-DD. A signed-in POST may carry an Idempotency-Key.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

export const openApiRoute = route('GET /openapi.json', {
  summary: 'This document',
  access: 'public',
  produces: 'application/json',
  transaction: false,
  run: (ctx, request, reply) => {
    reply.type('application/json');
    return JSON.stringify(request.server.swagger());
  },
});
