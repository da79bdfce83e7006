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
});

/** Each becomes a type guard of the same name in `models/generated/validators`. */
export const storedSchemas = {
  storedEntry,
  storedRefusal: Type.Object({ problem: Type.Object({ code: ProblemCodeText }), cursor: Rev }),
  storedPreference: Type.Object({ value: Type.Optional(Type.Unknown()) }),
  storedKept: Type.Object({ cursor: Rev, entries: Type.Array(storedEntry) }),
  storedHead: Type.Object({
    cursor: Rev,
    setup: Setup,
    chunks: Type.Array(Type.Object({ name: Text, weeks: Type.Array(Text) })),
    history: OneOf(['coming', 'complete', 'partial']),
  }),
  storedJournalEntry: Type.Object({
    cursor: Rev,
    setup: Type.Optional(Setup),
    activities: PackedActivities,
    histories: PackedHistories,
    settled: Type.Array(Text),
  }),
};
