import { Fifo } from 'toad-cache';
import { seqOf } from '@/models/changes/cursor';
import { countHistories } from '@/models/packed/histories';
import type { Difference } from '@/models/packed/messages';
import { knowsTeam, type Access } from '../projects/access';
import { cursorAt } from './log';

/** Small enough to send to devices that have not asked. */
export const isSmall = (difference: Difference): boolean =>
  countHistories(difference.histories) <= 20 && JSON.stringify(difference).length <= 16_000;

const keyOf = (access: Access, since: string): string => `${access.project.id} ${cursorAt(access)} ${since}`;

/**
 * After a small batch, every device that was not sent its difference asks for the same one. What lies between two
 * cursors never changes, so an entry cannot go stale, whichever process took the batch.
 */
export class RecentDifferences {
  private readonly differences = new Fifo<Difference>(500);

  /** The project itself can change with no new cursor, so it comes from `access`, which the caller has just read. */
  find(access: Access, since: string): Difference | undefined {
    const found = knowsTeam(access, seqOf(since)) ? this.differences.get(keyOf(access, since)) : undefined;
    return found && { ...found, project: access.project };
  }

  keep(access: Access, since: string, difference: Difference): void {
    if (knowsTeam(access, seqOf(since)) && isSmall(difference)) this.differences.set(keyOf(access, since), difference);
  }
}
