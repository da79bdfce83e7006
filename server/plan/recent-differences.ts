import { Fifo } from 'toad-cache';
import { seqOf } from '@/models/changes/cursor';
import type { Difference } from '@/models/packed/messages';
import { knowsTeam, type Access } from '../projects/access';
import { cursorAt } from './log';

/** Many differences of an edit or two, and a few of a day's queue. Each kind holds some megabytes at most. */
const SMALL = { entries: 500, activities: 20, length: 16_000 };
const LARGE = { entries: 25, activities: 500, length: 250_000 };

const fits = (difference: Difference, most: typeof SMALL): boolean =>
  difference.histories.events.length <= most.activities && JSON.stringify(difference).length <= most.length;

/** Small enough to send to devices that have not asked. */
export const isSmall = (difference: Difference): boolean => fits(difference, SMALL);

/**
 * After a batch, every device that was not sent its difference asks for the same one. What lies between two cursors
 * never changes, so an entry cannot go stale, whichever process took the batch.
 */
export class RecentDifferences {
  private readonly small = new Fifo<Difference>(SMALL.entries);
  private readonly large = new Fifo<Difference>(LARGE.entries);

  /** The project itself can change with no new cursor, so it comes from `access`, which the caller has just read. */
  find(access: Access, since: string): Difference | undefined {
    if (!knowsTeam(access, seqOf(since))) return undefined;
    const key = keyOf(access, since);
    const found = this.small.get(key) ?? this.large.get(key);
    return found && { ...found, project: access.project };
  }

  keep(access: Access, since: string, difference: Difference): void {
    if (!knowsTeam(access, seqOf(since))) return;
    if (isSmall(difference)) this.small.set(keyOf(access, since), difference);
    else if (fits(difference, LARGE)) this.large.set(keyOf(access, since), difference);
  }
}

const keyOf = (access: Access, since: string): string => `${access.project.id} ${cursorAt(access)} ${since}`;
