import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getEntryText } from '@/catalog/entryText';
import { advanceTime, finishListMount, pressControl, renderApp } from '@/test/support/renderApp';

async function typeDigits(digits) {
  for (const digit of digits) await pressControl(digit);
}

async function enterNumber(digits) {
  await typeDigits(digits);
  await pressControl('OK');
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

  await pressControl('Delete digit');

  expect(screen.getByLabelText('Number 25')).toBeOnTheScreen();
});

it('reads the entry again when OK is pressed with no digits', async () => {
  const { services } = await renderApp();

  await pressControl('OK');

  expect(services.speaker.utterances.map(({ text }) => text)).toEqual([
    'Bulbasaur. Seed Pokémon.',
    'Bulbasaur. Seed Pokémon.',
  ]);
});

it('wraps from the first entry to the last', async () => {
  await renderApp();

  await pressControl('Previous entry');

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

async function searchFor(query) {
  await pressControl('Search by name');
  fireEvent.changeText(screen.getByLabelText('Name or number'), query);
  await advanceTime();
}

describe('lid', () => {
  it('opens the Dex at the last entry seen when tapped', async () => {
    await renderApp({ url: '/', settings: { lastSeenId: 133 } });

    await pressControl('Tap to open');
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Eevee' })).toBeOnTheScreen();
  });

  it('is silent while closed', async () => {
    const { services } = await renderApp({ url: '/' });

    await advanceTime(1000);

    expect(services.speaker.utterances).toEqual([]);
  });

  it('exposes no key of the preloaded Dex while closed', async () => {
    await renderApp({ url: '/' });

    await advanceTime(1000);

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(['Tap to open']);
  });

  it('reads the entry once for each opening', async () => {
    const { services } = await renderApp({ url: '/' });
    await pressControl('Tap to open');
    act(() => router.back());
    await advanceTime(1000);

    await pressControl('Tap to open');

    expect(services.speaker.utterances.filter(({ text }) => text.startsWith('Bulbasaur.'))).toHaveLength(2);
  });

  it('announces a typed digit once although the device under the lid also shows it', async () => {
    await renderApp({ url: '/' });
    await pressControl('Tap to open');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressControl('7');

    expect(announce).toHaveBeenCalledTimes(1);
  });
});

describe('entry', () => {
  it('shows 2′4″ and 15.2 lb in imperial units for 7 dm and 69 hg', async () => {
    await renderApp({ url: '/dex?id=1', settings: { units: 'imperial' } });

    expect(screen.getByText('2′4″')).toBeOnTheScreen();
    expect(screen.getByText('15.2 lb')).toBeOnTheScreen();
  });

  it('shows the origin region and game', async () => {
    await renderApp({ url: '/dex?id=25' });

    expect(screen.getByText('Kanto · Red / Blue')).toBeOnTheScreen();
  });

  it('opens the next entry when the sprite is swiped left', async () => {
    await renderApp({ url: '/dex?id=25' });

    act(() => fireGestureHandler(getByGestureTestId('entry-swipe'), [{ translationX: -90 }]));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Raichu' })).toBeOnTheScreen();
  });

  it.each(['0', '1026', 'abc', '2.5', '-1', '1e2', ''])(
    'keeps the last entry seen for the invalid id "%s"',
    async (id) => {
      await renderApp({ url: `/dex?id=${id}`, settings: { lastSeenId: 7 } });

      expect(screen.getByRole('heading', { name: 'Squirtle' })).toBeOnTheScreen();
    },
  );
});

describe('search', () => {
  it('opens the pressed result', async () => {
    await renderApp();
    await searchFor(' FLABEBE ');

    await pressControl('Flabébé');

    expect(screen.getByRole('heading', { name: 'Flabébé' })).toBeOnTheScreen();
  });

  it('opens the best result from the keyboard', async () => {
    await renderApp();
    await searchFor('mew');

    fireEvent(screen.getByLabelText('Name or number'), 'submitEditing');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Mew' })).toBeOnTheScreen();
  });

  it.each([
    ['nonsense', '%$#@!'],
    ['very long', 'x'.repeat(100_000)],
  ])('reports no match for a %s query', async (_description, query) => {
    await renderApp();

    await searchFor(query);

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });
});

describe('Browse', () => {
  it('counts the entries that pass the type and region filters', async () => {
    await renderApp({ url: '/browse' });

    await pressControl('Type');
    await pressControl('Dragon', 'radio');
    await pressControl('Region');
    await pressControl('Kanto', 'radio');

    expect(screen.getByText('3 entries')).toBeOnTheScreen();
  });

  it('opens the pressed entry', async () => {
    await renderApp({ url: '/browse' });
    await finishListMount();

    await pressControl('Number 4, Charmander');

    expect(screen.getByRole('heading', { name: 'Charmander' })).toBeOnTheScreen();
  });

  it('returns from an entry to the list', async () => {
    const { getPathname } = await renderApp();
    await pressControl('Menu');
    await pressControl('Browse all');
    await finishListMount();
    await pressControl('Number 4, Charmander');

    await pressControl('Back');

    expect(getPathname()).toBe('/browse');
  });
});

it('offers the Dex on an unknown route', async () => {
  const { getPathname } = await renderApp({ url: '/nowhere' });

  await pressControl('Open the Dex');

  expect(getPathname()).toBe('/dex');
});

it('returns to the first Dex after a menu trip from a list entry', async () => {
  await renderApp();
  for (const name of ['Menu', 'Browse all']) await pressControl(name);
  await finishListMount();
  for (const name of ['Number 4, Charmander', 'Menu', 'Settings']) await pressControl(name);

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Charmander' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('limits the size and line height of a key label to 130% of the default', async () => {
  const { services } = await renderApp();

  act(() => services.fontScale.set(2));

  expect(screen.getByText('OK')).toHaveStyle({ fontSize: 17 * 1.3, lineHeight: 23 * 1.3 });
});
