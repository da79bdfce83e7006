import { afterAll, beforeAll, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import { PACKED_FORM } from '@/models/packed/messages';
import { batchOf, ok } from '@/server/testing/client';
import { startJob } from './testing/job';
import { SECOND } from './testing/timeline';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

test('a long history arrives edit by edit, and is whole offline after late changes and compaction', async () => {
  const { world, office, phone } = await startJob(site);
  const { timeline } = world;
  const describe = ({ tab }, description: string) => tab.edit(draftTo.edit(tab.plan.activity('a'), { description }));
  async function expectWholeOffline(device) {
    const { history } = await ok((await world.owner()).call('GET', `${world.path}/activities/a/history`));
    device.online = false;
    const tab = await device.restart();
    await timeline.runUntil(() => tab.state?.plan?.isWhole, SECOND);
    const { events, whole } = await timeline.finish(tab.project.historyOf('a'));
    expect(whole).toBe(true);
    expect(history).toMatchObject(events.flatMap(({ edits }) => edits));
    device.online = true;
    await tab.sync();
  }

  for (let count = 1; count <= 120; count++) {
    // Its edit then arrives after later ones, and loses to them.
    if (count % 50 === 10) await describe(Object.assign(phone, { online: false }), `Offline ${count}`);
    if (count % 50 === 20) await Object.assign(phone, { online: true }).tab.sync();
    await describe(office, `Version ${count}`);
    await timeline.runFor(2 * SECOND);
    if (count % 40 === 0) for (const device of [office, phone]) await expectWholeOffline(device);
  }

  const { cursor: since } = await world.snapshot();
  const batch = batchOf([{ kind: 'activity', targetId: 'a', set: { description: 'Last' } }], timeline.time);
  const answer = await ok(
    (await world.owner()).call('POST', `${world.path}/changes`, { ...batch, since, form: PACKED_FORM }),
  );
  expect(JSON.stringify(answer)).not.toContain('Version 100');
});
