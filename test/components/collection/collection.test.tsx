import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { writeEdit } from '@/db/collection';
import { trophiesAwarded } from '@/redux/collection/slice';
import {
  addFavourite,
  catchInKanto,
  EDIT_TIME,
  fillTeam,
  getButton,
  getCell,
  KANTO_IDS,
  MARK_ALL,
  MODAL_DELAY_MS,
  navigateTo,
  renderWithEdits,
  toggleCell,
  typeQuery,
} from '@/test/support/collectionScreens';
import { advanceTime, finishListMount, LANDSCAPE, pressControl, renderApp } from '@/test/support/renderApp';
import { createTestDatabase, queryRows, rejectWrites } from '@/test/support/testDatabase';

// The calls show which controls rendered.
jest.mock('@/components/ui/HapticPressable', () => ({
  HapticPressable: jest.fn(jest.requireActual('@/components/ui/HapticPressable').HapticPressable),
}));

describe('without Plus', () => {
  it.each([
    ['/tracker', 'Track every catch'],
    ['/tracker/1', 'Track every catch'],
    ['/trophies', 'Earn all 37 trophies'],
    ['/team', 'Build your team'],
    ['/favourites', 'Keep your favourites'],
  ])('shows the unlock prompt on %s', async (url, headline) => {
    await renderApp({ url });

    expect(screen.getByText(headline)).toBeOnTheScreen();
    expect(getButton('Unlock for $4.99')).toBeOnTheScreen();
    expect(screen.queryByText('Kanto')).toBeNull();
  });

  it('opens the unlock screen from the heart and stores nothing', async () => {
    const { getPathname, services } = await renderApp();

    await pressControl('Add Bulbasaur to favourites, needs Plus');

    expect(getPathname()).toBe('/plus');
    expect(await queryRows(services.database, 'SELECT * FROM favourites')).toEqual([]);
  });

  it('brings everything back when the purchase is restored after a refund', async () => {
    const { services } = await renderWithEdits('/tracker', [
      catchInKanto(KANTO_IDS),
      addFavourite(25),
      ...fillTeam([6]),
    ]);
    act(() => services.billing.updateAccount({ isPlusOwned: false }));
    await advanceTime();
    expect(screen.getByText('Track every catch')).toBeOnTheScreen();
    // An offline store sends no update, so only Restore can unlock.
    services.billing.outcome = 'offline';
    services.billing.updateAccount({ isPlusOwned: true });
    services.billing.outcome = 'success';

    await pressControl('Restore purchase');

    expect(getButton('Kanto, Red / Blue, 151 of 151 caught, trophy earned')).toBeOnTheScreen();
    await navigateTo('/favourites');
    expect(getButton('Pikachu')).toBeOnTheScreen();
    await navigateTo('/team');
    expect(getButton('Replace Charizard in slot 1')).toBeOnTheScreen();
  });
});

describe('tracker', () => {
  it('shows a new catch in the list after going back', async () => {
    await renderWithEdits('/tracker');
    await pressControl('Kanto, Red / Blue, 0 of 151 caught');
    await finishListMount();
    await toggleCell('Ivysaur');

    await pressControl('Back');

    expect(getButton('Kanto, Red / Blue, 1 of 151 caught')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1,025')).toBeOnTheScreen();
  });

  it.each(['38', 'kanto'])('explains that dex %s does not exist', async (dexId) => {
    await renderWithEdits(`/tracker/${dexId}`);

    expect(screen.getByText('No such dex')).toBeOnTheScreen();
  });

  it('renders no control but the toggled cell', async () => {
    await renderWithEdits('/tracker/1');
    expect(screen.getAllByRole('checkbox').length).toBeGreaterThan(20);
    jest.mocked(HapticPressable).mockClear();

    await toggleCell('Ivysaur');

    const renderedLabels = jest.mocked(HapticPressable).mock.calls.map(([props]) => props.accessibilityLabel);
    expect(renderedLabels).toEqual(['Number 2, Ivysaur']);
  });

  it('ends with the database equal to the screen after 200 rapid toggles', async () => {
    const { database } = await renderWithEdits('/tracker/1');
    const cells = screen.getAllByRole('checkbox').slice(0, 7);

    for (let index = 0; index < 200; index += 1) fireEvent.press(cells[index % cells.length]);
    await finishListMount();

    const rows = await queryRows<{ creatureId: number }>(database, 'SELECT creatureId FROM catches WHERE NOT deleted');
    const checkedNumbers = screen
      .getAllByRole('checkbox', { checked: true })
      .map(({ props }) => Number(/\d+/.exec(props.accessibilityLabel)[0]));
    expect(checkedNumbers).toEqual([1, 2, 3, 4]);
    expect(rows.map(({ creatureId }) => creatureId)).toEqual(checkedNumbers);
  });

  it('checks every mounted cell after mark-all', async () => {
    await renderWithEdits('/tracker/1');
    await pressControl(MARK_ALL);

    await pressControl('Mark and earn the trophy');
    await finishListMount();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(screen.getAllByRole('checkbox').length);
  });

  it('reverts the cell and tells the user when the write fails', async () => {
    const { database } = await renderWithEdits('/tracker/1');
    await rejectWrites(database, 'catches');

    await toggleCell('Ivysaur');

    expect(getCell('Ivysaur')).not.toBeChecked();
    expect(screen.getByText(/^That change could not be saved/)).toBeOnTheScreen();
  });

  it('keeps a tapped cell in the Missing view until the filter changes', async () => {
    await renderWithEdits('/tracker/1');
    await pressControl('Missing', 'radio');

    await toggleCell('Ivysaur');
    expect(getCell('Ivysaur')).toBeChecked();

    await pressControl('All', 'radio');
    await pressControl('Missing', 'radio');
    expect(screen.queryByText('Ivysaur')).toBeNull();
  });

  it('leads from an empty filter back to all entries', async () => {
    await renderWithEdits('/tracker/1');
    await pressControl('Caught', 'radio');

    await pressControl('Show all');

    expect(getCell('Bulbasaur')).toBeOnTheScreen();
  });

  it('hides the filters while the keyboard is open in landscape', async () => {
    await renderWithEdits('/tracker/1', [], { size: LANDSCAPE });
    await pressControl('Search');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 200 } }));
    expect(screen.queryByRole('radio', { name: 'Missing' })).toBeNull();

    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(screen.getByRole('radio', { name: 'Missing' })).toBeOnTheScreen();
  });

  it('opens the entry on a long press', async () => {
    await renderWithEdits('/tracker/1');

    fireEvent(getCell('Ivysaur'), 'longPress');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Ivysaur' })).toBeOnTheScreen();
  });

  it('undoes only the catches that mark-all added', async () => {
    await renderWithEdits('/tracker/1', [catchInKanto([2])]);
    await pressControl('Search');
    await typeQuery('saur');
    await pressControl(MARK_ALL);
    expect(screen.getByText('3/151')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([getCell('Ivysaur')]);
  });

  it('marks nothing when completing the dex is cancelled', async () => {
    await renderWithEdits('/tracker/1');
    await pressControl(MARK_ALL);

    await pressControl('Cancel');

    expect(screen.getByText('0/151')).toBeOnTheScreen();
  });
});

