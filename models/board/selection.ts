import type { PlanView } from '../moves/moveTypes';
import { type Filter, matchesFilter } from '../plan/filters';
import type { Commitment } from '../plan/promises';
import type { Activity, Day, Week } from '../types';
import { type Bar, counts, type Part } from './bars';
import type { Lane } from './lanes';

/** By task: the week of the card that was picked, or null for its outline or its row in the backlog. */
export type Picks = ReadonlyMap<string, Week | null>;

/** What a tap names on the board. */
export type Picked = { barKey: string } | { laneId: string } | { day: Day } | 'all';

/** One selected task. */
export interface Chosen {
  activity: Activity;
  /** Left out for an outline, and for a row of the backlog. */
  card?: Commitment;
  /** The first of its days on the board that nobody has promised. */
  outline?: Part;
  /** The first of the tapped days on which it is worked. */
  day?: Day;
}

/** No action on many cards applies to a withdrawn promise, or to work that is already done. */
const isSelectable = ({ card }: Part): boolean => !card || counts(card);

const pickOf = ({ card, week }: Part): Week | null => (card ? week : null);

const partPicked = ({ activity, parts }: Bar, picks: Picks): Part | undefined =>
  picks.has(activity.id) ? parts.find((part) => pickOf(part) === picks.get(activity.id)) : undefined;

export const isPicked = (bar: Bar, picks: Picks): boolean => partPicked(bar, picks) !== undefined;

/** Of a task with several bars, the latest is meant. */
export function picksIn(lanes: readonly Lane[], picked: Picked, mayChange: (bar: Bar, part: Part) => boolean): Picks {
  const partNamed = (bar: Bar): Part | false | undefined => {
    if (picked === 'all') return bar.lead;
    if ('day' in picked) return bar.parts.find(({ days }) => days.includes(picked.day));
    return ('barKey' in picked ? bar.key === picked.barKey : bar.laneId === picked.laneId) && bar.lead;
  };
  const picks = new Map<string, Week | null>();
  for (const bar of lanes.flatMap(({ bars }) => bars).sort((a, b) => a.first - b.first)) {
    const part = partNamed(bar);
    if (part && isSelectable(part) && mayChange(bar, part)) picks.set(bar.activity.id, pickOf(part));
  }
  return picks;
}

export const withoutPicks = (picks: Picks, others: Picks): Picks =>
  new Map([...picks].filter(([id]) => !others.has(id)));

/** Adds these, or takes them out when all of them are in already. */
export const toggled = (picks: Picks, tapped: Picks): Picks =>
  [...tapped].every(([id, week]) => picks.get(id) === week)
    ? withoutPicks(picks, tapped)
    : new Map([...picks, ...tapped]);

/** The picked tasks as they stand now. What the filter hides is left alone. */
export function chosenOf(
  picks: Picks,
  tappedDays: readonly Day[],
  lanes: readonly Lane[],
  plan: PlanView,
  filter: Filter,
): Chosen[] {
  const chosen = new Map<string, Chosen>();
  for (const bar of lanes.flatMap(({ bars }) => bars)) {
    const { activity, parts } = bar;
    const part = partPicked(bar, picks);
    if (!part || !isSelectable(part)) continue;
    const day = tappedDays.find((each) => (part.card ? part.days : activity.days).includes(each));
    chosen.set(activity.id, { activity, card: part.card, outline: parts.find(({ card }) => !card), day });
  }
  for (const [id, week] of picks) {
    const activity = week === null && !chosen.has(id) && plan.activity(id);
    if (activity && !activity.deleted && matchesFilter(filter, plan.setup, activity)) chosen.set(id, { activity });
  }
  return [...chosen.values()];
}
