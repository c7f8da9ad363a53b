import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {dependencies} from '../../package.json';
import {buildBundle} from './bundles';
import {runProgram} from './processes';

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|e2e|bench|functions)\/|node_modules\/(sql\.js|react-native-web|firebase-admin)\//;
/** Dependencies that these patterns match, less the JavaScript-only ones, have native code to link. */
const NATIVE_PACKAGE = /^(react-native-(?!paper|uuid|gifted)|@react-native-|@dr\.pogodin\/)/;

async function checkBundle(platform: string): Promise<void> {
  const outputDirectory = join('build', platform);
  const sourceMapPath = join(outputDirectory, 'index.js.map');
  await buildBundle(platform, 'index.js', outputDirectory, ['--minify', 'false', '--sourcemap-output', sourceMapPath]);
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  const sources = sourceMap.sources.map(source => source.replace(process.cwd(), ''));
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0 || !sources.some(source => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} bundle must hold src/App.tsx and no development code; it holds: ${developmentSources.join(', ')}`,
    );
  }
  const compilerPath = join(
    'node_modules/hermes-compiler/hermesc',
    HERMES_DIRECTORIES[process.platform] ?? '',
    'hermesc',
  );
  await runProgram(compilerPath, [
    '-w',
    '-O0',
    '-emit-binary',
    '-out',
    join(outputDirectory, 'index.hbc'),
    join(outputDirectory, 'index.js'),
  ]);
}

function checkAutolinking(platform: string): void {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--platform', platform, '--json'],
    {encoding: 'utf8'},
  );
  const linkedPackages = (JSON.parse(output) as {dependencies: object}).dependencies;
  const unlinkedNames = Object.keys(dependencies).filter(
    name => NATIVE_PACKAGE.test(name) && !(name in linkedPackages),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} misses ${unlinkedNames.join(', ')}.`);
  }
}

/** Checks all of a device build that needs no SDK: autolinking, codegen, and release bundles that Hermes compiles. */
export async function checkDeviceBuilds(): Promise<void> {
  for (const platform of ['android', 'ios']) {
    checkAutolinking(platform);
    await checkBundle(platform);
  }
  const codegenArgs = ['--path', '.', '--targetPlatform', 'all', '--outputPath', 'build/codegen'];
  execFileSync('node', ['node_modules/react-native/scripts/generate-codegen-artifacts.js', ...codegenArgs]);
  console.log('The Android and iOS release bundles compile, and hold no development code.');
}
