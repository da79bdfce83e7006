import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '@/constants/limits';
import { batchOf, createProject, join, ok } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { applyDrafts, createPlan } from '../testing/plan';

async function team() {
  const server = await serverForTest();
  const owner = await server.signUp();
  const plan = await createPlan(owner);
  const member = await join(await server.signUp('Marta'), owner, plan.projectId, 'planner');
  const url = `/projects/${plan.projectId}/members/${member.id}`;
  const { cursor } = await plan.snapshot(owner);
  const listed = async () =>
    (await plan.snapshot(owner, cursor)).members.filter(({ userId }: any) => userId === member.id);
  return { ...server, ...plan, owner, member, url, listed };
}

describe('projects', () => {
  test('a new project has a clean name, and its creator as planner', async () => {
    const owner = await (await serverForTest()).signUp();
    const project = await createProject(owner, {
      name: ' Cafe\u0301 <b> ',
      weekStartDay: 0,
      timeZone: 'America/Chicago',
    });
    expect(project).toMatchObject({ name: 'Café <b>', weekStartDays: [0], ownerId: owner.id, subscribed: true });
    expect(await ok(owner.call('GET', '/projects'))).toEqual({ projects: [{ ...project, role: 'planner' }] });
  });

  test.each([
    ['name', ' '],
    ['name', 'a'.repeat(81)],
    ['name', 'half \ud83d'],
    ['weekStartDay', 7],
    ['weekStartDay', null],
    ['timeZone', 'Mars/Olympus'],
  ])('a bad %s is named: %j', async (field, value) => {
    const owner = await (await serverForTest()).signUp();
    await expect(createProject(owner, { [field]: value })).rejects.toThrow(
      `400 {"error":"invalid_request","message":"${field} `,
    );
  });

  test('deleting a project leaves only tombstones', async () => {
    const { db, owner, projectId, newActivity } = await team();
    await applyDrafts(owner, projectId, [newActivity('Pull cable')]);
    await ok(owner.call('DELETE', `/projects/${projectId}`, undefined, { 'content-type': 'application/json' }));
    const tables = (await db.introspection.getTables()).filter(
      ({ name }) => !/^(users|sessions|known_devices|tombstones|\w+_tokens)$/.test(name),
    );
    expect(tables.length).toBeGreaterThan(4);
    for (const { name } of tables) expect((await sql`select * from ${sql.table(name)}`.execute(db)).rows).toEqual([]);
  });

  test('former members, and nobody else, are told that they were removed or the project deleted', async () => {
    const { owner, member, url, projectId, changesUrl, signUp } = await team();
    const [stayer, stranger] = [await join(await signUp(), owner, projectId, 'viewer'), await signUp()];
    const causes = () =>
      Promise.all(
        [member, stayer, stranger].map(async ({ call }) => {
          const [read, written] = [
            await call('GET', `/projects/${projectId}/snapshot`),
            await call('POST', changesUrl, batchOf([])),
          ];
          expect(written.body.cause).toBe(read.body.cause);
          return [read.status, read.body.cause];
        }),
      );
    await ok(owner.call('DELETE', url));
    expect(await causes()).toEqual([
      [404, 'removed'],
      [200, undefined],
      [404, undefined],
    ]);
    await ok(owner.call('DELETE', `/projects/${projectId}`));
    expect(await causes()).toEqual([
      [404, 'removed'],
      [404, 'deleted'],
      [404, undefined],
    ]);
    expect((await stranger.call('GET', `/projects/${projectId}/snapshot`)).body).toEqual(
      (await stranger.call('GET', '/projects/never-was/snapshot')).body,
    );
  });

  test('an owner has a limit on projects, which a burst does not pass and a deletion makes room under', async () => {
    const owner = await (await serverForTest()).signUp();
    const { id } = await createProject(owner);
    const create = () => owner.call('POST', '/projects', { name: 'Another', weekStartDay: 1, timeZone: 'UTC' });
    const answers = await Promise.all(Array.from({ length: LIMITS.projectsPerOwner + 4 }, create));
    expect(answers.flatMap(({ body }) => body.error ?? [])).toEqual(Array(5).fill('too_many_projects'));
    await ok(owner.call('DELETE', `/projects/${id}`));
    await ok(create());
  });
});

