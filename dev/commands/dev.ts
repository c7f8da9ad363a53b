import {spawn} from 'node:child_process';
import {basename, dirname} from 'node:path';

import {runCommand} from '../../scripts/command';
import {ensureSampleBusiness} from '../sample';
import {SAMPLE_LOGINS, SAMPLE_MANAGER_PIN} from '../sample/logins';
import {TEST_PASSWORD} from '../support/ApiClient';
import {EXPO_ENVIRONMENT, PREVIEW_BUNDLE_PATH, PREVIEW_PAGE_PATH} from '../tooling/bundles';
import {runWithEmulators} from '../tooling/emulators';
import {hasExited, requireFreePort, stopProcess, waitForInterrupt, waitUntil} from '../tooling/processes';

const METRO_PORT = 8081;
const METRO_ORIGIN = `http://localhost:${METRO_PORT}`;
const BUNDLE_TIMEOUT_MS = 600_000;
const DATA_DIRECTORY = '.cache/emulator-data';

async function isPreviewBundled(): Promise<boolean> {
  const response = await fetch(METRO_ORIGIN + PREVIEW_BUNDLE_PATH).catch(() => null);
  await response?.arrayBuffer();
  return response !== null;
}

function printInstructions(): void {
  const logins = Object.entries(SAMPLE_LOGINS).map(([role, {email}]) => `  ${role.padEnd(10)} ${email}`);
  console.log(
    [
      `\nCratewell preview: ${METRO_ORIGIN}/${basename(PREVIEW_PAGE_PATH)}\n`,
      `Test logins (password ${TEST_PASSWORD}; the manager's approval PIN is ${SAMPLE_MANAGER_PIN}):`,
      ...logins,
      `\nCtrl-C stops everything. The data stays in ${DATA_DIRECTORY}; delete it to start again.`,
    ].join('\n'),
  );
}

runCommand(async () => {
  await requireFreePort(METRO_PORT, 'Metro');
  const metro = spawn(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'start',
      '--dev-client',
      '--scheme',
      'com.cratewell.app',
      '--localhost',
      '--port',
      String(METRO_PORT),
    ],
    {
      env: {...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FOLDER: dirname(PREVIEW_PAGE_PATH)},
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  try {
    await runWithEmulators(async () => {
      await ensureSampleBusiness();
      await waitUntil(() => hasExited(metro) || isPreviewBundled(), 'Metro to bundle the preview', BUNDLE_TIMEOUT_MS);
      if (hasExited(metro)) {
        throw new Error('Metro exited during start-up.');
      }
      printInstructions();
      await waitForInterrupt();
    }, DATA_DIRECTORY);
  } finally {
    await stopProcess(metro);
  }
});
