import assert from 'node:assert/strict';
import { startTestServer } from '../test-server.js';
import * as chargeSteps from './charge-steps.js';
import * as depositSteps from './deposit-steps.js';
import * as leaseSteps from './lease-steps.js';
import { fetchLedger } from './ledger-checks.js';
import * as paymentSteps from './payment-steps.js';
import { checkReports, checkToday, createPastRange } from './report-checks.js';
import { createSimulation, pickItem, runSchedules, setClock } from './simulation.js';
import { addDays } from './tally/dates.js';

// A run from here crosses a year's end, a leap day and both daylight-saving changes.
const START_DATE = '2027-10-20';

const STEP_RUNNERS = {
  ...chargeSteps,
  ...depositSteps,
  ...leaseSteps,
  ...paymentSteps,

  async advanceClock(simulation, { dayCount, scheduleRunCount }) {
    // An autopay payment is dated the day it ran, which the tally cannot know after a skipped run.
    const minRunCount = simulation.leases.some(({ autopayFromOn }) => autopayFromOn) ? 1 : 0;
    await setClock(simulation, addDays(simulation.today, dayCount));
    await runSchedules(simulation, Math.max(minRunCount, scheduleRunCount));
    return true;
  },

  async checkReports(simulation, { index, daysBack, rangeDayCount, isFiltered }) {
    const { propertyId } = pickItem(simulation.units, index);
    const range = createPastRange(simulation.today, daysBack, rangeDayCount);
    await runSchedules(simulation, 1);
    await checkToday(simulation);
    await checkReports(simulation, isFiltered ? { ...range, propertyId } : range);
    return true;
  },

  /** Repeats the schedule and every callback that a payment has had, which must change nothing. */
  async checkReplay(simulation) {
    const { server, landlord, leases } = simulation;
    const fetchState = () =>
      Promise.all([
        landlord.get('/transactions.csv'),
        ...leases.map((lease) => fetchLedger(simulation, lease)),
      ]);
    await server.finishWork();
    const stateBefore = await fetchState();
    for (const payment of leases.flatMap(({ payments }) => payments)) {
      for (const status of payment.reportedStatuses ?? [])
        await server.gatewayReports(payment, status);
    }
    await runSchedules(simulation, 2);
    assert.deepEqual(await fetchState(), stateBefore);
    return true;
  },
};

export const STEP_TYPES = Object.keys(STEP_RUNNERS);

/** Runs `scenario` on a new server. Returns the types of the steps that took effect. */
export async function runScenario({ firstLeases, steps }) {
  const allSteps = [
    ...firstLeases.map((fields, index) => ({ type: 'startLease', index, ...fields })),
    ...steps,
    { type: 'checkReports', index: 0, daysBack: 0, rangeDayCount: 1000 },
    { type: 'checkReplay' },
  ];
  const server = await startTestServer({ now: START_DATE });
  try {
    const simulation = await createSimulation(server, START_DATE);
    const effectiveTypes = [];
    for (const step of allSteps)
      if (await runStep(simulation, step)) effectiveTypes.push(step.type);
    return effectiveTypes;
  } finally {
    await server.finishWork();
    await server.close();
  }
}

async function runStep(simulation, step) {
  try {
    return await STEP_RUNNERS[step.type](simulation, step);
  } catch (cause) {
    throw new Error(`Step failed on ${simulation.today}: ${JSON.stringify(step)}`, { cause });
  }
}
