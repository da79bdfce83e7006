import { record, rev } from './change';
import { count, listOf, ref, text } from './packed';

const entry = record({ change: { allOf: [ref('change'), record({ order: count })] }, resent: count }, ['change']);

/** What a device stores. `services/storage` has the matching types. */
export const storedSchemas = {
  storedEntry: entry,
  storedRefusal: record({ problem: record({ code: text }), cursor: rev }),
  storedPreference: { type: 'object' },
  storedKept: record({ cursor: rev, entries: listOf(entry) }),
  storedHead: record({
    cursor: rev,
    setup: ref('setup'),
    chunks: listOf(record({ name: text, weeks: listOf(text) })),
    history: { enum: ['coming', 'complete', 'partial'] },
  }),
  storedJournalEntry: record(
    {
      cursor: rev,
      setup: ref('setup'),
      activities: ref('packedActivities'),
      histories: ref('packedHistories'),
      settled: listOf(text),
    },
    ['cursor', 'activities', 'histories', 'settled'],
  ),
};
