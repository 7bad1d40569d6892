import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createSimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';
import { advanceTime, PORTRAIT, pressControl, renderApp, resizeWindow, UNFOLDED } from '@/test/support/renderApp';

/** Launches on the lid, as the app does; a device that starts flat then has its lid tapped. */
async function launchFoldable({ device = 'book', hingeAngle = 180, url = '/' } = {}) {
  const foldSensor = createSimulatedFoldSensor({ device, hingeAngle });
  const app = await renderApp({ url, size: UNFOLDED, settings: { lastSeenId: 6 }, services: { foldSensor } });
  if (url === '/' && hingeAngle === 180) await pressControl('Tap to open');

  async function foldTo(...hingeAngles) {
    act(() => hingeAngles.forEach((angle) => foldSensor.configure({ hingeAngle: angle })));
    await advanceTime();
  }
  return { ...app, foldTo };
}

it.each(['book', 'coarseBook', 'sensorlessBook', 'flip'])(
  'opens Stats at 90° and returns to the Dex when flat (%s)',
  async (device) => {
    const { foldTo, getPathname } = await launchFoldable({ device });

    await foldTo(90);
    expect(screen.getByRole('tab', { name: 'Stats' })).toBeSelected();
    await foldTo(180);

    expect(getPathname()).toBe('/dex');
  },
);

it('shows the lid and stops speaking when the device closes', async () => {
  const { foldTo, getPathname, services } = await launchFoldable();
  const utteranceCount = services.speaker.utterances.length;

  await foldTo(0);
  await advanceTime(10_000);

  expect(getPathname()).toBe('/');
  expect(services.speaker.utterances).toHaveLength(utteranceCount);
});

it('powers on and reads the entry when the device unfolds', async () => {
  const { foldTo, getPathname, services } = await launchFoldable({ hingeAngle: 0 });

  await foldTo(180);

  expect(getPathname()).toBe('/dex');
  expect(services.speaker.utterances[0].text).toBe('Charizard. Flame Pokémon.');
});

it('does not open the data screen while unfolding through 90°', async () => {
  const { foldTo, getPathname } = await launchFoldable({ hingeAngle: 0 });

  await foldTo(90);
  await advanceTime(999);
  expect(getPathname()).toBe('/dex');
  await foldTo(180);
  await advanceTime(2000);

  expect(getPathname()).toBe('/dex');
});

it('opens the data screen after 1 s half-open from closed', async () => {
  const { foldTo, getPathname } = await launchFoldable({ hingeAngle: 0 });

  await foldTo(90);
  await advanceTime(1000);

  expect(getPathname()).toBe('/data');
});

it.each([
  [[90, 180], '/dex'],
  [[90, 0], '/'],
  [[0, 90, 180], '/dex'],
])('follows the angles %j when they arrive before a render', async (hingeAngles, expectedPathname) => {
  const { foldTo, getPathname } = await launchFoldable();

  await foldTo(...hingeAngles);

  expect(getPathname()).toBe(expectedPathname);
});

it('stays on the Dex after Back until the posture changes', async () => {
  const { foldTo, getPathname } = await launchFoldable();
  await foldTo(90);

  await pressControl('Back');
  await foldTo(100);

  expect(getPathname()).toBe('/dex');
});

it('opens the Dex when the lid of a closed foldable is tapped', async () => {
  const { getPathname } = await launchFoldable({ hingeAngle: 0 });

  await pressControl('Tap to open');

  expect(getPathname()).toBe('/dex');
});

it('keeps a linked entry open at launch on a closed foldable', async () => {
  const { getPathname } = await launchFoldable({ hingeAngle: 0, url: '/dex?id=25' });

  expect(getPathname()).toBe('/dex');
});

it('keeps the entry and the typed digits through closing and unfolding', async () => {
  const { foldTo } = await launchFoldable();
  await pressControl('4');
  await pressControl('2');

  for (const hingeAngle of [90, 0, 90, 180]) await foldTo(hingeAngle);

  expect(screen.getByTestId('sprite-6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Number 42')).toBeOnTheScreen();
});

it("keeps the data screen's tab when the device folds", async () => {
  const { foldTo } = await launchFoldable({ url: '/data' });
  await pressControl('Moves', 'tab');

  await foldTo(90);

  expect(screen.getByRole('tab', { name: 'Moves' })).toBeSelected();
});

it('keeps another screen and its state when the app moves to the outer display', async () => {
  const { foldTo } = await launchFoldable({ url: '/browse' });
  fireEvent.changeText(screen.getByPlaceholderText('Name or number'), 'eevee');

  await foldTo(90, 0);
  await resizeWindow(PORTRAIT);

  expect(screen.getByDisplayValue('eevee')).toBeOnTheScreen();
});

it('stays on the Dex when the device bends while search is open', async () => {
  const { foldTo, getPathname } = await launchFoldable();
  await pressControl('Search by name');

  await foldTo(90);

  expect(getPathname()).toBe('/dex');
});
