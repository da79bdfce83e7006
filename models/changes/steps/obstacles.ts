// Why a step cannot have the effect that its author wanted. It is decided by when the change was made, so the order in
// which devices sync does not matter.
import { sameItems } from '../../lists';
import { daysIn } from '../../plan/days';
import { isMiss, isOpen, isPromisedFrom, lastingStanding, promiseFor } from '../../plan/promises';
import type { Activity, Calendar } from '../../types';
import { inPresentWeeks } from '../newWeekStart';
import { applyResult } from './applyResult';
import { hasTwoDates, isMove, marks, setsWeek, successorOf, workingCopyOf, type Rules, type Step } from './step';
import { withAllDays } from './twoDates';

/**
 * `committed`: it was only for work in the backlog. `otherCompany`: the promise was another company's by then.
 * `weekClosed`: only a planner changes a result once its week has ended. `finished`: a move of a finished task that
 * nobody was asked about. `promised`: it would alter a promise that it must leave alone.
 */
export type StepObstacle = 'committed' | 'otherCompany' | 'weekClosed' | 'finished' | 'promised';

/** A Complete makes later promises "already done", and one of them may be a miss of a week that has ended. */
function erasesEndedMiss(activity: Activity, step: Step, calendar: Calendar): boolean {
  const misses = activity.promises.filter(
    (each) => each.week > (step.week ?? '') && each.week < step.atWeek && isMiss(lastingStanding(each) ?? 'open'),
  );
  if (step.set.status !== 'complete' || misses.length === 0) return false;
  const after = workingCopyOf(activity);
  applyResult(after, step, calendar);
  return misses.some(({ week }) => promiseFor(after, week)?.doneIn);
}

function obstacleToMarking(activity: Activity, step: Step, { reassignments, calendar }: Rules): StepObstacle | null {
  const { forCompany, set, week, atWeek } = step;
  if (!forCompany) return null;
  const promise = promiseFor(activity, week);
  const isTheirs = (companyId: string): boolean =>
    successorOf(companyId, reassignments) === successorOf(forCompany, reassignments);
  if (!isTheirs((promise ?? activity).companyId) || (set.allDone && !isTheirs(activity.companyId)))
    return 'otherCompany';
  if (erasesEndedMiss(activity, step, calendar)) return 'weekClosed';
  const replaced = set.status ? (promise?.outcome ?? promise?.reason) : promise?.cutShort;
  // "All of it is done" on a card that is complete already changes no result.
  const isSame =
    replaced === 'complete' && set.status === 'complete' && Boolean(set.cutShort) === Boolean(promise?.cutShort);
  return promise && replaced && !isSame && promise.week < atWeek ? 'weekClosed' : null;
}

function obstacleToMove(activity: Activity, step: Step, { calendar }: Rules): StepObstacle | null {
  const { set, week, atWeek } = step;
  if (hasTwoDates(set) && !setsWeek(set)) {
    const promise = promiseFor(activity, inPresentWeeks(step, activity, calendar)[0].week);
    if (week ? !(promise && isOpen(promise, atWeek)) : activity.committedWeek !== null) return 'promised';
  }
  const { days = activity.days } = withAllDays(activity, step, calendar).set;
  if (activity.finished && !set.asked) {
    const isKept = !setsWeek(set) || promiseFor(activity, set.committedWeek)?.outcome === 'complete';
    if (!isKept || !sameItems(days, activity.days)) return 'finished';
  }
  const alters = ({ week: each }: { week: string }): boolean =>
    !sameItems(daysIn(days, each, calendar), daysIn(activity.days, each, calendar));
  const promised = activity.promises.filter((promise) => (!promise.left && !promise.doneIn) || promise.outcome);
  return set.keepsPromises && (step.isPromisedMeanwhile || promised.some(alters)) ? 'promised' : null;
}

export function obstacleTo(activity: Activity, step: Step, rules: Rules): StepObstacle | null {
  // A second making must not change what has been promised since the first.
  if (step.creates && !activity.deleted && activity.promises.some(lastingStanding)) return 'committed';
  // Nor may a second import of the same row put back what has been edited or deleted since.
  if (step.creates && step.set.said && !activity.creationUndone && activity.title !== '') return 'committed';
  if (step.backlogOnly && activity.committedWeek) return 'committed';
  const keepsCards = step.set.keepsPromises && !isMove(step.set);
  if (keepsCards && (step.isPromisedMeanwhile || isPromisedFrom(activity, step.atWeek))) return 'committed';
  if (marks(step.set)) {
    const obstacles = inPresentWeeks(step, activity, rules.calendar).map((each) =>
      obstacleToMarking(activity, each, rules),
    );
    return obstacles.find(Boolean) ?? null;
  }
  return isMove(step.set) ? obstacleToMove(activity, step, rules) : null;
}
