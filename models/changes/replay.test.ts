import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as draftTo from './drafts';
import { unpackActivities, packActivities } from '../packed/activities';
import { indexHistories, packHistories } from '../packed/histories';
import { formatPpc, tally } from '../ppc/ppc';
import { commitmentsIn, standingOf } from '../plan/promises';
import { replay } from './replay';
import { naiveCount } from '../testing/naive';
import { anyActions, details, tell, WEEKS } from '../testing/anyStory';
import { during, place, placed, RULES, SETUP, Story, toBacklog, W01, W02, W52, W53 } from '../testing/story';
import { putBack } from './conflicts';

const rain = { category: 'weather' } as const;
const committedTo = (week: string, time = during(W52)) =>
  new Story().add(draftTo.create('a', details, placed(week)), time);
const standings = ({ activity }: Story, thisWeek: string) =>
  Object.fromEntries(activity.promises.map((promise) => [promise.week, standingOf(promise, thisWeek)]));

describe('how a promise counts', () => {
  test.each([
    ['before it begins', during(W52), null],
    ['while it runs', during(W53), 'withdrawn'],
    ['after it has ended', during(W01), 'unmarked'],
  ])('leaving a week %s', (_, time, standing) => {
    const story = committedTo(W53);
    story.add(toBacklog(story.activity), time);
    expect(standings(story, W02)).toEqual({ [W53]: standing });
  });

  test('dropped on a past week it is missed, and taken out again it is nothing', () => {
    const story = committedTo(W52, during(W01));
    expect(standings(story, W01)).toEqual({ [W52]: 'unmarked' });
    expect(standings(story.add(toBacklog(story.activity), during(W01)), W01)).toEqual({ [W52]: null });
  });

  test('a re-plan leaves the miss, its dates and its reason in the old week', () => {
    const story = committedTo(W53);
    story.add(draftTo.incomplete(story.activity, W53, rain), during(W53));
    const [missed] = story.activity.promises;
    story.add(place(story.activity, placed(W01, 3, 'finn')), during(W01));
    expect(story.activity).toMatchObject({ status: 'committed', committedWeek: W01, ownerId: 'finn' });
    expect(story.activity.promises[0]).toEqual(missed);
    expect(standings(story, W01)).toEqual({ [W53]: 'incomplete', [W01]: 'open' });
  });

  test('it counts for the company that held it when it was last open', () => {
    const story = committedTo(W53);
    story.add(draftTo.edit(story.activity, { companyId: 'masonry' }), during(W53));
    story.add(draftTo.edit(story.activity, { companyId: 'drywall' }), during(W01));
    expect(story.activity).toMatchObject({ companyId: 'drywall', promises: [{ companyId: 'masonry' }] });
  });

  test.each([
    [3, 4, '75%'],
    [2, 3, '67%'],
    [0, 0, '—'],
    [0, 5, '0%'],
    [299, 300, '99%'],
    [1, 300, '1%'],
  ])('%i of %i is %s', (completed, committed, text) => expect(formatPpc({ completed, committed })).toBe(text));
});

