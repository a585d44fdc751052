import { id } from '@gablebook/rules/inputs/fields.js';
import * as z from 'zod';
import { contextOf, inTransaction } from '../context.js';
import { runIdempotently } from './idempotency.js';
import { assertSupportedFilters } from './list-filters.js';
import { countUse, getCallerAddress } from './rate-limits.js';
import { Refusal, notFound, signedOut, wrongRole } from './refusals.js';
import { errorOut } from './shapes.js';

/**
 * Describes a route, such as `route('POST /units', {...})`.
 *
 * - `summary`: one line for the OpenAPI document.
 * - `access`: `user` (anyone signed in, the default), `landlord`, `tenant` or `public`.
 * - `body`, `query`: input schemas. `answer`: the schema of the answer, or `produces`: its type.
 * - `validatesResponse: false` serializes what `run` returns as it is, which halves the time of a
 *   large response. `run` must then return exactly the fields of `answer`.
 * - `limits({ip, params, query, body}, ctx)`: the rate limits that a call counts against.
 * - `run(ctx, request, reply)`: a write runs in one transaction and a read in one snapshot,
 *   unless `transaction` is false, as it must be to call a provider or to stream.
 */
export function route(line, options) {
  const [method, url] = line.split(' ');
  const status = options.answer || options.produces ? 200 : 204;
  return {
    method,
    url,
    access: 'user',
    status,
    transaction: true,
    validatesResponse: true,
    ...options,
  };
}

/** `identify(ctx, token)` answers the user whom a bearer token belongs to, or null. */
export function addRoutes(server, routes, { services, identify }) {
  for (const definition of routes) {
    server.route({
      method: definition.method,
      url: definition.url,
      schema: schemaOf(definition),
      ...(!definition.validatesResponse && { serializerCompiler: () => JSON.stringify }),
      config: { rawBody: definition.rawBody },
      // Before the body is read, so that a stranger can't make the server parse anything.
      onRequest: async (request) => {
        const ctx = contextOf({ ...services, log: request.log });
        request.ctx = { ...ctx, user: await admit(ctx, request, definition.access, identify) };
        refuseMalformedIds(request.params);
        assertSupportedFilters(definition, request.query);
      },
      handler: async (request, reply) => {
        if (definition.limits) await enforceRateLimits(definition.limits, request);
        const { status, body, isReplayed } = await runRoute(definition, request, reply);
        // Its absence tells a client that the request ended before its Idempotency-Key was checked.
        if (isReplayed !== undefined) reply.header('idempotent-replayed', String(isReplayed));
        return reply.code(status).send(body ?? undefined);
      },
    });
  }
}

async function enforceRateLimits(getLimits, { ctx, ip, params, query, body }) {
  const limits = getLimits({ ip: getCallerAddress(ip), params, query, body }, ctx);
  for (const limit of limits) await countUse(ctx, limit);
}

async function admit(ctx, request, access, identify) {
  if (access === 'public') return null;
  const token = bearerToken(request);
  const user = token && (await identify(ctx, token));
  if (!user) throw signedOut();
  if (access !== 'user' && access !== user.role) throw wrongRole(access);
  return user;
}

export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];

const isIdName = (name) => /^id$|Id$/.test(name);
const anId = id();

function refuseMalformedIds(params) {
  for (const [name, value] of Object.entries(params)) {
    const isValid = isIdName(name) ? anId.safeParse(value).success : /^[\w-]+$/.test(value);
    if (!isValid) throw notFound('address');
  }
}

function runRoute({ method, run, status, transaction }, request, reply) {
  const callHandler = async (ctx) => {
    try {
      return { status, body: await run(ctx, request, reply) };
    } catch (error) {
      if (error instanceof Refusal && error.keepsWrites) return error;
      throw error;
    }
  };
  const { ctx } = request;
  if (!transaction) return callHandler(ctx);
  if (method === 'GET') return ctx.db.snapshot((db) => callHandler({ ...ctx, db }));
  const hasKey = method === 'POST' && ctx.user && request.headers['idempotency-key'];
  return inTransaction(ctx, (tx) =>
    hasKey ? runIdempotently(tx, request, () => callHandler(tx)) : callHandler(tx),
  );
}

function schemaOf({ url, summary, access, body, query, status, answer, produces, openapi }) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const params = Object.fromEntries(
    names.map((name) => [name, isIdName(name) ? anId : z.string()]),
  );
  const file = produces && { content: { [produces]: { schema: z.string() } } };
  return {
    summary,
    description: `Access: ${access}.`,
    tags: [url.split(/[/.]/)[1]],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(names.length > 0 && { params: z.object(params) }),
    ...(body && { body }),
    ...(query && { querystring: query }),
    response: { [status]: answer ?? file ?? z.null(), default: errorOut },
    ...openapi,
  };
}
