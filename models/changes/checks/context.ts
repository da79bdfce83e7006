import type { Activity, Member, Week } from '../../types';
import type { Problem } from '../../problems';
import type { Known } from '../spellOut';

export interface CheckContext extends Known {
  member: Member | undefined;
  /** The week in which the change was made. */
  thisWeek?: Week;
  /** Finds the tasks that a link leads to. */
  activityOf?: (id: string) => Activity | undefined;
  /**
   * On the server: every week and company that the target's changes have named. A device may have shown any of them,
   * so the replay decides about a result by when it was given.
   */
  named?: { weeks: readonly Week[]; companyIds: readonly string[] };
}

export type Found = Problem | undefined | false;

export const unknownTarget: Problem = { code: 'unknown_id', field: 'targetId' };
