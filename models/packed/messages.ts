import type { ProblemCode } from '../changes/problems';
import type { Setup } from '../types';
import type { PackedActivities } from './activities';
import type { PackedHistories } from './histories';

/** The value of `form` that asks for these messages. Another layout gets another name. */
export const PACKED_FORM = 'packed2';

/** What changed after a cursor. The project comes whole, the members all or none, the other lists' changed rows only. */
export interface Difference extends Setup {
  cursor: string;
  activities: PackedActivities;
  histories: PackedHistories;
}

/**
 * The first line of a packed snapshot. It holds a `difference`, or else the `whole` plan's setup, and then a line of
 * `PackedActivities` follows for each chunk. The count lets a device tell a cut-off download.
 */
export interface SnapshotHeader {
  now: string;
  /** The server does not know the cursor: it has been restored from a backup. */
  reset: boolean;
  difference?: Difference;
  whole?: { cursor: string; setup: Setup; chunks: number };
}

export interface ChangeResult {
  /** Null when the change had no usable id. */
  id: string | null;
  outcome: 'applied' | 'lost' | 'refused';
  rev: string | null;
  /** The change's place in time, as the server settled it. */
  at?: string;
  error?: ProblemCode;
  field?: string;
  message?: string;
}

export interface BatchAnswer {
  now: string;
  results: ChangeResult[];
  cursor: string;
  /** `since` is unknown, and nothing was applied: changes lost in the restore must come first. */
  reset?: boolean;
  /** What changed after `since`, this batch included. Left out when the device is too far behind. */
  difference?: Difference;
}

/** A batch's difference, which takes a device that stands at the cursor `after` to the batch's own. */
export interface LiveDifference {
  after: string;
  difference: Difference;
}

/** The socket's message. Without a cursor it means a change of members, names or subscription. */
export interface Changed {
  projectId: string;
  cursor?: string;
  /** For a small batch, to a socket that named the form when it connected. */
  advance?: LiveDifference;
}
