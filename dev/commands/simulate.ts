import {parseArgs} from 'node:util';

import {runCommand} from '../../scripts/command';
import {runWithEmulators} from '../tooling/emulators';
import {Simulation} from '../simulation/Simulation';

const USAGE = 'Usage: npm run simulate -- [--operations COUNT] [--seed INTEGER]';
const OPERATIONS_PER_VERIFICATION = 5000;
const OPERATIONS_PER_PROGRESS_LINE = 500;
const MAX_OFFLINE_COUNT = 250;

/** Returns the violations of the first verification that has any. */
async function runUntilViolation(simulation: Simulation, operationCount: number): Promise<string[]> {
  await simulation.postEveryOperation();
  while (simulation.submittedCount < operationCount) {
    const verifiedCount = Math.min(simulation.submittedCount + OPERATIONS_PER_VERIFICATION, operationCount);
    while (simulation.submittedCount < verifiedCount) {
      const stepCount = Math.min(OPERATIONS_PER_PROGRESS_LINE, verifiedCount - simulation.submittedCount);
      await simulation.runOperations(stepCount, MAX_OFFLINE_COUNT);
      console.log(`${simulation.submittedCount} operations after ${Math.round(process.uptime())} s`);
    }
    const violations = await simulation.settleAndVerify();
    console.log(`Verified after ${Math.round(process.uptime())} s: ${violations.length} violations`);
    if (violations.length > 0) {
      return violations;
    }
  }
  return [];
}

runCommand(async () => {
  const {values} = parseArgs({
    options: {operations: {type: 'string', default: '20000'}, seed: {type: 'string', default: '1'}},
  });
  const [operationCount, seed] = [Number(values.operations), Number(values.seed)];
  if (!Number.isInteger(operationCount) || !Number.isInteger(seed)) {
    throw new Error(USAGE);
  }
  await runWithEmulators(async () => {
    const simulation = await Simulation.start(seed);
    try {
      const violations = await runUntilViolation(simulation, operationCount);
      violations.forEach(violation => console.error(violation));
      process.exitCode = violations.length > 0 ? 1 : 0;
    } finally {
      console.table(Object.fromEntries([...simulation.model.eventCounts].sort()));
      await simulation.stop();
    }
  });
});
