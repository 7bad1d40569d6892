import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { configureFakeCamera } from './support/fakeCamera';

configureFakeCamera(25);

/** Lists the origin's files, databases, caches and storage keys. Runs in the page. */
async function listStoredItems() {
  async function listFiles(directory, path) {
    const paths = [];
    for await (const [name, handle] of directory.entries()) {
      paths.push(...(handle.kind === 'directory' ? await listFiles(handle, `${path}${name}/`) : [`${path}${name}`]));
    }
    return paths;
  }
  return [
    ...(await listFiles(await navigator.storage.getDirectory(), '/')),
    ...(await indexedDB.databases()).map(({ name }) => name),
    ...(await caches.keys()),
    ...Object.keys(localStorage),
    ...Object.keys(sessionStorage),
  ].sort();
}

/** A phone reads sprites from its bundle and pictures from memory; a browser reports both as requests. */
function isLocalImage(request, baseURL) {
  const url = request.url();
  const isBundledSprite = url.startsWith(`${baseURL}/assets/`) && request.resourceType() === 'image';
  return isBundledSprite || url.startsWith('data:');
}

test('the real model opens the entry in view, with no network request and no new stored file', async ({
  page,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['camera']);
  const runtimeDownload = page.waitForEvent('requestfinished', {
    predicate: (request) => /\/litert\/.*\.wasm$/.test(request.url()),
    timeout: 120_000,
  });
  await openApp(page, '/dex', { settings: { lastSeenId: 1 } });
  await runtimeDownload;
  const storedItems = await page.evaluate(listStoredItems);
  const requests = [];
  context.on('request', (request) => requests.push(request));

  await getButton(page, 'Scan').click();

  await expect(page.getByText('No. 0025')).toBeVisible({ timeout: 90_000 });
  await expect(page).toHaveURL(/\/dex$/);
  expect(requests.filter((request) => !isLocalImage(request, baseURL)).map((request) => request.url())).toEqual([]);
  expect(await page.evaluate(listStoredItems)).toEqual(storedItems);
});

test('a denied camera shows the explanation and a Settings button, and no preview', async ({ page }) => {
  await openApp(page, '/dex');

  await getButton(page, 'Lens: scan with the camera').click();

  await expect(page.getByText('The lens needs the camera')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('scripted guesses are marked as simulated', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openApp(page, '/dex');
  await getButton(page, 'Dev panel').click();
  await page.getByRole('radio', { name: 'uncertain' }).click();
  await getButton(page, 'Dev panel').click();

  await getButton(page, 'Scan').click();

  await expect(getButton(page, 'Bulbasaur, 64% match')).toBeVisible();
  await expect(page.getByText('Simulated guesses')).toBeVisible();
});
