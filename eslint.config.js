const js = require('@eslint/js');
const {defineConfig} = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'functions/test/**', 'playwright.config.ts'];

/** The app's layers, highest first. A layer imports only from itself and from those after it. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['widgets'],
  ['components'],
  ['hooks', 'store'],
  ['sync'],
  ['database', 'documents'],
  ['format', 'constants'],
  ['api', 'services'],
];

const NON_SHIPPING = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Code that ships must not import development code.',
};
const SERVER_CODE = {
  regex: '(^node:|^firebase-(admin|functions)|/functions/src/)',
  message: 'The app must not import server code.',
};
const NATIVE_ADAPTERS = {regex: 'services/native', message: 'Only index.js imports the native adapters.'};

const RAW_TEXT = {
  selector: ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal',
  message: 'A device throws on a string outside a Text component, which the preview accepts.',
};

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function restrictLayer(directories, layerIndex) {
  const higherDirectories = APP_LAYERS.slice(0, layerIndex).flat();
  // Route names and parameters are types that every screen needs.
  const upwardImports = {
    regex: `^(\\.\\./)+(${higherDirectories.join('|')})/(?!routes$)`,
    message: 'Imports run downward only; see docs/architecture.md.',
  };
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [NON_SHIPPING, SERVER_CODE, NATIVE_ADAPTERS, ...(layerIndex > 0 ? [upwardImports] : [])],
  );
}

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'build', '.cache', '.expo', 'functions/lib', 'test-results']},
  js.configs.recommended,
  {files: ['**/*.js'], languageOptions: {globals: {...globals.node, __DEV__: 'readonly'}}},
  {files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended], rules: {eqeqeq: 'error', curly: 'error'}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'dev/**/*.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
      'no-restricted-syntax': ['error', RAW_TEXT],
    },
  },
  restrictImports(['src/*.{ts,tsx}'], [NON_SHIPPING, SERVER_CODE, NATIVE_ADAPTERS]),
  APP_LAYERS.map(restrictLayer),
  // Native adapters are composed by the entry point, like the preview's, and may use the shared components.
  restrictImports(['src/services/native/**'], [NON_SHIPPING, SERVER_CODE]),
  restrictImports(['index.js', 'functions/src/**', 'scripts/**'], [NON_SHIPPING]),
  restrictImports(
    ['packages/domain/**'],
    [
      {
        regex: '^(?!\\.|(zod|big\\.js|date-fns|es-toolkit|xlsx|@exodus/bytes)(/|$))',
        message: 'The domain package imports no React, Firebase or Node module.',
      },
      NON_SHIPPING,
    ],
  ),
);
