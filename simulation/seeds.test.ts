import { afterAll, beforeAll, test } from 'vitest';
import { Run } from './testing/run';
import { expectNothingLost } from './testing/verdict';
import { startSite, type Site } from './testing/world';

/** `SEEDS=1-10000 npm run simulation` runs more, and `SEEDS=42` repeats one. */
const [first, last = first] = (process.env.SEEDS ?? '1-200').split('-').map(Number);

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

test.each(Array.from({ length: last - first + 1 }, (_, index) => first + index))(
  'seed %i loses nothing',
  async (seed) => {
    const run = await Run.start(site, seed);
    await run.play();
    await run.calm();
    await expectNothingLost(run);
  },
);
