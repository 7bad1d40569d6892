import { fireEvent, screen } from 'expo-router/testing-library';

import { getEntryText } from '@/catalog/entryText';
import { advanceTime, press, renderApp } from '@/test/support/renderApp';

async function typeDigits(digits) {
  for (const digit of digits) await press(digit);
}

async function enterNumber(digits) {
  await typeDigits(digits);
  await press('OK');
}

it('shows the sprite and text of entry 25 and starts speech when 25 is keyed', async () => {
  const { services } = await renderApp();

  await enterNumber('25');

  expect(screen.getByTestId('sprite-25')).toBeOnTheScreen();
  expect(screen.getByLabelText(getEntryText(25, 'en'))).toBeOnTheScreen();
  expect(services.speaker.utterances.at(-1).text).toBe('Pikachu. Mouse Pokémon.');
});

it.each(['1026', '0', '9999'])('flashes the pad and keeps the entry when %s is keyed', async (digits) => {
  await renderApp({ url: '/dex?id=6' });

  await enterNumber(digits);

  expect(screen.getByTestId('keypad-flash')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Charizard' })).toBeOnTheScreen();
});

it('names the valid range after an out-of-range number', async () => {
  await renderApp();

  await enterNumber('1026');

  expect(screen.getByText('Pick a number from 1 to 1025')).toBeOnTheScreen();
});

it('accepts leading zeros', async () => {
  await renderApp();

  await enterNumber('0025');

  expect(screen.getByRole('heading', { name: 'Pikachu' })).toBeOnTheScreen();
});

it('ignores a fifth digit', async () => {
  await renderApp();

  await typeDigits('10259');

  expect(screen.getByLabelText('Number 1025')).toBeOnTheScreen();
});

it('removes the last digit with the delete key', async () => {
  await renderApp();
  await typeDigits('251');

  await press('Delete digit');

  expect(screen.getByLabelText('Number 25')).toBeOnTheScreen();
});

it('reads the entry again when OK is pressed with no digits', async () => {
  const { services } = await renderApp();

  await press('OK');

  expect(services.speaker.utterances.map(({ text }) => text)).toEqual([
    'Bulbasaur. Seed Pokémon.',
    'Bulbasaur. Seed Pokémon.',
  ]);
});

it('wraps from the first entry to the last', async () => {
  await renderApp();

  await press('Previous entry');

  expect(screen.getByRole('heading', { name: 'Pecharunt' })).toBeOnTheScreen();
});

it('repeats an arrow until it is released', async () => {
  await renderApp();
  const nextKey = screen.getByRole('button', { name: 'Next entry' });

  fireEvent(nextKey, 'longPress');
  await advanceTime(400);
  fireEvent(nextKey, 'pressOut');
  await advanceTime(1000);

  expect(screen.getByLabelText('Number 5')).toBeOnTheScreen();
});
