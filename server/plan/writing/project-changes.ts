import { isDeepStrictEqual } from 'node:util';
import { replaySetupRow } from '@/models/changes/applySetupChange';
import { startsOf } from '@/models/changes/newWeekStart';
import { addWeeks, isWeek, weekAt, withNewStart } from '@/models/plan/weeks';
import type { Calendar, Instant, Project, SetByKind, Setup, SetupKind, Week, WeekRules } from '@/models/types';
import type { StoredChange } from '../store/log';

/** A restore may have lost the project's zone too, and none has a later date than this one. */
const FURTHEST_EAST = 'Pacific/Kiritimati';

const sameStarts = (shorter: WeekRules, longer: WeekRules): boolean =>
  (shorter.startChanges ?? []).every(({ through, day }, index) => {
    const other = longer.startChanges?.[index];
    return other?.through === through && other.day === day;
  });

/**
 * The weeks after a change that a restored server gets again: those that it first led to, or the present ones if they
 * include that. None if the start day has since been changed another way.
 */
function weeksAgain(present: WeekRules, first: WeekRules | undefined, now: Instant): WeekRules | undefined {
  if (!first) return undefined;
  if (sameStarts(first, present)) return present;
  const replacedDay = first.startChanges?.[startsOf(present)]?.day;
  const thisWeek = weekAt(now, { ...first, timeZone: FURTHEST_EAST });
  const haveBegun = first.startChanges?.every(
    ({ through }) => through === '' || (isWeek(through) && through <= thisWeek),
  );
  return sameStarts(present, first) && replacedDay === present.weekStartDay && haveBegun ? first : undefined;
}

/**
 * Takes the last change of the project's own log. A new start day leaves alone the weeks that had begun when it first
 * arrived, so it is recorded here and not replayed. `hasPromisesBy` says whether any week up to that one has a promise.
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

  const { project } = replaySetupRow(setup, log, change.rev);
  const thisWeek = weekAt(now, { ...project, weekStartDay: before.weekStartDay });
  const isNewStart = project.weekStartDay !== before.weekStartDay && (fields.includes('weekStartDay') || change.undoes);
  const { weekStartDay, startChanges } =
    weeksAgain(before, change.weeks, now) ??
    (isNewStart
      ? withNewStart(before, project.weekStartDay, hasPromisesBy(thisWeek) ? thisWeek : null, change.seq)
      : before);
  change.weeks = { weekStartDay, ...(startChanges && { startChanges }) };
  // Even a start day that lost may have been its device's for a while.
  const asked = 'weekStartDay' in change.set ? [change.set.weekStartDay as number] : [];
  const weekStartDays = [...new Set([...project.weekStartDays, ...asked, weekStartDay])];
  return { ...setup, project: { ...project, ...change.weeks, weekStartDays } };
}

/** Work that was last promised by this week replays the same under both calendars. Undefined when all work does. */
export function lastWeekUnaltered(before: Calendar, after: Calendar): Week | undefined {
  const starts = (after.startChanges ?? []).slice(startsOf(before)).map(({ through }) => through);
  const zones = isDeepStrictEqual(before.pastZones, after.pastZones)
    ? []
    : [before, after].flatMap(({ pastZones = [] }) => pastZones);
  const [first] = [...starts, ...zones.map(({ until }) => weekAt(until, after))].sort();
  // A result, or a promise that a restored server could not place, may lie in the week before.
  return first && addWeeks(first, -2);
}
