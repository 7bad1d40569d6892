import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { getCatchCell, seedCollection } from './support/collection';

test('finds the catches after buying Plus, marking them and reloading', async ({ page }) => {
  await openApp(page, '/tracker');
  await getButton(page, 'Unlock for $4.99').click();
  await getButton(page, 'Kanto, Red / Blue, 0 of 151 caught').click();
  for (const name of ['Bulbasaur', 'Charmander', 'Squirtle', 'Charmander']) await getCatchCell(page, name).click();
  // An empty transaction settles after the queued writes.
  await page.evaluate(() => globalThis.devServices.database.runTransaction(async () => undefined));

  await page.reload();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Bulbasaur/, /Squirtle/]);
  await expect(page.getByText('2/151')).toBeVisible();
});

test('keeps the trophy of a completed dex after reloading', async ({ page }) => {
  await openApp(page, '/tracker/1', { hasPlus: true });
  await seedCollection(page, { catches: { 1: (index) => index > 0 } });
  await getCatchCell(page, 'Bulbasaur').click();
  await getButton(page, 'See my trophies').click();
  await expect(page).toHaveURL('/trophies');

  await page.reload();

  await expect(page.getByRole('button', { name: /^Kanto, Red \/ Blue, Earned on/ })).toBeVisible();
});
