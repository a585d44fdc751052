// Sends every route's example requests, which name the owner's records, as everyone else.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { routeTable } from '../../backend/route-table.js';
import { describeRequest, getRouteName, listExamples } from '../support/routes/examples.js';
import { PORTFOLIO_TODAY, createPortfolio } from '../support/routes/portfolio.js';
import { listReferences, replaceField, replaceWithUnknown } from '../support/routes/references.js';
import { trackRowChanges } from '../support/routes/row-changes.js';
import { createSandbox } from '../support/routes/sandbox.js';
import { startTestServer } from '../support/test-server.js';

const EXAMPLES_DIRECTORY = 'test/support/routes/examples/';

/** The groups of the owner's values that each caller may read. Other callers may read `public`. */
const AUDIENCES = {
  landlord: ['public', 'building', 'lease', 'landlord'],
  tenant: ['public', 'building', 'lease', 'tenant'],
  neighbor: ['public', 'building'],
  formerTenant: ['public', 'building'],
};

let server, sandbox, listChangedRows;
let owner, ownerExamples, other, otherExamples, otherReadsBeforeOwner, callers;

before(async () => {
  server = await startTestServer({ now: PORTFOLIO_TODAY });
  sandbox = await createSandbox(server);
  other = await createPortfolio(server, 'other');
  otherExamples = await listExamples(server, other);
  otherReadsBeforeOwner = await readOtherPortfolio();
  owner = await createPortfolio(server, 'owner');
  ownerExamples = await listExamples(server, owner);
  const { invitee, ...ownerUsers } = owner.users;
  callers = {
    ...ownerUsers,
    otherLandlord: other.users.landlord,
    otherTenant: other.users.tenant,
    userWithoutRole: await server.signIn('new@example.com'),
  };
  await server.finishWork();
  listChangedRows = await trackRowChanges(sandbox.database);
});

after(async () => {
  await sandbox.close();
  await server.close();
});

/** Returns the response with the `changedRows` of the request, which is then rolled back. */
const sendRequest = (user, request) =>
  sandbox.withRollback(async () => {
    const { status, body } = await sandbox.send(user, request);
    return { status, body, changedRows: await listChangedRows() };
  });

async function readOtherPortfolio() {
  const bodies = {};
  const reads = otherExamples.filter(({ route }) => route.method === 'GET');
  for (const example of reads.filter(({ route }) => route.access !== 'public')) {
    for (const name of example.sentBy) {
      const { status, body } = await sandbox.withRollback(() =>
        sandbox.send(other.users[name], example),
      );
      assert.equal(status, 200);
      bodies[`${name}: ${describeRequest(example)}`] = body;
    }
  }
  return bodies;
}

/** Returns the names of the owner's values in `content` that `callerName` may not read. */
function findPrivateValues(content, callerName, { reveals = [] }) {
  const text = JSON.stringify(content);
  const audiences = AUDIENCES[callerName] ?? ['public'];
  return Object.entries(owner.valuesByAudience)
    .filter(([audience]) => !audiences.includes(audience))
    .flatMap(([, values]) => Object.entries(values))
    .filter(([, value]) => text.includes(value) && !reveals.includes(value))
    .map(([name]) => name);
}

const SUCCESS_STATUSES = [200, 201, 204];

const isAllowed = ({ sentBy }, callerName) =>
  sentBy.includes(callerName) || sentBy.includes('visitor');

const targetsRecord = (example) => listReferences(example).some(({ part }) => part !== 'query');

function listExpectedStatuses(example, callerName) {
  const { route, sentBy, deniedStatus = 404 } = example;
  if (isAllowed(example, callerName)) return SUCCESS_STATUSES;
  if (callerName === 'visitor') return [401];
  const { role } = callers[callerName].user;
  if (['landlord', 'tenant'].includes(route.access) && role !== route.access) return [403];
  // A route for both roles may reject the other role's request before it looks for the record.
  const roleStatuses = sentBy.includes(role) ? [] : [400, 403];
  if (targetsRecord(example)) return [deniedStatus, ...roleStatuses];
  // The request applies to the caller's own account, where a foreign filter matches nothing.
  return [...SUCCESS_STATUSES, ...roleStatuses, ...(example.query ? [404] : [])];
}

