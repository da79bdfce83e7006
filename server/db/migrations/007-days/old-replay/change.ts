// This folder is the replay of release 0.2.0, cut down to what the migration needs. It never changes.
import type { TwoDateSet } from '@/models/packed/twoDates';
import type { Calendar, Day, Instant, Reason, Reassignment, Week } from '@/models/types';

/** A change of an activity, as the log held it. */
export interface Logged {
  id: string;
  targetId: string;
  seq: number;
  seenSeq: number;
  at: Instant;
  atWeek: Week;
  atDay?: Day;
  receivedAt: Instant;
  by: string;
  deviceId: string;
  order?: number;
  week?: Week | null;
  set: TwoDateSet;
  reason?: Reason | null;
  undoes?: string;
  backlogOnly?: boolean;
  skipped?: boolean;
  forcedBy?: string;
}

export interface Step extends Pick<
  Logged,
  'targetId' | 'week' | 'set' | 'reason' | 'backlogOnly' | 'at' | 'atWeek' | 'atDay' | 'by'
> {
  /** Its author had not seen the result of the week that it leaves: they saw none, or one that was later undone. */
  result?: 'unseen' | 'undone';
}

export interface Rules {
  calendar: Calendar;
  reassignments: readonly Reassignment[];
}

export const isMove = (set: TwoDateSet): boolean => set.committedWeek !== undefined;
export const writesOutcome = (set: TwoDateSet): boolean => set.status !== undefined && !isMove(set);

/** Whether a change needs a promise to be there already: it gives an outcome, or edits dates or owner in a week. */
export const writesToPromise = ({ set, week }: Pick<Step, 'set' | 'week'>): boolean =>
  writesOutcome(set) ||
  set.cutShort === true ||
  (!isMove(set) && Boolean(week) && (set.plannedStart !== undefined || set.ownerId !== undefined));

/** The week whose promise a change writes to; null is the backlog. */
export const weekWritten = ({ set, week }: Pick<Step, 'set' | 'week'>): Week | null =>
  (isMove(set) ? set.committedWeek : week) ?? null;

/** Complete moves too: done work belongs where it was done. */
export const setsWeek = (set: TwoDateSet): boolean => isMove(set) || set.status === 'complete';

export const hasSeen = (
  later: Pick<Logged, 'seenSeq' | 'deviceId' | 'by'>,
  earlier: Pick<Logged, 'seq' | 'deviceId' | 'by'>,
): boolean => earlier.seq <= later.seenSeq || (earlier.deviceId === later.deviceId && earlier.by === later.by);

export const canMake = ({ set }: Logged): boolean => Boolean(set.title && set.companyId && set.locationId);

export const inOrderMade = (a: { at: number; id: string }, b: { at: number; id: string }): number =>
  a.at - b.at || (a.id < b.id ? -1 : 1);

export const DETAIL_FIELDS = [
  'title',
  'description',
  'companyId',
  'locationId',
  'wbsId',
  'crewSize',
  'reference',
  'continues',
  'dismissedMiss',
] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];
