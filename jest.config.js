const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'expo[^/]*',
  '@expo[^/]*',
  '@shopify/flash-list',
  'gifted-charts-core',
  '@exodus/bytes',
];

function defineNodeProject(displayName, testMatch, setupFiles = []) {
  return {
    displayName,
    testMatch,
    setupFiles,
    testEnvironment: 'node',
    transformIgnorePatterns: ['node_modules/(?!@exodus/bytes/)'],
    roots: ['src', 'packages', 'functions', 'scripts', 'dev', 'test'],
  };
}

function defineScreenProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    // The Admin SDK, which sets up each test's business, needs the Node builds of its dependencies.
    testEnvironment: 'node',
    testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['src', 'packages', 'dev', 'test'],
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/support/setUpEmulators.ts'],
    transform: {
      '\\.(m?js|tsx?)$': 'babel-jest',
      '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The Functions emulator starts one process per concurrent request.
  maxWorkers: 2,
  // A worker that has rendered the app holds about 1 GB, and takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '400MB',
  projects: [
    defineNodeProject('unit', ['<rootDir>/{src,packages,scripts,dev}/**/*.test.ts']),
    defineNodeProject(
      'emulators',
      ['<rootDir>/{functions/test,test}/**/*.test.ts'],
      ['<rootDir>/test/support/setUpEmulators.ts'],
    ),
    defineScreenProject('android'),
    defineScreenProject('ios'),
  ],
};
