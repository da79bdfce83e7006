import { afterAll, beforeAll, test, vi } from 'vitest';
import { Run } from './testing/run';
import { seedCrypto } from './testing/seededCrypto';
import { expectNothingLost } from './testing/verdict';
import { playWeeks } from './testing/weeks';
import { startSite, type Site } from './testing/world';

vi.mock('node:crypto', async (original) => ({
  ...(await original()),
  ...(await import('./testing/seededCrypto')).seededCrypto,
}));

/** `SEEDS=1-10000 npm run simulation` runs more, and `SEEDS=42,57` repeats some. */
const seeds = (process.env.SEEDS ?? '1-200').split(',').flatMap((range) => {
  const [first, last = first] = range.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
});

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

test.each(seeds)('seed %i keeps some weeks of a job true', async (seed) => {
  seedCrypto(2 * seed);
  await playWeeks(site, seed);
});

test.each(seeds)('seed %i loses nothing', async (seed) => {
  seedCrypto(2 * seed + 1);
  const run = await Run.start(site, seed);
  await run.play();
  await run.calm();
  await expectNothingLost(run);
});
