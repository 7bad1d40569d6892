import { AccessibilityInfo } from 'react-native';

import { createDeviceScreenReader } from '@/services/screenReader';

it('reports a screen reader that runs at launch', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

  const screenReader = createDeviceScreenReader();
  await Promise.resolve();

  expect(screenReader.isEnabled()).toBe(true);
});

it('reports a screen reader that starts later', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  const screenReader = createDeviceScreenReader();
  await Promise.resolve();

  jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall[1](true);

  expect(screenReader.isEnabled()).toBe(true);
});
