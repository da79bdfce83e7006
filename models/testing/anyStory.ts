import fc from 'fast-check';
import * as draftTo from '../changes/drafts';
import { planMoves } from '../moves/planMoves';
import { dayAt, daysOf, weekOf } from '../plan/weeks';
import { during, SETUP, Story, W01, W02, W52, W53 } from './story';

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

/** What the screens would write for the action. None where they do not offer it. */
export function draftFor(activity, { move, week, column }, now: number) {
  const promised = activity.promises[column % activity.promises.length]?.week ?? null;
  const reason = { category: 'weather', note: `Note ${column}` } as const;
  const today = dayAt(now, 'UTC');
  const plan = { setup: SETUP, activity: () => activity };
  const context = { plan, me: SETUP.members[0], now, today, thisWeek: weekOf(today, SETUP.project), newId: () => 'b' };
  const moved = (wanted) => {
    const answers = { again: true, owner: 'foremen', reason, leave: column % 2 ? 'missed' : 'withdrawn' } as const;
    return planMoves([{ activity, week: promised, ...wanted }], answers, context).drafts[0];
  };
  const start = daysOf(week, SETUP.project)[column];
  const draft = [
    () => moved({ kind: 'place', to: { start } }),
    () => moved({ kind: 'place', to: { start, length: 1 + column } }),
    () => moved({ kind: 'toBacklog' }),
    () => promised && draftTo.complete(activity, promised),
    () => promised && draftTo.complete(activity, promised, { allDone: true }),
    () => promised && draftTo.incomplete(activity, promised, reason),
    () => promised && draftTo.reopen(activity, promised),
    () => draftTo.remove(activity),
    () => draftTo.edit(activity, { title: `Title ${column}` }),
    () => moved({ kind: 'commit', into: week }),
    () => moved({ kind: 'push', day: today }),
  ][move]();
  return draft ? { ...draft, starts: 0 } : null;
}

/** An Undo is made three minutes after its change, so others may act in between. */
export function tell(actions) {
  let time = during(W52, 0);
  const story = new Story().add(draftTo.create('a', details), time);
  const waiting = [];
  const undoUntil = (until) => {
    while (waiting[0]?.at + 3 * MINUTE < until) story.undo(waiting[0], waiting.shift().at + 3 * MINUTE);
  };
  for (const action of actions) {
    undoUntil((time += action.pause));
    const draft = draftFor(story.activity, action, time);
    story.add(draft, time, { seenSeq: story.log.length - action.unseen, by: action.by });
    if (draft && action.isUndone) waiting.push(story.log.at(-1));
  }
  undoUntil((time += 5 * MINUTE));
  return { story, time };
}
