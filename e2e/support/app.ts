/** Stores `settings`, the entitlement and `storage` (values by key) unless the profile has them, then loads `url`. */
export async function openApp(page, url, { settings = undefined, hasPlus = false, storage = {} } = {}) {
  const storedValues = {
    ...storage,
    'settings.v1': settings,
    'entitlement.v1': hasPlus && { plusOwned: true },
    'dev.storeAccount': hasPlus && { isPlusOwned: true },
  };
  await page.addInitScript((values) => {
    for (const [key, value] of Object.entries(values)) {
      if (value && localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
    }
  }, storedValues);
  await page.goto(url);
  await page.getByTestId('app-root').getByRole('button').first().waitFor({ timeout: 60_000 });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Sets the fold simulator, as in `{ device: 'flip', hingeAngle: 90 }`. */
export async function configureFold(page, settings) {
  await page.evaluate((changes) => globalThis.devServices.foldSensor.configure(changes), settings);
}
