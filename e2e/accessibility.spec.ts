import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { seedCollection } from './support/collection';

const FREE_ROUTES = [
  '/',
  '/dex',
  '/data',
  '/browse',
  '/scan',
  '/quiz',
  '/clues',
  '/settings',
  '/plus',
  '/credits',
  '/tracker',
  '/nowhere',
];
const PAID_ROUTES = ['/tracker', '/tracker/1', '/trophies', '/team', '/favourites', '/settings'];
const COLLECTION = { catches: { 1: (index) => index < 5 }, trophyDexIds: [2], favouriteIds: [25], teamIds: [1, 2, 3] };
const MIN_TOUCH_SIZE = 44;
const TRANSITION_MS = 600;

async function findViolations(page) {
  await page.waitForTimeout(TRANSITION_MS);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'])
    .exclude('[data-testid="dev-panel"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function findSmallControls(page) {
  return page
    .getByTestId('app-root')
    .locator('button, input, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]')
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      MIN_TOUCH_SIZE,
    );
}

async function findProblems(page) {
  return { violations: await findViolations(page), smallControls: await findSmallControls(page) };
}

const NO_PROBLEMS = { violations: [], smallControls: [] };

test.use({ viewport: { width: 360, height: 640 } });

for (const url of FREE_ROUTES) {
  test(`${url} is accessible without Plus`, async ({ page }) => {
    await openApp(page, url);

    expect(await findProblems(page)).toEqual(NO_PROBLEMS);
  });
}

for (const url of PAID_ROUTES) {
  test(`${url} is accessible with Plus and a collection`, async ({ page }) => {
    await openApp(page, url, { hasPlus: true });
    await seedCollection(page, COLLECTION);

    expect(await findProblems(page)).toEqual(NO_PROBLEMS);
  });
}

for (const buttonName of ['Menu', 'Search by name']) {
  test(`the modal of the ${buttonName} key has no violation`, async ({ page }) => {
    await openApp(page, '/dex');

    await getButton(page, buttonName).click();

    expect(await findViolations(page)).toEqual([]);
  });
}

test('the lid opens with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/');

  await getButton(page, 'Tap to open').click();

  await expect(page.getByRole('heading', { name: 'Bulbasaur' })).toBeVisible();
});
