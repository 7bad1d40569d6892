import { screen, within } from 'expo-router/testing-library';

import {
  addFavourite,
  fillTeam,
  getButton,
  navigateTo,
  renderWithEdits,
  typeQuery,
} from '@/test/support/collectionScreens';
import { pressControl } from '@/test/support/renderApp';

describe('team', () => {
  it('flags Fire, Ice, Flying, Poison and Bug for three pure Grass members', async () => {
    await renderWithEdits('/team', fillTeam([114, 152, 252]));

    const flaggedRows = screen.getAllByRole('button', { name: /shared weakness$/ });

    const expectedTypes = ['Bug', 'Fire', 'Flying', 'Ice', 'Poison'];
    expect(flaggedRows.map(({ props }) => props.accessibilityLabel.split(':')[0]).sort()).toEqual(expectedTypes);
    const card = within(screen.getByTestId('shared-weaknesses'));
    expectedTypes.forEach((type) => expect(card.getByText(type)).toBeOnTheScreen());
  });

  it('fills the chosen slot by search', async () => {
    await renderWithEdits('/team');
    await pressControl('Add a member to slot 4');
    await typeQuery('gyara');

    await pressControl('Gyarados');

    expect(getButton('Replace Gyarados in slot 4')).toBeOnTheScreen();
  });

  it('shows the multiplier of each member when a type is pressed', async () => {
    await renderWithEdits('/team', fillTeam([130, 445]));

    await pressControl('Electric: 1 weak, 0 resistant, 1 immune');

    expect(screen.getByLabelText('Gyarados, 4×')).toBeOnTheScreen();
    expect(screen.getByLabelText('Garchomp, 0×')).toBeOnTheScreen();
  });

  it('removes one member and keeps the other', async () => {
    await renderWithEdits('/team', fillTeam([25, 25]));

    await pressControl('Remove Pikachu from slot 1');

    expect(screen.getAllByRole('button', { name: /^Replace/ })).toEqual([getButton('Replace Pikachu in slot 2')]);
  });

  it('restores a cleared team on Undo', async () => {
    await renderWithEdits('/team', fillTeam([130, null, 445]));
    await pressControl('Clear the team');
    expect(screen.getByText('Who is on your team?')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(getButton('Replace Gyarados in slot 1')).toBeOnTheScreen();
    expect(getButton('Replace Garchomp in slot 3')).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  it('lists an entry after its heart is pressed', async () => {
    await renderWithEdits('/dex?id=25');
    await pressControl('Add Pikachu to favourites');

    await navigateTo('/favourites');

    expect(getButton('Pikachu')).toBeOnTheScreen();
  });

  it('opens the entry on tap', async () => {
    await renderWithEdits('/favourites', [addFavourite(133)]);

    await pressControl('Eevee');

    expect(screen.getByRole('heading', { name: 'Eevee' })).toBeOnTheScreen();
  });

  it('restores a removed favourite on Undo', async () => {
    await renderWithEdits('/favourites', [addFavourite(133)]);
    await pressControl('Remove Eevee from favourites');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(getButton('Eevee')).toBeOnTheScreen();
  });
});
