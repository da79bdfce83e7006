import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { withDatabase } from '../commands/database';
import { readSettings } from '../settings';
import { batchOf, ok, PASSWORD, withToken } from '../testing/client';
import type { TestDatabase } from '../testing/database';
import { folderForTest, serverForTest } from '../testing/fixtures';
import { titlesIn } from '../testing/plan';

const FOLDER = path.join(__dirname, 'fixtures');

test.each(['0.1.0.db'])('%s still signs in, reads and takes edits', async (name) => {
  const settings = readSettings({ DATA_DIR: folderForTest() });
  copyFileSync(path.join(FOLDER, name), settings.databaseFile);

  await withDatabase(settings, async (db) => {
    const server = await serverForTest({ database: { db, url: null } as TestDatabase });
    server.clock.time = Date.parse('2027-01-13T12:00:00Z');
    const { accessToken } = await ok(
      server.call('POST', '/auth/sign-in', { email: 'fran@example.com', password: PASSWORD }),
    );
    const call = withToken(server.call, accessToken);
    const [project] = (await ok(call('GET', '/projects'))).projects;
    expect(project).toMatchObject({
      name: 'Riverside',
      role: 'lastPlanner',
      subscribed: true,
      timeZone: 'Europe/Madrid',
    });

    const url = `/projects/${project.id}`;
    const snapshot = await ok(call('GET', `${url}/snapshot`));
    expect(titlesIn(snapshot)).toEqual(['Cable', 'Conduit', 'Panels', 'Sockets']);
    expect(snapshot).toMatchObject({
      members: [{ displayName: 'María' }, { displayName: 'Fran' }],
      companies: [{ name: 'Sparks' }],
      locations: [{ name: 'Level 1' }],
      workBreakdowns: [{ code: '26' }],
      missReasons: [{ activityId: 'Panels', category: 'materials', note: 'Not delivered' }],
    });

    const done = batchOf(
      [{ kind: 'activity', targetId: 'Panels', week: '2027-W02', set: { status: 'complete' } }],
      server.clock.time,
    );
    expect((await ok(call('POST', `${url}/changes`, done))).results).toMatchObject([{ outcome: 'applied' }]);
    expect((await ok(call('GET', `${url}/insights`))).weeks.slice(-2)).toMatchObject([
      { week: '2027-W01', ppc: 0.75 },
      { week: '2027-W02', ppc: 1 },
    ]);
  });
});
