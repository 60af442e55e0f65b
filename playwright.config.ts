// Drives the web build in dist/ at phone size.
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser';
import { PHONE } from './scripts/drive/phone';

const PORT = 4817;

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
  },
  webServer: { command: `sirv dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
