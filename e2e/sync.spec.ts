import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';

import { startRealServer } from '../test/sync/support/realServer';
import { getButton, openApp } from './support/app';
import { getCatchCell } from './support/collection';

/** Sets the server's address as soon as the dev entry publishes its services, which is before the first sync. */
function installServerUrl(serverUrl) {
  Object.defineProperty(globalThis, 'devServices', {
    configurable: true,
    set(services) {
      services.syncApi.serverUrl = serverUrl;
      Object.defineProperty(globalThis, 'devServices', { value: services });
    },
  });
}

const test = baseTest.extend({
  /** Opens a browser profile of the same Plus owner, with its own storage, connected to the real server. */
  openProfile: async ({ browser }, provide) => {
    const server = await startRealServer();
    const contexts = [];
    await provide(async (url) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(installServerUrl, server.url);
      const page = await context.newPage();
      await openApp(page, url, { hasPlus: true });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await server.stop();
  },
});

async function openRoute(page, url) {
  // An empty transaction settles after the queued writes.
  await page.evaluate(() => globalThis.devServices.database.runTransaction(async () => undefined));
  await openApp(page, url);
}

async function switchSyncOn(page) {
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await expect(page.getByText('Last synced just now')).toBeVisible();
}

test('copies catches, a favourite, the team and a trophy to a second profile', async ({ openProfile }) => {
  test.slow();
  const first = await openProfile('/tracker/1');
  await getButton(first, 'Mark all shown as caught').click();
  await getButton(first, 'Mark and earn the trophy').click();
  await expect(getButton(first, 'See my trophies')).toBeVisible();
  await openRoute(first, '/dex?id=25');
  await getButton(first, 'Add Pikachu to favourites').click();
  await openRoute(first, '/team');
  await getButton(first, 'Add a member to slot 1').click();
  await first.getByRole('textbox').fill('Charizard');
  await first.getByRole('button', { name: /Charizard/ }).click();
  await openRoute(first, '/settings');
  await switchSyncOn(first);

  const second = await openProfile('/settings');
  await switchSyncOn(second);

  await openRoute(second, '/tracker');
  await expect(second.getByRole('button', { name: /^Kanto, Red \/ Blue, 151 of 151 caught/ })).toBeVisible();
  await openRoute(second, '/trophies');
  await expect(second.getByRole('button', { name: /^Kanto, Red \/ Blue, Earned on/ })).toBeVisible();
  await openRoute(second, '/favourites');
  await expect(getButton(second, 'Remove Pikachu from favourites')).toBeVisible();
  await openRoute(second, '/team');
  await expect(getButton(second, 'Replace Charizard in slot 1')).toBeVisible();
});

test('sends a catch by itself, and the other profile shows it on launch', async ({ openProfile }) => {
  const [first, second] = [await openProfile('/settings'), await openProfile('/settings')];
  await switchSyncOn(first);
  await switchSyncOn(second);
  await openRoute(first, '/tracker/1');

  const push = first.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/sync'),
  );
  await getCatchCell(first, 'Bulbasaur').click();
  await push;
  await openRoute(second, '/tracker/1');

  await expect(getCatchCell(second, 'Bulbasaur')).toBeChecked();
});

test('shows an accessible "Needs a connection" row while the network is down', async ({ openProfile }) => {
  const page = await openProfile('/settings');
  await switchSyncOn(page);
  await page.context().setOffline(true);

  await getButton(page, 'Sync now').click();

  await expect(page.getByText('Needs a connection')).toBeVisible();
  expect((await new AxeBuilder({ page }).include('[data-testid="app-root"]').analyze()).violations).toEqual([]);
});
