import { afterAll, beforeAll, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import { startJob } from './testing/job';
import { HOUR, SECOND } from './testing/timeline';
import { expectEqualToServer } from './testing/verdict';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

async function watchedJob() {
  const { world, office, phone } = await startJob(site);
  const calls: string[] = [];
  phone.faultFor = ({ path }) => void calls.push(path);
  async function editInOffice(details: Partial<draftTo.Details>) {
    await office.tab.edit(draftTo.edit(office.tab.plan.activity('a')!, details));
    await world.timeline.runFor(10 * SECOND);
  }
  return { world, office, phone, calls, editInOffice };
}

test('an edit reaches another device, and its storage, with no call', async () => {
  const { world, phone, calls, editInOffice } = await watchedJob();
  await editInOffice({ title: 'Pour slab' });
  expect(calls).toEqual([]);
  phone.online = false;
  const tab = await phone.restart();
  expect(tab.plan.activity('a')!.title).toBe('Pour slab');
  expect((await world.timeline.finish(tab.project!.historyOf('a'))).events).toHaveLength(2);
});

test('a device that missed a message asks, and does not skip what it missed', async () => {
  const { world, office, phone, editInOffice } = await watchedJob();
  phone.tab.hasSocket = false;
  await office.tab.edit(draftTo.create('b', { title: 'Strip forms', companyId: 'concrete', locationId: 'level' }));
  await world.timeline.runFor(SECOND);
  phone.tab.hasSocket = true;
  await editInOffice({ crewSize: 4 });
  expectEqualToServer(phone.tab, await world.snapshot());
});

test('a message that does not fit its schema is only a reason to ask', async () => {
  const { world, phone, editInOffice } = await watchedJob();
  const hear = phone.hear.bind(phone);
  phone.hear = (projectId, cursor, advance: any) => hear(projectId, cursor, { ...advance, difference: { cursor } });
  await editInOffice({ crewSize: 4 });
  expectEqualToServer(phone.tab, await world.snapshot());
});

test.each([
  [-HOUR, 1],
  [20 * SECOND, 7],
])('a clock set %i ms wrong is corrected within %i edits by others', async (clockError, edits) => {
  const { world, phone, editInOffice } = await watchedJob();
  phone.clockError = clockError;
  for (let crewSize = 1; crewSize <= edits; crewSize++) await editInOffice({ crewSize });
  expect(Math.abs(phone.tab.project!.now() - world.timeline.time)).toBeLessThan(SECOND);
});
