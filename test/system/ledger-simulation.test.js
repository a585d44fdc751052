import { test } from 'node:test';
import fc from 'fast-check';
import { STEP_TYPES, runScenario } from '../support/simulation/run-scenario.js';
import { scenarioArbitrary } from '../support/simulation/scenarios.js';

const { SIMULATION_SEED = 1, SIMULATION_RUNS = 6 } = process.env;

test('months of random events leave the ledgers and reports equal to an independent tally', async (t) => {
  const effectiveTypes = [];
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    effectiveTypes.push(...(await runScenario(scenario)));
  });

  // Shrinking would start a server per attempt, and the error already names the failed step.
  await fc.assert(property, {
    seed: Number(SIMULATION_SEED),
    numRuns: Number(SIMULATION_RUNS),
    endOnFailure: true,
  });

  const countSteps = (type) => effectiveTypes.filter((other) => other === type).length;
  t.diagnostic(STEP_TYPES.map((type) => `${type} ${countSteps(type)}`).join(', '));
});
