import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  createApiCommand,
  createEnvironment,
  createMailCommand,
  E2E_STACK,
  PREPARE_DATABASE_COMMAND,
  VITE_CONFIG_OPTION,
} from './dev/environment';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

const { ports } = E2E_STACK;
const serverOptions = {
  env: createEnvironment(E2E_STACK),
  timeout: 300_000,
  reuseExistingServer: !process.env.CI,
};

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${ports.preview}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      // Tests that share a demo login would race for its mailed code.
      workers: 1,
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: createMailCommand(E2E_STACK),
      port: ports.inbox,
    },
    {
      ...serverOptions,
      command: [
        `${PREPARE_DATABASE_COMMAND} --recreate`,
        'mkdir -p .local',
        // The request log would bury the test report.
        `${createApiCommand(E2E_STACK)} 2> .local/e2e-api.log`,
      ].join(' && '),
      port: ports.api,
    },
    {
      ...serverOptions,
      command: `vite build ${VITE_CONFIG_OPTION} && vite preview ${VITE_CONFIG_OPTION}`,
      port: ports.preview,
    },
  ],
});
