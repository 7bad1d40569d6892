import { getButton } from '../support/app';
import { defineScreenshot } from '../support/screenshots';

const ENGLISH_TITLE = 'Cloud sync';

async function showSwitch(page, title = ENGLISH_TITLE) {
  const syncSwitch = page.getByRole('switch', { name: title });
  await syncSwitch.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return syncSwitch;
}

/** Switches sync on against the in-memory server, set to `serverSettings`, and waits for `statusText`. */
function defineSyncScreenshot(name, serverSettings, statusText, { title = ENGLISH_TITLE, ...options } = {}) {
  defineScreenshot(`sync-${name}`, {
    url: '/settings',
    hasPlus: true,
    async prepare(page) {
      await page.evaluate((changes) => {
        const { syncApi } = globalThis.devServices;
        syncApi.target = 'memory';
        Object.assign(syncApi.memoryServer, changes);
      }, serverSettings);
      await (await showSwitch(page, title)).click();
      await page.getByText(statusText).waitFor();
      await showSwitch(page, title);
    },
    ...options,
  });
}

defineScreenshot('sync-locked', {
  url: '/settings',
  prepare: (page) => getButton(page, 'Cloud sync, needs Plus').scrollIntoViewIfNeeded(),
});
defineScreenshot('sync-off', { url: '/settings', hasPlus: true, prepare: showSwitch });
defineSyncScreenshot('syncing', { delayMs: 9000 }, 'Syncing…');
defineSyncScreenshot('synced', {}, 'Last synced just now');
defineSyncScreenshot('offline', { mode: 'offline' }, 'Needs a connection');
defineSyncScreenshot('timeout', { delayMs: 11_000 }, 'took too long');
defineSyncScreenshot('refused', { mode: 'unavailable' }, 'could not sync');
defineSyncScreenshot('signed-out', { mode: 'unauthorized' }, 'Signed out of cloud');
defineSyncScreenshot('signed-out-italian-yellow-large-text', { mode: 'unauthorized' }, 'Disconnesso dal cloud', {
  title: 'Sincronizzazione cloud',
  settings: { lang: 'it', caseColor: 'yellow' },
  fontScale: 1.3,
});
