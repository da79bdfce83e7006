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
