import { defineConfig } from '@playwright/test';
import getPort from 'get-port';
import which from 'which';

// Each run has its own ports and directories, so several can go side by side. Workers evaluate
// this file again and inherit the values through the environment.
const apiPort = (process.env.E2E_API_PORT ??= String(await getPort()));
const toolsPort = (process.env.E2E_TOOLS_PORT ??= String(await getPort()));
const previewPort = (process.env.E2E_PREVIEW_PORT ??= String(await getPort()));

// The headless shell opens a browser context several times faster than the full browser.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

const serverOptions = {
  cwd: '..',
  // The default, SIGKILL, would leave the temporary database behind.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
  timeout: 180_000,
} as const;

export default defineConfig({
  outputDir: `../test-results/${previewPort}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: `http://127.0.0.1:${previewPort}`,
    hasTouch: true,
    // Phones do not hint fonts, and hinting changes the width of text.
    launchOptions: { executablePath: chromiumPath, args: ['--font-render-hinting=none'] },
    locale: 'en-US',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Los_Angeles',
  },
  projects: [
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000 },
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'accessibility', testDir: 'screenshots', testMatch: '*.ts' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'Preview',
      command: 'node e2e/support/servePreviewBuild.mjs',
      env: { API_PORT: apiPort, PREVIEW_PORT: previewPort, TOOLS_PORT: toolsPort },
      url: `http://127.0.0.1:${previewPort}`,
    },
    {
      ...serverOptions,
      name: 'Server',
      command: `poetry -C server run python -m dev --temporary --api-port ${apiPort} --tools-port ${toolsPort}`,
      env: { LOG_LEVEL: 'WARNING' },
      url: `http://127.0.0.1:${apiPort}/health`,
    },
  ],
});
