import { promiseFor } from '../ppc/promises';
import type {
  Activity,
  ActivitySet,
  Conflict,
  HistoryEvent,
  HistoryField,
  LoggedChange,
  Reassignment,
  Week,
} from '../types';
import {
  applyChange,
  applyReassignment,
  blankActivity,
  isMove,
  weekWritten,
  writesOutcome,
  type Rules,
  type Step,
} from './applyChange';
import { asText, describeStep, describeUndo } from './history';
import { conflictOf, hasSeen, Losses, lostUndoConflicts, type Loss, type Part } from './losses';
import { inPresentWeeks } from './newWeekStart';
import { withTrueTimes } from './stamp';
import { canMake, inOrderMade, weighUndos } from './undone';

type Logged = LoggedChange<'activity'>;

export interface Replayed {
  /** Its `rev` is the server's to set. */
  activity: Activity;
  history: HistoryEvent[];
}

type SetField = keyof ActivitySet & HistoryField;

function fieldsOf(part: Part, set: ActivitySet): SetField[] {
  if (part === 'week')
    return isMove(set) ? ['committedWeek', 'status', 'plannedStart', 'plannedFinish', 'ownerId'] : ['status'];
  if (part === 'dates') return ['plannedStart', 'plannedFinish'];
  if (part === 'owner') return ['ownerId'];
  return [part === 'outcome' ? 'status' : part];
}

function lostPartOf(change: Logged, { parts, winner, lostTo }: Loss): Conflict {
  const fields = [...parts].flatMap((part) => fieldsOf(part, change.set));
  const set: ActivitySet = Object.fromEntries(fields.map((field) => [field, change.set[field]]));
  return { ...conflictOf(change, winner, set), lostTo, reason: (parts.has('outcome') && change.reason) || null };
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
    const to = asText(onlyWeek ? event.week : change.set[field]);
    event.edits.push({ field, from: asText(was[field]), to, lost: true });
  }
}

/** Takes an activity through its changes, and writes down what each did. */
class Replay {
  activity: Activity;
  readonly history: HistoryEvent[] = [];
  private readonly losses = new Losses();
  private readonly rules: Rules & { reassignments: Reassignment[] };
  private readonly taken = new Map<Logged, { event: HistoryEvent; before: Activity }>();
  /** The changes that gave each week its present result, and those that gave one and were undone. */
  private readonly results = new Map<Week | null, Logged[]>();
  /** What it would be, had its making not been undone. */
  private unmade: Activity | undefined;

  constructor(
    id: string,
    { calendar }: Rules,
    private readonly undone: ReadonlyMap<Logged, Logged>,
  ) {
    this.activity = blankActivity(id);
    this.rules = { calendar, reassignments: [] };
  }

  reassign(event: Reassignment): void {
    const before = this.activity;
    this.rules.reassignments.push(event);
    this.activity = applyReassignment(before, event, this.rules);
    if (this.activity === before) return;
    this.history.push(describeStep(before, this.activity, { ...event, set: {}, week: before.committedWeek }));
  }

  take(change: Logged): void {
    const isMade = this.activity.title !== '';
    const before = isMade || canMake(change) ? this.activity : (this.unmade ?? this.activity);
    const result = this.resultKnownTo(change);
    const after = applyChange(before, result ? { ...change, result } : change, this.rules);
    const event = describeStep(before, after, change);
    this.history.push(event);
    if (writesOutcome(change.set)) this.noteResult(change, before, after);

    if (this.undone.has(change) || !(isMade || canMake(change))) {
      event.undone = true;
      if (!isMade) this.unmade = after;
    } else if (after !== before) {
      this.activity = after;
      this.losses.follow(change, before, after);
      this.taken.set(change, { event, before });
    }
  }

  finish(): Activity {
    const conflicts: Conflict[] = [];
    for (const [change, loss] of this.losses.finish()) {
      const { event, before } = this.taken.get(change)!;
      for (const part of loss.parts) markLost(event, change, before, part);
      conflicts.push(lostPartOf(change, loss));
    }
    if (this.activity.title !== '') return { ...this.activity, conflicts };
    const gone = { deleted: true, unmade: true, committedWeek: null, status: 'backlog', promises: [] } as const;
    return { ...this.activity, ...this.unmade, ...gone };
  }

  private noteResult(change: Logged, before: Activity, after: Activity): void {
    const week = weekWritten(change);
    const isNew = !this.undone.has(change) && promiseFor(before, week)?.outcome !== promiseFor(after, week)?.outcome;
    this.results.set(week, [...(isNew ? [] : (this.results.get(week) ?? [])), change]);
  }

  private resultKnownTo(change: Logged): Step['result'] {
    const given = this.results.get(this.activity.committedWeek);
    if (!given) return undefined;
    const seen = given.filter((result) => hasSeen(change, result));
    const isUndoneSince = (result: Logged): boolean => {
      const undo = this.undone.get(result);
      return result.set.status !== 'committed' && undo !== undefined && !(hasSeen(change, undo) && undo.at < change.at);
    };
    if (seen.some((result) => !this.undone.has(result) && result.set.status !== 'committed')) return undefined;
    return seen.some(isUndoneSince) ? 'undone' : 'unseen';
  }
}

/** An activity is its changes, replayed in the order in which people made them, whatever their order of arrival. */
export function replay(logged: readonly Logged[], rules: Rules): Replayed {
  const inOrderOfArrival = [...logged].sort((a, b) => a.seq - b.seq);
  const log = inPresentWeeks(withTrueTimes(inOrderOfArrival, rules.calendar), rules.calendar);
  const weighed = weighUndos(log);
  const events = rules.reassignments.map((event) => ({ id: event.changeId, at: event.at, event }));

  const walk = new Replay(log[0].targetId, rules, weighed.undone);
  for (const step of [...log, ...events].sort(inOrderMade)) {
    if ('event' in step) walk.reassign(step.event);
    else if (step.undoes) {
      const target = log.find(({ id }) => id === step.undoes) ?? step;
      if (!target.undoes) walk.history.push(describeUndo(step, target.at, weighed.lostUndos.has(step)));
    } else if (!step.skipped) walk.take(step);
  }

  const activity = walk.finish();
  const forced = [...weighed.undone].filter(([change, undo]) => undo.forcedBy !== undefined && !change.undoes);
  activity.conflicts = [
    ...activity.conflicts,
    ...lostUndoConflicts(weighed),
    ...forced.map(([change, undo]) => conflictOf(change, undo, change.set)),
  ];
  return { activity, history: walk.history.filter((event) => event.edits.length > 0) };
}
