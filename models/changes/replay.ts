import { joined } from '../lists';
import { datesOf } from '../plan/days';
import { copyActivity } from '../plan/fields';
import { promiseFor, reasonDetails } from '../plan/promises';
import type { Activity, ActivitySet, Conflict, HistoryEvent, HistoryField, LoggedChange, Reassignment } from '../types';
import { applyChange, applyReassignment, blankActivity } from './applyChange';
import { applyPatch, isNeedless, upsetsPatches, withWeeksCutAnew, type Converted, type Patch } from './converted';
import { asText, describeStep, describeUndo } from './history';
import { conflictOf, Losses, lostUndoConflicts, type Loss, type Part } from './losses';
import { promisedMeanwhile } from './promisedMeanwhile';
import { placedInTime } from './stamp';
import { obstacleTo } from './steps/obstacles';
import type { Rules } from './steps/step';
import { inOrderMade, resolveUndos } from './undo';
import { canMake } from '../plan/kinds';

type Logged = LoggedChange<'activity'>;

export interface Replayed {
  /** Its `rev` is the server's to set. */
  activity: Activity;
  history: HistoryEvent[];
  /** The ids of the changes that were only for the backlog, and did nothing. */
  ignored: string[];
}

const MOVE_FIELDS = [
  ...(['days', 'plannedStart', 'plannedFinish', 'committedWeek', 'status'] as const),
  ...(['ownerId', 'carries', 'dismissedMiss', 'keepsPromises', 'cutShort'] as const),
];

/** What of a change's `set` belongs to each part, and what of its history event. */
const FIELDS: Partial<Record<Part, { set: (keyof ActivitySet)[]; history: HistoryField[] }>> = {
  move: { set: MOVE_FIELDS, history: ['days', 'plannedStart', 'plannedFinish', 'committedWeek', 'status'] },
  outcome: {
    set: ['status', 'cardDays', 'allDone', 'cutShort'],
    history: ['status', 'reason', 'reasonNote', 'reasonConstraint', 'reasonCompany'],
  },
  links: { set: ['attach', 'detach'], history: ['attach', 'detach'] },
  owner: { set: ['ownerId'], history: ['ownerId'] },
};

const fieldsOf = (part: Part): { set: (keyof ActivitySet)[]; history: HistoryField[] } =>
  FIELDS[part] ?? { set: [part as keyof ActivitySet], history: [part as HistoryField] };

function lostPartOf(change: Logged, { parts, winner, lostTo }: Loss): Conflict {
  const fields = [...parts].flatMap((part) => fieldsOf(part).set).filter((field) => change.set[field] !== undefined);
  const set: ActivitySet = Object.fromEntries(fields.map((field) => [field, change.set[field]]));
  const reason = ((parts.has('outcome') || parts.has('move')) && change.reason) || null;
  return { ...conflictOf(change, winner, set), week: change.week ?? null, lostTo, reason };
}

/** Marks the lost values, and adds those that changed nothing, so that the history holds both sides. */
function markLost(event: HistoryEvent, { set, reason }: Logged, before: Activity, part: Part): void {
  const fields = fieldsOf(part).history;
  const edits = event.edits.filter((edit) => fields.includes(edit.field));
  for (const edit of edits) edit.lost = true;
  if (edits.length > 0) return;
  const promise = promiseFor(before, event.week);
  const was: Record<string, unknown> =
    part === 'outcome'
      ? {
          status: promise?.outcome ?? 'committed',
          reason: promise?.reason?.category,
          ...reasonDetails(promise?.reason),
        }
      : { ...before, ...datesOf(before.days) };
  const wanted: Record<string, unknown> = {
    ...set,
    ...(set.days && datesOf(set.days)),
    ...(reason && { reason: reason.category, ...reasonDetails(reason) }),
  };
  for (const field of fields) {
    if (wanted[field] === undefined) continue;
    const [from, to] = [asText(was[field]), asText(wanted[field])];
    if (from !== to || fields.length === 1) event.edits.push({ field, from, to, lost: true });
  }
}

/** A converted step keeps the entry that it had. Its edits are copied, since a later change may mark them as lost. */
function describe(
  before: Activity,
  after: Activity,
  step: Parameters<typeof describeStep>[2] & { converted?: Converted },
): HistoryEvent {
  const kept = step.converted?.event;
  if (!kept) return describeStep(before, after, step);
  return { ...describeStep(before, before, step), week: kept.week, edits: kept.edits.map((edit) => ({ ...edit })) };
}

