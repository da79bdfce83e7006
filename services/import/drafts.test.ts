import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAYS, planner, setup as named } from '@/models/board/testing/plan';
import { applySetupChange } from '@/models/changes/applySetupChange';
import { WorkingPlan } from '@/models/changes/workingPlan';
import { planImport } from '@/models/import/planImport';

import { prepareEdit } from '../sync/queue/prepareEdit';
import { stepOf } from '../sync/view/overlay';
import { read } from './testing/sheets';

// Its ids are its names, and an id has no spaces.
const setup: typeof named = JSON.parse(JSON.stringify(named).replace(/("(?:id|parentId)":"Level) /g, '$1'));

const name = fc.oneof(
  fc.constantFrom(
    '',
    'Pour',
    'POUR ',
    'Concrete',
    'Level 1',
    'Level 1 › East',
    'a > b > c > d',
    '>',
    'A1',
    'Maria',
    'é '.repeat(70),
  ),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const day = fc.constantFrom('', '2027-01-11', '2027-01-12', '2027-06-01');
const row = fc.tuple(name, name, name, name, name, name, day, day, fc.constantFrom('', '3', '1000'));
const HEADER = ['Reference', 'Activity', 'Company', 'Location', 'Code', 'Owner', 'Start', 'Finish', 'Crew'];

test('whatever a sheet holds, its import is accepted whole, and a second one changes nothing', async () => {
  const options = { me: planner, today: DAYS[2], fallbacks: { company: 'Volt', location: 'Yard' }, whole: true };
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 12 }), async (cells) => {
      const { rows } = await read([HEADER, ...cells].map((each) => `${each.join('\t')}\n`).join(''));
      const empty = { setup, isWhole: true, activity: () => undefined, all: () => [] };
      const { drafts } = planImport(rows, empty, options);
      const prepared = prepareEdit(drafts!, empty as never, {
        userId: planner.userId,
        at: 1,
        newId: crypto.randomUUID.bind(crypto),
      });
      if (prepared.problem) throw new Error(JSON.stringify(prepared.problem));

      const plan = new WorkingPlan(setup, () => undefined);
      const made = prepared.changes.flatMap((change) => {
        if (change.kind === 'activity') return plan.lay(stepOf(change, plan.setup, planner.userId));
        plan.setup = applySetupChange(plan.setup, stepOf(change, plan.setup, planner.userId));
        return [];
      });
      expect(new Set(made.map(({ id }) => id)).size).toBe(rows.length);
      const after = { setup: plan.setup, activity: (id: string) => plan.activity(id), all: () => made };
      expect(planImport(rows, after, options).drafts).toEqual([]);
    }),
    { seed: 13, numRuns: 400 },
  );
});
