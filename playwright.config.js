const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');
const {
  API_PORT,
  API_URL,
  APP_PORT,
  getDatabaseUrl,
} = require('./e2e/support/environment');

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || true', {
    encoding: 'utf8',
  }).trim();

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  workers: 2,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: `http://localhost:${APP_PORT}`,
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without a path, Playwright uses the browser that `npx playwright install chromium` fetches.
      executablePath: chromiumPath || undefined,
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
  webServer: [
    {
      command: 'go -C server run ./dev',
      url: `${API_URL}/health`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
      env: {
        HTTP_ADDR: `localhost:${API_PORT}`,
        DATABASE_URL: getDatabaseUrl(API_PORT),
        RESET_DATABASE: 'true',
      },
    },
    {
      command: `expo export --platform web dev && expo serve dev/dist --port ${APP_PORT}`,
      port: APP_PORT,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  ],
});
