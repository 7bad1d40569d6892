import { getButton } from '../support/app';
import { getCatchCell, seedCollection } from '../support/collection';
import { defineScreenshot } from '../support/screenshots';

const ITALIAN_LARGE_TEXT = { settings: { lang: 'it', caseColor: 'yellow' }, fontScale: 1.3 };

const COLLECTION = {
  catches: {
    1: (index) => index % 3 !== 2,
    2: () => true,
    3: (index) => index < 188,
    5: () => true,
    6: (index) => index < 12,
    7: (index) => index > 0,
    29: (index) => index % 2 === 0,
  },
  trophyDexIds: [2, 5, 10, 29, 37],
  favouriteIds: [6, 25, 94, 133, 149, 445, 448, 740],
  teamIds: [3, 154, 254, 130, 445],
};

function defineEmpty(name, url, options = {}) {
  defineScreenshot(name, { url, hasPlus: true, ...options });
}

function defineSeeded(name, url, { prepare = undefined, ...options } = {}) {
  defineEmpty(name, url, {
    ...options,
    prepare: async (page) => {
      await seedCollection(page, COLLECTION);
      await prepare?.(page);
    },
  });
}

const selectFilter = (name) => (page) => page.getByRole('radio', { name }).click();
const markAll = (page) => getButton(page, 'Mark all shown as caught').click();
const searchFor = (query) => async (page) => {
  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill(query);
};

defineSeeded('tracker', '/tracker');
defineEmpty('tracker-first-use', '/tracker');
defineSeeded('tracker-italian-large-text', '/tracker', ITALIAN_LARGE_TEXT);
defineScreenshot('tracker-locked', { url: '/tracker' });

defineSeeded('dex-grid', '/tracker/1');
defineSeeded('dex-grid-italian-large-text', '/tracker/29', ITALIAN_LARGE_TEXT);
defineSeeded('dex-grid-search', '/tracker/1', { prepare: searchFor('char') });
defineEmpty('dex-grid-no-match', '/tracker/1', { prepare: searchFor('qqqqqqq') });
defineEmpty('dex-grid-no-catches', '/tracker/1', { prepare: selectFilter('Caught') });
defineSeeded('dex-grid-none-missing', '/tracker/2', { prepare: selectFilter('Missing') });
defineEmpty('dex-grid-confirm', '/tracker/1', { prepare: markAll });
defineEmpty('dex-grid-undo', '/tracker/1', {
  prepare: async (page) => {
    await searchFor('saur')(page);
    await markAll(page);
  },
});
defineEmpty('dex-grid-unknown', '/tracker/99');

defineSeeded('trophy-modal', '/tracker/7', {
  prepare: async (page) => {
    await getCatchCell(page, 'Bulbasaur').click();
    await page.getByRole('dialog').waitFor();
  },
});
defineSeeded('trophy-modal-italian-large-text', '/trophies', {
  ...ITALIAN_LARGE_TEXT,
  prepare: (page) => page.getByRole('button', { name: /^Luminopoli Dimensionale/ }).click(),
});
defineSeeded('trophies', '/trophies');
defineEmpty('trophies-first-use', '/trophies');
defineSeeded('trophies-italian-large-text', '/trophies', ITALIAN_LARGE_TEXT);

defineSeeded('team', '/team');
defineSeeded('team-multipliers', '/team', {
  prepare: (page) => page.getByRole('button', { name: /^Electric:/ }).click(),
});
defineEmpty('team-first-use', '/team');
defineEmpty('team-no-shared-weakness', '/team', {
  settings: { lang: 'es', caseColor: 'black' },
  prepare: (page) => seedCollection(page, { teamIds: [25, 6] }),
});
defineSeeded('team-italian-large-text', '/team', ITALIAN_LARGE_TEXT);

defineSeeded('favourites', '/favourites');
defineEmpty('favourites-first-use', '/favourites');
defineSeeded('favourites-italian-large-text', '/favourites', ITALIAN_LARGE_TEXT);
defineSeeded('dex-favourite', '/dex?id=6');
