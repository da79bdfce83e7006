import { expect, test } from 'vitest';
import { memoryStorage } from '../../storage/testing/memory';
import { ServerClock } from './serverClock';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

type Step = 'edit' | 'sync' | { set: number } | { sleep: number } | { server: number };

/** Plays the steps a minute apart, and returns by how much each edit is dated wrongly after a last sync. */
async function errorsAfter(steps: Step[]) {
  let [time, slept, deviceError, serverError] = [Date.UTC(2027, 0, 6), 0, 0, 0];
  const device = { now: () => time + deviceError, elapsed: () => time - slept, after: () => () => {} };
  const edits: { at: number; madeAt: number }[] = [];
  let clock: ServerClock | undefined;
  const start = () =>
    (clock ??= new ServerClock(device, memoryStorage().storage, 'clock', (redate) =>
      edits.forEach((edit) => (edit.at = redate(edit.at, true))),
    ));
  for (const step of [...steps, 'sync' as const]) {
    time += MINUTE;
    if (step === 'edit') edits.push({ at: start().now(), madeAt: time });
    else if (step === 'sync') await start().measure(async () => ({ now: new Date(time + serverError).toISOString() }));
    else if ('set' in step) deviceError += step.set;
    else if ('sleep' in step) [time, slept] = [time + step.sleep, slept + step.sleep];
    else serverError += step.server;
  }
  return edits.map(({ at, madeAt }) => at - madeAt);
}

test.each<[string, Step[]]>([
  ['set back', ['sync', 'edit', { set: -HOUR }, 'edit']],
  ['set forward', ['sync', 'edit', { set: 40 * DAY }, 'edit']],
  ['set forward twice', ['sync', 'edit', { set: DAY }, 'edit', { set: HOUR }, 'edit']],
  ['set forward and put right', ['sync', 'edit', { set: DAY }, 'edit', { set: -DAY }, 'edit']],
  ['set back and put right', ['sync', 'edit', { set: -DAY }, 'edit', { set: DAY }, 'edit']],
  ['left alone through a sleep', ['sync', 'edit', { sleep: 8 * HOUR }, 'edit']],
  ['set forward after a sleep', ['sync', { sleep: 8 * HOUR }, 'edit', { set: HOUR }, 'edit']],
  ['set forward before a sleep', ['sync', 'edit', { set: HOUR }, 'edit', { sleep: 8 * HOUR }, 'edit']],
  ['ahead when the app starts', [{ set: 40 * DAY }, 'edit', 'edit']],
  ['behind when the app starts', [{ set: -26 * 365 * DAY }, 'edit']],
  ['right at the start, then set forward', ['edit', { set: HOUR }, 'edit']],
  ['ahead at the start, then put right', [{ set: DAY }, 'edit', { set: -DAY }, 'edit']],
  ['misled by a server that ran ahead', [{ server: DAY }, 'sync', { server: -DAY }, 'edit']],
  ['right while the server runs ahead', ['sync', 'edit', { server: DAY }]],
])('edits keep their true times when the clock is %s', async (_, steps) => {
  expect(await errorsAfter(steps)).toEqual(steps.filter((step) => step === 'edit').map(() => 0));
});
