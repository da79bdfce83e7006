import { applyChange, applyReassignment, blankActivity } from '@/models/changes/applyChange';
import { applySetupChange, reassignmentsOf, setupRowOf } from '@/models/changes/applySetupChange';
import { describeStep } from '@/models/changes/history';
import type { Activity, Change, Draft, HistoryEvent, Instant, LoggedChange, Reassignment, Setup } from '@/models/types';
import { weekAt } from '@/models/plan/weeks';

/** A queued change as a step of the replay. The server may yet move `at`, and then its download corrects this. */
export function stepOf<Queued extends Draft>(
  change: Queued & Pick<Change, 'id' | 'at'>,
  setup: Setup,
  by: string,
): Queued & Pick<LoggedChange, 'id' | 'at' | 'atWeek' | 'by'> {
  const at = Date.parse(change.at);
  return { ...change, at, atWeek: weekAt(at, setup.project), by };
}

export function overlaySetup(stored: Setup, changes: readonly Change[], userId: string): Setup {
  return changes.reduce((setup, change) => {
    if (change.kind === 'activity' || !(change.creates || setupRowOf(setup, change))) return setup;
    return applySetupChange(setup, stepOf(change, setup, userId), change.rev ?? null);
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
  let activity = stored;
  const reassignUntil = (at: Instant): void => {
    while (waiting.length > 0 && waiting[0].at <= at) {
      const [event] = waiting.splice(0, 1);
      done.push(event);
      activity &&= applyReassignment(activity, event, done);
    }
  };
  for (const change of changes) {
    // After a restore the server may lack an activity until its maker's device has sent it again.
    if (!activity && !change.creates) continue;
    const step = stepOf(change, setup, userId);
    reassignUntil(step.at);
    const before: Activity = activity ?? blankActivity(change.targetId);
    activity = applyChange(before, step, done);
    events?.push(describeStep(before, activity, step));
  }
  reassignUntil(Infinity);
  return activity;
}
