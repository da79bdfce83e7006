import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isMiss, lastingStanding, promiseFor } from '../plan/promises';
import { weekAt } from '../plan/weeks';
import { anyAction, anyActions, draftFor, tell } from '../testing/anyStory';
import { RULES, Story, W02 } from '../testing/story';
import type { Activity } from '../types';
import { replay } from './replay';
import { withMirror } from './steps/mirror';
import { isMove } from './steps/step';
import { undoOf } from './revert';
import { applyOnTop } from './workingPlan';

const seeded = { seed: 11, numRuns: 1_000 };

/** Every card, with all that any figure is counted from. */
const cardsOf = (activity: Activity) => ({
  ...{ title: activity.title, isInBacklog: withMirror(activity, W02, RULES.calendar).status === 'backlog' },
  deleted: activity.deleted,
  ...{ days: activity.days, ownerId: activity.ownerId },
  promises: activity.promises.map((promise) => ({ ...promise, standing: lastingStanding(promise) })),
});

test('an action and its Undo leave every card as if neither had happened, whatever others did meanwhile', () => {
  const meanwhile = fc.array(anyAction, { maxLength: 4 });
  const property = fc.property(anyActions, anyAction, meanwhile, (actions, action, others) => {
    const { story, time } = tell(actions);
    const draft = draftFor(story.activity, action, time);
    fc.pre(Boolean(draft));
    const mine = story.add(draft, time, { by: 'ana' }).log.at(-1)!;
    const without = new Story();
    for (const other of others) {
      // Some have seen the action, and some act on the plan as it was before.
      const known = other.unseen ? story.log.filter((change) => change !== mine) : story.log;
      const seenSeq = other.unseen ? mine.seq - 1 : story.log.length;
      story.add(draftFor(replay(known, RULES).activity, other, time), time + 1_000, {
        by: 'ben',
        deviceId: 'ben',
        seenSeq,
      });
    }
    without.log.push(...story.log.filter((change) => change !== mine));
    const later = story.log.slice(mine.seq);
    const { activity } = story.undo(mine);

    const lost = activity.conflicts.some(({ isUndo, by }) => isUndo && by === 'ana');
    if (lost) {
      // Only a change that writes to the promise which the action made can depend on it.
      expect(later.some(({ week, set }) => !isMove(set) && week === mine.set.committedWeek)).toBe(true);
    } else expect(cardsOf(activity)).toEqual(cardsOf(without.activity));
  });
  fc.assert(property, seeded);
});

test('a device shows its own Undo as the server will replay it', () => {
  const property = fc.property(anyActions, fc.array(anyAction, { minLength: 1, maxLength: 3 }), (actions, edit) => {
    const { story, time } = tell(actions);
    const before = story.activity;
    const undos = [];
    for (const action of edit) {
      const was = story.activity;
      const draft = draftFor(was, action, time);
      if (!draft) continue;
      const change = story.add(draft, time).log.at(-1)!;
      undos.unshift({
        change,
        draft: undoOf({ ...change, at: new Date(change.at).toISOString() }, was, story.activity),
      });
    }
    let shown = story.activity;
    for (const { change, draft } of undos) {
      shown = applyOnTop(shown, { ...story.undo(change).log.at(-1)!, ...draft }, RULES);
    }
    expect(cardsOf(story.activity)).toEqual(cardsOf(before));
    expect(cardsOf(shown)).toEqual(cardsOf(before));
  });
  fc.assert(property, seeded);
});

test('a device counts a miss that was carried and then undone as the server will', () => {
  const [INCOMPLETE, MOVES] = [5, [0, 1, 2]];
  const anyMove = fc.tuple(anyAction, fc.constantFrom(...MOVES)).map(([action, move]) => ({ ...action, move }));
  const standings = ({ promises }: Activity) =>
    promises.flatMap((each) => lastingStanding(each) ?? []).map((each) => (isMiss(each) ? 'missed' : each));
  const property = fc.property(anyActions, anyAction, anyMove, (actions, miss, move) => {
    const { story, time } = tell(actions);
    const was = story.activity;
    const draft = draftFor(was, { ...miss, move: INCOMPLETE }, time);
    fc.pre(
      Boolean(draft) &&
        lastingStanding(promiseFor(was, draft.week)) === 'open' &&
        draft.week >= weekAt(time, RULES.calendar),
    );
    const change = story.add(draft, time).log.at(-1)!;
    const undo = undoOf({ ...change, at: new Date(change.at).toISOString() }, was, story.activity);
    const carry = draftFor(story.activity, { ...move, column: miss.column }, time);
    fc.pre(Boolean(carry?.set.carries?.includes(draft.week)));
    const before = story.add(carry, time).activity;
    const shown = applyOnTop(before, { ...story.undo(change).log.at(-1)!, ...undo }, RULES);
    expect(standings(shown)).toEqual(standings(story.activity));
  });
  fc.assert(property, { ...seeded, numRuns: 200 });
});
