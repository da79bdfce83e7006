import { ROW_KINDS } from '@/models/plan/kinds';
import { listOf } from '@/models/plan/setup';
import type { Activity, Conflict, Instant, Setup, SetupConflict, SetupKind } from '@/models/types';
import type { Notice, SetupTarget, SyncEnvironment } from '../types';

const SHOWN_FOR_MS = 30 * 86_400_000;

const targetsIn = (setup: Setup): [SetupKind, readonly SetupTarget[]][] => [
  ['project', [setup.project]],
  ...ROW_KINDS.map((kind): [SetupKind, readonly SetupTarget[]] => [kind, listOf(setup, kind)]),
];

/** This user's recent lost changes, oldest first. Each is told where it was made, so a new device repeats none. */
export function noticesIn(
  activities: Iterable<Activity>,
  setup: Setup,
  { userId, deviceId }: Pick<SyncEnvironment, 'userId' | 'deviceId'>,
  now: Instant,
): Notice[] {
  const isMine = (conflict: Conflict | SetupConflict): boolean =>
    conflict.by === userId && (conflict.deviceId ?? deviceId) === deviceId && conflict.arisenAt > now - SHOWN_FOR_MS;
  const notices: Notice[] = [];
  for (const activity of activities) {
    for (const conflict of activity.conflicts.filter(isMine)) notices.push({ activity, conflict });
  }
  for (const [kind, rows] of targetsIn(setup)) {
    for (const row of rows)
      for (const conflict of row.conflicts?.filter(isMine) ?? []) notices.push({ kind, row, conflict });
  }
  return notices.sort((a, b) => a.conflict.arisenAt - b.conflict.arisenAt);
}
