import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { configureFold, getButton, openApp } from './support/app';
import { createCluesStorage, createQuizStorage, submitGuess } from './support/games';

async function openFromMenu(page, title, storage) {
  await openApp(page, '/dex', { storage });
  await getButton(page, 'Menu').click();
  await getButton(page, title).click();
}

async function findAccessibilityViolations(page) {
  return (await new AxeBuilder({ page }).include('[data-testid="app-root"]').analyze()).violations;
}

test('plays a quiz round offline', async ({ page, context }) => {
  await openFromMenu(page, 'Quiz', createQuizStorage());
  await context.setOffline(true);

  await getButton(page, 'Gengar').dblclick();
  await expect(page.getByRole('heading', { name: 'Gengar' })).toBeVisible();
  await expect(page.getByLabel('Streak: 5')).toBeVisible();
  await getButton(page, 'Next').click();

  await expect(page.getByRole('img', { name: 'A mystery silhouette' })).toBeVisible();
});

test('keeps a lost streak after a reload', async ({ page }) => {
  await openApp(page, '/quiz', { storage: createQuizStorage() });
  await getButton(page, 'Sableye').click();
  await expect(page.getByLabel('Streak: 0')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('Streak: 0')).toBeVisible();
  await expect(page.getByLabel('Best: 12')).toBeVisible();
});

test('plays a round of Who is it? offline', async ({ page, context }) => {
  await openFromMenu(page, 'Who is it?', createCluesStorage({ creatureId: 122 }));
  await context.setOffline(true);

  await getButton(page, 'First clue').click();
  await submitGuess(page, 'Pikachu');
  await expect(page.getByLabel('Clue 2, Height: 1.3 metres')).toBeVisible();
  await submitGuess(page, 'Mr. Mime');

  await expect(page.getByLabel('Score: 3')).toBeVisible();
});

test('keeps the round when the device folds', async ({ page }) => {
  await openApp(page, '/clues', { storage: createCluesStorage({ clueCount: 1 }) });
  await getButton(page, 'Next clue').click();

  await configureFold(page, { device: 'flip', hingeAngle: 90 });

  await expect(page.getByText('Worth 3')).toBeVisible();
});

for (const [url, storage, revealButtonName] of [
  ['/quiz', createQuizStorage(), 'Sableye'],
  ['/clues', createCluesStorage({ clueCount: 2, wrongGuessIds: [25] }), 'Give up'],
]) {
  test(`has no accessibility violation on ${url} before and after the reveal`, async ({ page }) => {
    await openApp(page, url, { storage });
    expect(await findAccessibilityViolations(page)).toEqual([]);

    await getButton(page, revealButtonName).click();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
