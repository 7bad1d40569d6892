import '@/i18n/setup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList measures native views, which Jest does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The upstream mock returns a new shared value on every render, and has no useReducedMotion.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const mock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...mock,
    __esModule: true,
    useReducedMotion: jest.fn(() => false),
    useSharedValue: (value) => useState(() => mock.useSharedValue(value))[0],
  };
});
