import { Type } from '@sinclair/typebox';
import { LIMITS } from '../../constants/limits';
import { REASON_CATEGORIES, STATUSES } from '../types';
import { CLOSED, Count, Day, Flag, Id, Line, List, OneOf, OrNull, Rev, Text, Week } from './values';

export const LongText = OrNull(Type.String({ maxLength: LIMITS.longText }));

/**
 * What describes the work. A field that is added here can be set, is checked, merged and copied by Duplicate, and has
 * its history and its packed column.
 */
export const WorkFields = Type.Object({
  title: Line(LIMITS.title),
  description: LongText,
  companyId: Id,
  locationId: Id,
  /** May name a deleted code, which reads as none. */
  wbsId: OrNull(Id),
  crewSize: OrNull(Type.Integer({ minimum: 0, maximum: LIMITS.crewSize })),
});

/** The same, but for what belongs to one activity and is not copied. */
export const OwnFields = Type.Object({
  /** The id that a spreadsheet gives the task. */
  reference: OrNull(Type.String({ maxLength: LIMITS.title })),
  /** On a part of a task that an earlier release split: the task's first activity. */
  continues: OrNull(Id),
  /** The days left over in this week and earlier ones will not be planned again. */
  dismissedMiss: OrNull(Week),
});

/** In order, each once. */
export const Days = List(Day);

export const ActivityFields = Type.Object({
  ...WorkFields.properties,
  ...OwnFields.properties,
  /** The dates on which the task is worked, done ones included. */
  days: Days,
  /** Who gets its next promise. */
  ownerId: OrNull(Id),
  /** These four mirror the first open promise, or else the latest. In the backlog the dates span the days to do. */
  status: OneOf(STATUSES),
  committedWeek: OrNull(Week),
  plannedStart: OrNull(Day),
  plannedFinish: OrNull(Day),
  deleted: Flag,
});

const Yes = Type.Literal(true);

/** With no NUL and no half of an emoji, which the database cannot store. */
const Storable = (maxLength: number) =>
  Type.String({ minLength: 1, maxLength, pattern: '^[^\\u0000\\ud800-\\udfff]*$' });

/** What one source of imports last said of a task. An empty cell leaves the value that it gave before. */
export const Said = Type.Object(
  {
    source: Storable(LIMITS.name),
    title: Storable(LIMITS.title),
    reference: OrNull(Storable(LIMITS.title)),
    companyId: OrNull(Id),
    locationId: OrNull(Id),
    wbsId: OrNull(Id),
    crewSize: WorkFields.properties.crewSize,
    ownerId: OrNull(Id),
    start: OrNull(Day),
    finish: OrNull(Day),
    /** Only where they are not the working days from `start` to `finish`. */
    days: Type.Optional(List(Day, { maxItems: LIMITS.daysPerTask })),
    /** The constraints and tasks that it waits for. */
    links: List(Id, { maxItems: LIMITS.linksPerTask }),
    /** The cell was empty, and the id is what the source gave earlier, or the user's answer for the whole sheet. */
    noCompany: Type.Optional(Yes),
    noLocation: Type.Optional(Yes),
    /** The source no longer has the task. */
    gone: Type.Optional(Yes),
  },
  CLOSED,
);

export const ActivitySet = Type.Partial(
  Type.Object({
    ...ActivityFields.properties,
    days: List(Day, { maxItems: LIMITS.daysPerTask }),
    /** On a move: the weeks whose misses it carries, and its reason is for. */
    carries: List(Week, { maxItems: LIMITS.daysPerTask }),
    /** On a move: its author knew that the task was finished. */
    asked: Yes,
    /** On a move: it loses if it would alter a promised week. */
    keepsPromises: Yes,
    /** On a result or a Commit: the days of the card that its author saw. */
    cardDays: List(Day, { minItems: 1, maxItems: 13 }),
    /** On a Complete: the task's other days from that week on are dropped. */
    allDone: Yes,
    /** Constraints and other tasks to wait for, and to wait for no more. Its other links stay. */
    attach: List(Id, { minItems: 1, maxItems: LIMITS.linksPerTask }),
    detach: List(Id, { minItems: 1, maxItems: LIMITS.linksPerTask }),
    /** The promise is a miss, with the change's reason. */
    cutShort: Yes,
    /** From an import. It replaces that source's entry in `sources`, and is no edit. */
    said: Said,
  }),
  CLOSED,
);

