import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => ['chromium', 'chromium-browser'].map(name => join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find(path => existsSync(path));
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to it.');
  return found;
}

export default defineConfig({
  testDir: 'specs',
  outputDir: 'test-results/runs',
  timeout: 120_000,
  expect: {timeout: 20_000},
  workers: Number(process.env.E2E_WORKERS ?? 1),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: {width: 360, height: 640},
    deviceScaleFactor: 2,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
      ],
    },
  },
});
