import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { contextOf } from '../../../backend/context.js';
import { runSchedule } from '../../../backend/workflows/scheduled-run.js';
import { ALDER_COURT, DANA, RUTH, SAM, addUnit, vacantUnit } from '../rentals.js';
import { checkLedger } from './ledger-checks.js';
import { updateLease } from './tally/leases.js';

/** Returns the state of one run: the `server`, the date, and the tally in `leases`. */
export async function createSimulation(server, today) {
  await server.setProviders({ payments: 'hold' });
  const { landlord, unit } = await vacantUnit(server);
  const property = await landlord.post('/properties', {
    ...ALDER_COURT,
    name: 'Birch Lane',
    state: 'CA',
  });
  const units = [
    { ...unit, tenant: SAM },
    { ...(await addUnit(landlord, property)), tenant: RUTH },
  ];
  return { server, landlord, today, units, leases: [] };
}

export const pickItem = (items, index) => items[index % items.length];

export async function setClock(simulation, date) {
  simulation.today = date;
  await simulation.server.clock.set(`${date}T16:00:00Z`);
  simulation.landlord = await simulation.server.signIn(DANA.email);
  for (const lease of simulation.leases) updateLease(lease, date);
}

/** Starts `runCount` scheduled runs at once, as that many servers would. */
export const runSchedules = ({ server }, runCount) =>
  Promise.all(Array.from({ length: runCount }, () => runSchedule(contextOf(server))));

/** Updates the tally of `lease` after a change, and compares the server's ledger with it. */
export async function checkChange(simulation, lease) {
  for (const chainLease of lease.chain) updateLease(chainLease, simulation.today);
  await checkLedger(simulation, lease);
}

/**
 * Sends a request, and returns its response body, or null if it is refused. `refusals` maps each
 * error code to whether the tally expects it, in order of precedence. With `step.isRepeated`, the
 * request is sent again with the same idempotency key.
 */
export async function sendWrite(simulation, step, { client, path, body, refusals = {} }) {
  const headers = { 'idempotency-key': randomUUID() };
  const sendRequest = () => (client ?? simulation.landlord).send('POST', path, body, headers);
  const response = await sendRequest();
  if (step.isRepeated) assert.deepEqual((await sendRequest()).body, response.body);
  return checkOutcome(response, refusals) ? response.body : null;
}

/** Asserts that `response` has the first expected code of `refusals`. Returns true if it has none. */
export function checkOutcome(response, refusals) {
  const expectedCode = Object.keys(refusals).find((code) => refusals[code]);
  assert.equal(response.body.error?.code, expectedCode);
  return !expectedCode;
}
