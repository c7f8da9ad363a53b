import {defineConfig} from '@playwright/test';

import {EMULATOR_ENVIRONMENT} from './dev/support/emulatorSettings';
import {getChromiumOptions, PREVIEW_URL} from './dev/tooling/previewServer';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

const SIZES = {
  tablet: {viewport: {width: 1280, height: 800}},
  phone: {viewport: {width: 390, height: 844}},
  'tablet-portrait': {viewport: {width: 800, height: 1280}},
  'tablet-large-text': {viewport: {width: 1280, height: 800}, fontScale: 1.3},
  'phone-small': {viewport: {width: 360, height: 740}},
  'phone-large-text': {viewport: {width: 360, height: 740}, fontScale: 1.3},
  'phone-landscape': {viewport: {width: 844, height: 390}},
};

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    ...['tablet', 'phone'].map(name => ({name, testMatch: '*.spec.ts', use: SIZES[name]})),
    ...['tablet-portrait', 'phone-small'].map(name => ({name, testMatch: 'workingDay.spec.ts', use: SIZES[name]})),
    {name: 'sample', testMatch: 'screenshots/sample.setup.ts'},
    ...Object.entries(SIZES).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testMatch: '*.screenshots.ts',
      dependencies: ['sample'],
      use,
    })),
  ],
});
