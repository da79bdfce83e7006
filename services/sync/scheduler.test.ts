import { expect, test } from 'vitest';
import { Scheduler } from './scheduler';

function schedulerWith(outcomes: boolean[]) {
  const waits: number[] = [];
  const clock = { now: () => 0, after: (ms: number) => (waits.push(ms), () => {}) };
  return { waits, scheduler: new Scheduler(clock, async () => ({ succeeded: outcomes.shift()!, againInMs: 10 })) };
}

test('waits twice as long after each failure, up to a minute, and starts afresh after a success', async () => {
  const { scheduler, waits } = schedulerWith([...Array(8).fill(false), true, false]);
  for (let count = 0; count < 10; count++) await scheduler.run();
  expect(waits).toEqual([750, 1_500, 3_000, 6_000, 12_000, 24_000, 45_000, 45_000, 10, 750]);
});

test('calls made during one attempt share the next', async () => {
  const outcomes = [false, true, false];
  const { scheduler } = schedulerWith(outcomes);
  expect(await Promise.all([scheduler.run(), scheduler.run(), scheduler.run()])).toEqual([false, true, true]);
  expect(outcomes).toHaveLength(1);
});
