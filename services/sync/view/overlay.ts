import { applyReassignment, blankActivity } from '@/models/changes/applyChange';
import { applySetupChange, reassignmentsOf, setupRowOf } from '@/models/changes/applySetupChange';
import { describeStep, describeUndo } from '@/models/changes/history';
import { spellOut } from '@/models/changes/spellOut';
import { writesOutcome } from '@/models/changes/steps/step';
import { undoOf } from '@/models/changes/revert';
import { applyOnTop } from '@/models/changes/workingPlan';
import { withPresentOwners } from '@/models/plan/owners';
import { memberOf } from '@/models/plan/setup';
import { weekAt } from '@/models/plan/weeks';
import type { Activity, Change, Draft, HistoryEvent, Instant, LoggedChange, Reassignment, Setup } from '@/models/types';

/** A queued change as a step of the replay. The server may yet move `at`, and then its download corrects this. */
export function stepOf<Queued extends Draft>(
  change: Queued & Pick<Change, 'id' | 'at'>,
  setup: Setup,
  by: string,
): Queued & Pick<LoggedChange, 'id' | 'at' | 'atWeek' | 'by' | 'forCompany'> {
  const at = Date.parse(change.at);
  const author = memberOf(setup, by);
  const forCompany = (author?.role === 'lastPlanner' && author.companyId) || undefined;
  return { ...change, at, atWeek: weekAt(at, setup.project), by, forCompany };
}

export function overlaySetup(stored: Setup, changes: readonly Change[], userId: string): Setup {
  return changes.reduce((setup, change) => {
    if (change.kind === 'activity' || !(change.creates || setupRowOf(setup, change))) return setup;
    return applySetupChange(setup, stepOf(change, setup, userId));
  }, stored);
}

export interface OverlayContext {
  setup: Setup;
  userId: string;
  /** Company deletions that are still queued, oldest first. */
  queuedReassignments: readonly Reassignment[];
}

/** The stored activity with its queued changes on top. `events`, if given, receives what each of them did. */
export function overlayActivity(
  stored: Activity | undefined,
  changes: readonly Change<'activity'>[],
  { setup, userId, queuedReassignments }: OverlayContext,
  events?: HistoryEvent[],
): Activity | undefined {
  const waiting = [...queuedReassignments];
  const done = changes.length > 0 ? reassignmentsOf(setup).filter((event) => !waiting.includes(event)) : [];
  const rules = { calendar: setup.project, reassignments: done };
  let activity = stored;
  // The Undos that an earlier release queued say what its own rules had altered.
  const revertsAnew = new Map<string | undefined, Draft['reverts']>();
  const reassignUntil = (at: Instant): void => {
    while (waiting.length > 0 && waiting[0].at <= at) {
      const [event] = waiting.splice(0, 1);
      done.push(event);
      activity &&= applyReassignment(activity, event, rules);
    }
  };
  for (const change of changes) {
    // After a restore the server may lack an activity until its maker's device has sent it again.
    if (!activity && !change.creates) continue;
    // An earlier release may have queued it, with two dates for its days.
    const whole = change.starts === undefined && !change.undoes ? spellOut(change, { setup, activity }) : change;
    const reverts = revertsAnew.get(change.undoes) ?? change.reverts;
    const step = stepOf({ ...change, ...whole, reverts }, setup, userId);
    reassignUntil(step.at);
    const before: Activity = activity ?? blankActivity(change.targetId);
    // As the server will: a result closes the promise under the owner that people saw.
    activity = applyOnTop(
      activity && writesOutcome(step.set) ? withPresentOwners(setup, activity) : activity,
      step,
      rules,
    );
    if (whole !== change && !change.creates) revertsAnew.set(change.id, undoOf(change, before, activity).reverts);
    events?.push(step.reverts ? describeUndo(step, step.reverts.at, false) : describeStep(before, activity, step));
  }
  reassignUntil(Infinity);
  return activity;
}
