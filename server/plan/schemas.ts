import { Type, type TProperties } from '@sinclair/typebox';
import { LIMITS } from '@/constants/limits';
import { PROBLEM_CODES } from '@/models/problems';
import { HISTORY_FIELDS } from '@/models/plan/fields';
import { ActivityFields, Link, Reason, WeekPromise } from '@/models/schemas/activity';
import { ChangeResult } from '@/models/schemas/packed';
import { Member, Project, ROW_KINDS } from '@/models/schemas/setup';
import { Count, Day, Flag, Id, Line, List, OneOf, OrNull, Rev, Text, Timestamp, Week } from '@/models/schemas/values';
import { REASON_CATEGORIES } from '@/models/types';

const Share = OrNull(Type.Number({ minimum: 0, maximum: 1 }));

const form = Type.Optional(
  Type.String({ description: "Asks for the app's compact form, which may change between releases." }),
);
const since = Type.Optional(Type.String({ ...Rev, description: 'A cursor from an earlier answer.' }));

export const activityParams = Type.Object({ id: Text, activityId: Id });
export const formQuery = Type.Object({ form });
export const snapshotQuery = Type.Object({ since, form, whole: Type.Optional(OneOf(['true'])) });

export const batchBody = Type.Object({
  deviceId: Line(128),
  changes: Type.Array(
    Type.Unknown({
      description: '`{id, kind, targetId, rev, at, week, set, reason}`. Each is checked, and refused, alone.',
    }),
    { maxItems: LIMITS.changesPerBatch },
  ),
  userId: Type.Optional(
    Type.String({ description: "Whose queue this is. If it is not the token's user, the answer is 401." }),
  ),
  since,
  form,
});

export const batchAnswer = Type.Object({
  now: Timestamp,
  cursor: Text,
  results: List(
    Type.Object({
      ...ChangeResult.properties,
      at: Type.Optional(Timestamp),
      error: Type.Optional(OneOf(PROBLEM_CODES)),
    }),
  ),
});

const rowsOf = (fields: TProperties) =>
  List(Type.Object({ id: Text, projectId: Text, ...fields, deleted: Flag, rev: Text }));

/** What the API gives of a row beside the fields that a change may set. */
const SHOWN: Record<string, TProperties> = {
  companies: { reassignTo: OrNull(Id) },
  locations: { depth: Count },
  constraints: { raisedBy: OrNull(Id), clearedOn: OrNull(Day) },
};

export const history = List(
  Type.Object({
    id: Text,
    activityId: Text,
    field: OneOf(HISTORY_FIELDS),
    from: Text,
    to: Text,
    at: Timestamp,
    by: Text,
    week: OrNull(Week),
    lost: Flag,
    undone: Flag,
    arrivedAt: OrNull(Timestamp),
  }),
);

export const snapshotAnswer = Type.Object({
  cursor: Text,
  reset: Flag,
  now: Timestamp,
  project: Project,
  members: List(Type.Omit(Member, ['pastSeats'])),
  ...Object.fromEntries(
    Object.values(ROW_KINDS).map(({ rules, fields }) => [rules.list, rowsOf({ ...fields, ...SHOWN[rules.list] })]),
  ),
  activities: rowsOf({
    ...ActivityFields.properties,
    promises: List(WeekPromise),
    finished: Flag,
    waitsFor: List(Link),
    updatedAt: Timestamp,
    updatedBy: Text,
  }),
  missReasons: List(
    Type.Object({
      id: Text,
      activityId: Text,
      week: Week,
      ...Type.Required(Reason).properties,
      createdAt: Timestamp,
      createdBy: Text,
    }),
  ),
  history,
});

export const insightsQuery = Type.Object({
  week: Type.Optional(Type.String({ ...Week, description: 'The last of the 12 weeks.' })),
  companyId: Type.Optional(Id),
});

export const insightsAnswer = Type.Object({
  weeks: List(
    Type.Object({
      ...{ week: Week, committed: Count, completed: Count, ppc: Share, open: Count, withdrawn: Count, unmarked: Count },
      ...{ slipped: Count, addedAfter: Count, keptAsPromised: Share },
    }),
  ),
  reasons: List(Type.Object({ category: OrNull(OneOf(REASON_CATEGORIES)), count: Count })),
  constraints: List(Type.Object({ id: Text, count: Count })),
  lateCompanies: List(Type.Object({ id: Text, count: Count })),
});