/** Takes an activity through its changes, and writes down what each did. */
class Replay {
  activity: Activity;
  readonly history: HistoryEvent[] = [];
  readonly ignored: string[] = [];
  private readonly losses: Losses;
  private readonly rules: Rules & { reassignments: Reassignment[] };
  private readonly taken = new Map<Logged, { event: HistoryEvent; before: Activity }>();
  private patchesFit = true;
  /** What it would be, had its making not been undone. */
  private creationUndone: Activity | undefined;

  constructor(
    id: string,
    { calendar }: Rules,
    private readonly undone: ReadonlyMap<Logged, Logged>,
    private readonly standing: readonly Logged[],
  ) {
    this.activity = blankActivity(id);
    this.losses = new Losses(calendar);
    this.rules = { calendar, reassignments: [] };
  }

  reassign(event: Reassignment, converted?: Patch): void {
    const before = this.activity;
    this.rules.reassignments.push(event);
    const step = { ...event, targetId: before.id, set: {}, week: before.committedWeek };
    this.activity =
      converted && this.patchesFit && before.companyId === event.from
        ? applyPatch(before, converted, step, this.rules.calendar)
        : applyReassignment(before, event, this.rules);
    if (this.activity !== before) this.history.push(describe(before, this.activity, { ...step, converted }));
  }

  take(change: Logged): void {
    const isMade = this.activity.title !== '';
    const before = isMade || canMake(change) ? this.activity : (this.creationUndone ?? this.activity);
    const patch = this.patchesFit ? change.converted : undefined;
    const rival = patch ? undefined : promisedMeanwhile(before, change, this.standing, this.rules.calendar);
    const step = rival ? { ...change, isPromisedMeanwhile: true } : change;
    const after = patch
      ? applyPatch(before, patch, change, this.rules.calendar)
      : isNeedless(change, before)
        ? before
        : applyChange(before, step, this.rules);
    const undo = this.undone.get(change);
    const isNews = undo ? change.converted && !undo.converted : !change.converted;
    if (isNews && upsetsPatches(change)) this.patchesFit = false;
    const event = describe(before, after, change);
    this.history.push(event);

    if (this.undone.has(change) || !(isMade || canMake(change))) {
      event.undone = true;
      if (!isMade) this.creationUndone = after;
    } else if (after === before) {
      this.ignored.push(change.id);
    } else {
      this.activity = after;
      this.losses.follow(change, before, after, patch ? null : obstacleTo(before, step, this.rules), rival);
      this.taken.set(change, { event, before });
    }
  }

  finish(): Activity {
    const conflicts: Conflict[] = [];
    for (const [change, loss] of this.losses.finish()) {
      const taken = this.taken.get(change);
      if (!taken || change.converted?.conflicts) continue;
      for (const part of loss.parts) markLost(taken.event, change, taken.before, part);
      conflicts.push(lostPartOf(change, loss));
    }
    if (this.activity.title !== '') return Object.assign(copyActivity(this.activity), { conflicts });
    const gone = { deleted: true, creationUndone: true, committedWeek: null, status: 'backlog', promises: [] } as const;
    return { ...this.activity, ...this.creationUndone, ...gone, finished: false };
  }
}

/** An activity is its changes, replayed in the order in which people made them, whatever their order of arrival. */
export function replay(logged: readonly Logged[], rules: Rules): Replayed {
  const { calendar } = rules;
  const inOrderOfArrival = [...logged].sort((a, b) => a.seq - b.seq);
  const log = placedInTime(inOrderOfArrival, calendar);
  const resolved = resolveUndos(log);
  const events = rules.reassignments.map((event) => ({ id: event.changeId, at: event.at, event }));

  const lastConverted = resolved.standing.findLast(({ converted }) => converted);
  const walk = new Replay(log[0].targetId, rules, resolved.undone, resolved.standing);
  for (const step of [...log, ...events].sort(inOrderMade)) {
    if ('event' in step) walk.reassign(step.event, log[0].converted?.reassigned?.[step.id]);
    else if (step.undoes) {
      const target = log.find(({ id }) => id === step.undoes) ?? step;
      const hasLost = resolved.lostUndos.has(step) || Boolean(step.skipped);
      if (!target.undoes) walk.history.push(describeUndo(step, target.at, hasLost));
    } else if (!step.skipped) walk.take(step);
    if (step === lastConverted) walk.activity = withWeeksCutAnew(walk.activity, step, calendar);
  }

  const activity = walk.finish();
  const earlier = joined(log.map(({ converted }) => converted?.conflicts ?? []));
  activity.conflicts = [...earlier, ...activity.conflicts, ...lostUndoConflicts(resolved)];
  return { activity, history: walk.history.filter((event) => event.edits.length > 0), ignored: walk.ignored };
}
