import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { getFixedT } from 'i18next';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getAbilityDescription } from '@/catalog/abilities';
import { getCreature } from '@/catalog/creatures';
import { getEntryText } from '@/catalog/entryText';
import { buildLocations } from '@/domain/dataTabs';
import {
  advanceTime,
  finishListMount,
  LANDSCAPE,
  pressControl,
  renderApp,
  resizeWindow,
  UNFOLDED,
} from '@/test/support/renderApp';

async function openTab(name, id, options = {}) {
  const app = await renderApp({ url: `/data?id=${id}`, ...options });
  await pressControl(name, 'tab');
  await finishListMount();
  return app;
}

async function swipeTabs(translationX, velocityX = 0) {
  act(() => fireGestureHandler(getByGestureTestId('tab-swipe'), [{ translationX: 0 }, { translationX, velocityX }]));
  await advanceTime(500);
}

function getSelectedTabName() {
  return screen.getByRole('tab', { selected: true }).props.accessibilityLabel;
}

describe('navigation', () => {
  it('opens the data screen when the description is tapped on a phone in landscape', async () => {
    const { getPathname } = await renderApp({ url: '/dex?id=6', size: LANDSCAPE });

    fireEvent.press(screen.getByLabelText(getEntryText(6, 'en')));
    await advanceTime();

    expect(getPathname()).toBe('/data');
    expect(getSelectedTabName()).toBe('Stats');
  });

  it('returns to the Dex, at the creature that was last shown', async () => {
    await renderApp({ url: '/dex?id=6' });
    fireEvent.press(screen.getByLabelText(getEntryText(6, 'en')));
    await advanceTime();

    await pressControl('Next entry');
    await pressControl('Back');

    expect(screen.getByLabelText(getEntryText(7, 'en'))).toBeOnTheScreen();
  });

  it('wraps from the first creature to the last and keeps the tab', async () => {
    await openTab('Moves', 1);

    await pressControl('Previous entry');

    expect(screen.getByRole('heading', { name: 'Pecharunt' })).toBeOnTheScreen();
    expect(getSelectedTabName()).toBe('Moves');
  });

  it('shows the current creature and a message for an invalid id', async () => {
    await renderApp({ url: '/data?id=abc', settings: { lastSeenId: 25 } });

    expect(screen.getByRole('heading', { name: 'Pikachu' })).toBeOnTheScreen();
    expect(screen.getByText(/1025/)).toBeOnTheScreen();
  });

  it.each([
    ['selects the next tab on a swipe to the left', -250, 0, 'Evolutions'],
    ['selects the previous tab on a swipe to the right', 250, 0, 'Abilities'],
    ['moves one tab on a fast flick', -40, -5000, 'Evolutions'],
    ['keeps the tab after a short, slow drag', -40, 0, 'Moves'],
  ])('%s', async (_, translationX, velocityX, expectedTabName) => {
    await openTab('Moves', 6);

    await swipeTabs(translationX, velocityX);

    expect(getSelectedTabName()).toBe(expectedTabName);
  });

  it('stays on the first tab when swiped past it', async () => {
    await renderApp({ url: '/data' });

    await swipeTabs(300);

    expect(getSelectedTabName()).toBe('Stats');
  });

  it('keeps the tab when a fold appears and the keypad becomes the tabs', async () => {
    const { services } = await openTab('Matchups', 6);

    await resizeWindow(UNFOLDED);
    act(() => services.foldSensor.configure({ device: 'book' }));
    await advanceTime();

    expect(screen.queryByRole('heading', { name: 'Data' })).toBeNull();
    expect(getSelectedTabName()).toBe('Matchups');
  });
});

describe('Stats', () => {
  it('shows the base stats and their total', async () => {
    await renderApp({ url: '/data?id=6' });

    expect(screen.getByText('109')).toBeOnTheScreen();
    expect(screen.getByText('534')).toBeOnTheScreen();
  });

  it('shows height and weight in the chosen units', async () => {
    await renderApp({ url: '/data?id=1', settings: { units: 'imperial' } });

    expect(screen.getByText('2′4″')).toBeOnTheScreen();
    expect(screen.getByText('15.2 lb')).toBeOnTheScreen();
  });
});

