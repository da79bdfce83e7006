import fc from 'fast-check';
import { expect, test } from 'vitest';
import { continued } from '@/models/packed/histories';
import { anyActions, tell } from '@/models/testing/anyStory';
import { RULES } from '@/models/testing/story';
import { replayStored } from '../store/log';
import { newHistory } from './new-history';

/** One change arrives after all the others. */
function withLateArrival(log, place) {
  const late = log[place];
  if (!late || log.some(({ undoes }) => undoes === late.id)) return log;
  const arrived = [...log.filter((change) => change !== late), { ...late, receivedAt: log.at(-1).receivedAt }];
  return arrived.map((change, index) => ({ ...change, seq: index + 1 }));
}

test('a device that adds the new events to its own has the whole history, wherever it stood', () => {
  const calmActions = anyActions.map((actions) => actions.map((each) => ({ ...each, unseen: 0, isUndone: false })));
  const actions = fc.oneof(anyActions, calmActions);
  const property = fc.property(actions, fc.integer({ min: 1, max: 20 }), fc.nat(20), (told, late, reassigned) => {
    const log = withLateArrival(tell(told).story.log, late);
    const reassignments = log.slice(reassigned, reassigned + 1).map(({ at, atWeek }) => {
      return { changeId: 'deletion', seq: 0, from: 'concrete', to: 'steel', at: at + 1, atWeek, by: 'maria' };
    });
    const rules = { ...RULES, reassignments };
    const whole = replayStored(log, rules);
    for (const { seq } of log) {
      const held = { from: 0, read: () => replayStored(log.slice(0, seq), rules).history };
      expect(continued(held, newHistory(whole, seq, rules)).read()).toEqual(whole.history);
    }
  });
  fc.assert(property, { seed: 14, numRuns: 400 });
});