async function assertAccess(example, callerName) {
  const { status, body, changedRows } = await sendRequest(callers[callerName], example);
  const label = `${callerName}: ${describeRequest(example)}`;
  assert.ok(
    listExpectedStatuses(example, callerName).includes(status),
    `${label} returned ${status} ${JSON.stringify(body)}`,
  );
  const leakedNames = findPrivateValues(body, callerName, example);
  assert.deepEqual(leakedNames, [], `${label} revealed ${leakedNames}`);
  if (isAllowed(example, callerName)) return;

  const mayChangeOwnRows = status < 400 && !targetsRecord(example);
  const forbiddenRows = changedRows.filter(
    (row) => !mayChangeOwnRows || findPrivateValues(row, callerName, example).length > 0,
  );
  assert.deepEqual(forbiddenRows, [], `${label} changed ${forbiddenRows.join('\n')}`);
}

/** Sends `ownExample` with one field of `foreignExample`, and again with an unknown id there. */
async function assertTreatedAsUnknown(user, ownExample, foreignExample, reference) {
  const request = replaceField(
    ownExample,
    reference,
    foreignExample[reference.part][reference.name],
  );
  const response = await sendRequest(user, request);
  const label = describeRequest(request);
  assert.ok(response.status < 500, `${label} returned ${response.status}`);
  assert.deepEqual(
    { label, ...response },
    { label, ...(await sendRequest(user, replaceWithUnknown(ownExample, reference))) },
  );
}

const selectExamples = (route) => ownerExamples.filter((example) => example.route === route);

describe('coverage', () => {
  test('every route has an example', () => {
    const names = routeTable
      .filter((route) => selectExamples(route).length === 0)
      .map(getRouteName);
    assert.deepEqual(
      names,
      [],
      `Add a valid request to a file in ${EXAMPLES_DIRECTORY} for: ${names.join(', ')}`,
    );
  });

  test('every id field of a query or body appears in an example', () => {
    const fields = routeTable.flatMap((route) =>
      listReferences({ query: route.query?.shape, body: route.body?.shape })
        .filter(({ part, name }) => !selectExamples(route).some((example) => example[part]?.[name]))
        .map(({ part, name }) => `${part}.${name} of ${getRouteName(route)}`),
    );
    assert.deepEqual(
      fields,
      [],
      `Set these fields in an example in ${EXAMPLES_DIRECTORY}: ${fields.join(', ')}`,
    );
  });
});

describe('a route serves its rightful users, and reveals and changes nothing for others', () => {
  for (const route of routeTable) {
    test(getRouteName(route), async () => {
      for (const example of selectExamples(route)) {
        for (const callerName of Object.keys(callers)) await assertAccess(example, callerName);
      }
    });
  }
});

test('the invite code that others are denied works for the invited address', async () => {
  const example = ownerExamples.find(({ sentBy }) => sentBy.includes('invitee'));
  assert.equal((await sendRequest(owner.users.invitee, example)).status, 200);
});

test("one foreign id in a user's own request is treated as an id that does not exist", async () => {
  for (const [index, example] of otherExamples.entries()) {
    for (const name of example.sentBy.filter((sender) => sender !== 'visitor')) {
      for (const reference of listReferences(example))
        await assertTreatedAsUnknown(other.users[name], example, ownerExamples[index], reference);
    }
  }
});

test("another landlord's records change no list, count or total", async () => {
  assert.deepEqual(await readOtherPortfolio(), otherReadsBeforeOwner);
});

describe('a public route needs its own credential', () => {
  const getStatus = async (...request) => (await server.visitor.send(...request)).status;

  test("an application's id is not its private key", async () => {
    assert.equal(await getStatus('GET', `/public/applications/${owner.values.applicationId}`), 404);
  });

  test("a draft listing's slug opens nothing", async () => {
    assert.equal(await getStatus('GET', `/public/listings/${owner.values.draftListingSlug}`), 404);
  });

  test('a session token is not a device credential', async () => {
    const deviceCredential = owner.users.tenant.token;
    assert.equal(await getStatus('POST', '/auth/refresh', { deviceCredential }), 401);
  });

  test("a callback without the provider's signature changes nothing", async () => {
    for (const example of ownerExamples.filter(({ route }) => route.rawBody)) {
      const response = await sendRequest(owner.users.landlord, { ...example, headers: {} });
      assert.deepEqual([response.status, response.changedRows], [400, []]);
    }
  });
});
