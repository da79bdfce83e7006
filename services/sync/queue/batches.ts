import type { Change } from '@/models/types';
import type { QueueEntry } from '../../storage/queueStore';
import { runsOf } from './queueItems';

/** At three bytes a character this stays under 1 MB, which is all that some proxies take. */
const MAX_LENGTH = 330_000;

/** A change as the server takes it, without what only this device needs. */
export const wireForm = ({ change: { reverts: _, ...change }, resent }: QueueEntry): Change =>
  resent ? { ...change, resent: true } : change;

/** About the first `size` entries. Changes that stand or fall together are never parted, whatever their size. */
export function firstBatch(pending: readonly QueueEntry[], size: number): QueueEntry[] {
  const batch: QueueEntry[] = [];
  let length = 0;
  for (const run of runsOf(pending)) {
    length += JSON.stringify(run.map(wireForm)).length;
    if (batch.length > 0 && (batch.length + run.length > size || length > MAX_LENGTH)) break;
    batch.push(...run);
  }
  return batch;
}
