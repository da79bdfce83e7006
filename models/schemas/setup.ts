import { Type, type TProperties } from '@sinclair/typebox';
import { LIMITS } from '../../constants/limits';
import { REASON_CATEGORIES, ROLES, type HistoryEvent } from '../types';
import { conflictWith, LongText } from './activity';
import { CLOSED, Count, Day, Flag, Id, Line, List, OneOf, OrNull, Rev, Text, Timestamp, Week, Weekday } from './values';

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

/** Oldest first. The weeks up to `through` had begun, and keep the start `day` that change `seq` replaced. */
const startChanges = Type.Optional(List(Type.Object({ through: Text, day: Weekday, seq: Count }, CLOSED)));

export const WeekRules = Type.Object({ weekStartDay: Weekday, startChanges }, CLOSED);

export const Project = Type.Object({
  id: Text,
  ...projectFields,
  ownerId: Text,
  subscribed: Flag,
  /** Dates on which the site does not work, in order. */
  daysOff: Type.Optional(List(Day)),
  /** Every start day that the project has had: dates promised under an earlier one stay valid. */
  weekStartDays: List(Weekday),
  startChanges,
  /** Oldest first. */
  pastZones: Type.Optional(List(Type.Object({ timeZone: Text, until: Count }))),
  conflicts,
  createdAt: Timestamp,
  updatedAt: Timestamp,
  rev: OrNull(Rev),
});

export const ProjectListing = Type.Object({ ...Project.properties, role: Role });

const seatFields = {
  role: Role,
  companyId: OrNull(Text),
  joinedAt: Timestamp,
  /** A former member, kept so that history and old promises still have a name. */
  deleted: Flag,
  /** The foremen without accounts whose promises this member has taken over. */
  foremanIds: Type.Optional(List(Text)),
};

export const Member = Type.Object({
  projectId: Text,
  userId: Text,
  displayName: Text,
  ...seatFields,
  /** Oldest first. They say who could mark a promise when its week ended. */
  pastSeats: Type.Optional(List(Type.Object({ ...seatFields, until: Count }))),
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
  resent: Type.Optional(Flag),
});

/** What the checks, the queue, notices and the server need to know of a kind of record, beside its fields. */
export interface KindRules {
  /** The field that names a record. */
  label: string;
  /** What a change must give to make one. */
  needs: readonly string[];
  /** Last-planners are then held to their own company by the kind's check. */
  writers: 'planners' | 'crews';
  /** The fields that hold the id of another record. */
  refers?: Readonly<Record<string, 'company' | 'location' | 'workBreakdown'>>;
  /** A row's list in the setup. */
  list?: string;
}

/** A kind of row: the fields that a change may set, those that the replay works out, and what else a change may say. */
function rowKind<
  const Rules extends KindRules,
  Fields extends TProperties,
  Derived extends TProperties,
  Commands extends TProperties,
>(rules: Rules, fields: Fields, derived: Derived, commands: Commands) {
  const everyRow = {
    id: Id,
    /** Lists keep the order in which their rows were made. */
    createdAt: Count,
    deleted: Flag,
    /** It is `deleted` because its making was undone, and so can be made again. */
    creationUndone: Type.Optional(Flag),
    conflicts,
    rev: OrNull(Rev),
  };
  return {
    rules,
    fields,
    row: Type.Object({ ...everyRow, ...fields, ...derived }),
    set: Type.Partial(Type.Object({ ...fields, ...commands, deleted: Type.Literal(true) }), CLOSED),
  };
}

const name = Line(LIMITS.name);
/** The row's place among the lanes. Absent means `createdAt`. */
const position = Type.Optional(Type.Number());
const colour = Type.String({ pattern: '^#[0-9A-Fa-f]{6}$', default: '#64748b' });

const NAMED_BY_PLANNERS = { label: 'name', needs: ['name'], writers: 'planners' } as const;

export const ROW_KINDS = {
  company: rowKind(
    { ...NAMED_BY_PLANNERS, list: 'companies', refers: { reassignTo: 'company' } },
    { name, colour, position },
    { reassignment: OrNull(Reassignment) },
    { reassignTo: OrNull(Id) },
  ),
  // A location that somebody deleted is `hidden`. It is `deleted` only while nothing live refers to it.
  location: rowKind(
    { ...NAMED_BY_PLANNERS, list: 'locations', refers: { parentId: 'location' } },
    { name, parentId: OrNull(Id), position },
    { depth: Count, hidden: Flag },
    {},
  ),
  workBreakdown: rowKind(
    { list: 'workBreakdowns', label: 'code', needs: ['code'], writers: 'planners' },
    { code: Line(LIMITS.code), title: Type.String({ maxLength: LIMITS.title }) },
    {},
    {},
  ),
  foreman: rowKind(
    { ...NAMED_BY_PLANNERS, list: 'foremen', refers: { companyId: 'company' } },
    { name, companyId: Id },
    { pastSeats: Type.Optional(List(Type.Object({ companyId: Id, deleted: Flag, until: Count }))) },
    {},
  ),
  constraint: rowKind(
    { list: 'constraints', label: 'name', needs: ['name'], writers: 'crews', refers: { companyId: 'company' } },
    {
      /** What is missing. */
      name: Line(LIMITS.title),
      category: Type.Unsafe<(typeof REASON_CATEGORIES)[number]>({ ...OneOf(REASON_CATEGORIES), default: 'other' }),
      /** Who must clear it: a company, or else anybody by name. */
      companyId: OrNull(Id),
      responsible: OrNull(Type.String({ maxLength: LIMITS.name })),
      /** Null means the working day before its first task starts. */
      neededBy: OrNull(Day),
      note: LongText,
      cleared: Flag,
    },
    {
      /** The company of the last-planner who made it. */
      raisedBy: OrNull(Id),
      clearedOn: OrNull(Day),
      history: List(Type.Unsafe<HistoryEvent>({ type: 'object' })),
    },
    {},
  ),
};

/** Every kind of record. Adding one here is most of the work: see docs/extending.md. */
export const KINDS = {
  activity: {
    label: 'title',
    needs: ['title', 'companyId', 'locationId'],
    writers: 'crews',
    refers: { companyId: 'company', locationId: 'location', wbsId: 'workBreakdown' },
  },
  project: NAMED_BY_PLANNERS,
  ...(Object.fromEntries(Object.entries(ROW_KINDS).map(([kind, { rules }]) => [kind, rules])) as {
    [Kind in keyof typeof ROW_KINDS]: (typeof ROW_KINDS)[Kind]['rules'];
  }),
} as const satisfies Record<string, KindRules>;

const SomeDays = List(Day, { minItems: 1, maxItems: LIMITS.daysOff });

export const ProjectSet = Type.Partial(
  // Days off are closed and opened one by one, so that two planners' changes both stand.
  Type.Object({ ...projectFields, closeDays: SomeDays, openDays: SomeDays }),
  CLOSED,
);

/** Everything in a project but its activities. The lists include deleted rows. */
export const Setup = Type.Object({
  project: Project,
  members: List(Member),
  companies: List(ROW_KINDS.company.row),
  locations: List(ROW_KINDS.location.row),
  workBreakdowns: List(ROW_KINDS.workBreakdown.row),
  /** Foremen without accounts. */
  foremen: Type.Optional(List(ROW_KINDS.foreman.row)),
  constraints: Type.Optional(List(ROW_KINDS.constraint.row)),
});
