import { getButton } from '../support/app';
import { configureFakeCamera } from '../support/fakeCamera';
import { defineScreenshot } from '../support/screenshots';

configureFakeCamera(1);

/** Runs `setUpPage` in the page, then taps the Scan key. */
function openScan({ mode = 'uncertain', isGranted = true, setUpPage = () => {}, keyName = 'Scan' } = {}) {
  return async (page) => {
    if (isGranted) await page.context().grantPermissions(['camera']);
    await page.evaluate((value) => globalThis.devServices.recognizer.setMode(value), mode);
    await page.evaluate(setUpPage);
    await page.addStyleTag({ content: '[data-testid="simulated-scan-badge"] { display: none }' });
    await getButton(page, keyName).click();
    await page.waitForTimeout(2000);
  };
}

/** Answers the first frame only, so that the hold never completes. */
function freezeAfterFirstFrame() {
  const { recognizer } = globalThis.devServices;
  const guesses = recognizer.recognize();
  recognizer.recognize = () => {
    recognizer.recognize = () => new Promise(() => {});
    return guesses;
  };
}

function leaveCameraPending() {
  navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
}

function removeCamera() {
  navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('No device', 'NotFoundError'));
}

const url = '/dex';
const largeText = { hasPlus: true, fontScale: 1.3 };

defineScreenshot('scan', { url, prepare: openScan({ mode: 'confident', setUpPage: freezeAfterFirstFrame }) });
defineScreenshot('scan-no-creature', { url, prepare: openScan({ mode: 'no creature' }) });
defineScreenshot('scan-denied', { url, prepare: openScan({ isGranted: false }) });
defineScreenshot('scan-prompt', { url, prepare: openScan({ isGranted: false, setUpPage: leaveCameraPending }) });
defineScreenshot('scan-starting', { url, prepare: openScan({ setUpPage: leaveCameraPending }) });
defineScreenshot('scan-no-camera', { url, prepare: openScan({ setUpPage: removeCamera }) });
defineScreenshot('scan-model-failed', { url, prepare: openScan({ mode: 'load failure' }) });
defineScreenshot('scan-uncertain-spanish-black-large-text', {
  url,
  ...largeText,
  settings: { lang: 'es', caseColor: 'black' },
  prepare: openScan({ keyName: 'Escanear' }),
});
defineScreenshot('scan-denied-italian-yellow-large-text', {
  url,
  ...largeText,
  settings: { lang: 'it', caseColor: 'yellow' },
  prepare: openScan({ isGranted: false, keyName: 'Scansiona' }),
});
