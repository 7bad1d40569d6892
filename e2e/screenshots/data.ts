import { getButton } from '../support/app';
import { defineScreenshot } from '../support/screenshots';

const LARGE_ITALIAN_TEXT = {
  settings: { lang: 'it', caseColor: 'yellow', units: 'imperial' },
  hasPlus: true,
  fontScale: 1.3,
};

function selectTab(name) {
  return (page) => page.getByRole('tab', { name }).click();
}

defineScreenshot('data-stats', { url: '/data?id=6' });
defineScreenshot('data-abilities', { url: '/data?id=133', prepare: selectTab('Abilities') });
defineScreenshot('data-moves', { url: '/data?id=6', prepare: selectTab('Moves') });
defineScreenshot('data-evolutions', { url: '/data?id=133', prepare: selectTab('Evolutions') });
defineScreenshot('data-evolutions-spanish-black', {
  url: '/data?id=863',
  settings: { lang: 'es', caseColor: 'black' },
  hasPlus: true,
  prepare: selectTab('Evoluciones'),
});
defineScreenshot('data-evolutions-expanded', {
  url: '/data?id=82',
  async prepare(page) {
    await selectTab('Evolutions')(page);
    await getButton(page, /more ways/).click();
  },
});
defineScreenshot('data-evolutions-none', { url: '/data?id=128', prepare: selectTab('Evolutions') });
defineScreenshot('data-matchups', { url: '/data?id=6', prepare: selectTab('Matchups') });
defineScreenshot('data-locations', { url: '/data?id=25', hasPlus: true, prepare: selectTab('Where to find') });
defineScreenshot('data-locations-locked', { url: '/data?id=25', prepare: selectTab('Where to find') });
defineScreenshot('data-locations-none', { url: '/data?id=908', hasPlus: true, prepare: selectTab('Where to find') });
defineScreenshot('data-stats-italian-large-text', { url: '/data?id=1020', ...LARGE_ITALIAN_TEXT });
defineScreenshot('data-moves-italian-large-text', {
  url: '/data?id=740',
  ...LARGE_ITALIAN_TEXT,
  prepare: selectTab('Mosse'),
});
defineScreenshot('data-matchups-italian-large-text', {
  url: '/data?id=740',
  ...LARGE_ITALIAN_TEXT,
  prepare: selectTab('Debolezze'),
});
