import { applyChange, applyReassignment, blankActivity, isMove, weekWritten } from './applyChange';
import { asText, describeStep } from './history';
import { Losses, type Loss, type Part } from './losses';
import { promiseFor } from '../ppc/promises';
import type { Activity, ActivitySet, Conflict, HistoryEvent, HistoryField, LoggedChange, Reassignment } from '../types';

type Logged = LoggedChange<'activity'>;

export interface Replayed {
  /** Its `rev` is the server's to set. */
  activity: Activity;
  history: HistoryEvent[];
}

/** The order in which people acted. Ties go by change id. */
export const inOrderMade = (a: { at: number; id: string }, b: { at: number; id: string }): number =>
  a.at - b.at || (a.id < b.id ? -1 : 1);

type SetField = keyof ActivitySet & HistoryField;

function fieldsOf(part: Part, set: ActivitySet): SetField[] {
  if (part === 'week')
    return isMove(set) ? ['committedWeek', 'status', 'plannedStart', 'plannedFinish', 'ownerId'] : ['status'];
  if (part === 'dates') return ['plannedStart', 'plannedFinish'];
  if (part === 'owner') return ['ownerId'];
  return [part === 'outcome' ? 'status' : part];
}

function conflictOf(change: Logged, { parts, winner }: Loss): Conflict {
  const fields = [...parts].flatMap((part) => fieldsOf(part, change.set));
  return {
    changeId: change.id,
    by: change.by,
    lostTo: winner.by,
    arisenAt: Math.max(change.receivedAt, winner.receivedAt),
    week: weekWritten(change),
    set: Object.fromEntries(fields.map((field) => [field, change.set[field]])),
    reason: (parts.has('outcome') && change.reason) || null,
  };
}

/** Marks the lost values, and adds those that changed nothing, so that the history holds both sides. */
function markLost(event: HistoryEvent, change: Logged, before: Activity, part: Part): void {
  // A "complete" whose activity was then moved on still counts: only its week was replaced.
  const onlyWeek = part === 'week' && !isMove(change.set);
  const fields: SetField[] = onlyWeek ? ['committedWeek'] : fieldsOf(part, change.set);
  const marked: HistoryField[] = part === 'outcome' ? [...fields, 'reason', 'reasonNote'] : fields;
  const edits = event.edits.filter((edit) => marked.includes(edit.field));
  for (const edit of edits) edit.lost = true;
  if (edits.length > 0) return;
  const was = { ...before, ...promiseFor(before, event.week) };
  for (const field of fields) {
    event.edits.push({
      field,
      from: asText(was[field]),
      to: asText(onlyWeek ? event.week : change.set[field]),
      lost: true,
    });
  }
}

/** An activity is its changes, replayed in the order in which people made them, whatever their order of arrival. */
export function replay(log: readonly Logged[], reassignments: readonly Reassignment[]): Replayed {
  const steps = [...log, ...reassignments.map((event) => ({ id: event.changeId, at: event.at, event }))].sort(
    inOrderMade,
  );
  const losses = new Losses();
  const reassigned: Reassignment[] = [];
  const history: HistoryEvent[] = [];
  const taken = new Map<Logged, { event: HistoryEvent; before: Activity }>();
  let activity = blankActivity(log[0].targetId);

  for (const step of steps) {
    const before = activity;
    if ('event' in step) {
      const { at, by, seq } = step.event;
      reassigned.push(step.event);
      activity = applyReassignment(before, step.event, reassigned);
      if (activity !== before)
        history.push(describeStep(before, activity, { set: {}, week: before.committedWeek, at, by, seq }));
    } else {
      activity = applyChange(before, step, reassigned);
      losses.follow(step, before, activity);
      const event = describeStep(before, activity, step);
      history.push(event);
      taken.set(step, { event, before });
    }
  }

  const conflicts: Conflict[] = [];
  for (const [change, loss] of losses.finish()) {
    const { event, before } = taken.get(change)!;
    for (const part of loss.parts) markLost(event, change, before, part);
    conflicts.push(conflictOf(change, loss));
  }
  activity.conflicts = conflicts;
  return { activity, history: history.filter((event) => event.edits.length > 0) };
}
