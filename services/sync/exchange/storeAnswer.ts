// Stores what the server has answered, in an order that a kill at any write leaves safe. The caller holds both locks.
import type { BatchAnswer } from '@/models/packed/messages';
import type { Instant } from '@/models/types';
import { StorageFull } from '../../storage/format';
import { nameOf, type QueueEntry, type StoredRefusal } from '../../storage/queueStore';
import type { WholePlan } from './planApi';
import type { ProjectData } from '../projectData';
import { rightsIn } from '../queue/refusals';

/**
 * An entry leaves the queue last: once it is among the accepted changes, and a download that includes it is stored.
 * `onStored` comes before that, since all is safe by then, and removing a long queue's keys is slow.
 */
export async function storeResults(
  data: ProjectData,
  batch: readonly QueueEntry[],
  { results, cursor, difference }: BatchAnswer,
  now: Instant,
  onStored: () => void,
): Promise<void> {
  const { queue, snapshot } = data;
  const accepted: QueueEntry[] = [];
  for (const [index, entry] of batch.entries()) {
    const { outcome, at = entry.change.at, weeks } = results[index];
    // It is kept with the time and the weeks that the server gave it, to take the same place if it must be sent again.
    if (outcome !== 'refused') accepted.push({ ...entry, change: { ...entry.change, at, ...(weeks && { weeks }) } });
  }
  const record = async (): Promise<void> => {
    if (accepted.length > 0) await data.accepted.add(accepted, cursor, now);
    if (difference) await snapshot.append(difference, accepted.map(nameOf));
    const rights = rightsIn(snapshot.replica, data.env.userId);
    await queue.refuse(
      batch.flatMap(({ change }, index): [string, StoredRefusal][] => {
        const { outcome, error = 'invalid', field, companyId } = results[index];
        return outcome === 'refused'
          ? [[change.id, { problem: { code: error, field, companyId }, cursor, rights }]]
          : [];
      }),
    );
  };
  try {
    await record();
  } catch (error) {
    if (!(error instanceof StorageFull) || !snapshot.stored) throw error;
    // The queue itself has filled the device. The snapshot can be downloaded again, so it gives way.
    await snapshot.remove({ staysInMemory: true });
    await record();
  }
  if (snapshot.stored) onStored();
  await queue.remove(accepted);
}

export async function storeWholePlan(data: ProjectData, whole: WholePlan, reset: boolean): Promise<void> {
  const { snapshot } = data;
  // Before the new snapshot is stored: until then, the old cursor tells of the restore again after a kill.
  if (reset) await requeueAccepted(data);
  try {
    await snapshot.replace(whole);
  } catch (error) {
    if (!(error instanceof StorageFull)) throw error;
    // There is no room for the old and the new side by side, and the old one can no longer be brought up to date.
    await snapshot.remove();
    await snapshot.replace(whole).catch(() => snapshot.holdInMemory(whole));
  }
}

/** For a server that has been restored from a backup. */
export async function requeueAccepted(data: ProjectData): Promise<void> {
  const queued = new Set(data.items().map(({ change }) => change.id));
  const isNew = ({ change }: QueueEntry): boolean => !queued.has(change.id) && Boolean(queued.add(change.id));
  await data.accepted.handOver((entries) => data.queue.addAgain(entries.filter(isNew)));
}
