import type { Static } from '@sinclair/typebox';
import type * as packed from '../schemas/packed';

/** The value of `form` that asks for these messages. It changes when an older app could no longer read them. */
export const PACKED_FORM = 'packed4';

export type Difference = Static<typeof packed.Difference>;
export type LiveDifference = Static<typeof packed.LiveDifference>;
export type SnapshotHeader = Static<typeof packed.SnapshotHeader>;
export type ChangeResult = Static<typeof packed.ChangeResult>;
export type BatchAnswer = Static<typeof packed.BatchAnswer>;

/** The socket's message. Without a cursor it means a change of members, names or subscription. */
export interface Changed {
  projectId: string;
  cursor?: string;
  /** For a small batch, to a socket that named the form when it connected. */
  liveDifference?: LiveDifference;
}
