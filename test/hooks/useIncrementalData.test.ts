import { act, renderHook } from '@testing-library/react-native';

import { useIncrementalData } from '@/hooks/useIncrementalData';

const NUMBERS = [1, 2, 3, 4, 5, 6, 7];
const LETTERS = ['a', 'b', 'c', 'd', 'e'];

beforeEach(() => jest.useFakeTimers());

function renderIncrementalData(options = {}) {
  return renderHook((data) => useIncrementalData(data, { batchSize: 2, ...options }), { initialProps: NUMBERS });
}

function runFrames(frameCount) {
  for (let index = 0; index < frameCount; index += 1) act(() => jest.runOnlyPendingTimers());
}

it('adds one item in the first frame', () => {
  const { result } = renderIncrementalData();

  runFrames(1);

  expect(result.current).toEqual([1]);
});

it('completes one batch in each later frame', () => {
  const { result } = renderIncrementalData();

  runFrames(3);

  expect(result.current).toEqual([1, 2, 3, 4]);
});

it('ends with the array that it was given', () => {
  const { result } = renderIncrementalData();

  runFrames(5);

  expect(result.current).toBe(NUMBERS);
});

it('requests no frame after the last batch', () => {
  renderIncrementalData();

  runFrames(5);

  expect(jest.getTimerCount()).toBe(0);
});

it('adds all remaining items once isSaturated returns true', () => {
  const { result } = renderIncrementalData({ isSaturated: () => true });

  runFrames(1);

  expect(result.current).toBe(NUMBERS);
});

it('returns changed data whole when there is no onRestart', () => {
  const { result, rerender } = renderIncrementalData();
  runFrames(5);

  rerender(LETTERS);

  expect(result.current).toBe(LETTERS);
});

it('restarts changed data from its first batch when there is an onRestart', () => {
  const { result, rerender } = renderIncrementalData({ onRestart: () => {} });
  runFrames(5);

  rerender(LETTERS);
  runFrames(1);

  expect(result.current).toEqual(['a', 'b']);
});

it('calls onRestart once for changed data', () => {
  const onRestart = jest.fn();
  const { rerender } = renderIncrementalData({ onRestart });

  rerender(LETTERS);
  runFrames(5);

  expect(onRestart).toHaveBeenCalledTimes(1);
});

it('restarts with the latest data when it changes twice in one frame', () => {
  const { result, rerender } = renderIncrementalData({ onRestart: () => {} });
  runFrames(1);

  rerender([8, 9]);
  rerender(LETTERS);
  runFrames(3);

  expect(result.current).toBe(LETTERS);
});
