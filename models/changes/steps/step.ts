import { copyActivity, copyPromise } from '../../plan/fields';
import type {
  Activity,
  ActivitySet,
  Calendar,
  LoggedChange,
  Reason,
  Reassignment,
  Week,
  WeekPromise,
} from '../../types';

/** What one step of the replay needs of a change, whether it is on the server's log or in a device's queue. */
export type Step = Pick<
  LoggedChange<'activity'>,
  | 'targetId'
  | 'week'
  | 'set'
  | 'reason'
  | 'starts'
  | 'backlogOnly'
  | 'creates'
  | 'forCompany'
  | 'at'
  | 'atWeek'
  | 'atDay'
  | 'by'
> & {
  /** Only the replay knows it: see `promisedMeanwhile`. */
  isPromisedMeanwhile?: boolean;
};

/** What the replay of an activity needs from its project. */
export interface Rules {
  calendar: Calendar;
  reassignments: readonly Reassignment[];
}

/** A step's own copy of its activity, which it may write to, promises included. */
export type Working = Activity & { promises: WeekPromise[] };

export function workingCopyOf(activity: Activity): Working {
  const copy = copyActivity(activity) as Working;
  copy.promises = activity.promises.map(copyPromise);
  return copy;
}

/** It promises a week, or sends the task to the backlog. */
export const setsWeek = (set: ActivitySet): boolean => set.committedWeek !== undefined;
export const writesOutcome = (set: ActivitySet): boolean => set.status !== undefined && !setsWeek(set);
export const givesResult = ({ status }: ActivitySet): boolean => status === 'complete' || status === 'incomplete';
export const isMove = (set: ActivitySet): boolean => setsWeek(set) || set.days !== undefined;
/** Its `days` replace only those of its week. Scripts write this form. */
export const hasTwoDates = (set: ActivitySet): boolean => set.plannedStart !== undefined;

/** It notes what an import's source said and edits nothing, so it restores no deleted task and never loses. */
export const onlyRemembers = (set: ActivitySet): boolean => set.said !== undefined && Object.keys(set).length === 1;

/** It gives or clears a result, or corrects the reason for which a promise was cut short. */
export const marks = (set: ActivitySet): boolean => writesOutcome(set) || (set.cutShort === true && !isMove(set));

/** Whether a change needs a promise to be there already. */
export const writesToPromise = ({ set, week }: Pick<Step, 'set' | 'week'>): boolean =>
  marks(set) || set.cutShort === true || (!setsWeek(set) && Boolean(week) && hasTwoDates(set));

/** The week whose promise a change writes to; null is the backlog. */
export const weekWritten = ({ set, week }: Pick<Step, 'set' | 'week'>): Week | null =>
  (setsWeek(set) ? set.committedWeek : week) ?? null;

export const reasonOf = ({ reason }: Pick<Step, 'reason'>): Reason | null =>
  reason ? { ...reason, note: reason.note ?? null } : null;

/** Follows a deleted company to the one that took over its work. */
export function successorOf(companyId: string, reassignments: readonly Reassignment[]): string {
  const next = reassignments.find(({ from }) => from === companyId);
  return next ? successorOf(next.to, reassignments) : companyId;
}
