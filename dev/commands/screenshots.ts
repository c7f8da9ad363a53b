import {runCommand} from '../../scripts/command';
import {buildPreview} from '../tooling/bundles';
import {runWithEmulators} from '../tooling/emulators';
import {findChromium, runProgram} from '../tooling/processes';

// Arguments go to Playwright, such as a file name to take only that area's screenshots.
runCommand(async () => {
  findChromium();
  await buildPreview();
  await runWithEmulators(() =>
    runProgram('npx', ['playwright', 'test', '--project=screenshots-*', ...process.argv.slice(2)]),
  );
  console.log('The pictures are in screenshots/.');
});
