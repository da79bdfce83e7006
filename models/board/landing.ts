import type { Move, Moved, Obstacle } from '../moves/moveTypes';
import type { Days } from '../plan/days';
import { type ColumnSpan, daysOfWeeks } from './bars';
import { type DayTarget, type DropContext, dropOn, type Held, type LaneObstacle } from './drop';

export type DropObstacle = LaneObstacle | Obstacle;

/** What a drop on a day would come to. */
export interface Landing extends ColumnSpan {
  /** The days that the work in the hand would have: its card's, or its outline's. */
  days: Days;
  /** Null while the work is where it was, and when the drop would be refused. */
  moved: Moved | null;
  obstacle: DropObstacle | null;
  /** The work goes on beyond the days that are shown. */
  continues?: boolean;
}

function daysAfter(move: Move, { week, promised, rest }: Moved): Days {
  if (week) return promised;
  if (move.kind !== 'stretchOutline') return rest.filter((day) => move.kind !== 'schedule' || day >= move.to.start);
  return rest.filter((day) => day >= move.span.plannedStart && day <= move.span.plannedFinish);
}

export function landingOn(
  target: DayTarget,
  held: Held,
  context: DropContext,
  preview: (move: Move) => Moved | Obstacle,
): Landing {
  const { from, grip } = held;
  const drop = dropOn(target, held, context);
  if (drop === null) return { ...(from as ColumnSpan), days: held.days, moved: null, obstacle: null };
  const shown = daysOfWeeks(context.weeks, context.setup.project);
  const moved = typeof drop === 'string' ? drop : preview(drop);
  if (typeof moved === 'string') {
    const first = grip === 'finish' && from ? from.first : target.column;
    const last =
      grip === 'finish' ? target.column : grip === 'start' && from ? from.last : first + held.days.length - 1;
    return { first, last: Math.min(Math.max(last, first), shown.length - 1), days: [], moved: null, obstacle: moved };
  }
  const days = daysAfter(drop as Move, moved);
  const all = moved.week ? [...days, ...moved.rest] : days;
  const columns = all.map((day) => shown.indexOf(day)).filter((column) => column >= 0);
  const [first = target.column, last = first] = [columns.at(0), columns.at(-1)];
  return { first, last, days, moved, obstacle: null, continues: all[all.length - 1] > shown[shown.length - 1] };
}
