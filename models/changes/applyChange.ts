import { LIMITS } from '../../constants/limits';
import { daysAfter, weeksOf } from '../plan/days';
import { blanks, copyActivity, detailsIn } from '../plan/fields';
import { weekAt } from '../plan/weeks';
import { isCutShort, isDeletable, isFixed, isOpen, lastingStanding, promiseFor } from '../plan/promises';
import type { Activity, Calendar, Reassignment, Said } from '../types';
import { inPresentWeeks } from './newWeekStart';
import { applyMove, overruleMove } from './steps/applyMove';
import { applyResult } from './steps/applyResult';
import { firmUp } from './steps/firmness';
import { writeMirror } from './steps/mirror';
import { obstacleTo, type StepObstacle } from './steps/obstacles';
import { isMove, onlyRemembers, reasonOf, successorOf, workingCopyOf, writesOutcome } from './steps/step';
import type { Rules, Step, Working } from './steps/step';
import { withAllDays } from './steps/twoDates';

export const blankActivity = (id: string): Activity => Object.assign(copyActivity(blanks.activity), { id });

/** Open promises follow their task. So do the place and crew of a marked card, until its week ends or the work goes on. */
function passDetailsOn(activity: Working, step: Step, calendar: Calendar): void {
  const { companyId, locationId, crewSize } = activity;
  const ownerId = writesOutcome(step.set) ? null : step.set.ownerId;
  for (const promise of activity.promises) {
    if (isOpen(promise, step.atWeek)) {
      Object.assign(promise, { locationId, crewSize });
      if (!isCutShort(promise)) promise.companyId = companyId;
      if (ownerId && promise.week >= (step.set.committedWeek ?? step.week ?? '')) promise.ownerId = ownerId;
    } else if (promise.week >= step.atWeek && daysAfter(activity.days, promise.week, calendar).length === 0) {
      if (!promise.left) Object.assign(promise, { locationId, crewSize });
    }
  }
}

/** With two dates it is a miss for good. Alone it corrects the reason, and days that come back still mend the miss. */
function markCutShort(activity: Working, step: Step): void {
  const promise = promiseFor(activity, step.week);
  if (!promise || (isMove(step.set) && isFixed(promise, step.atWeek))) return;
  promise.cutShort = reasonOf(step);
  if (isMove(step.set)) promise.cutFrom = 0;
}

function writeDetails(activity: Working, { set }: Step, obstacle: StepObstacle | null, rules: Rules): void {
  for (const field of detailsIn(set)) {
    // A move that loses dismisses nothing.
    if (!obstacle || field !== 'dismissedMiss') (activity[field] as unknown) = set[field];
  }
  if (set.ownerId !== undefined && !writesOutcome(set)) activity.ownerId = set.ownerId;
  activity.companyId = successorOf(activity.companyId, rules.reassignments);
}

function writeLinks(activity: Working, { set: { attach = [], detach = [] }, atWeek }: Step): void {
  const kept = activity.waitsFor.filter(({ id }) => !detach.includes(id));
  const added = [...new Set(attach)].filter((id) => id !== activity.id && !kept.some((link) => link.id === id));
  activity.waitsFor = [...kept, ...added.map((id) => ({ id, since: atWeek }))];
}

const withSaid = ({ sources }: Activity, said: Said): Said[] =>
  [...sources.filter(({ source }) => source !== said.source), said].slice(-LIMITS.sourcesPerTask);

/** Any edit after a delete restores the activity. Its withdrawal goes and comes back with it, until that week ends. */
function writeDeletion(activity: Working, { set, atWeek }: Step): void {
  const wasDeleted = activity.deleted;
  activity.deleted = set.deleted === true && isDeletable(activity);
  for (const promise of activity.promises) {
    if (promise.week < atWeek) continue;
    if (activity.deleted) promise.withdrawn = false;
    else if (wasDeleted && promise.firm && !promise.doneIn && !lastingStanding(promise)) promise.withdrawn = true;
  }
}

/** A dismissal is for what had been missed by then. A promise that is open again, or new, has yet to be. */
function endDismissal(activity: Working, { atWeek }: Step, calendar: Calendar): void {
  const { dismissedMiss, promises, days } = activity;
  const open = dismissedMiss && promises.find((each) => each.week >= atWeek && isOpen(each, atWeek));
  if (!open || open.week > dismissedMiss) return;
  activity.dismissedMiss = weeksOf(days, calendar).findLast((week) => week < open.week) ?? null;
}

/**
 * One step of the replay, for a change that `checkChange` has passed. A part that can no longer apply (see
 * `obstacleTo`, or a delete of what has since counted) does nothing here; `Losses` records it.
 */
export function applyChange(before: Activity, given: Step, rules: Rules): Activity {
  const obstacle = obstacleTo(before, given, rules);
  if (obstacle === 'committed') return before;
  const { calendar } = rules;
  const activity = workingCopyOf(before);
  if (given.set.said) activity.sources = withSaid(before, given.set.said);
  if (onlyRemembers(given.set)) return activity;
  for (const promise of activity.promises) if (!promise.left) firmUp(promise, given);
  writeDetails(activity, given, obstacle, rules);
  if (given.set.attach ?? given.set.detach) writeLinks(activity, given);

  for (const step of inPresentWeeks(withAllDays(before, given, calendar), before, calendar)) {
    if (obstacle === 'finished') overruleMove(activity, step, calendar);
    if (!obstacle && isMove(step.set)) applyMove(activity, step, calendar);
    // Before a result fixes the promise, and again for one that is open once more.
    passDetailsOn(activity, step, calendar);
    if (obstacle) continue;
    if (step.set.cutShort && step.set.status !== 'complete') markCutShort(activity, step);
    if (!writesOutcome(step.set)) continue;
    applyResult(activity, step, calendar);
    passDetailsOn(activity, step, calendar);
  }

  endDismissal(activity, given, calendar);
  writeDeletion(activity, given);
  activity.updatedAt = given.at;
  activity.updatedBy = given.by;
  return writeMirror(activity, given.atWeek, calendar);
}

/** A company's deletion as a step of the replay. Returns the same object when the activity is not that company's. */
export function applyReassignment(activity: Activity, event: Reassignment, rules: Rules): Activity {
  if (activity.companyId !== event.from) return activity;
  const atWeek =
    rules.calendar.startChanges || rules.calendar.pastZones ? weekAt(event.at, rules.calendar) : event.atWeek;
  const step: Step = { targetId: activity.id, set: {}, at: event.at, atWeek, by: event.by };
  return { ...applyChange({ ...activity, deleted: false }, step, rules), deleted: activity.deleted };
}
