// For a longer search: FUZZ_SEED=2 FUZZ_RUNS=50 node --test test/system/odd-input.test.js
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { routeTable } from '../../backend/route-table.js';
import {
  buildValuePools,
  generateBoundaryRequests,
  generateMalformedRequests,
} from '../support/routes/arbitraries.js';
import { describeRequest, getRouteName, listExamples } from '../support/routes/examples.js';
import { PORTFOLIO_TODAY, createPortfolio } from '../support/routes/portfolio.js';
import { createSandbox } from '../support/routes/sandbox.js';
import { startTestServer } from '../support/test-server.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** The number of requests per input field of a route, and of write sequences. */
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 3);
const WRITES_PER_SEQUENCE = 15;

let server, sandbox, portfolio, examples, pools;

before(async () => {
  server = await startTestServer({ now: PORTFOLIO_TODAY });
  portfolio = await createPortfolio(server, 'owner');
  examples = await listExamples(server, portfolio);
  sandbox = await createSandbox(server);
  const idNames = Object.keys(portfolio.values).filter((name) => name.endsWith('Id'));
  pools = buildValuePools({
    ids: idNames.map((name) => portfolio.values[name]),
    enumValues: [...new Set(listEnumValues(await server.visitor.get('/openapi.json')))],
  });
});

after(async () => {
  await sandbox.close();
  await server.close();
});

function listEnumValues(node) {
  if (node === null || typeof node !== 'object') return [];
  return node.enum ?? Object.values(node).flatMap(listEnumValues);
}

/** Pairs each generated request with one of its senders. fast-check prints `toString` on failure. */
const addSender = (example, requests) =>
  fc.tuple(fc.constantFrom(...example.sentBy), requests).map(([sender, request]) => ({
    sender,
    request,
    toString: () => `${sender}: ${describeRequest(request)}`,
  }));

function assertNothingLogged() {
  const stacks = server.loggedErrors.splice(0).map(({ err }) => err?.stack);
  assert.equal(stacks.length, 0, stacks.join('\n'));
}

async function assertHandled({ sender, request }) {
  const { status, body } = await sandbox.send(portfolio.users[sender], request);
  assertNothingLogged();
  const label = `${getRouteName(request.route)} returned ${status}`;
  assert.ok(status < 500, label);
  if (status >= 400) assert.ok(body.error?.message, `${label} without an error message`);
}

const checkProperty = (arbitrary, options, predicate) =>
  fc.assert(
    fc.asyncProperty(arbitrary, (value) => sandbox.withRollback(() => predicate(value))),
    { ...options, includeErrorInReport: true },
  );

const countFields = ({ query, body }) => Object.keys({ ...query?.shape, ...body?.shape }).length;

describe('odd input gets a success or a described 4xx, never a 5xx', () => {
  for (const [index, route] of routeTable.entries()) {
    test(getRouteName(route), async () => {
      const calls = examples
        .filter((example) => example.route === route)
        .flatMap((example) => [
          addSender(example, generateBoundaryRequests(example, pools)),
          addSender(example, generateMalformedRequests(example, pools)),
        ]);
      // With one shared seed, similar routes would all get the same values.
      const seed = SEED * 1000 + index;
      const numRuns = RUN_COUNT * (1 + countFields(route));
      await checkProperty(fc.oneof(...calls), { seed, numRuns }, assertHandled);
    });
  }
});

test('saved boundary values break no later write, read or scheduled run', async () => {
  const reads = examples.filter(({ route, query }) => route.method === 'GET' && !query);
  const writes = examples
    .filter(({ route }) => route.method !== 'GET' && route.url !== '/auth/sign-out')
    .map((example) => addSender(example, generateBoundaryRequests(example, pools)));
  const sequences = fc.array(fc.oneof(...writes), { minLength: WRITES_PER_SEQUENCE });

  await checkProperty(sequences, { seed: SEED, numRuns: RUN_COUNT }, async (calls) => {
    for (const call of calls) await assertHandled(call);
    for (const request of reads) await assertHandled({ sender: request.sentBy.at(-1), request });
    await sandbox.runScheduleAt(addDays(server.clock.now(), 40));
    assertNothingLogged();
  });
});
