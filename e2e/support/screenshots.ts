import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { test } from '@playwright/test';
import sharp from 'sharp';

import { configureFold, openApp } from './app';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const PORTRAIT_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const SHEET_GAP = 16;
const SETTLE_MS = 900;

const DEVICES = {
  small: { width: 360, height: 640, device: 'phone', insets: { top: 24, bottom: 0, left: 0, right: 0 } },
  phone: { width: 390, height: 844, device: 'phone', insets: PORTRAIT_INSETS },
  flip: { width: 360, height: 880, device: 'flip', insets: { ...PORTRAIT_INSETS, top: 32, bottom: 16 } },
  landscape: { width: 844, height: 390, device: 'phone', insets: { top: 0, bottom: 16, left: 36, right: 36 } },
  unfolded: { width: 848, height: 740, device: 'book', insets: { top: 32, bottom: 16, left: 0, right: 0 } },
};

async function hideDevPanel(page) {
  await page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none }' });
}

async function applyDevice(page, session, { width, height, device, insets }) {
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await configureFold(page, { device });
}

/** Joins the images left to right: the portrait sizes in the first row and the wide ones in the second. */
async function writeContactSheet(name, captures) {
  const rows = [
    captures.filter(({ width, height }) => width < height),
    captures.filter(({ width, height }) => width >= height),
  ];
  const tiles = [];
  let top = 0;
  let sheetWidth = 0;
  for (const row of rows) {
    let left = 0;
    for (const { input, width } of row) {
      tiles.push({ input, left, top });
      left += width + SHEET_GAP;
    }
    sheetWidth = Math.max(sheetWidth, left);
    top += Math.max(...row.map(({ height }) => height)) + SHEET_GAP;
  }
  await sharp({ create: { width: sheetWidth - SHEET_GAP, height: top - SHEET_GAP, channels: 3, background: '#888' } })
    .composite(tiles)
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}

/**
 * Loads `url`, runs `prepare(page)`, then captures each of `DEVICES` as `screenshots/<device>/<name>.png` and all of
 * them together as `screenshots/<name>.png`. `beforeCapture(page)` runs on each device, for a state that expires.
 */
export function defineScreenshot(
  name,
  { url, prepare = undefined, beforeCapture = undefined, fontScale = 1, ...storedState },
) {
  test(name, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await openApp(page, url, storedState);
    await hideDevPanel(page);
    await applyDevice(page, session, DEVICES.phone);
    await prepare?.(page);
    // Again, because `prepare` may reload the page.
    await hideDevPanel(page);
    await page.evaluate((scale) => globalThis.devServices.fontScale.set(scale), fontScale);
    const captures = [];
    for (const deviceName of Object.keys(DEVICES)) {
      await applyDevice(page, session, DEVICES[deviceName]);
      await beforeCapture?.(page);
      await page.waitForTimeout(SETTLE_MS);
      await mkdir(join(OUTPUT_DIRECTORY, deviceName), { recursive: true });
      const input = await page.screenshot({ path: join(OUTPUT_DIRECTORY, deviceName, `${name}.png`) });
      captures.push({ input, ...DEVICES[deviceName] });
    }
    await writeContactSheet(name, captures);
  });
}
