// A change that an earlier release took is not judged again, which would alter past figures. The migration has stored
// with it what it did, in today's terms, and the replay only assigns that.
import { blanks } from '../plan/fields';
import type { Activity, Calendar, Conflict, HistoryEvent, Week, WeekPromise } from '../types';
import { writeAroundDone } from './steps/doneDays';
import { withMirror } from './steps/mirror';
import { workingCopyOf } from './steps/step';

export interface Converted {
  fields?: Partial<Omit<Activity, 'promises'>>;
  promises?: Record<Week, Partial<WeekPromise>>;
  event?: HistoryEvent;
  conflicts?: Conflict[];
}

export function applyConverted(before: Activity, converted: Converted, atWeek: Week, calendar: Calendar): Activity {
  const activity = Object.assign(workingCopyOf(before), converted.fields);
  for (const [week, values] of Object.entries(converted.promises ?? {})) {
    const promise = activity.promises.find((each) => each.week === week);
    if (promise) Object.assign(promise, values);
    else activity.promises.push({ ...blanks.promise, week, ...values });
  }
  activity.promises.sort((a, b) => (a.week < b.week ? -1 : 1));
  // A Complete that was still queued at the upgrade may have come before this change.
  writeAroundDone(activity, activity.days, calendar);
  return withMirror(activity, atWeek, calendar);
}
