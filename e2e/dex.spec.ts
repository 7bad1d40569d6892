import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';

test('reads Pikachu after the lid is tapped and 25 is keyed', async ({ page }) => {
  await openApp(page, '/');

  await getButton(page, 'Tap to open').click();
  for (const name of ['2', '5', 'OK']) await getButton(page, name).click();

  await expect(page.getByRole('heading', { name: 'Pikachu' })).toBeVisible();
  await expect(page.getByTestId('spoken-word')).toBeVisible();
  const utterances = await page.evaluate(() => globalThis.devServices.speaker.fake.utterances);
  expect(utterances.map(({ text }) => text)).toContain('Pikachu. Mouse Pokémon.');
});

test('opens the Dex when the lid is dragged', async ({ page }) => {
  await openApp(page, '/');

  await page.mouse.move(40, 500);
  await page.mouse.down();
  await page.mouse.move(300, 500, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Bulbasaur' })).toBeVisible();
});

test('closes the lid on going back', async ({ page }) => {
  await openApp(page, '/');
  await getButton(page, 'Tap to open').click();
  await getButton(page, 'OK').waitFor();

  await page.goBack();

  await expect.poll(async () => (await getButton(page, 'Tap to open').boundingBox())?.width).toBe(390);
});

test('flashes the lens while speaking', async ({ page }) => {
  await openApp(page, '/dex?id=25');

  const glow = page.getByTestId('lens-glow');

  await expect.poll(() => glow.evaluate((element) => Number(getComputedStyle(element).opacity))).toBeGreaterThan(0);
});

test('opens at the last entry after a reload', async ({ page }) => {
  await openApp(page, '/dex');
  await getButton(page, 'Search by name').click();
  await page.getByRole('textbox').fill('mr mime');
  await getButton(page, 'Mr. Mime').click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Mr. Mime' })).toBeVisible();
});

test('keeps every key inside a 360×640 window', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await openApp(page, '/dex?id=740', { settings: { lang: 'it' } });

  for (const button of await page.getByTestId('app-root').getByRole('button').all())
    await expect(button).toBeInViewport();
});
