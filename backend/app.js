import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { LIMITS } from '@gablebook/rules/limits.js';
import Fastify from 'fastify';
import { findUserByToken } from './features/accounts/sessions.js';
import { readBodies } from './http/bodies.js';
import { compressResponses } from './http/compression.js';
import { sendErrorResponse } from './http/errors.js';
import { addSecurityHeaders, forbidCaching } from './http/headers.js';
import { describeRoutes } from './http/openapi.js';
import { notFound } from './http/refusals.js';
import { addRoutes } from './http/routes.js';
import { routeTable } from './route-table.js';
import { servePdfViewer } from './web/pdf-viewer.js';
import { serveWebApp } from './web/web-app.js';

// The time to receive a request, which allows for the largest file on a slow connection.
const REQUEST_TIMEOUT_MS = 5 * 60_000;

/** Builds the server from `{database, clock, providers, settings, log}`, without listening. */
export async function buildApp(services) {
  const { settings, log } = services;
  const server = Fastify({
    loggerInstance: log,
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendErrorResponse,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on an open connection is served rather than rejected.
    return503OnClosing: false,
  });
  server.setErrorHandler(sendErrorResponse);
  await server.register(async (site) => {
    await addSecurityHeaders(site, settings);
    await site.register(serveApi, { prefix: '/api', services });
    await site.register(servePdfViewer);
    if (settings.webDirectory)
      await site.register(serveWebApp, { directory: settings.webDirectory });
  });
  return server;
}

async function serveApi(api, { services }) {
  readBodies(api);
  api.decorateRequest('ctx', null);
  api.addHook('onRequest', forbidCaching);
  await compressResponses(api);
  await api.register(cookie);
  await api.register(multipart, { limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 5 } });
  await describeRoutes(api);
  addRoutes(api, routeTable, { services, identify: findUserByToken });
  api.all('/*', { schema: { hide: true } }, () => {
    throw notFound('address');
  });
}
