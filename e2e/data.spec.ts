import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { configureFold, getButton, openApp } from './support/app';

function getTab(page, name) {
  return page.getByRole('tab', { name });
}

test('opens the data screen from the description in landscape, and returns', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, '/dex?id=6');

  await getButton(page, /Kanto/).click();
  await expect(page.getByText('534')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'OK')).toBeVisible();
});

test('swipes from Stats to Abilities', async ({ page }) => {
  await openApp(page, '/data?id=6');

  await page.mouse.move(350, 500);
  await page.mouse.down();
  await page.mouse.move(40, 500, { steps: 12 });
  await page.mouse.up();

  await expect(getTab(page, 'Abilities')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('Blaze')).toBeInViewport({ ratio: 1 });
});

test('scrolls the tab bar to the selected tab', async ({ page }) => {
  await openApp(page, '/data?id=6');

  await getTab(page, 'Matchups').dispatchEvent('click');

  await expect(getTab(page, 'Matchups')).toBeInViewport({ ratio: 1 });
});

test('reaches the oldest of Magikarp’s games and expands it', async ({ page }) => {
  await openApp(page, '/data?id=129', { hasPlus: true });
  await getTab(page, 'Where to find').click();
  const oldestGame = getButton(page, /^Green \(Japan\)/);

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestGame).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldestGame.click();

  await expect(page.getByTestId('location').filter({ hasText: 'Old Rod' }).first()).toBeAttached();
});

for (const device of ['phone', 'flip']) {
  test(`has no accessibility violation on any tab of a ${device} device`, async ({ page }) => {
    await openApp(page, '/data?id=133', { hasPlus: true });
    await configureFold(page, { device });
    await expect(page.getByRole('tab')).toHaveCount(6);

    for (const tab of await page.getByRole('tab').all()) {
      await tab.click();
      const { violations } = await new AxeBuilder({ page })
        .include('[data-testid="app-root"]')
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
      expect(violations).toEqual([]);
    }
  });
}
