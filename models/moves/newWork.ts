import { blankActivity } from '../changes/applyChange';
import * as moves from '../changes/drafts';
import type { ActivityDraft, Details, Editable } from '../changes/drafts';
import type { WorkCalendar } from '../plan/workingDays';
import type { Day } from '../types';
import { asOne, remainderDraft, remainderId } from './remainders';
import { type Split, splitFrom } from './spans';

/** A new activity, promised for its first week, and its remainder if it has one. */
export function promiseNewSplit(
  id: string,
  values: Details & Editable,
  { week, promised, rest }: Split,
): ActivityDraft[] {
  const part = { ...blankActivity(id), ...values };
  const first = moves.create(id, values, { week, ...promised, ownerId: part.ownerId });
  return rest ? asOne([first, remainderDraft(remainderId(id, week), part, rest)], id) : [first];
}

export function promiseNewWork(
  id: string,
  details: Details & Editable,
  { plannedStart, days, ownerId }: { plannedStart: Day; days: number; ownerId: string | null },
  calendar: WorkCalendar,
): { drafts: ActivityDraft[]; split: Split } {
  const split = splitFrom(plannedStart, days, calendar);
  return { drafts: promiseNewSplit(id, { ...details, ownerId }, split), split };
}
