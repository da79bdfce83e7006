import { afterAll, beforeAll, test } from 'vitest';
import { Run } from './testing/run';
import { expectNothingLost } from './testing/verdict';
import { playWeeks } from './testing/weeks';
import { startSite, type Site } from './testing/world';

/** `SEEDS=1-10000 npm run simulation` runs more, and `SEEDS=42,57` repeats some. */
const seeds = (process.env.SEEDS ?? '1-200').split(',').flatMap((range) => {
  const [first, last = first] = range.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
});

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

test.each(seeds)('seed %i keeps some weeks of a job true', (seed) => playWeeks(site, seed));

test.each(seeds)('seed %i loses nothing', async (seed) => {
  const run = await Run.start(site, seed);
  await run.play();
  await run.calm();
  await expectNothingLost(run);
});
