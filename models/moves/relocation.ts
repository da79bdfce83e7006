import * as moves from '../changes/drafts';
import { suggestSpan } from './spans';
import type { ActivityDraft } from '../changes/drafts';
import { promiseFor } from '../ppc/promises';
import { canEditWorkOf } from '../plan/rights';
import { defaultOwnerId } from '../plan/owners';
import { live, memberOf } from '../plan/setup';
import type { Activity, Day, Member, Reason, Setup, Span, Week, WeekRules } from '../types';
import { addWeeks, weekOf } from '../plan/weeks';

/** Days of a week. Null is the backlog. */
export type Destination = (Span & { week: Week }) | null;
export type LaneChange = Partial<Pick<Activity, 'companyId' | 'locationId'>>;

export interface Relocation {
  destination: Destination;
  lane: LaneChange;
  ownerId: string | null;
  /** The answer to `leaveChoices`, when it had any. */
  leaving?: { choice: 'continue'; copyId: string } | { choice: 'missed'; reason: Reason } | { choice: 'withdrawn' };
}

/** Current members: the company's own last-planners first, then the others who could mark its work. */
export function ownerCandidates(setup: Setup, companyId: string): Member[] {
  const rank = (member: Member): number =>
    canEditWorkOf(setup, member, companyId) ? (member.role === 'lastPlanner' ? 0 : 1) : 2;
  return live(setup.members).sort((a, b) => rank(a) - rank(b) || a.displayName.localeCompare(b.displayName));
}

/** A last-planner could not mark work that has gone to another company, so it passes to that company's own. */
export function ownerAfterMove(setup: Setup, activity: Activity, lane: LaneChange, authorId: string): string | null {
  const owner = memberOf(setup, activity.ownerId);
  const { companyId = activity.companyId } = lane;
  const isLeftBehind =
    companyId !== activity.companyId && owner?.role === 'lastPlanner' && owner.companyId !== companyId;
  return isLeftBehind ? defaultOwnerId(setup, companyId, authorId) : activity.ownerId;
}

/** Everything that one move writes. Empty when nothing would change. */
export function relocationDrafts(activity: Activity, relocation: Relocation): ActivityDraft[] {
  const { destination, lane, ownerId, leaving } = relocation;
  const placement = destination ? { ...destination, ownerId } : undefined;
  if (leaving?.choice === 'continue')
    return [moves.duplicate(leaving.copyId, activity, placement, { ...lane, ownerId })];

  const { committedWeek } = activity;
  const drafts = [
    committedWeek && leaving?.choice === 'missed' ? moves.incomplete(activity, committedWeek, leaving.reason) : null,
    placement ? moves.place(activity, placement, lane) : committedWeek ? moves.toBacklog(activity) : null,
    placement ? null : moves.edit({ ...activity, committedWeek: null }, { ...lane, ownerId }),
  ];
  return drafts.filter((draft) => draft !== null);
}

/** Where an activity goes in `week` unless the user says otherwise. */
export const suggestDestination = (
  activity: Activity,
  week: Week,
  calendar: WeekRules,
  today: Day,
): NonNullable<Destination> => ({ week, ...suggestSpan(activity, week, calendar, today) });

/** The week after a miss, or the running one when that week is already over too. */
export function replanWeek(missedWeek: Week, thisWeek: Week): Week {
  const following = addWeeks(missedWeek, 1);
  return following > thisWeek ? following : thisWeek;
}

/**
 * The week to which Commit takes backlog work: that of its own dates, or else the one shown on the board. Dates that
 * are past, or that only came along from an earlier promise, say nothing about where it should go now.
 */
export function commitWeek(activity: Activity, shownWeek: Week, thisWeek: Week, calendar: WeekRules): Week {
  const own = activity.plannedStart && weekOf(activity.plannedStart, calendar);
  if (own && own >= thisWeek && !promiseFor(activity, own)) return own;
  // A week keeps its outcome, so work that went back to it would not be open again.
  let week = shownWeek;
  while (promiseFor(activity, week)?.outcome) week = replanWeek(week, thisWeek);
  return week;
}
