import { configureFold, getButton } from '../support/app';
import { defineScreenshot } from '../support/screenshots';

async function searchFor(page, query) {
  await getButton(page, 'Search by name').click();
  await page.getByRole('textbox').fill(query);
}

async function enterInvalidNumber(page) {
  for (const name of ['0', 'OK']) await getButton(page, name).click();
}

async function reloadWithUnreadableStorage(page) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'quiz.v1') throw new Error(`Storage key ${key} is unreadable.`);
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await getButton(page, 'Try again').waitFor();
}

async function crashOnNextEntry(page) {
  await page.evaluate(() => {
    globalThis.devServices.screenReader.isEnabled = () => {
      throw new Error('screenReader.isEnabled failed.');
    };
  });
  await getButton(page, 'Next entry').click();
  await getButton(page, 'Try again').waitFor();
}

defineScreenshot('lid', { url: '/' });
defineScreenshot('lid-cutout', { url: '/', prepare: (page) => configureFold(page, { cutoutPosition: 'centre' }) });
defineScreenshot('dex', { url: '/dex?id=6' });
defineScreenshot('dex-italian-yellow-large-text', {
  url: '/dex?id=740',
  settings: { lang: 'it', caseColor: 'yellow', units: 'imperial' },
  hasPlus: true,
  fontScale: 1.3,
});
defineScreenshot('dex-spanish-black', {
  url: '/dex?id=1020&from=list',
  settings: { lang: 'es', caseColor: 'black' },
  hasPlus: true,
});
defineScreenshot('dex-invalid-number', {
  url: '/dex',
  beforeCapture: enterInvalidNumber,
  settings: { caseColor: 'silver' },
  hasPlus: true,
});
defineScreenshot('menu', { url: '/dex?id=6', prepare: (page) => getButton(page, 'Menu').click() });
defineScreenshot('search-prompt', { url: '/dex', prepare: (page) => searchFor(page, '') });
defineScreenshot('search-results', { url: '/dex', prepare: (page) => searchFor(page, 'char') });
defineScreenshot('search-no-match', { url: '/dex', prepare: (page) => searchFor(page, 'qqqqqqq') });
defineScreenshot('not-found', { url: '/nowhere' });
defineScreenshot('browse', { url: '/browse' });
defineScreenshot('browse-type-filter', { url: '/browse', prepare: (page) => getButton(page, 'Type').click() });
defineScreenshot('browse-no-match', { url: '/browse', prepare: (page) => page.getByRole('textbox').fill('qqqqqqq') });
defineScreenshot('dex-without-sprite', { url: '/dex?id=1000' });
defineScreenshot('storage-error', { url: '/dex', prepare: reloadWithUnreadableStorage });
defineScreenshot('crash', { url: '/dex', prepare: crashOnNextEntry });