describe('members', () => {
  test('a last-planner needs a live company', async () => {
    const { owner, url, projectId, companyId, locationId } = await team();
    for (const wrong of [undefined, null, locationId, '\0']) {
      const { status, body } = await owner.call('PATCH', url, { role: 'lastPlanner', companyId: wrong });
      expect([status, body.message.split(' ')[0]]).toEqual([400, 'companyId']);
    }
    expect(await ok(owner.call('PATCH', url, { role: 'lastPlanner', companyId }))).toMatchObject({
      role: 'lastPlanner',
      companyId,
      displayName: 'Marta',
    });

    await applyDrafts(owner, projectId, [{ kind: 'company', targetId: companyId, set: { deleted: true } }]);
    expect(
      (await owner.call('POST', `/projects/${projectId}/invites`, { role: 'lastPlanner', companyId })).status,
    ).toBe(400);
    expect((await owner.call('PATCH', url, { role: 'viewer' })).status).toBe(200);
  });

  test('planners see the email of each current member', async () => {
    const { owner, member, url, projectId } = await team();
    const emails = async () =>
      (await ok(owner.call('GET', `/projects/${projectId}/members`))).members.map(({ email }: any) => email).sort();
    expect(await emails()).toEqual([owner.email, member.email].sort());
    await ok(owner.call('DELETE', url));
    expect(await emails()).toEqual([owner.email]);
  });

  test('a former member keeps their name in the plan, and can be invited back in another role', async () => {
    const { owner, member, url, projectId, listed } = await team();
    await ok(member.call('DELETE', url));
    expect(await listed()).toMatchObject([{ displayName: 'Marta', deleted: true }]);
    expect(await ok(member.call('GET', '/projects'))).toEqual({ projects: [] });
    await join(member, owner, projectId, 'viewer');
    expect(await listed()).toMatchObject([{ role: 'viewer', deleted: false }]);
  });

  test.each([
    ['removed', 'DELETE', undefined],
    ['demoted', 'PATCH', { role: 'viewer' }],
  ] as const)('the unused invites of a planner who is %s stop working', async (_, method, body) => {
    const { owner, member, url, projectId, signUp } = await team();
    const { code } = await ok(member.call('POST', `/projects/${projectId}/invites`, { role: 'planner' }));
    await ok(owner.call(method, url, body));
    expect((await (await signUp()).call('POST', '/invites/redeem', { code })).status).toBe(409);
  });

  test('two planners who remove each other at once leave one', async () => {
    const { owner, member, url, projectId, signUp } = await team();
    const rival = await join(await signUp(), owner, projectId, 'planner');
    const answers = await Promise.all([
      rival.call('DELETE', url),
      member.call('DELETE', url.replace(member.id, rival.id)),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 404]);
  });

  test('after a lapse members read, and the refused batch lands on renewal', async () => {
    const { owner, member, changesUrl, newActivity, snapshot } = await team();
    const batch = batchOf([newActivity('Pull cable')]);
    await ok(owner.call('DELETE', '/subscription'));
    expect(await member.call('POST', changesUrl, batch)).toMatchObject({
      status: 403,
      body: { error: 'subscription_lapsed' },
    });
    expect(await snapshot(member)).toMatchObject({ project: { subscribed: false }, activities: [] });
    await ok(owner.call('POST', '/subscription', { planId: 'monthly' }));
    expect((await ok(member.call('POST', changesUrl, batch))).results).toMatchObject([{ outcome: 'applied' }]);
  });
});
