import * as moves from '../changes/drafts';
import type { ActivityDraft } from '../changes/drafts';
import { promiseFor } from '../ppc/promises';
import type { Activity, Reason, Week } from '../types';
import { spanOf } from './spans';

/**
 * Clears a result that is too old, or somebody else's, for an exact Undo. Work that a Complete pulled out of a later
 * week goes back there first, so that it leaves this week as a miss and not as a withdrawal.
 */
export function reopenDrafts(activity: Activity, week: Week): ActivityDraft[] {
  const from = activity.committedWeek === week ? promiseFor(activity, week)?.cameBackFrom : null;
  const later = promiseFor(activity, from);
  const back = later && moves.place(activity, { week: later.week, ...spanOf(later), ownerId: later.ownerId });
  return [...(back ? [back] : []), moves.reopen(activity, week)];
}

/** Another reason for a miss. One that was cut short takes it without being marked, since its part may yet be done. */
export function reasonDraft(activity: Activity, week: Week, reason: Reason): ActivityDraft {
  const marked = moves.incomplete(activity, week, reason);
  return promiseFor(activity, week)?.reason ? marked : { ...marked, set: { cutShort: true } };
}
