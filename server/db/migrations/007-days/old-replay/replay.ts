import {
  BLANK_ACTIVITY,
  promiseIn,
  type TwoDateActivity,
  type TwoDateConflict,
  type TwoDateSet,
} from '@/models/packed/twoDates';
import type { HistoryField, Reassignment, Week } from '@/models/types';
import {
  canMake,
  hasSeen,
  inOrderMade,
  isMove,
  weekWritten,
  writesOutcome,
  type Logged,
  type Rules,
  type Step,
} from './change';
import { asText, describeStep, type Described } from './history';
import { conflictOf, Losses, lostUndoConflicts, type Loss, type Part } from './losses';
import { applyChange, applyReassignment } from './step';
import { weighUndos, type WeighedLog } from './undone';

/** What a change, or the deletion of a company, did. For one that was undone, what it would have done. */
export interface Taken {
  before: TwoDateActivity;
  after: TwoDateActivity;
  atWeek: Week;
  event: Described;
}

export interface Replayed extends WeighedLog {
  log: readonly Logged[];
  activity: TwoDateActivity;
  /** By the id of their change, in the order made. */
  steps: Map<string, Taken>;
}

type SetField = keyof TwoDateSet & HistoryField;

function fieldsOf(part: Part, set: TwoDateSet): SetField[] {
  if (part === 'week')
    return isMove(set) ? ['committedWeek', 'status', 'plannedStart', 'plannedFinish', 'ownerId'] : ['status'];
  if (part === 'dates') return ['plannedStart', 'plannedFinish'];
  if (part === 'owner') return ['ownerId'];
  return [part === 'outcome' ? 'status' : part];
}

function lostPartOf(change: Logged, { parts, winner, lostTo }: Loss): TwoDateConflict {
  const fields = [...parts].flatMap((part) => fieldsOf(part, change.set));
  const set: TwoDateSet = Object.fromEntries(fields.map((field) => [field, change.set[field]]));
  return { ...conflictOf(change, winner, set), lostTo, reason: (parts.has('outcome') && change.reason) || null };
}

/** Marks the lost values, and adds those that changed nothing, so that the history holds both sides. */
function markLost(event: Described, change: Logged, before: TwoDateActivity, part: Part): void {
  // A "complete" whose activity was then moved on still counts: only its week was replaced.
  const onlyWeek = part === 'week' && !isMove(change.set);
  const fields: SetField[] = onlyWeek ? ['committedWeek'] : fieldsOf(part, change.set);
  const marked: HistoryField[] = part === 'outcome' ? [...fields, 'reason', 'reasonNote'] : fields;
  const edits = event.edits.filter((edit) => marked.includes(edit.field));
  for (const edit of edits) edit.lost = true;
  if (edits.length > 0) return;
  const was = { ...before, ...promiseIn(before, event.week) };
  for (const field of fields) {
    const to = asText(onlyWeek ? event.week : change.set[field]);
    event.edits.push({ field, from: asText(was[field]), to, lost: true });
  }
}

/** Takes an activity through its changes, and writes down what each did. */
class Replay {
  activity: TwoDateActivity;
  readonly steps = new Map<string, Taken>();
  private readonly losses = new Losses();
  private readonly rules: Rules & { reassignments: Reassignment[] };
  /** The changes that gave each week its present result, and those that gave one and were undone. */
  private readonly results = new Map<Week | null, Logged[]>();
  /** What it would be, had its making not been undone. */
  private unmade: TwoDateActivity | undefined;

  constructor(
    id: string,
    { calendar }: Rules,
    private readonly undone: ReadonlyMap<Logged, Logged>,
  ) {
    this.activity = { ...BLANK_ACTIVITY, id };
    this.rules = { calendar, reassignments: [] };
  }

  reassign(event: Reassignment): void {
    const before = this.activity;
    this.rules.reassignments.push(event);
    this.activity = applyReassignment(before, event, this.rules);
    if (this.activity === before) return;
    const described = describeStep(before, this.activity, { set: {}, week: before.committedWeek });
    this.steps.set(event.changeId, { before, after: this.activity, atWeek: event.atWeek, event: described });
  }

  take(change: Logged): void {
    const isMade = this.activity.title !== '';
    const before = isMade || canMake(change) ? this.activity : (this.unmade ?? this.activity);
    const result = this.resultKnownTo(change);
    const after = applyChange(before, result ? { ...change, result } : change, this.rules);
    this.steps.set(change.id, { before, after, atWeek: change.atWeek, event: describeStep(before, after, change) });
    if (writesOutcome(change.set)) this.noteResult(change, before, after);

    if (this.undone.has(change) || !(isMade || canMake(change))) {
      if (!isMade) this.unmade = after;
    } else if (after !== before) {
      this.activity = after;
      this.losses.follow(change, before, after);
    }
  }

  finish(): TwoDateActivity {
    const conflicts: TwoDateConflict[] = [];
    for (const [change, loss] of this.losses.finish()) {
      const { event, before } = this.steps.get(change.id)!;
      for (const part of loss.parts) markLost(event, change, before, part);
      conflicts.push(lostPartOf(change, loss));
    }
    if (this.activity.title !== '') return { ...this.activity, conflicts };
    const gone = { deleted: true, unmade: true, committedWeek: null, status: 'backlog', promises: [] } as const;
    return { ...this.activity, ...this.unmade, ...gone };
  }

  private noteResult(change: Logged, before: TwoDateActivity, after: TwoDateActivity): void {
    const week = weekWritten(change);
    const isNew = !this.undone.has(change) && promiseIn(before, week)?.outcome !== promiseIn(after, week)?.outcome;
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

/** `log` is in order of arrival, and has been mended. */
export function replay(log: readonly Logged[], rules: Rules): Replayed {
  const weighed = weighUndos(log);
  const events = rules.reassignments.map((event) => ({ id: event.changeId, at: event.at, event }));

  const walk = new Replay(log[0].targetId, rules, weighed.undone);
  for (const step of [...log, ...events].sort(inOrderMade)) {
    if ('event' in step) walk.reassign(step.event);
    else if (!step.undoes && !step.skipped) walk.take(step);
  }

  const activity = walk.finish();
  const forced = [...weighed.undone].filter(([change, undo]) => undo.forcedBy !== undefined && !change.undoes);
  activity.conflicts = [
    ...activity.conflicts,
    ...lostUndoConflicts(weighed),
    ...forced.map(([change, undo]) => conflictOf(change, undo, change.set)),
  ];
  return { ...weighed, log, activity, steps: walk.steps };
}
