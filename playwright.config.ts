import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './test/support/chromium';

const port = Number(process.env.TEST_PORT ?? 5391);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 1100, height: 900},
    locale: 'en-GB',
    timezoneId: 'Europe/Vienna',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