describe('two people who have not seen each other', () => {
  function meet(first: (activity) => any, second: (activity) => any, story = committedTo(W53)) {
    const { activity } = story;
    const seenSeq = story.log.length;
    story
      .add(first(activity), during(W53, 1), { seenSeq, by: 'first' })
      .add(second(activity), during(W53, 2), { seenSeq, by: 'second' });
    return { story, ...replay(story.log, RULES) };
  }

  test('the later title wins, and the history holds both', () => {
    const { activity, history } = meet(
      (a) => draftTo.edit(a, { title: 'One' }),
      (a) => draftTo.edit(a, { title: 'Two' }),
    );
    expect(activity).toMatchObject({
      title: 'Two',
      conflicts: [{ by: 'first', lostTo: 'second', set: { title: 'One' } }],
    });
    expect(history.slice(1).map(({ edits }) => edits)).toEqual([
      [{ field: 'title', from: 'Pour deck', to: 'One', lost: true }],
      [{ field: 'title', from: 'One', to: 'Two', lost: false }],
    ]);
  });

  test('a title does not undo "complete", and the same value twice is no conflict', () => {
    expect(
      meet(
        (a) => draftTo.complete(a, W53),
        (a) => draftTo.edit(a, { title: 'Two' }),
      ).activity,
    ).toMatchObject({ title: 'Two', status: 'complete', conflicts: [] });
    expect(
      meet(
        (a) => draftTo.complete(a, W53),
        (a) => draftTo.complete(a, W53),
      ).activity.conflicts,
    ).toEqual([]);
  });

  test('done work goes back to the week in which it was done', () => {
    const { activity, story } = meet(
      (a) => place(a, placed(W01)),
      (a) => draftTo.complete(a, W53),
    );
    expect(activity).toMatchObject({ committedWeek: W53, status: 'complete', conflicts: [{ by: 'first' }] });
    expect(standings(story, W02)).toEqual({ [W53]: 'complete', [W01]: 'done' });
  });

  test('dates for a week since left lose, and can be put back', () => {
    const { activity, story } = meet(
      (a) => place(a, placed(W01)),
      (a) => place(a, placed(W53, 4)),
    );
    expect(activity).toMatchObject({ plannedStart: '2027-01-05', conflicts: [{ by: 'second', lostTo: 'first' }] });
    const context = { setup: SETUP, me: SETUP.members[0], now: during(W53, 3), thisWeek: W53 };
    story.add(putBack(activity, activity.conflicts[0], context), during(W53, 3));
    expect(story.activity).toMatchObject({ committedWeek: W53, plannedStart: '2027-01-01', ownerId: 'fran' });
  });

  test.each([
    ['an edit after a delete restores it', draftTo.remove, (a) => draftTo.edit(a, { crewSize: 2 }), false, 'first'],
    ['a delete replaces an earlier edit', (a) => draftTo.edit(a, { crewSize: 2 }), draftTo.remove, true, 'first'],
    ['a delete of what was since committed loses', (a) => place(a, placed(W01)), draftTo.remove, false, 'second'],
  ])('%s', (_, first, second, deleted, loser) => {
    const { activity } = meet(first, second, new Story().add(draftTo.create('a', details), during(W52)));
    expect(activity).toMatchObject({ deleted, conflicts: [{ by: loser }] });
  });
});

describe('any story', () => {
  const seeded = { seed: 53, numRuns: 1_000 };

  test('PPC equals a naive count', () => {
    const property = fc.property(anyActions, fc.constantFrom(...WEEKS), (actions, thisWeek) => {
      const { story } = tell(actions);
      for (const week of WEEKS) {
        expect(tally(commitmentsIn([story.activity], week, thisWeek))).toMatchObject(
          naiveCount([story.activity], week, thisWeek),
        );
      }
    });
    fc.assert(property, seeded);
  });

  test('the order of arrival makes no difference', () => {
    const property = fc.property(anyActions, (actions) => {
      const { log } = tell(actions).story;
      expect(replay([...log].reverse(), RULES)).toEqual(replay(log, RULES));
    });
    fc.assert(property, seeded);
  });

  test('packing loses nothing', () => {
    const property = fc.property(anyActions, (actions) => {
      const { activity, history } = replay(tell(actions).story.log, RULES);
      const overTheWire = (value) => JSON.parse(JSON.stringify(value));
      expect(unpackActivities(overTheWire(packActivities([activity])))).toEqual([activity]);
      expect(
        indexHistories(overTheWire(packHistories([['a', { from: 0, read: () => history }]])))[0][1].read(),
      ).toEqual(history);
    });
    fc.assert(property, seeded);
  });
});

test('taking back a Complete that counted as nothing does not make a later one count', () => {
  const story = committedTo(W52);
  const complete = (week: string) => story.add(draftTo.complete(story.activity, week), during(W01));
  for (const week of [W53, W01]) story.add(place(story.activity, placed(week)), during(week, 0));
  for (const week of [W01, W53, W52]) complete(week);
  const once = { [W52]: 'complete', [W53]: 'done', [W01]: 'done' };
  expect(standings(story, W02)).toEqual(once);
  expect(standings(story.add(draftTo.reopen(story.activity, W53), during(W01)), W02)).toEqual(once);
});
