import type { Site } from '../../moves/testing/site';
import { addWeeks } from '../../plan/weeks';
import { tasksIn } from '../bars';
import { laneBuilder, type LaneQuery } from '../lanes';
import { QUERY, WEEK } from './plan';

/** The site's board as it stands, from the week of Monday 4 January. */
export function boardOf(site: Site, span = 1, other: Partial<LaneQuery> = {}) {
  const { plan, thisWeek, today, me } = site.context;
  const weeks = Array.from({ length: span }, (_, index) => addWeeks(WEEK, index));
  const query = { ...QUERY, setup: plan.setup, me, weeks, thisWeek, ...other };
  const board = laneBuilder(query)(tasksIn(site.plan, query.weeks, plan.setup.project), { plan, today });
  return { ...board, query, bars: board.lanes.flatMap(({ bars }) => bars) };
}
