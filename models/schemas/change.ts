import { Type } from '@sinclair/typebox';
import { ActivitySet } from './activity';
import { ProjectSet, ROW_KINDS, WeekRules } from './setup';
import { Count, Flag, Id, OneOf, OrNull, Rev, Week } from './values';

/** What `set` may hold for each kind. Bookkeeping, promises, a project's owner and its subscription are not here. */
export const SETS = {
  activity: ActivitySet,
  company: ROW_KINDS.company.set,
  location: ROW_KINDS.location.set,
  workBreakdown: ROW_KINDS.workBreakdown.set,
  foreman: ROW_KINDS.foreman.set,
  constraint: ROW_KINDS.constraint.set,
  project: ProjectSet,
};

/** What a draft says beside its kind, `set` and reason. */
export const DraftHead = Type.Object({
  targetId: Id,
  /** The target's `rev` as its author saw it. A screen may leave it to the device. */
  rev: Type.Optional(OrNull(Rev)),
  /** The week in which its author saw the activity. Null is the backlog. */
  week: Type.Optional(OrNull(Week)),
  /** The change that this one takes back. Its `set` is then empty. */
  undoes: Type.Optional(Id),
  /** How many changes of the week's start day its author knew of, which says what days its weeks have. */
  starts: Type.Optional(Count),
  /** Adjacent changes with the same value are accepted or refused together. */
  together: Type.Optional(Id),
  /** It does nothing to an activity that has been committed. */
  backlogOnly: Type.Optional(Flag),
});

/** What a draft gains as it is queued. */
export const ChangeHead = Type.Object({
  id: Id,
  at: Type.String({ pattern: '^\\d{4}-\\d\\d-\\d\\dT[\\d:.]{5,18}(Z|[+-]\\d\\d:\\d\\d)$' }),
  /** Rises with each edit on its device, so that one which is refused at first and sent again keeps its place. */
  order: Type.Optional(Type.Integer({ minimum: 0, maximum: 1e15 - 1 })),
  /** False when its target must exist: an edit never makes what a restored server has yet to get back. */
  creates: Type.Optional(Flag),
  /** The server had accepted it before it was restored from a backup. */
  resent: Type.Optional(Flag),
  /** On a change of the project that is sent again: the weeks as its first answer gave them. */
  weeks: Type.Optional(WeekRules),
});

/** `set` and `reason` are checked against their own schemas once their text has been cleaned. */
export const Change = Type.Unsafe<import('../types').Change>(
  Type.Object({
    ...ChangeHead.properties,
    kind: OneOf(Object.keys(SETS)),
    ...DraftHead.properties,
    set: Type.Object({}, { maxProperties: 30 }),
    reason: Type.Optional(OrNull(Type.Object({}, { maxProperties: 8 }))),
  }),
);
