import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {runProgram} from './processes';

export const PREVIEW_DIRECTORY = 'build/preview';
export const PREVIEW_PAGE_PATH = 'dev/preview/public/preview.html';
/** The script that the page loads from Metro. */
export const PREVIEW_BUNDLE_PATH = '/dev/preview/main.bundle?platform=web&dev=true';

/** Keeps Expo from contacting anything but this machine. */
export const EXPO_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1'};

/** Writes a release bundle, `index.js`, with its assets into `outputDirectory`. */
export async function buildBundle(
  platform: string,
  entryFile: string,
  outputDirectory: string,
  extraArgs: readonly string[] = [],
): Promise<void> {
  mkdirSync(outputDirectory, {recursive: true});
  const outputArgs = ['--bundle-output', join(outputDirectory, 'index.js'), '--assets-dest', outputDirectory];
  await runProgram(
    'npx',
    [
      'expo',
      'export:embed',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      entryFile,
      ...outputArgs,
      ...extraArgs,
    ],
    EXPO_ENVIRONMENT,
  );
}

/** Builds the static preview that the end-to-end tests, the screenshots and the benchmarks load. */
export async function buildPreview(
  entryFile = 'dev/preview/main.tsx',
  outputDirectory = PREVIEW_DIRECTORY,
): Promise<void> {
  await buildBundle('web', entryFile, outputDirectory);
  writeFileSync(
    join(outputDirectory, 'index.html'),
    readFileSync(PREVIEW_PAGE_PATH, 'utf8').replace(PREVIEW_BUNDLE_PATH, '/index.js'),
  );
}
