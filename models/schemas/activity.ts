import { Type } from '@sinclair/typebox';
import { LIMITS } from '../../constants/limits';
import { REASON_CATEGORIES, STATUSES } from '../types';
import { CLOSED, Count, Day, Flag, Id, Line, List, OneOf, OrNull, Rev, Text, Week } from './values';

const LongText = OrNull(Type.String({ maxLength: LIMITS.longText }));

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
  /** On the rest of a split task: the task's first activity. */
  continues: OrNull(Id),
  /** The week of a miss that will not be planned again. */
  dismissedMiss: OrNull(Week),
});

export const ActivityFields = Type.Object({
  ...WorkFields.properties,
  ...OwnFields.properties,
  /** The status, dates and owner mirror the promise for `committedWeek`; in the backlog they are its own. */
  status: OneOf(STATUSES),
  committedWeek: OrNull(Week),
  plannedStart: OrNull(Day),
  plannedFinish: OrNull(Day),
  ownerId: OrNull(Id),
  deleted: Flag,
});

export const ActivitySet = Type.Partial(
  Type.Object({ ...ActivityFields.properties, cutShort: Type.Literal(true) }),
  CLOSED,
);

export const Reason = Type.Object({ category: OneOf(REASON_CATEGORIES), note: Type.Optional(LongText) }, CLOSED);

export const Span = Type.Object({ plannedStart: Day, plannedFinish: Day });

/** What an activity promised for one week. Moving on to another week never touches its dates, owner or outcome. */
export const WeekPromise = Type.Object({
  week: Week,
  ...Span.properties,
  ownerId: Id,
  /** The company that held the activity when this promise was last open. */
  companyId: Id,
  outcome: OrNull(OneOf(['complete', 'incomplete'])),
  reason: OrNull(Reason),
  /** The week during which the activity last entered `week`. */
  enteredIn: Week,
  /** It has left, but was still in `week` when that ended. */
  heldAtEnd: Flag,
  /** It left while `week` was running, and was firm by then. */
  withdrawn: Flag,
  /** Its result was taken back after the work had left, which leaves a miss. */
  resultCleared: Flag,
  /** Why part of it was pushed out of the week. That is a miss, whatever becomes of the part that stayed. */
  cutShort: OrNull(Reason),
  /** The work was completed in that week, and moved here by somebody who had not seen that. */
  doneIn: OrNull(Week),
  /** The week that the activity left when Complete brought it back to this one. */
  cameBackFrom: OrNull(Week),
  /** It was firm at the activity's last change. Otherwise ask `isFirm`, since time alone can make it so. */
  firm: Flag,
  /** When its first hour ends; 0 once it is `firm`. */
  firmAt: Count,
  /** Its dates when it became firm, if they have been changed since. */
  firmDates: OrNull(Span),
  slipped: Flag,
  /** By how many working days its finish is later than when it became firm. */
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
  promises: List(WeekPromise),
  /** As in a promise, for as long as the activity is away from that week. */
  doneIn: OrNull(Week),
  /** It is `deleted` because its making was undone. */
  unmade: Type.Optional(Flag),
  conflicts: List(Conflict),
  updatedAt: Count,
  updatedBy: Id,
  rev: OrNull(Rev),
});
