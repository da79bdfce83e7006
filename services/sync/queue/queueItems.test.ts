import { expect, test } from 'vitest';
import type { ProblemCode } from '@/models/problems';
import type { QueueEntry } from '../../storage/queueStore';
import { entryOf } from '../../storage/testing/memory';
import { firstBatch, wireForm } from './batches';
import { classify } from './queueItems';
import { refusedAndUndone, withTheirRuns } from './refusals';

const idsOf = (items: readonly { change: { id: string } }[]) => items.map(({ change }) => change.id).join(' ');
const refused = (entries: QueueEntry[], codes: Record<string, ProblemCode>) =>
  classify(entries, new Map(Object.entries(codes).map(([id, code]) => [id, { problem: { code }, cursor: '1.a' }])));

const withPair = [entryOf('a'), entryOf('b', { together: 's' }), entryOf('c', { together: 's' }), entryOf('d')];

test.each([
  [1, 'a'],
  [2, 'a'],
  [3, 'a b c'],
])('a batch of at most %i does not part changes made together', (size, ids) => {
  expect(idsOf(firstBatch(withPair, size))).toBe(ids);
  expect(idsOf(firstBatch(withPair.slice(1), 1))).toBe('b c');
});

test('changes made together are refused for their true cause, and retried or discarded whole', () => {
  const items = refused(withPair, { b: 'split_refused', c: 'forbidden' });
  expect(items.map(({ problem }) => problem?.code)).toEqual([undefined, 'forbidden', 'forbidden', undefined]);
  expect(idsOf(withTheirRuns(items, ['c']))).toBe('b c');
});

test('changes made together all wait when one needs a refused change', () => {
  const items = refused([entryOf('made', { targetId: 'c', creates: true }), ...withPair], { made: 'forbidden' });
  expect(items.map(({ state }) => state)).toEqual(['refused', 'pending', 'held', 'held', 'pending']);
});

test('an Undo is held by its refused change, and then both go', () => {
  const entries = [entryOf('a'), entryOf('b'), entryOf('undo', { targetId: 'a', undoes: 'a', set: {} })];
  const items = refused(entries, { a: 'forbidden', b: 'forbidden' });
  expect(items[2].state).toBe('held');
  expect(idsOf(refusedAndUndone(items))).toBe('a undo');
  expect(refusedAndUndone(refused(entries, { undo: 'undo_expired' }))).toEqual([]);
  const resent = entries.map((entry) => ({ ...entry, resent: 1 }));
  expect(refusedAndUndone(refused(resent, { a: 'unknown_id' }))).toEqual([]);
});

test('what only the device needs is not sent', () => {
  expect(wireForm({ ...entryOf('again'), resent: 2 })).toEqual({ ...entryOf('again').change, resent: true });
  expect(wireForm(entryOf('undo', { reverts: { at: 1, fields: {} } }))).toEqual(entryOf('undo').change);
});

test('what a restored server once accepted does not wait for a refused change', () => {
  const commit = entryOf('commit', { targetId: 'a', set: { committedWeek: '2027-W01' } });
  const result = entryOf('result', { targetId: 'a', week: '2027-W01', set: { status: 'complete' } });
  const stateOf = (entry: QueueEntry) => refused([commit, entry], { commit: 'forbidden' })[1].state;
  expect([stateOf(result), stateOf({ ...result, resent: 1 })]).toEqual(['held', 'pending']);
});
