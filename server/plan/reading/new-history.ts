import { isDeepStrictEqual } from 'node:util';
import type { Rules } from '@/models/changes/steps/step';
import type { LazyHistory } from '@/models/packed/histories';
import { replayStored, type ReplayedLog, type StoredChange } from '../store/log';

const isInTurn = ({ at, receivedAt }: StoredChange, before: StoredChange | undefined): boolean =>
  at <= receivedAt && (!before || (before.at < at && before.receivedAt <= receivedAt));

/** An event is altered only by a change that comes out of turn, overrules it, undoes it, or deletes or restores the work. */
const hasOnlyGrown = ({ activity, log }: ReplayedLog): boolean =>
  activity.conflicts.length === 0 &&
  log.every((change, index) => !change.undoes && !('deleted' in change.set) && isInTurn(change, log[index - 1]));

function firstNewEvent(replayed: ReplayedLog, afterSeq: number, rules: Rules): number {
  const { history, log } = replayed;
  const earlier = log.filter(({ seq }) => seq <= afterSeq);
  if (earlier.length === 0) return 0;
  const known = hasOnlyGrown(replayed)
    ? history.filter(({ seq }) => seq !== null && seq <= afterSeq)
    : replayStored(earlier, rules).history;
  const differs = known.findIndex((event, index) => !isDeepStrictEqual(event, history[index]));
  return differs < 0 ? known.length : differs;
}

/** From the first event that a device at `afterSeq` lacks, or has otherwise. */
export function newHistory(replayed: ReplayedLog, afterSeq: number, rules: Rules): LazyHistory {
  const from = firstNewEvent(replayed, afterSeq, rules);
  return { from, read: () => replayed.history.slice(from) };
}
