const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const PORT = 8090;

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath)
    throw new Error('No chromium executable is on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'test/layout',
  fullyParallel: true,
  // One more than two cores, because a scene spends part of its time waiting for timers.
  workers: 3,
  timeout: 300_000,
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: 'en-US',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: {
    // A static export loads several times faster than the development server's bundle.
    command: `npx expo export --platform web --no-minify && npx sirv dist --single --quiet --maxage 3600 --port ${PORT}`,
    cwd: 'dev',
    port: PORT,
    timeout: 600_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
  projects: [
    { name: 'layout', testMatch: '*.spec.ts', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
});
