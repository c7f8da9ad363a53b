import {parseArgs} from 'node:util';

import {runCommand} from '../../scripts/command';
import {buildPreview} from '../tooling/bundles';
import {checkDeviceBuilds} from '../tooling/deviceBuilds';
import {runWithEmulators} from '../tooling/emulators';
import {findChromium, runProgram} from '../tooling/processes';

function runJest(...projects: string[]): Promise<void> {
  return runProgram('npx', ['jest', '--selectProjects', ...projects]);
}

async function runEndToEndTests(): Promise<void> {
  await buildPreview();
  // `sample` creates the business that `npm run dev` starts with.
  await runProgram('npx', ['playwright', 'test', '--project', 'tablet*', 'phone*', 'sample']);
}

const LEVELS = {
  unit: {needsEmulators: false, run: () => runJest('unit')},
  bundles: {needsEmulators: false, run: checkDeviceBuilds},
  emulators: {needsEmulators: true, run: () => runJest('emulators')},
  screens: {needsEmulators: true, run: () => runJest('android', 'ios')},
  e2e: {needsEmulators: true, run: runEndToEndTests},
};

runCommand(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  const unknownName = positionals.find(name => !(name in LEVELS));
  if (unknownName) {
    throw new Error(`Unknown test level "${unknownName}"; expected any of ${Object.keys(LEVELS).join(', ')}.`);
  }
  const levels = Object.entries(LEVELS).flatMap(([name, level]) =>
    positionals.length === 0 || positionals.includes(name) ? [level] : [],
  );
  if (levels.includes(LEVELS.e2e)) {
    findChromium();
  }
  const runLevels = async (needsEmulators: boolean): Promise<void> => {
    for (const level of levels.filter(candidate => candidate.needsEmulators === needsEmulators)) {
      await level.run();
    }
  };
  await runLevels(false);
  if (levels.some(level => level.needsEmulators)) {
    await runWithEmulators(() => runLevels(true));
  }
});
