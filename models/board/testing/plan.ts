import { blankActivity } from '../../changes/applyChange';
import { withMirror } from '../../changes/steps/mirror';
import { daysOfSpan } from '../../plan/days';
import { blanks } from '../../plan/fields';
import { NO_FILTER } from '../../plan/filters';
import type { Activity, Member, Setup, WeekPromise } from '../../types';
import { daysOf } from '../../plan/weeks';
import { laneBuilder, type LaneQuery } from '../lanes';
import { columnEdges, layOutWith, type Spacing } from '../layout';

export const WEEK = '2027-W01';
export const DAYS = daysOf(WEEK, { weekStartDay: 1 });

const row = { createdAt: 0, deleted: false, rev: null };
const member = (userId: string, role: Member['role'], companyId: string | null = null): Member => ({
  ...{ projectId: 'project', joinedAt: '2026-01-01T00:00:00Z', deleted: false },
  ...{ userId, displayName: userId, role, companyId },
});
const company = (id: string, deleted = false) => ({
  ...row,
  id,
  name: id,
  colour: '#64748b',
  deleted,
  reassignment: null,
});
const location = (id: string, parentId: string | null = null) => ({
  ...{ ...row, id, name: id },
  ...{ parentId, depth: parentId ? 2 : 1, hidden: false },
});

export const planner = member('Maria', 'planner');
export const electrician = member('Amir', 'lastPlanner', 'Electrical');
export const viewer = member('Vera', 'viewer');

export const setup: Setup = {
  project: {
    ...{ id: 'project', name: 'Clinic', ownerId: 'Maria', subscribed: true, rev: null },
    ...{ weekStartDay: 1, weekStartDays: [1], timeZone: 'UTC', createdAt: '', updatedAt: '' },
  },
  members: [planner, electrician, viewer],
  companies: [company('Gone', true), company('Concrete'), company('Electrical')],
  locations: [location('Level 1'), location('East', 'Level 1'), location('Roof')],
  workBreakdowns: [{ ...row, id: 'code', code: '03-100', title: 'Formwork' }],
};

/** Concrete's work on the roof, promised from column `first` to `last`. */
export function promised(
  title: string,
  first: number,
  last = first,
  activity = {},
  promise: Partial<WeekPromise> = {},
) {
  const base = waiting(title, { status: 'committed', committedWeek: WEEK, ...activity });
  const open = { ...blanks.promise, enteredIn: WEEK };
  const span = { week: WEEK, plannedStart: DAYS[first], plannedFinish: DAYS[last] };
  const { companyId, locationId, crewSize } = base;
  const days = promise.days ?? daysOfSpan({ ...span, ...promise }, setup.project);
  const task = {
    ...base,
    days: 'days' in activity ? base.days : days,
    promises: [{ ...open, ...span, days, ownerId: 'Maria', companyId, locationId, crewSize, ...promise }],
  };
  return withMirror(task, WEEK, setup.project);
}

export const waiting = (title: string, values: Partial<Activity> = {}): Activity => ({
  ...blankActivity(title),
  ...{ title, companyId: 'Concrete', locationId: 'Roof', ...values },
});

export const QUERY: LaneQuery = {
  setup,
  me: planner,
  weeks: [WEEK],
  thisWeek: WEEK,
  grouping: 'company',
  filter: NO_FILTER,
};
export const ON_MONDAY = { plan: { setup, activity: () => undefined }, today: DAYS[0] };

export const lanesOf = (activities: Activity[], query: Partial<LaneQuery> = {}) =>
  laneBuilder({ ...QUERY, ...query })(activities, ON_MONDAY);

/** Days of 100 px after a label of 50; cards 60 high, and lanes 100 at least. */
export const SPACING: Spacing = {
  edges: columnEdges(50, Array(7).fill(100)),
  gap: 6,
  laneHead: 0,
  fitOf: ({ activity }) => ({ height: 60 + activity.title.length, beside: 0 }),
  laneHeight: (_, cardsEnd) => Math.max(cardsEnd, 100),
};

export const layoutOf = (activities: Activity[], query: Partial<LaneQuery> = {}) =>
  layOutWith(SPACING)(lanesOf(activities, query).lanes);
