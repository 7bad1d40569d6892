import { createFrameQueue } from '@/utils/frameQueue';

beforeEach(() => jest.useFakeTimers());

function enqueueNumbers(numbers) {
  const results = [];
  const enqueueTask = createFrameQueue(2);
  for (const number of numbers) enqueueTask(() => results.push(number));
  return results;
}

it('runs tasks at once up to the limit', () => {
  expect(enqueueNumbers([1, 2, 3, 4, 5])).toEqual([1, 2]);
});

it('runs no more than the limit in the next frame', () => {
  const results = enqueueNumbers([1, 2, 3, 4, 5]);

  jest.runOnlyPendingTimers();

  expect(results).toEqual([1, 2, 3, 4]);
});

it('runs every task in order and then stops requesting frames', () => {
  const results = enqueueNumbers([1, 2, 3, 4, 5]);

  jest.runAllTimers();

  expect(results).toEqual([1, 2, 3, 4, 5]);
});
