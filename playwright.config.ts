import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/server/findChromium';

const PORT = process.env.E2E_PORT ?? '8180';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  outputDir: 'build/test-results',
  timeout: 120_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'screenshots', testDir: 'test/screenshots'},
  ],
  webServer: {
    command: 'npx webpack serve --env noReload',
    env: {PORT},
    url: `${baseURL}/main.js`,
    timeout: 600_000,
    reuseExistingServer: process.env.E2E_PORT !== undefined,
  },
});
