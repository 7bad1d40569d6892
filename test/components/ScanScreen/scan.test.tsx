import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createFakeRecognizer } from '@/test/support/fakeRecognizer';
import { advanceTime, finishListMount, pressControl, renderApp } from '@/test/support/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn(async () => {}) }));
jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    CameraView: View,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  };
});

const camera = jest.mocked(Camera);
const GRANTED = { granted: true, canAskAgain: true };
const UNDETERMINED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const appStateListeners = new Set();

function createGuesses(confidence, creatureIds = [25, 26, 172]) {
  return [confidence, 0.06, 0.01].map((value, rank) => ({ creatureId: creatureIds[rank], confidence: value }));
}

async function changeAppState(status) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

async function openScan(recognizer = createFakeRecognizer()) {
  const app = await renderApp({ services: { recognizer } });
  await pressControl('Lens: scan with the camera');
  return app;
}

/** Opens the screen and runs it until the first frame has been recognized. */
async function startScan(confidence) {
  const app = await openScan(createFakeRecognizer(createGuesses(confidence)));
  fireEvent(screen.getByTestId('camera-preview'), 'cameraReady');
  await advanceTime(200);
  return { ...app, recognizer: app.services.recognizer };
}

beforeEach(() => {
  jest.clearAllMocks();
  camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('permission', () => {
  it('explains the camera behind the system prompt on first use', async () => {
    camera.getCameraPermissionsAsync.mockResolvedValue(UNDETERMINED);
    camera.requestCameraPermissionsAsync.mockReturnValue(new Promise(() => {}));

    await openScan();

    expect(camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Let the lens see')).toBeOnTheScreen();
  });

  it('shows the explanation, a Settings button and no preview when the camera is denied', async () => {
    camera.getCameraPermissionsAsync.mockResolvedValue(DENIED);

    await openScan();
    await pressControl('Open Settings');

    expect(screen.getByText(/The lens needs the camera/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-preview')).toBeNull();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the preview on return from Settings with the camera allowed', async () => {
    camera.getCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
    await openScan();

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('does not prompt again when a refused prompt returns the app to the foreground', async () => {
    camera.getCameraPermissionsAsync.mockResolvedValue(UNDETERMINED);
    camera.requestCameraPermissionsAsync.mockResolvedValue(UNDETERMINED);
    await openScan();

    await changeAppState('background');
    await changeAppState('active');

    expect(camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('guesses', () => {
  it('shows three guesses with their confidence', async () => {
    await startScan(0.64);

    const labels = screen.getAllByRole('button', { name: /match$/ }).map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Pikachu, 64% match', 'Raichu, 6% match', 'Pichu, 1% match']);
  });

  it('opens and reads the entry after a match at 0.9 has been held for 1 s', async () => {
    const { getPathname, services } = await startScan(0.9);

    await advanceTime(999);
    expect(getPathname()).toBe('/scan');
    await advanceTime(1);
    await advanceTime();

    expect(getPathname()).toBe('/dex');
    expect(services.speaker.utterances.at(-1).text).toBe('Pikachu. Mouse Pokémon.');
  });

  it('never opens a guess under 0.80 by itself', async () => {
    const { getPathname } = await startScan(0.79);

    await advanceTime(5000);

    expect(getPathname()).toBe('/scan');
  });

  it('opens the guess that was under the finger when the press began', async () => {
    const { getPathname, recognizer } = await startScan(0.64);
    const row = screen.getByRole('button', { name: 'Raichu, 6% match' });

    fireEvent(row, 'pressIn');
    recognizer.guesses = createGuesses(0.64, [25, 172, 26]);
    await advanceTime(600);
    fireEvent.press(row);
    await advanceTime();

    expect(getPathname()).toBe('/dex');
    expect(screen.getByTestId('sprite-26')).toBeOnTheScreen();
  });

  it('shows the mean confidence of the last three frames', async () => {
    const { recognizer } = await startScan(0.7);

    recognizer.guesses = createGuesses(0.55);
    await advanceTime(400);

    expect(screen.getByRole('button', { name: 'Pikachu, 60% match' })).toBeOnTheScreen();
  });

  it('asks for more light after a second under 0.50', async () => {
    await startScan(0.49);

    await advanceTime(1000);

    expect(screen.getByText('No creature found, try more light')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('captures nothing before the camera is ready', async () => {
    const { services } = await openScan();

    await advanceTime(2000);

    expect(services.recognizer.frameCount).toBe(0);
  });

  it.each([
    ['the app enters the background', () => changeAppState('background')],
    ['the screen is left', () => pressControl('Back')],
  ])('stops capturing when %s', async (_, leave) => {
    const { recognizer } = await startScan(0.6);

    await leave();
    await advanceTime(2000);

    expect(recognizer.frameCount).toBe(1);
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  it('switches the torch on', async () => {
    await startScan(0.6);

    await pressControl('Turn the torch on');

    expect(screen.getByTestId('camera-preview')).toHaveProp('enableTorch', true);
  });

  it('lights the outer display for the duration of the scan', async () => {
    const { services } = await startScan(0.6);
    expect(services.foldSensor.getState().isOuterDisplayLit).toBe(true);

    await pressControl('Back');

    expect(services.foldSensor.getState().isOuterDisplayLit).toBe(false);
  });

  it('says so when the camera does not start', async () => {
    await openScan();

    fireEvent(screen.getByTestId('camera-preview'), 'mountError');

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });

  it('recovers through Try again after the model failed to load', async () => {
    const recognizer = Object.assign(createFakeRecognizer(), { loadError: new Error('Out of memory') });
    await openScan(recognizer);
    await advanceTime();
    expect(screen.getByText('The scanner did not start')).toBeOnTheScreen();

    recognizer.loadError = null;
    await pressControl('Try again');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });
});

it('keeps the back key of a Dex that a list opened after a match', async () => {
  await renderApp({ url: '/browse', services: { recognizer: createFakeRecognizer(createGuesses(0.6)) } });
  await finishListMount();
  await pressControl('Number 4, Charmander');
  await pressControl('Scan');
  fireEvent(screen.getByTestId('camera-preview'), 'cameraReady');
  await advanceTime(500);

  await pressControl('Pikachu, 60% match');

  expect(screen.getByRole('heading', { name: 'Pikachu' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
