import { Fifo } from 'toad-cache';
import { seqOf } from '@/models/cursor';
import type { Difference } from '@/models/packed/messages';
import { knowsTeam, type Access } from '../projects/access';
import { cursorAt } from './log';

/** Together these hold some megabytes at most. */
const ENTRIES = 500;
const MOST_ACTIVITIES = 20;
const LONGEST_TEXT = 16_000;

/** Small enough to keep, and to send to devices that have not asked. */
export const isSmall = (difference: Difference): boolean =>
  difference.histories.events.length <= MOST_ACTIVITIES && JSON.stringify(difference).length <= LONGEST_TEXT;

/**
 * After an edit, every device that was not sent the difference asks for the same one. What lies between two cursors never
 * changes, so an entry cannot go stale, whichever process took the edit.
 */
export class RecentDifferences {
  private readonly differences = new Fifo<Difference>(ENTRIES);

  /** The project itself can change with no new cursor, so it comes from `access`, which the caller has just read. */
  find(access: Access, since: string): Difference | undefined {
    const found = knowsTeam(access, seqOf(since)) ? this.differences.get(keyOf(access, since)) : undefined;
    return found && { ...found, project: access.project };
  }

  keep(access: Access, since: string, difference: Difference): void {
    if (isSmall(difference) && knowsTeam(access, seqOf(since))) this.differences.set(keyOf(access, since), difference);
  }
}

const keyOf = (access: Access, since: string): string => `${access.project.id} ${cursorAt(access)} ${since}`;
