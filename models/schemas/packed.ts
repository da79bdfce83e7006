import { COLUMNS } from '../packed/activities';
import { mapColumns } from '../packed/columns';
import { ROLES } from '../types';
import { day, orNull, reasonSchema, record, rev, week } from './change';

export const text = { type: 'string' };
export const flag = { type: 'boolean' };
/** The bound keeps a time within what `Date` can show. */
export const count = { type: 'integer', minimum: 0, maximum: 8e15 };
export const listOf = (items: object): object => ({ type: 'array', items });
export const ref = (name: string): object => ({ $ref: name });

const weekday = { type: 'integer', minimum: 0, maximum: 6 };
const projectFields = {
  id: text,
  name: text,
  ownerId: text,
  subscribed: flag,
  weekStartDay: weekday,
  weekStartDays: listOf(weekday),
  timeZone: text,
};
const row = { id: text, createdAt: count, deleted: flag, rev: orNull(rev) };
const reassignment = record({ changeId: text, seq: count, from: text, to: text, at: count, atWeek: week, by: text });

const setup = record({
  project: record(projectFields),
  members: listOf(
    record({ userId: text, displayName: text, role: { enum: ROLES }, companyId: orNull(text), deleted: flag }),
  ),
  companies: listOf(record({ ...row, name: text, colour: text, reassignment: orNull(reassignment) })),
  locations: listOf(record({ ...row, name: text, parentId: orNull(text), depth: count, hidden: flag })),
  workBreakdowns: listOf(record({ ...row, code: text, title: text })),
});

const conflict = record({
  changeId: text,
  by: text,
  lostTo: text,
  arisenAt: count,
  week: orNull(week),
  set: ref('activitySet'),
  reason: orNull(reasonSchema),
});

const ids = record({ kinds: text, random: text, others: listOf(text) });
const dayOrNone = `(${day.pattern.slice(1, -1)})?`;

/** What a column holds is checked as it is unpacked. */
const packedActivities = record({
  ...mapColumns(['names', 'titles', 'texts'], () => listOf(text)),
  ...mapColumns(['weeks', 'entries'], () => listOf(week)),
  spans: listOf({ ...text, pattern: `^${dayOrNone}/${dayOrNone}$` }),
  conflicts: listOf({ type: 'array', items: [count, listOf(ref('conflict'))], minItems: 2, maxItems: 2 }),
  columns: { type: 'object', additionalProperties: text, required: COLUMNS },
  ids,
});

const packedHistories = record({ words: listOf(text), events: listOf({ ...text, pattern: '^[\\w-]*$' }), ids });

const rows = { cursor: rev, activities: ref('packedActivities'), histories: ref('packedHistories') };
const difference = { allOf: [ref('setup'), record(rows)] };

const result = record(
  { id: orNull(text), outcome: { enum: ['applied', 'lost', 'refused'] }, at: text, error: text, field: text },
  ['id', 'outcome'],
);

/** What the server sends to the app. */
export const packedSchemas = {
  setup,
  conflict,
  packedActivities,
  packedHistories,
  difference,
  liveDifference: record({ after: rev, difference: ref('difference') }),
  snapshotHeader: record(
    {
      now: text,
      reset: flag,
      difference: ref('difference'),
      whole: record({ cursor: rev, setup: ref('setup'), chunks: count }),
    },
    ['now', 'reset'],
  ),
  batchAnswer: record({ now: text, cursor: rev, results: listOf(result), reset: flag, difference: ref('difference') }, [
    'now',
    'cursor',
    'results',
  ]),
  projectList: record({ projects: listOf(record({ ...projectFields, role: { enum: ROLES } })) }),
};
