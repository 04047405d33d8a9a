import fc from 'fast-check';

import { createCoverage } from './coverage';
import { scenario } from './generator';
import { runScenario } from './runScenario';

const { SIMULATION_SEED, SIMULATION_SCENARIOS } = process.env;
const SEED = Number(SIMULATION_SEED ?? 1);
const SCENARIO_COUNT = Number(SIMULATION_SCENARIOS ?? 24);
/** Leaves time to shrink a failed scenario. */
const TIMEOUT_MS = 600_000 + SCENARIO_COUNT * 10_000;

// No timer ever fires, as on a phone that has suspended the app: no rule may depend on one.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

it(
  'holds every invariant in scenarios that reach every listed state',
  async () => {
    const coverage = createCoverage();
    const property = fc
      .asyncProperty(scenario, (steps) => runScenario(steps, coverage))
      .afterEach(() => jest.clearAllTimers());

    await fc.assert(property, {
      seed: SEED,
      numRuns: SCENARIO_COUNT,
      unbiased: true,
      includeErrorInReport: true,
    });

    if (SIMULATION_SCENARIOS) {
      console.table(Object.fromEntries(coverage.counts));
    }
    expect([...coverage.counts].filter(([, count]) => count === 0)).toEqual([]);
  },
  TIMEOUT_MS,
);
