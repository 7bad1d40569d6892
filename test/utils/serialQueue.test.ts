import { createSerialQueue } from '@/utils/serialQueue';

describe('createSerialQueue', () => {
  it('starts a task after the previous one has settled', async () => {
    const enqueue = createSerialQueue();
    const events: string[] = [];

    await Promise.all([
      enqueue(() => new Promise((resolve) => setImmediate(() => resolve(events.push('first'))))),
      enqueue(async () => events.push('second')),
    ]);

    expect(events).toEqual(['first', 'second']);
  });

  it('continues after a task rejects', async () => {
    const enqueue = createSerialQueue();

    const results = await Promise.allSettled([enqueue(() => Promise.reject(new Error())), enqueue(async () => 2)]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
  });
});
