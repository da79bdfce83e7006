import fc from 'fast-check';
import * as moves from '../changes/drafts';
import { addDays } from '../plan/weeks';
import { during, placed, Story, W01, W02, W52, W53 } from './story';

export const WEEKS = [W52, W53, W01, W02];
export const details = { title: 'Pour deck', companyId: 'concrete', locationId: 'level-1' };
const [MINUTE, DAY] = [60_000, 86_400_000];

export const anyAction = fc.record({
  move: fc.nat(10),
  week: fc.constantFrom(...WEEKS),
  column: fc.nat(6),
  pause: fc.constantFrom(0, MINUTE, 2 * MINUTE, 90 * MINUTE, DAY, 2 * DAY, 5 * DAY),
  unseen: fc.nat(2),
  by: fc.constantFrom('fran', 'maria'),
  isUndone: fc.nat(5).map((number) => number === 0),
});
export const anyActions = fc.array(anyAction, { maxLength: 14, size: 'max' });

export function draftFor(activity, { move, week, column }) {
  const promised = activity.promises[column % activity.promises.length]?.week;
  const reason = { category: 'weather', note: `Note ${column}` } as const;
  const { committedWeek } = activity;
  const redated = committedWeek && { ...placed(committedWeek, column % 4) };
  if (redated) redated.plannedFinish = addDays(redated.plannedStart, WEEKS.indexOf(week));
  const slip = redated && moves.place(activity, redated);
  return [
    moves.place(activity, placed(week, column)),
    moves.place(activity, placed(week, column)),
    moves.toBacklog(activity),
    promised && moves.complete(activity, promised),
    committedWeek && moves.complete(activity, committedWeek),
    promised && moves.incomplete(activity, promised, reason),
    promised && moves.reopen(activity, promised),
    moves.remove(activity),
    moves.edit(activity, { title: `Title ${column}` }),
    slip,
    slip && { ...slip, reason, set: { ...slip.set, cutShort: true } },
  ][move];
}

/** An Undo is made three minutes after its change, so others may act in between. */
export function tell(actions) {
  let time = during(W52, 0);
  const story = new Story().add(moves.create('a', details), time);
  const waiting = [];
  const undoUntil = (until) => {
    while (waiting[0]?.at + 3 * MINUTE < until) story.undo(waiting[0], waiting.shift().at + 3 * MINUTE);
  };
  for (const action of actions) {
    undoUntil((time += action.pause));
    const draft = draftFor(story.activity, action);
    story.add(draft, time, { seenSeq: story.log.length - action.unseen, by: action.by });
    if (draft && action.isUndone) waiting.push(story.log.at(-1));
  }
  undoUntil((time += 5 * MINUTE));
  return { story, time };
}
