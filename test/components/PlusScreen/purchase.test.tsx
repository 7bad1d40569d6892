import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeBilling } from '@/dev/billing/fakeBilling';
import { selectHasPlus } from '@/redux/entitlement/slice';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';

const UNLOCK_LABEL = 'Unlock for $4.99';

async function buyWithOutcome(outcome) {
  const app = await renderApp({ url: '/plus' });
  app.services.billing.outcome = outcome;
  await pressControl(UNLOCK_LABEL);
  return app;
}

async function setPlusOwned(billing, isPlusOwned) {
  act(() => billing.updateAccount({ isPlusOwned }));
  await advanceTime();
}

it('unlocks Plus after a successful purchase', async () => {
  await buyWithOutcome('success');

  expect(screen.getByRole('heading', { name: 'Plus is unlocked' })).toBeOnTheScreen();
});

it('keeps Plus after a restart without a connection', async () => {
  (await buyWithOutcome('success')).unmount();
  const billing = Object.assign(createFakeBilling(), { outcome: 'offline' });

  const { store } = await renderApp({ url: '/plus', services: { billing } });

  expect(selectHasPlus(store.getState())).toBe(true);
});

it('changes nothing when the purchase is cancelled', async () => {
  const { services, store } = await renderApp({ url: '/plus' });
  const stateBefore = store.getState();
  services.billing.outcome = 'cancel';

  await pressControl(UNLOCK_LABEL);

  expect(store.getState()).toEqual(stateBefore);
});

it.each([
  ['failure', 'The store could not finish that. Try again.'],
  ['offline', 'Needs a connection'],
  ['pending', 'The store is waiting for approval or payment'],
])('stays locked and explains the outcome %s', async (outcome, expectedMessage) => {
  const { store } = await buyWithOutcome(outcome);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(selectHasPlus(store.getState())).toBe(false);
});

it('unlocks Plus when a pending purchase is approved', async () => {
  const { services, store } = await buyWithOutcome('pending');

  await setPlusOwned(services.billing, true);

  expect(selectHasPlus(store.getState())).toBe(true);
});

it('buys once on a double tap', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressControl('Leave a tip');
  const tipRow = screen.getByRole('button', { name: 'Small tip, $0.99' });

  act(() => {
    fireEvent.press(tipRow);
    fireEvent.press(tipRow);
  });
  await advanceTime();

  expect(services.billing.chargeCount).toBe(1);
});

it('thanks the user for a tip and unlocks nothing', async () => {
  const { store } = await renderApp({ url: '/settings' });

  await pressControl('Leave a tip');
  await pressControl('Large tip, $6.99');

  expect(screen.getByText('Thank you for the tip!')).toBeOnTheScreen();
  expect(selectHasPlus(store.getState())).toBe(false);
});

it('shows the price on retry after being offline', async () => {
  const billing = Object.assign(createFakeBilling(), { outcome: 'offline' });
  await renderApp({ url: '/plus', services: { billing } });
  billing.outcome = 'success';

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: UNLOCK_LABEL })).toBeOnTheScreen();
});

it('restores a purchase that the store holds', async () => {
  const { store } = await renderApp({ url: '/plus', services: { billing: createFakeBilling({ isPlusOwned: true }) } });

  await pressControl('Restore purchase');

  expect(selectHasPlus(store.getState())).toBe(true);
});

it('says when there is nothing to restore', async () => {
  await renderApp({ url: '/plus' });

  await pressControl('Restore purchase');

  expect(screen.getByText('This store account has no purchase to restore')).toBeOnTheScreen();
});

it('keeps Plus when a restore is attempted offline', async () => {
  const { services, store } = await renderApp({ url: '/settings', hasPlus: true });
  services.billing.outcome = 'offline';

  await pressControl('Restore purchase');

  expect(selectHasPlus(store.getState())).toBe(true);
});

it('shows red and Classic after a refund', async () => {
  const { services } = await renderApp({
    url: '/settings',
    hasPlus: true,
    settings: { caseColor: 'blue', voice: 'robot' },
  });

  await setPlusOwned(services.billing, false);

  expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
});

it('applies the stored colour and voice again when Plus returns', async () => {
  const { services } = await renderApp({ url: '/settings', settings: { caseColor: 'blue', voice: 'robot' } });

  await setPlusOwned(services.billing, true);

  expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Robot' })).toBeChecked();
});
