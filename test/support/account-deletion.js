import { createRental, enableAutopay, setCreditReporting } from './rent-options.js';

export const REQUEST_DATE = '2027-03-10';
export const DAY_30 = '2027-04-09';

/** Creates a rental on `REQUEST_DATE` whose March rent was paid by autopay. */
export async function createPaidRental(t, terms) {
  const rental = await createRental(t, terms);
  await enableAutopay(rental);
  await setCreditReporting(rental, true);
  await rental.server.travelTo(REQUEST_DATE);
  return rental;
}

export async function deleteAccount(server, client) {
  await client.post('/me/deletion');
  await server.travelTo(DAY_30);
}

/** Requests deletion and moves to two hours before day 30, so no later data expires on its own. */
export async function reachEndOfWithdrawalPeriod(server, client) {
  await client.post('/me/deletion');
  await server.travelTo(`${DAY_30}T14:00:00Z`);
}
