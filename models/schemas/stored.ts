// What a device stores.
import { Type } from '@sinclair/typebox';
import { Change } from './change';
import { PackedActivities, PackedHistories, ProblemCodeText } from './packed';
import { Setup } from './setup';
import { Count, OneOf, Rev, Text } from './values';

const storedEntry = Type.Object({
  change: Type.Intersect([Change, Type.Object({ order: Count })]),
  /** How often a restored server has made the device queue it again. */
  resent: Type.Optional(Count),
  /** Names the edit, when that has several changes: it counts only once all of them are stored. */
  edit: Type.Optional(Text),
});

/** Each becomes a type guard of the same name in `models/generated/validators`. */
export const storedSchemas = {
  storedEntry,
  storedRefusal: Type.Object({
    problem: Type.Object({ code: ProblemCodeText, field: Type.Optional(Text), companyId: Type.Optional(Text) }),
    /** How far the plan had come when the server refused. */
    cursor: Rev,
    /** What the user's rights then were, if the device knew. */
    rights: Type.Optional(Text),
  }),
  storedPreference: Type.Object({ value: Type.Optional(Type.Unknown()) }),
  /** One action of the user's, kept while it can be undone. Its Undo is checked like any edit when it is made. */
  storedRecentEdit: Type.Object({
    at: Count,
    /** What the screen said of it. */
    words: Type.Optional(Text),
    first: Type.Optional(Type.Object({ id: Text, kind: Text, targetId: Text, set: Type.Object({}) })),
    undo: Type.Array(Type.Object({ targetId: Text, undoes: Text })),
    /** The earlier changes that it undid or discarded. */
    takesBack: Type.Array(Text),
    /** The results that it gave, by activity and week. With `keptOutcome` it changed only the reason. */
    results: Type.Record(Text, Type.Object({ result: Text, keptOutcome: Type.Boolean() })),
  }),
  /** The server had all of these by this cursor. */
  storedKept: Type.Object({ cursor: Rev, entries: Type.Array(storedEntry) }),
  /** Names a snapshot's chunks, with the weeks that each holds. Writing it is the one step that makes them the snapshot. */
  storedHead: Type.Object({
    cursor: Rev,
    setup: Setup,
    chunks: Type.Array(Type.Object({ name: Text, weeks: Type.Array(Text) })),
    history: OneOf(['coming', 'complete', 'partial']),
  }),
  /** A difference, stored after the head that it follows. */
  storedJournalEntry: Type.Object({
    cursor: Rev,
    /** The whole setup, when any of it changed. */
    setup: Type.Optional(Setup),
    activities: PackedActivities,
    histories: PackedHistories,
    /** Queued changes that this difference includes. After a kill their entries may still be in the queue. */
    settled: Type.Array(Text),
  }),
};
