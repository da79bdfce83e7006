import { barMaker, type BarSource, counts, daysOfWeeks, tasksIn } from '../board/bars';
import { idleColumns, loadOf } from '../board/columns';
import { bringsCrew } from '../plan/promises';
import { inLaneOrder } from '../plan/laneOrder';
import type { Selection } from '../export/selection';
import { compareText, groupBy } from '../lists';
import type { Activity, Company, Day, Setup, Week } from '../types';

/** One bar of the board as a line of a page or a sheet. */
export interface LookaheadLine {
  activity: Activity;
  locationId: string;
  /** The days that it has in these weeks. */
  days: Map<Day, { isPromised: boolean; crew: number | null }>;
  continues: boolean;
}

export interface Lookahead {
  /** The working weekdays, and any other day that holds work. */
  days: Day[];
  companies: { company: Company; lines: LookaheadLine[] }[];
}

/** The work that the board shows in these weeks, company by company in the order of its lanes. */
export function lookaheadOf(
  plan: BarSource & { setup: Setup },
  weeks: readonly Week[],
  selection: Selection,
): Lookahead {
  const { setup } = plan;
  const scope = { ...selection, setup, weeks, grouping: 'company' } as const;
  const bars = [...tasksIn(plan, weeks, setup.project)]
    .flatMap(barMaker(scope))
    // A card that the work has left says nothing of what is to come.
    .filter(({ parts }) => parts.some(({ card }) => !card || (counts(card) && bringsCrew(card))))
    .sort(
      (a, b) =>
        a.first - b.first ||
        a.last - b.last ||
        compareText(a.activity.title, b.activity.title) ||
        compareText(a.key, b.key),
    );
  const all = daysOfWeeks(weeks, setup.project);
  const idle = idleColumns(all, loadOf(bars, all.length).work, setup.project);
  const byCompany = groupBy(bars, ({ laneId }) => laneId);
  return {
    days: all.filter((_, column) => !idle.includes(column)),
    companies: inLaneOrder(setup.companies.filter(({ id }) => byCompany.has(id))).map((company) => ({
      company,
      lines: (byCompany.get(company.id) ?? []).map(({ activity, parts, lead, continues }) => {
        const days = parts.flatMap(({ days, card, crewSize: crew }) =>
          days.map((day) => [day, { isPromised: Boolean(card), crew }] as const),
        );
        return { activity, continues, locationId: lead.locationId, days: new Map(days) };
      }),
    })),
  };
}

export const crewOn = (day: Day, lines: readonly LookaheadLine[]): number =>
  lines.reduce((sum, { days }) => sum + (days.get(day)?.crew ?? 0), 0);
