import {spawn} from 'node:child_process';
import {existsSync, mkdirSync, openSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';

import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
  FUNCTIONS_ORIGIN,
  FUNCTIONS_REGION,
  PROJECT_ID,
} from '../support/emulatorSettings';
import {
  hasExited,
  requireFreePort,
  requireProgram,
  runProgram,
  stopProcess,
  waitForInterrupt,
  waitUntil,
} from './processes';

const LOG_PATH = '.cache/emulators.log';
const START_TIMEOUT_MS = 240_000;

/** Gives the CLI its own configuration store with a fresh message of the day, so it contacts only loopback. */
function createCliEnvironment(): NodeJS.ProcessEnv {
  const configurationDirectory = resolve('.cache/firebase-cli');
  mkdirSync(join(configurationDirectory, 'configstore'), {recursive: true});
  writeFileSync(
    join(configurationDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: configurationDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    npm_config_offline: 'true',
  };
}

/** The emulators also start when no function loaded, so readiness is `postOp` refusing a call without a token. */
async function isPostOpServed(): Promise<boolean> {
  const request = {method: 'POST', headers: {'Content-Type': 'application/json'}, body: '{"data":{}}'};
  const response = await fetch(`${FUNCTIONS_ORIGIN}/${PROJECT_ID}/${FUNCTIONS_REGION}/postOp`, request).catch(
    () => null,
  );
  return response?.status === 401;
}

/**
 * Builds the functions, runs `work` against the emulators, and stops them when it ends or on Ctrl-C.
 * With `dataDirectory`, their data is loaded from it and saved to it; otherwise they start empty.
 */
export async function runWithEmulators(work: () => Promise<void>, dataDirectory?: string): Promise<void> {
  requireProgram('java', 'Java');
  const firebasePath = requireProgram('firebase', 'The Firebase CLI');
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `the ${name} emulator`);
  }
  await runProgram('npm', ['run', '--silent', 'build:functions']);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory) {
    args.push('--export-on-exit', dataDirectory, ...(existsSync(dataDirectory) ? ['--import', dataDirectory] : []));
  }
  console.log(`Starting the Firebase emulators (log: ${LOG_PATH})`);
  const env = createCliEnvironment();
  const logFile = openSync(LOG_PATH, 'w');
  // Detached, so that Ctrl-C reaches the CLI once, from here: a second signal makes it skip the export.
  const cli = spawn(firebasePath, args, {env, detached: true, stdio: ['ignore', logFile, logFile]});

  const startAndWork = async (): Promise<void> => {
    await waitUntil(
      async () => hasExited(cli) || isPostOpServed(),
      `the emulators (see ${LOG_PATH})`,
      START_TIMEOUT_MS,
    );
    if (hasExited(cli)) {
      throw new Error(`The emulators exited during start-up; see ${LOG_PATH}.`);
    }
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    await work();
  };
  try {
    await Promise.race([startAndWork(), waitForInterrupt()]);
  } finally {
    await stopProcess(cli);
  }
}

/** As `runWithEmulators`, but uses the emulators that are already running, if any. */
export async function runWithAnyEmulators(work: () => Promise<void>): Promise<void> {
  if (await isPostOpServed()) {
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    await work();
  } else {
    await runWithEmulators(work);
  }
}
