import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';

function getTile(page, name) {
  return page.getByRole('button', { name: new RegExp(`^Number \\d+, ${name}$`) });
}

async function scrollToTile(page, name) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getTile(page, name)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('keeps the scroll position while an entry is open', async ({ page }) => {
  await openApp(page, '/browse');
  await scrollToTile(page, 'Abra');
  await getTile(page, 'Abra').click();
  await page.getByRole('heading', { name: 'Abra' }).waitFor();

  await getButton(page, 'Back').click();

  await expect(getTile(page, 'Abra')).toBeInViewport();
});

test('keeps the first visible entry in view when the column count changes', async ({ page }) => {
  await openApp(page, '/browse');
  await scrollToTile(page, 'Mew');
  await getTile(page, 'Mew').evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await expect(getTile(page, 'Cyndaquil')).toBeInViewport();

  await page.setViewportSize({ width: 848, height: 740 });

  await expect(getTile(page, 'Mareep')).toBeInViewport();
  await expect(getTile(page, 'Mew')).toBeInViewport();
});

test('shows the first result of a query that is typed after the column count changed', async ({ page }) => {
  await openApp(page, '/browse');
  await scrollToTile(page, 'Abra');
  await page.setViewportSize({ width: 848, height: 740 });
  await expect(getTile(page, 'Ponyta')).toBeInViewport();

  await page.getByRole('textbox').fill('char');

  await expect(getTile(page, 'Charmander')).toBeInViewport();
});

test('shows the first result when a query is typed in a scrolled grid', async ({ page }) => {
  await openApp(page, '/browse');
  await scrollToTile(page, 'Abra');

  await page.getByRole('textbox').fill('mew');

  await expect(getTile(page, 'Mew')).toBeInViewport();
});

test('fills the viewport after a query is typed and deleted quickly', async ({ page }) => {
  await openApp(page, '/browse');

  await page.getByRole('textbox').pressSequentially('ch');
  for (const key of ['Backspace', 'Backspace']) await page.keyboard.press(key);

  await expect(getTile(page, 'Beedrill')).toBeInViewport();
});
