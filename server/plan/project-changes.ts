import { replaySetupRow } from '@/models/changes/applySetupChange';
import { weekAt, withNewStart } from '@/models/plan/weeks';
import type { Instant, Project, SetByKind, Setup, SetupKind, Week } from '@/models/types';
import type { StoredChange } from './log';

/**
 * Takes the last change of the project's own log. A new start day depends on when it arrives, so it is recorded here
 * and not replayed. `hasPromisesBy` says whether any week up to that one has a promise.
 */
export function takeProjectChange(
  setup: Setup,
  log: readonly (StoredChange & { kind: SetupKind })[],
  now: Instant,
  hasPromisesBy: (week: Week) => boolean,
): Setup {
  const change = log[log.length - 1];
  const before = setup.project;
  const fields = Object.keys(change.set) as (keyof SetByKind['project'] & keyof Project)[];
  change.replaced = Object.fromEntries(fields.map((field) => [field, before[field] ?? null]));

  let { project } = replaySetupRow(setup, log, change.rev);
  if (project.weekStartDay !== before.weekStartDay) {
    const thisWeek = weekAt(now, before);
    const unchanged = { ...project, weekStartDay: before.weekStartDay };
    project = withNewStart(unchanged, project.weekStartDay, hasPromisesBy(thisWeek) ? thisWeek : null, change.seq);
  }
  // Even a start day that lost may have been its device's for a while.
  const asked = 'weekStartDay' in change.set ? [change.set.weekStartDay as number] : [];
  return { ...setup, project: { ...project, weekStartDays: [...new Set([...project.weekStartDays, ...asked])] } };
}
