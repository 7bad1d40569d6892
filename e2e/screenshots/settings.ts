import { getButton } from '../support/app';
import { defineScreenshot } from '../support/screenshots';

async function openPlusOffline(page) {
  await page.evaluate(() => (globalThis.devServices.billing.outcome = 'offline'));
  await getButton(page, 'Unlock Plus').click();
}

defineScreenshot('settings', { url: '/settings' });
defineScreenshot('settings-italian-silver-large-text', {
  url: '/settings',
  settings: { lang: 'it', caseColor: 'silver' },
  hasPlus: true,
  fontScale: 1.3,
});
defineScreenshot('settings-tip', { url: '/settings', prepare: (page) => getButton(page, 'Leave a tip').click() });
defineScreenshot('credits', { url: '/credits', settings: { lang: 'es' } });
defineScreenshot('plus', { url: '/plus' });
defineScreenshot('plus-offline', { url: '/settings', prepare: openPlusOffline });
defineScreenshot('plus-owned', { url: '/plus', settings: { caseColor: 'purple' }, hasPlus: true });
