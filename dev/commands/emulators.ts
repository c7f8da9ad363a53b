import {runCommand} from '../../scripts/command';
import {EMULATOR_ENVIRONMENT} from '../support/emulatorSettings';
import {runWithEmulators} from '../tooling/emulators';
import {waitForInterrupt} from '../tooling/processes';

runCommand(() =>
  runWithEmulators(async () => {
    const assignments = Object.entries(EMULATOR_ENVIRONMENT).map(([name, value]) => `${name}=${value}`);
    console.log(
      `The emulators are ready. For operator commands:\n  export ${assignments.join(' ')}\nCtrl-C stops them.`,
    );
    await waitForInterrupt();
  }),
);
