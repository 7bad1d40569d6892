import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PREVIEW_PORT = 4173;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_ARGUMENTS = ['--disable-quic', '--disable-background-networking', '--disable-component-update'];

/** Returns `CHROMIUM_PATH`, or the first Chromium on `PATH`. */
function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** The Playwright settings that tests, screenshots and benchmarks share. `PREVIEW_URL` selects a running server. */
export const browserConfig = {
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: process.env.TEST_OUTPUT_DIR ?? join(__dirname, '../../test-results'),
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `sirv dist/preview --single --quiet --port ${PREVIEW_PORT}`,
        cwd: join(__dirname, '../..'),
        port: PREVIEW_PORT,
      },
};
