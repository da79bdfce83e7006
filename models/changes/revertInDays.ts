import { daysOfSpan, inOrder } from '../plan/days';
import type { WorkCalendar } from '../plan/workingDays';
import { isDone, promiseFor } from '../plan/promises';
import type { Activity, Day, WeekPromise } from '../types';
import type { Revert } from './revert';

type Altered = Revert['fields'];

/** The days that the holder had before two dates were altered, and those that it has now. */
function daysAltered(holder: Activity | WeekPromise, altered: Altered, calendar: WorkCalendar): Altered {
  if (!altered.plannedStart && !altered.plannedFinish) return {};
  const was = (field: 'plannedStart' | 'plannedFinish'): Day | null =>
    altered[field] ? (altered[field][0] as Day | null) : holder[field];
  const days = daysOfSpan({ plannedStart: was('plannedStart'), plannedFinish: was('plannedFinish') }, calendar);
  return { days: [days, holder.days] };
}

/** How to show an Undo that 0.2.0 queued. Only those have a `week`. */
export function revertInDays(activity: Activity, revert: Revert, calendar: WorkCalendar): Revert {
  if (!('week' in revert)) return revert;
  const { fields } = revert;
  const [wasIn, wentTo] = fields.committedWeek ?? [];
  const promises = Object.entries(revert.promises ?? {}).map(([week, altered]) => {
    const promise = promiseFor(activity, week);
    if (!altered || !promise) return [week, altered];
    const leavesAgain = week === wentTo && !promise.outcome && promise.enteredIn <= week;
    const left = week === wasIn ? { left: [false, true] } : leavesAgain ? { left: [true, false] } : {};
    return [week, { ...altered, ...daysAltered(promise, altered, calendar), ...left }];
  });
  const days = daysAltered(activity, fields, calendar);
  // Two dates never held the days that were done in other weeks.
  const done = activity.promises.filter((each) => isDone(each) && !revert.promises?.[each.week]?.plannedStart);
  if (days.days) days.days[0] = inOrder([...(days.days[0] as Day[]), ...done.flatMap((each) => each.days)]);
  return { at: revert.at, fields: { ...fields, ...days }, promises: Object.fromEntries(promises) };
}
