import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../backend/app.js';
import { openDatabase } from '../../backend/db/database.js';
import { routeTable } from '../../backend/route-table.js';
import { clientOf } from '../../dev/acting/client.js';
import { createStatementCounter } from '../../dev/statement-counter.js';
import { createPublishedListing, submitApplication } from '../support/listings.js';
import { ALDER_COURT, addUnit, leaseOut, vacantUnit } from '../support/rentals.js';
import { startTestServer } from '../support/test-server.js';
import { createOrder } from '../support/work-orders.js';

const LIST_ROUTES = routeTable.filter(({ method, url }) => method === 'GET' && !url.includes(':'));

/** Adds a property with one record of each kind. Returns the tenant, who is the same each time. */
async function addRental(server, landlord) {
  const unit = await addUnit(landlord, await landlord.post('/properties', ALDER_COURT));
  await submitApplication(server, await createPublishedListing({ landlord, unit }));
  const { lease, tenant, receive } = await leaseOut(server, { landlord, unit });
  await receive(10_000);
  await createOrder(tenant, unit);
  await tenant.post(`/leases/${lease.id}/messages`, { body: 'The gate sticks.' });
  return tenant;
}

test('no list makes more SQL statements when it has more rows', async (t) => {
  const server = await startTestServer({ now: '2027-03-10' });
  // A second app has its own pool, so that the statements of background jobs are not counted.
  const database = openDatabase(server.database.url);
  const getStatementCount = createStatementCounter(database.pool);
  const app = await buildApp({ ...server, database });
  t.after(() => app.close().then(database.close).finally(server.close));
  const { landlord } = await vacantUnit(server);
  const tenant = await addRental(server, landlord);

  async function countStatements() {
    const countsByRequest = {};
    for (const [role, { token }] of Object.entries({ landlord, tenant })) {
      for (const { url } of LIST_ROUTES.filter(({ access }) => [role, 'user'].includes(access))) {
        const previousCount = getStatementCount();
        await clientOf({ server: app }, { token }).get(url);
        countsByRequest[`${role} ${url}`] = getStatementCount() - previousCount;
      }
    }
    return countsByRequest;
  }

  const expectedCounts = await countStatements();
  await addRental(server, landlord);

  assert.ok(expectedCounts['tenant /home'] > 0);
  assert.deepEqual(await countStatements(), expectedCounts);
});
