import { Type, type TProperties } from '@sinclair/typebox';
import { LIMITS } from '../../constants/limits';
import { ROLES } from '../types';
import { conflictWith } from './activity';
import { CLOSED, Count, Flag, Id, Line, List, OneOf, OrNull, Rev, Text, Timestamp, Week, Weekday } from './values';

const Values = Type.Unsafe<Readonly<Record<string, unknown>>>({ type: 'object' });

export const SetupConflict = conflictWith(Values);
const conflicts = Type.Optional(List(SetupConflict));

export const Role = OneOf(ROLES);

export const User = Type.Object({ id: Text, displayName: Text, email: Text, createdAt: Timestamp });

const projectFields = {
  name: Line(LIMITS.projectName),
  weekStartDay: Weekday,
  timeZone: Line(64),
  /** Absent means Monday to Friday. */
  workingDays: Type.Optional(List(Weekday, { minItems: 1, maxItems: 7 })),
};

export const Project = Type.Object({
  id: Text,
  ...projectFields,
  ownerId: Text,
  subscribed: Flag,
  /** Every start day that the project has had: dates promised under an earlier one stay valid. */
  weekStartDays: List(Weekday),
  /** Oldest first. The weeks up to `through` had begun, and keep the start `day` that change `seq` replaced. */
  startChanges: Type.Optional(List(Type.Object({ through: Text, day: Weekday, seq: Count }))),
  conflicts,
  createdAt: Timestamp,
  updatedAt: Timestamp,
  rev: OrNull(Rev),
});

export const ProjectListing = Type.Object({ ...Project.properties, role: Role });

export const Member = Type.Object({
  projectId: Text,
  userId: Text,
  displayName: Text,
  role: Role,
  companyId: OrNull(Text),
  joinedAt: Timestamp,
  /** A former member, kept so that history and old promises still have a name. */
  deleted: Flag,
  /** The foremen without accounts whose promises this member has taken over. */
  foremanIds: Type.Optional(List(Text)),
  /** False when `memberOf` has made this from a foreman's name. */
  hasAccount: Type.Optional(Flag),
});

/** A company's deletion, which takes its place in the replay of every activity that named the company. */
export const Reassignment = Type.Object({
  changeId: Text,
  seq: Count,
  from: Id,
  to: Id,
  at: Count,
  atWeek: Week,
  by: Text,
});

/** A kind of row: the fields that a change may set, those that the replay works out, and what else a change may say. */
function rowKind<Fields extends TProperties, Derived extends TProperties, Commands extends TProperties>(
  fields: Fields,
  derived: Derived,
  commands: Commands,
) {
  const everyRow = {
    id: Id,
    /** Lists keep the order in which their rows were made. */
    createdAt: Count,
    deleted: Flag,
    /** It is `deleted` because its making was undone, and so can be made again. */
    unmade: Type.Optional(Flag),
    conflicts,
    rev: OrNull(Rev),
  };
  return {
    fields,
    row: Type.Object({ ...everyRow, ...fields, ...derived }),
    set: Type.Partial(Type.Object({ ...fields, ...commands, deleted: Type.Literal(true) }), CLOSED),
  };
}

const name = Line(LIMITS.name);
/** The row's place among the lanes. Absent means `createdAt`. */
const position = Type.Optional(Type.Number());
const colour = Type.String({ pattern: '^#[0-9A-Fa-f]{6}$', default: '#64748b' });

export const ROW_KINDS = {
  company: rowKind({ name, colour, position }, { reassignment: OrNull(Reassignment) }, { reassignTo: OrNull(Id) }),
  // A location that somebody deleted is `hidden`. It is `deleted` only while nothing live refers to it.
  location: rowKind({ name, parentId: OrNull(Id), position }, { depth: Count, hidden: Flag }, {}),
  workBreakdown: rowKind({ code: Line(LIMITS.code), title: Type.String({ maxLength: LIMITS.title }) }, {}, {}),
  foreman: rowKind({ name, companyId: Id }, {}, {}),
};

export const ProjectSet = Type.Partial(Type.Object(projectFields), CLOSED);

/** Everything in a project but its activities. The lists include deleted rows. */
export const Setup = Type.Object({
  project: Project,
  members: List(Member),
  companies: List(ROW_KINDS.company.row),
  locations: List(ROW_KINDS.location.row),
  workBreakdowns: List(ROW_KINDS.workBreakdown.row),
  /** Foremen without accounts. */
  foremen: Type.Optional(List(ROW_KINDS.foreman.row)),
});