describe('Abilities', () => {
  it('describes each ability in the chosen language', async () => {
    await openTab('Abilità', 1, { settings: { lang: 'it' } });

    expect(screen.getByText(getAbilityDescription('overgrow', 'it'))).toBeOnTheScreen();
  });

  it('marks only the hidden ability', async () => {
    await openTab('Abilities', 133);

    expect(screen.getAllByText('Hidden')).toHaveLength(1);
  });
});

describe('Moves', () => {
  it('names the game and gives each move’s level, type, category, power and accuracy', async () => {
    await openTab('Moves', 1);

    expect(screen.getByText('Learned by levelling up in Scarlet / Violet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Level 3, Vine Whip, Grass, Physical, Power 45, Accuracy 100%')).toBeOnTheScreen();
  });

  it('shows level 0 as "On evolution"', async () => {
    await openTab('Moves', 3);

    expect(screen.getByText('On evolution')).toBeOnTheScreen();
  });
});

describe('Evolutions', () => {
  it('opens a stage when it is tapped', async () => {
    await openTab('Evolutions', 133);

    await pressControl('Jolteon. Use the Thunder Stone');

    expect(screen.getByRole('heading', { name: 'Jolteon' })).toBeOnTheScreen();
  });

  it('reveals the methods of other games on request', async () => {
    await openTab('Evolutions', 65);
    expect(screen.queryByText('Use the Linking Cord')).toBeNull();

    await pressControl('Alakazam: 1 more way');

    expect(screen.getByText('Use the Linking Cord')).toBeOnTheScreen();
  });

  it('says that a creature does not evolve', async () => {
    await openTab('Evolutions', 128);

    expect(screen.getByText('Tauros does not evolve')).toBeOnTheScreen();
  });
});

describe('Matchups', () => {
  it('shows the multiplier of each of the 18 types', async () => {
    await openTab('Matchups', 6);

    expect(screen.getAllByTestId(/^matchup-/)).toHaveLength(18);
    expect(within(screen.getByTestId('matchup-rock')).getByText('4×')).toBeOnTheScreen();
    expect(within(screen.getByTestId('matchup-ground')).getByText('0×')).toBeOnTheScreen();
  });
});

describe('Where to find', () => {
  it('shows the unlock prompt and no location to a free user', async () => {
    await openTab('Where to find, needs Plus', 150);

    expect(screen.getByRole('button', { name: 'Unlock Plus' })).toBeOnTheScreen();
    expect(screen.queryByTestId('location')).toBeNull();
  });

  it('shows the location, method and levels under the game', async () => {
    await openTab('Where to find', 151, { hasPlus: true });

    expect(screen.getByRole('button', { name: 'Emerald, 1 place', expanded: true })).toBeOnTheScreen();
    expect(screen.getByText('Faraway Island')).toBeOnTheScreen();
    expect(screen.getAllByText('Lv. 30')[0]).toBeOnTheScreen();
  });

  it('renders only the visible rows of an expanded game of Magikarp’s', async () => {
    await openTab('Where to find', 129, { hasPlus: true });
    const games = buildLocations(getCreature(129), 'en', getFixedT('en'));
    const { name, locations } = games.find(({ gameSlug }) => gameSlug === 'sword');

    await pressControl(`${name}, ${locations.length} places`);

    expect(screen.getByText(locations[0].name)).toBeOnTheScreen();
    expect(screen.queryByText(locations.at(-1).name)).toBeNull();
  });

  it('offers the earlier stage of a creature without location data', async () => {
    await openTab('Where to find', 154, { hasPlus: true });
    expect(screen.getByText('No location data')).toBeOnTheScreen();

    await pressControl('See Bayleef');

    expect(screen.getByRole('heading', { name: 'Bayleef' })).toBeOnTheScreen();
  });

  it('states the covered games for a first stage without location data', async () => {
    await openTab('Where to find', 906, { hasPlus: true });

    expect(screen.getByText('Covers the games up to Sword / Shield.')).toBeOnTheScreen();
  });
});
