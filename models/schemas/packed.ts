// What the server sends to the app. What a column's numbers hold is checked as it is unpacked.
import { Type, type Static, type TProperties } from '@sinclair/typebox';
import type { ProblemCode } from '../problems';
import { Activity, Conflict, Said, Span, WeekPromise } from './activity';
import { ProjectListing, Setup, WeekRules } from './setup';
import { Count, Flag, List, OneOf, OrNull, Rev, Text, Week } from './values';

const Texts = List(Text);

/** Ids are random, so they are most of a compressed plan, and a compressor gains less from hex than from base64. */
export const PackedIds = Type.Object({
  /** A column. From 0 to 3: a UUID with that variant digit. 4: the next of `others`, which scripts may choose. */
  kinds: Text,
  /** The 30 random hex digits of each UUID, as 20 characters of base64. */
  random: Text,
  others: Texts,
});

export const Column = Type.Object({
  /** Each row's place in `words`, from 1; or without `words`, its value. */
  numbers: Text,
  words: Type.Optional(List(Type.Unknown())),
  /** Each number is a step from the last one whose row had the same value in this other column. */
  near: Type.Optional(Text),
});

/** Any column may be missing, and one that this app does not know is carried along. */
function columnsOf(fields: TProperties) {
  const known = Object.entries(fields).map(([name, field]) => [
    name,
    {
      type: 'object',
      properties: { words: List(field) },
      required: field.type === 'integer' ? [] : ['words'],
    },
  ]);
  return Type.Unsafe<Record<string, Static<typeof Column>>>({
    type: 'object',
    propertyNames: { pattern: '^[a-z][A-Za-z0-9]*$' },
    additionalProperties: Column,
    allOf: [{ type: 'object', properties: Object.fromEntries(known) }],
  });
}

/** Without the values that are its task's. */
const BriefSaid = Type.Object({ ...Type.Partial(Said).properties, source: Said.properties.source });

export const Chunk = Type.Object({
  /** Release 0.2.0 stored version 2, whose rows have two dates in place of days. */
  version: Type.Union([Type.Literal(2), Type.Literal(3)]),
  /** Every week that has a promise. */
  weeks: Type.Array(Week),
  columns: columnsOf({
    ...Activity.properties,
    promises: Count,
    sources: List(BriefSaid),
    seq: Count,
    rev: OrNull(Text),
  }),
  promiseColumns: columnsOf({ ...WeekPromise.properties, firmDates: OrNull(Span) }),
  ids: PackedIds,
});

/** As release 0.1.0 stored it. */
export const FirstChunk = Type.Object({
  version: Type.Optional(Type.Literal(1)),
  names: Texts,
  titles: Texts,
  texts: Texts,
  weeks: Type.Array(Week),
  entries: List(Week),
  spans: List(Type.String({ pattern: '^(2\\d{3}-\\d\\d-\\d\\d)?/(2\\d{3}-\\d\\d-\\d\\d)?$' })),
  conflicts: List(Type.Tuple([Count, List(Conflict)])),
  columns: Type.Record(Text, Text),
  ids: PackedIds,
});

/** Activities by columns: the form in which they travel and are stored. */
export const PackedActivities = Type.Union([Chunk, FirstChunk]);

/** As release 0.1.0 stored them: a column for each activity. */
export const FirstHistories = Type.Object({
  version: Type.Optional(Type.Literal(1)),
  words: Texts,
  events: List(Type.String({ pattern: '^[\\w-]*$' })),
  ids: PackedIds,
});

/** The history of some activities, as three tables. A row of one counts its rows in the next. */
export const PackedHistories = Type.Union([
  Type.Object({
    version: Type.Literal(2),
    ids: PackedIds,
    histories: columnsOf({ from: Count, events: Count }),
    events: columnsOf({
      seq: Count,
      at: Count,
      arrivedAt: OrNull(Count),
      by: Text,
      week: OrNull(Week),
      undone: Flag,
      edits: Count,
    }),
    edits: columnsOf({ field: Text, from: Text, to: Text, lost: Flag }),
  }),
  FirstHistories,
]);

/** What changed after a cursor. The project comes whole, the members all or none, the other lists' changed rows only. */
export const Difference = Type.Object({
  ...Setup.properties,
  cursor: Rev,
  activities: PackedActivities,
  histories: PackedHistories,
});

/** A batch's difference, which takes a device that stands at the cursor `after` to the batch's own. */
export const LiveDifference = Type.Object({ after: Rev, difference: Difference });

/**
 * The first line of a packed snapshot. It holds a `difference`, or else the `whole` plan's setup, and then a line of
 * `PackedActivities` follows for each chunk. The count lets a device tell a cut-off download.
 */
export const SnapshotHeader = Type.Object({
  now: Text,
  /** The server does not know the cursor: it has been restored from a backup. */
  reset: Flag,
  difference: Type.Optional(Difference),
  whole: Type.Optional(Type.Object({ cursor: Rev, setup: Setup, chunks: Count })),
});

/** Any text, so that an app can still show a refusal that is newer than itself. */
export const ProblemCodeText = Type.Unsafe<ProblemCode>({ type: 'string' });

export const ChangeResult = Type.Object({
  /** Null when the change had no usable id. */
  id: OrNull(Text),
  outcome: OneOf(['applied', 'lost', 'refused']),
  rev: OrNull(Rev),
  /** The change's place in time, as the server settled it. */
  at: Type.Optional(Text),
  /** On a change of the project: which days the weeks have after it. */
  weeks: Type.Optional(WeekRules),
  error: Type.Optional(ProblemCodeText),
  field: Type.Optional(Text),
  /** The company whose work it is, when that is why it was refused. */
  companyId: Type.Optional(Text),
  message: Type.Optional(Text),
});

export const BatchAnswer = Type.Object({
  now: Text,
  results: Type.Array(ChangeResult),
  cursor: Rev,
  /** `since` is unknown, and nothing was applied: changes lost in the restore must come first. */
  reset: Type.Optional(Flag),
  /** What changed after `since`, this batch included. Left out when the device is too far behind. */
  difference: Type.Optional(Difference),
});

export const ProjectList = Type.Object({ projects: Type.Array(ProjectListing) });
