import { expect, test } from '@playwright/test';

import { configureFold, getButton, openApp } from './support/app';
import { configureFakeCamera } from './support/fakeCamera';

configureFakeCamera(1);

const UNFOLDED = { width: 848, height: 740 };
const FOLDS = [
  { viewport: UNFOLDED, device: 'book' },
  { viewport: { width: 360, height: 880 }, device: 'flip' },
].flatMap((fold) => [false, true].map((isFoldOffCentre) => ({ ...fold, isFoldOffCentre })));

/** Returns the labels of the visible controls, and of those within a few points of the fold. Runs in the page. */
function findControls() {
  const CLEARANCE = 4;
  const { x, y, width, height } = globalThis.devServices.foldSensor.getReading().fold.bounds;
  const fold = {
    left: x - CLEARANCE,
    top: y - CLEARANCE,
    right: x + width + CLEARANCE,
    bottom: y + height + CLEARANCE,
  };
  const intersect = (first, second) => ({
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  });
  const hasArea = ({ left, top, right, bottom }) => left < right && top < bottom;

  function getVisibleBounds(element) {
    let bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflow !== 'visible')
        bounds = intersect(bounds, ancestor.getBoundingClientRect());
    }
    return bounds;
  }

  const selector = 'button, input, a, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  const root = document.querySelector('[role=dialog]') ?? document.querySelector('[data-testid=app-root]');
  const controls = [...root.querySelectorAll(selector)].filter(
    (element) => !element.closest('[aria-hidden=true], [data-testid=scrim]') && hasArea(getVisibleBounds(element)),
  );
  const controlsOnFold = controls.filter((element) => hasArea(intersect(getVisibleBounds(element), fold)));
  return { hasControls: controls.length > 0, labelsOnFold: controlsOnFold.map((element) => element.ariaLabel) };
}

async function expectClearFolds(page, folds = FOLDS) {
  for (const { viewport, ...settings } of folds) {
    await page.setViewportSize(viewport);
    await configureFold(page, settings);
    await expect
      .poll(() => page.evaluate(findControls), { message: JSON.stringify(settings) })
      .toEqual({ hasControls: true, labelsOnFold: [] });
  }
}

for (const url of ['/dex', '/data?id=133', '/quiz', '/clues', '/favourites', '/tracker/99', '/nowhere']) {
  test(`no control of ${url} intersects a vertical or horizontal fold, centred or not`, async ({ page }) => {
    await openApp(page, url, { hasPlus: true });

    await expectClearFolds(page);
  });
}

// Lists scroll vertically, so their rows necessarily pass over a horizontal fold.
for (const url of ['/browse', '/tracker', '/tracker/1', '/trophies', '/team', '/settings']) {
  test(`no control of ${url} intersects a vertical fold, centred or not`, async ({ page }) => {
    await openApp(page, url, { hasPlus: true });

    await expectClearFolds(
      page,
      FOLDS.filter(({ device }) => device === 'book'),
    );
  });
}

for (const [url, buttonName] of [
  ['/dex', 'Menu'],
  ['/dex', 'Search by name'],
  ['/browse', 'Type'],
  ['/settings', 'Leave a tip'],
  ['/tracker/1', 'Mark all shown as caught'],
]) {
  test(`no control of the modal that "${buttonName}" opens intersects a fold`, async ({ page }) => {
    await openApp(page, url, { hasPlus: true });

    await getButton(page, buttonName).click();
    await page.getByRole('dialog').waitFor();

    await expectClearFolds(page);
  });
}

test('no control of a dex search without results intersects a fold', async ({ page }) => {
  await openApp(page, '/tracker/1', { hasPlus: true });

  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('qqqqqqq');

  await expectClearFolds(page);
});

test('no control of the half-open data screen intersects the fold', async ({ page }) => {
  await openApp(page, '/dex?id=133');
  await configureFold(page, { device: 'book', hingeAngle: 90 });
  await page.getByRole('tab', { name: 'Evolutions' }).click();

  await expectClearFolds(page);
});

test('no control of the Scan screen intersects the fold', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openApp(page, '/dex');
  await page.evaluate(() => globalThis.devServices.recognizer.setMode('uncertain'));
  await getButton(page, 'Scan').click();
  await getButton(page, 'Bulbasaur, 64% match').waitFor();

  await expectClearFolds(page);
});

test("the dev panel's simulator opens Stats at 90°, the Dex at 180° and the lid at 0°", async ({ page }) => {
  const selectOption = (name) => page.getByRole('radio', { name, exact: true }).click();
  await page.setViewportSize(UNFOLDED);
  await openApp(page, '/dex');
  await getButton(page, 'Dev panel').click();
  await selectOption('Book');

  await selectOption('90°');
  await expect(page.getByRole('tab', { name: 'Stats' })).toHaveAttribute('aria-selected', 'true');
  await selectOption('180°');
  await expect(getButton(page, 'OK')).toBeVisible();
  await selectOption('0°');
  await expect(getButton(page, 'Tap to open')).toBeVisible();
});
