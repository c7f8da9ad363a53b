import {statSync} from 'node:fs';
import {parseArgs} from 'node:util';

import {partition} from 'es-toolkit';

import {runCommand} from '../../scripts/command';
import {replayNorthwind} from '../replay/northwind';
import {replayOnlineRetail} from '../replay/onlineRetail';
import {runWithAnyEmulators} from '../tooling/emulators';

runCommand(async () => {
  const {positionals: paths} = parseArgs({allowPositionals: true});
  if (paths.length === 0) {
    throw new Error('Usage: npm run replay -- ONLINE_RETAIL_DAY.csv... [NORTHWIND_DIRECTORY]');
  }
  const [directories, files] = partition(paths, path => statSync(path).isDirectory());
  await runWithAnyEmulators(async () => {
    if (files.length > 0) {
      await replayOnlineRetail(files);
    }
    for (const directory of directories) {
      await replayNorthwind(directory);
    }
  });
});
