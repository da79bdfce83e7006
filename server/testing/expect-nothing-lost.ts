import { expect } from 'vitest';
import { ok, type Call } from './client';
import type { Writers } from './load';
import { titlesIn, type TestPlan } from './plan';

/** After a fault: every acknowledged batch is there, none is there in part, and sending all again adds each once. */
export async function expectNothingLost(plan: TestPlan, call: Call, { batches }: Writers) {
  const stored = new Set(titlesIn(await plan.snapshot({ call })));
  for (const { titles, acknowledged } of batches) {
    const found = titles.filter((title) => stored.has(title)).length;
    expect(acknowledged ? [titles.length] : [0, titles.length]).toContain(found);
  }
  for (const { body } of batches) await ok(call('POST', plan.changesUrl, body));
  expect(titlesIn(await plan.snapshot({ call }))).toEqual(batches.flatMap(({ titles }) => titles).sort());
}
