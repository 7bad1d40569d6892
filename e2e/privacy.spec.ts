import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { configureFakeCamera } from './support/fakeCamera';

const MENU_ITEMS = [
  'Browse all',
  'Quiz',
  'Who is it?',
  'Dex tracker, needs Plus',
  'Trophies, needs Plus',
  'Team, needs Plus',
  'Favourites, needs Plus',
];

configureFakeCamera(25);

/** A phone reads these from its own bundle or from memory; a browser reports them as requests. */
function isBundledFile(request, baseURL) {
  const { origin, pathname, protocol } = new URL(request.url());
  const isStaticPath = pathname === '/' || /\.(js|css|bundle|wasm|png|ttf|tflite|ico)$/.test(pathname);
  return (
    protocol === 'data:' || protocol === 'blob:' || (origin === baseURL && request.method() === 'GET' && isStaticPath)
  );
}

async function pressButtons(page, names) {
  for (const name of names) await getButton(page, name).click();
}

test('makes no network request on any free screen', async ({ page, context, baseURL }) => {
  await context.grantPermissions(['camera']);
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await openApp(page, '/');

  await pressButtons(page, ['Tap to open', '6', 'OK', 'Search by name']);
  await page.getByRole('textbox').fill('eevee');
  await getButton(page, 'Eevee').click();
  await page.getByTestId('description').click();
  for (const tab of await page.getByRole('tab').all()) await tab.click();
  await pressButtons(page, ['Back', 'Scan']);
  await page.getByRole('heading', { name: 'Pikachu' }).waitFor({ timeout: 90_000 });
  for (const item of MENU_ITEMS) await pressButtons(page, ['Menu', item, 'Back']);
  await pressButtons(page, ['Menu', 'Settings', 'Unlock Plus', 'Back', 'Credits', 'Back']);

  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((request) => !isBundledFile(request, baseURL)).map((request) => request.url())).toEqual([]);
});
