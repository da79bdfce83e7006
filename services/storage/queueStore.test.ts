import { expect, test } from 'vitest';
import { QueueStore } from './queueStore';
import { entryOf, memoryStorage } from './testing/memory';

const changes = ['a', 'b', 'c'].map((id) => entryOf(id).change);

test.each([0, 1, 2, 3, 4, 5])('an edit killed after %i writes is there whole or not at all', async (steps) => {
  const { disk, storage, keys } = memoryStorage();
  await new QueueStore(storage, keys).add([entryOf('before').change], 1);
  disk.stepsLeft = steps;
  const saved = await new QueueStore(storage, keys).add(changes, 2).then(
    () => true,
    () => false,
  );

  disk.stepsLeft = Infinity;
  const restarted = new QueueStore(storage, keys);
  await restarted.refresh();
  expect(saved).toBe(steps === 5);
  expect(restarted.entries.map(({ change }) => change.id)).toEqual(saved ? ['before', 'a', 'b', 'c'] : ['before']);
  expect(disk.values.size).toBe(restarted.entries.length);
});

test('what is left of an edit stays when its first changes have been accepted', async () => {
  const { storage, keys } = memoryStorage();
  const queue = new QueueStore(storage, keys);
  await queue.add(changes, 1);
  await queue.remove(queue.entries.slice(0, 1));
  const restarted = new QueueStore(storage, keys);
  await restarted.refresh();
  expect(restarted.entries.map(({ change }) => change.id)).toEqual(['b', 'c']);
});
