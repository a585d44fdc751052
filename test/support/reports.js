import { addUnit, leaseOut, rentedUnit, RUTH } from './rentals.js';
import { getTestServer } from './test-server.js';

/** Starts a server with one lease: $1,000 a month from March 2027, with no late fee by default. */
export async function startWithLease(t, terms, options) {
  const server = await getTestServer(t);
  await server.setProviders({ payments: 'hold' });
  return { server, ...(await rentedUnit(server, { lateFeeValue: 0, ...terms }, options)) };
}

/** Adds unit 10 to `rental`'s property, leased to Ruth for March 2027 only. */
export async function addMarchLease(server, { landlord, property }, terms) {
  const unit = await addUnit(landlord, property, { label: '10' });
  return leaseOut(
    server,
    { landlord, property, unit },
    { tenants: [RUTH], endOn: '2027-03-31', lateFeeValue: 0, ...terms },
  );
}

export const addExpense = (landlord, fields) =>
  landlord.post('/transactions', {
    type: 'expense',
    category: 'repairs',
    amountCents: 30_000,
    date: '2027-03-10',
    ...fields,
  });

export const fetchReport = (landlord, name, filters) =>
  landlord.get(`/reports/${name}?${new URLSearchParams(filters)}`);

/** Returns the lines of a CSV body, without the byte-order mark. */
export const splitCsvLines = (body) => body.slice(1).split('\r\n').slice(0, -1);