export const Reason = Type.Object(
  {
    category: OneOf(REASON_CATEGORIES),
    note: Type.Optional(LongText),
    /** What the work was waiting for. */
    constraintId: Type.Optional(Id),
    /** The company that was late. */
    companyId: Type.Optional(Id),
  },
  CLOSED,
);

/** A constraint or another task, and the week in which the task began to wait for it. */
export const Link = Type.Object({ id: Id, since: Week });

export const Span = Type.Object({ plannedStart: Day, plannedFinish: Day });

/** One week's share of a task. It follows the task while it is open. A result, or the week's end, fixes it. */
export const WeekPromise = Type.Object({
  week: Week,
  /** Never empty: one that has `left` keeps the last that it had. */
  days: Days,
  /** The first and the last of its days. */
  ...Span.properties,
  ownerId: Id,
  companyId: Id,
  locationId: Id,
  crewSize: WorkFields.properties.crewSize,
  outcome: OrNull(OneOf(['complete', 'incomplete'])),
  /** With no outcome, it came from a move that carried the miss or sent it to the backlog. */
  reason: OrNull(Reason),
  /** The week during which it was last made. Later than `week` for work that was added after. */
  enteredIn: Week,
  /** While it was open, it was taken back or lost every day. */
  left: Flag,
  /** It left while `week` was running, and was firm by then. */
  withdrawn: Flag,
  /** Why it lost days to a later week. That is a miss, whatever becomes of the days that stayed. */
  cutShort: OrNull(Reason),
  /** How many days it had before that. If as many come back it is a miss no more. Otherwise 0. */
  cutFrom: Count,
  /** The week whose Complete took all its days, or finished the task. It then counts as nothing. */
  doneIn: OrNull(Week),
  /** It was firm at the activity's last change. Otherwise ask `isFirm`, since time alone can make it so. */
  firm: Flag,
  /** When its first hour ends; 0 once it is `firm`. */
  firmAt: Count,
  /** Its days when it became firm, if they have been changed since. */
  firmDays: OrNull(Days),
  slipped: Flag,
  /** By how many days its finish is later than when it became firm. */
  slippedDays: Count,
  slipReason: OrNull(Reason),
  /** It was given a finish day that had already ended. */
  addedAfter: Flag,
});

/** The part of a change that lost to somebody else's. */
export const conflictWith = <Set extends Parameters<typeof Type.Optional>[0]>(set: Set) =>
  Type.Object({
    changeId: Text,
    by: Text,
    deviceId: Type.Optional(Text),
    /** Empty when no one change was in the way. */
    lostTo: Text,
    /** When the server first held both changes. */
    arisenAt: Count,
    week: OrNull(Week),
    set,
    reason: OrNull(Reason),
    /** What lost was an Undo, so the change that it named still stands. */
    isUndo: Type.Optional(Flag),
  });

export const Conflict = conflictWith(ActivitySet);

export const Activity = Type.Object({
  id: Id,
  ...ActivityFields.properties,
  /** In the order of their weeks. */
  promises: List(WeekPromise),
  waitsFor: List(Link),
  sources: List(Said),
  /** Worked out on a device, and never stored: the days on which a constraint held it up. */
  heldDays: Type.Optional(Days),
  /** All its days in its last week are done. */
  finished: Flag,
  /** The last move, where a Complete has overruled it. Clearing the Complete lets it stand. */
  overruled: OrNull(Type.Object({ days: Days, reason: OrNull(Reason) })),
  /** It is `deleted` because its making was undone. */
  creationUndone: Type.Optional(Flag),
  conflicts: List(Conflict),
  updatedAt: Count,
  updatedBy: Id,
  rev: OrNull(Rev),
});
