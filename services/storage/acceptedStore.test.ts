import { expect, test } from 'vitest';
import { AcceptedStore } from './acceptedStore';
import { entryOf, memoryStorage } from './testing/memory';

const DAY = 86_400_000;

async function keptAfter(days: number[]) {
  const { storage, keys } = memoryStorage();
  const store = new AcceptedStore(storage, keys);
  for (const day of days) await store.add([entryOf(`day-${day}`)], '1.a', day * DAY);
  const restarted = new AcceptedStore(storage, keys);
  restarted.refresh(await storage.list());
  const ids: string[] = [];
  await restarted.handOver(async (entries) => void ids.push(...entries.map(({ change }) => change.id)));
  return ids;
}

test('keeps the last 30 days of use', async () => {
  const days = Array.from({ length: 35 }, (_, day) => day + 1);
  expect(await keptAfter(days)).toEqual(days.slice(5).map((day) => `day-${day}`));
});

test('a clock that jumps a year deletes nothing', async () => {
  expect(await keptAfter([1, 2, 400, 3])).toEqual(['day-1', 'day-2', 'day-400', 'day-3']);
});