describe('trophies', () => {
  it('shows the badge for the last catch and lists it in Trophies', async () => {
    await renderWithEdits('/tracker/1', [catchInKanto(KANTO_IDS.slice(1))]);
    jest.setSystemTime(new Date(2026, 3, 5, 12));

    await toggleCell('Bulbasaur');
    await advanceTime(MODAL_DELAY_MS);

    expect(screen.getByText('Kanto complete!')).toBeOnTheScreen();
    expect(screen.getByTestId('trophy-badge-1')).toBeOnTheScreen();
    await pressControl('See my trophies');
    await finishListMount();
    expect(getButton('Kanto, Red / Blue, Earned on 5 Apr 2026')).toBeOnTheScreen();
    expect(getButton('Kanto, Yellow, not earned yet, 0 of 151 caught')).toBeOnTheScreen();
  });

  it('awards the trophy when mark-all is confirmed', async () => {
    await renderWithEdits('/tracker/1');
    await pressControl(MARK_ALL);

    await pressControl('Mark and earn the trophy');
    await advanceTime(MODAL_DELAY_MS);

    expect(screen.getByText('Kanto complete!')).toBeOnTheScreen();
  });

  it('shows trophies that are awarded together one after another', async () => {
    const { store } = await renderWithEdits('/favourites');
    act(() => void store.dispatch(trophiesAwarded([3, 5].map((dexId) => ({ dexId, earnedAt: EDIT_TIME })))));
    await advanceTime(MODAL_DELAY_MS);
    expect(screen.getByText('Johto complete!')).toBeOnTheScreen();

    await pressControl('Next trophy');
    expect(screen.getByText('Hoenn complete!')).toBeOnTheScreen();

    await pressControl('Close');
    expect(screen.queryByText(/complete!$/)).toBeNull();
  });

  it('holds a trophy back while another modal is open', async () => {
    const { store } = await renderWithEdits('/tracker/1');
    await pressControl(MARK_ALL);
    act(() => void store.dispatch(trophiesAwarded([{ dexId: 3, earnedAt: EDIT_TIME }])));
    await advanceTime(MODAL_DELAY_MS);
    expect(screen.queryByText('Johto complete!', { includeHiddenElements: true })).toBeNull();

    await pressControl('Cancel');
    await advanceTime(MODAL_DELAY_MS);

    expect(screen.getByText('Johto complete!')).toBeOnTheScreen();
  });

  it('shows an earned badge again when its tile is pressed', async () => {
    await renderWithEdits('/trophies', [catchInKanto(KANTO_IDS)]);

    await pressControl(/^Kanto, Red \/ Blue, Earned on/);

    expect(screen.getByTestId('trophy-badge-1')).toBeOnTheScreen();
  });
});

it('shows the error screen when the database cannot be read, and its data after Retry', async () => {
  const database = await createTestDatabase();
  await database.runTransaction((connection) => writeEdit(connection, addFavourite(133), EDIT_TIME));
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp({ url: '/favourites', hasPlus: true, services: { database } });

  await pressControl('Try again');
  await advanceTime();

  expect(getButton('Eevee')).toBeOnTheScreen();
});
