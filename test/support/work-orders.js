import { rentedUnit } from './rentals.js';
import { getTestServer } from './test-server.js';

export const LEAK_DESCRIPTION = 'Water is pooling under the kitchen sink. I closed the valve.';
export const LEAK_TITLE = 'Water is pooling under the kitchen sink';

export const createOrder = (account, unit, overrides) =>
  account.post('/work-orders', {
    unitId: unit?.id,
    category: 'plumbing',
    description: LEAK_DESCRIPTION,
    entryPermitted: true,
    ...overrides,
  });

/** Returns a rental whose tenant reported `order` on March 2, 2027. `path` is the order's URL. */
export async function createRentalWithTicket(server, leaseTerms) {
  const rental = await rentedUnit(server, leaseTerms);
  await server.travelTo('2027-03-02');
  const order = await createOrder(rental.tenant, rental.unit);
  return { ...rental, order, path: `/work-orders/${order.id}` };
}

/** Like `createRentalWithTicket`, on a new `server` for the `node:test` test `t`. */
export async function setUpTicket(t, leaseTerms) {
  const server = await getTestServer(t);
  return { server, ...(await createRentalWithTicket(server, leaseTerms)) };
}

export async function listOrderNumbers(account, filters) {
  const { items } = await account.get(`/work-orders?${new URLSearchParams(filters)}`);
  return items.map(({ number }) => number);
}

/** Returns the repair notices in the account's inbox, newest first. */
export async function listRepairNotices(account) {
  const { items } = await account.get('/notices?limit=200');
  return items.filter(({ topic }) => topic === 'repairs');
}
