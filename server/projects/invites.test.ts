import { describe, expect, test } from 'vitest';
import { LIMITS } from '@/constants/limits';
import type { Draft } from '@/models/types';
import { batchOf, join, ok, PASSWORD, withToken, type TestUser } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { applyDrafts, createPlan } from '../testing/plan';
import { INVITE_LIFE } from './invites';

const INVALID = { status: 409, body: { error: 'invite_invalid' } };
const redeem = (user: Pick<TestUser, 'call'>, code: string) => user.call('POST', '/invites/redeem', { code });
const rolesOf = async (user: Pick<TestUser, 'call'>) =>
  (await ok(user.call('GET', '/projects'))).projects.map(({ role }: any) => role);

async function invited() {
  const server = await serverForTest();
  const owner = await server.signUp();
  const plan = await createPlan(owner);
  const project = { id: plan.projectId };
  const url = `/projects/${project.id}/invites`;
  const listed = async (user = owner) => (await ok(user.call('GET', url))).invites;
  const invite = await ok(owner.call('POST', url, { role: 'viewer' }));
  return { ...server, plan, url, listed, owner, project, invite, code: invite.code as string };
}

test('a code has 8 plain characters, is taken as people type it, and is good once', async () => {
  const { signUp, project, invite, code } = await invited();
  expect(invite).toMatchObject({
    code: expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/),
    expiresAt: '2027-01-13T12:00:00.000Z',
    usedBy: null,
  });
  const user = await signUp();
  expect(await ok(redeem(user, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()))).toEqual({
    projectId: project.id,
  });
  expect(await rolesOf(user)).toEqual(['viewer']);
  expect(await redeem(await signUp(), code)).toMatchObject(INVALID);
});

test('a code expires after 7 days', async () => {
  const { signUp, clock, code } = await invited();
  clock.time += INVITE_LIFE;
  expect(await redeem(await signUp(), code)).toMatchObject(INVALID);
});

test('of several people who redeem one code together, one gets in', async () => {
  const { signUp, code } = await invited();
  const users = await Promise.all(Array.from({ length: 6 }, () => signUp()));
  const answers = await Promise.all(users.map((user) => redeem(user, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
});

test('an owner who tries their own link keeps their role and leaves it unspent', async () => {
  const { signUp, owner, code } = await invited();
  await ok(redeem(owner, code));
  expect(await rolesOf(owner)).toEqual(['planner']);
  expect((await redeem(await signUp(), code)).status).toBe(200);
});

test('where sign-up needs an invite, one code makes one account, already in the project', async () => {
  const { database, owner, project, code } = await invited();
  const { call } = await serverForTest({ database, settings: { signUp: 'invite' } });
  const signUp = (email: string, invite?: string) =>
    call('POST', '/auth/sign-up', { email, password: PASSWORD, displayName: 'A', invite });
  expect((await signUp('a@example.com')).status).toBe(403);
  expect(await signUp('a@example.com', 'ABCD2345')).toMatchObject(INVALID);
  expect((await signUp(owner.email, code)).body.error).toBe('email_taken');

  const { accessToken, user } = await ok(signUp('a@example.com', code));
  const foreman = { call: withToken(call, accessToken) };
  expect(await rolesOf(foreman)).toEqual(['viewer']);
  expect(await ok(redeem(foreman, code))).toEqual({ projectId: project.id });
  expect(await signUp('b@example.com', code)).toMatchObject(INVALID);

  await ok(owner.call('DELETE', `/projects/${project.id}/members/${user.id}`));
  expect(await redeem(foreman, code)).toMatchObject(INVALID);
});

test('planners see the open invites, each the codes of their own, and any of them can cancel one', async () => {
  const { signUp, owner, project, invite, code, url, listed } = await invited();
  const colleague = await join(await signUp(), owner, project.id, 'planner');
  expect([await listed(), await listed(colleague)]).toEqual([[invite], [{ ...invite, code: null }]]);
  await ok(colleague.call('DELETE', `${url}/${invite.id}`));
  expect(await listed()).toEqual([]);
  expect(await redeem(await signUp(), code)).toMatchObject(INVALID);
});

test('cancelling an invite that has just been used says so', async () => {
  const { signUp, owner, invite, code, url } = await invited();
  const user = await signUp();
  await ok(redeem(user, code));
  expect(await owner.call('DELETE', `${url}/${invite.id}`)).toMatchObject(INVALID);
  expect((await redeem(user, code)).status).toBe(200);
});

test('a removed member gets back in by no earlier invite, and a code that she entered ends', async () => {
  const { signUp, owner, project, code: unseen, url } = await invited();
  const member = await join(await signUp(), owner, project.id, 'viewer');
  const make = async () => (await ok(owner.call('POST', url, { role: 'planner' }))).code;
  const [entered, previewed] = [await make(), await make()];
  await ok(redeem(member, entered));
  await ok(member.call('POST', '/invites/preview', { code: previewed }));
  await ok(owner.call('DELETE', `/projects/${project.id}/members/${member.id}`));

  for (const code of [entered, previewed, unseen]) expect(await redeem(member, code)).toMatchObject(INVALID);
  const newcomer = await signUp();
  for (const code of [entered, previewed]) expect(await redeem(newcomer, code)).toMatchObject(INVALID);
  await ok(redeem(newcomer, unseen));
  await ok(redeem(member, await make()));
  expect(await rolesOf(member)).toEqual(['planner']);
});

test('a preview names the project, the role and the company, and the invite ends with that company', async () => {
  const { signUp, owner, plan, invite, url, listed } = await invited();
  const { code } = await ok(owner.call('POST', url, { role: 'lastPlanner', companyId: plan.companyId }));
  const user = await signUp();
  const preview = ({ call }: TestUser) => call('POST', '/invites/preview', { code });
  const [{ name: companyName }] = (await plan.snapshot(owner)).companies;
  expect(await ok(preview(user))).toEqual({
    projectName: 'Riverside',
    role: 'lastPlanner',
    companyName,
    foremanName: null,
    isMember: false,
    leavesCompanyName: null,
    effect: 'admits',
  });
  expect(await ok(preview(owner))).toMatchObject({ role: 'planner', isMember: true, effect: 'none' });
  expect(await rolesOf(user)).toEqual([]);

  await applyDrafts(owner, plan.projectId, [{ kind: 'company', targetId: plan.companyId, set: { deleted: true } }]);
  expect([await preview(user), await redeem(user, code)]).toMatchObject([INVALID, INVALID]);
  expect(await listed()).toEqual([invite]);
});

test('open invites have a limit, which cancelling one makes room under', async () => {
  const { owner, invite, url } = await invited();
  const make = () => owner.call('POST', url, { role: 'viewer' });
  for (let made = 1; made < LIMITS.openInvitesPerProject; made++) await ok(make());
  expect(await make()).toMatchObject({ status: 403, body: { error: 'too_many_invites' } });
  await ok(owner.call('DELETE', `${url}/${invite.id}`));
  await ok(make());
}, 60_000);

describe('an invite for a foreman without an account', () => {
  async function named() {
    const scene = await invited();
    const { owner, plan, url, clock } = scene;
    const { projectId, companyId } = plan;
    const promise = (title: string): Draft => {
      const draft = plan.newActivity(title);
      const days = { plannedStart: '2027-01-07', plannedFinish: '2027-01-07' };
      return {
        ...draft,
        set: { ...draft.set, ...days, status: 'committed', committedWeek: '2027-W01', ownerId: 'joe' },
      };
    };
    const send = async (user: TestUser, ...drafts: Draft[]) =>
      (await ok(user.call('POST', plan.changesUrl, batchOf(drafts, clock.now())))).results.map(
        ({ outcome }: any) => outcome,
      );
    await applyDrafts(owner, projectId, [{ kind: 'foreman', targetId: 'joe', set: { name: 'Joe Ortiz', companyId } }]);
    expect(await send(owner, promise('Pull cable'))).toEqual(['applied']);
    const make = (terms = {}) => owner.call('POST', url, { role: 'lastPlanner', foremanId: 'joe', ...terms });
    const memberOf = async ({ id }: TestUser) =>
      (await plan.snapshot(owner)).members.find(({ userId }: any) => userId === id);
    return { ...scene, promise, send, make, memberOf, code: (await ok(make())).code as string };
  }

  test('hands his promises to whoever redeems it, once, and his id stays good for queued changes', async () => {
    const { signUp, owner, plan, code, make, memberOf, promise, send } = await named();
    const [spare, user] = [await ok(make()), await signUp('José Ortiz')];
    const { cursor } = await plan.snapshot(owner);
    await ok(redeem(owner, code));
    expect(await ok(user.call('POST', '/invites/preview', { code }))).toMatchObject({ foremanName: 'Joe Ortiz' });
    await ok(redeem(user, code));
    await ok(redeem(user, code));
    const seat = { role: 'lastPlanner', companyId: plan.companyId, foremanIds: ['joe'] };
    expect(await memberOf(user)).toMatchObject(seat);
    expect((await plan.snapshot(owner, cursor)).members).toContainEqual(expect.objectContaining(seat));

    expect(await send(owner, promise('Queued meanwhile'))).toEqual(['applied']);
    const { activities, history } = await plan.snapshot(user);
    expect(activities.map(({ ownerId }: any) => ownerId)).toEqual([user.id, user.id]);
    expect(new Set(history.map(({ by }: any) => by))).toEqual(new Set([owner.id]));
    expect(await redeem(await signUp(), spare.code)).toMatchObject(INVALID);
    expect((await make()).body.message).toMatch(/^foremanId /);
  });

  test.each([
    ['viewer', 'lastPlanner'],
    ['planner', 'planner'],
  ] as const)('makes a %s who is in the project already a %s with his promises', async (role, becomes) => {
    const { signUp, owner, project, code, memberOf } = await named();
    const user = await join(await signUp(), owner, project.id, role);
    await ok(user.call('POST', '/invites/preview', { code }));
    await ok(redeem(user, code));
    expect(await memberOf(user)).toMatchObject({ role: becomes, foremanIds: ['joe'] });
  });

  test('warns a foreman of another company that he would leave it, and later that he has used the code', async () => {
    const { signUp, owner, project, code, send } = await named();
    await send(owner, { kind: 'company', targetId: 'roofing', set: { name: 'Roofing', colour: '#112233' } });
    const user = await join(await signUp(), owner, project.id, 'lastPlanner', 'roofing');
    const preview = () => ok(user.call('POST', '/invites/preview', { code }));
    expect(await preview()).toMatchObject({ leavesCompanyName: 'Roofing', effect: 'admits' });
    await ok(redeem(user, code));
    expect(await preview()).toMatchObject({ leavesCompanyName: null, effect: 'usedAlready' });
  });

  test.each(['member', 'former member'])('a planner gives the name back from a %s, for the right man', async (who) => {
    const { signUp, owner, project, plan, code, make } = await named();
    const [wrong, right] = [await signUp(), await signUp()];
    const memberUrl = `/projects/${project.id}/members/${wrong.id}`;
    const giveBack = ({ call }: TestUser) => call('DELETE', `${memberUrl}/foremen/joe`);
    const ownerId = async () => (await plan.snapshot(owner)).activities[0].ownerId;
    await ok(redeem(wrong, code));
    expect((await giveBack(wrong)).status).toBe(403);
    if (who === 'former member') await ok(owner.call('DELETE', memberUrl));

    await ok(giveBack(owner));
    await redeem(wrong, code);
    expect(await ownerId()).toBe('joe');
    await ok(redeem(right, (await ok(make())).code));
    await ok(giveBack(owner));
    expect(await ownerId()).toBe(right.id);
  });

  test('gives no other role, follows him to another company, and ends with him', async () => {
    const { signUp, owner, code, make, send } = await named();
    const user = await signUp();
    const preview = () => user.call('POST', '/invites/preview', { code });
    expect((await make({ role: 'planner' })).status).toBe(400);
    await send(
      owner,
      { kind: 'company', targetId: 'roofing', set: { name: 'Roofing', colour: '#112233' } },
      { kind: 'foreman', targetId: 'joe', set: { companyId: 'roofing' } },
    );
    expect(await ok(preview())).toMatchObject({ companyName: 'Roofing' });
    await send(owner, { kind: 'foreman', targetId: 'joe', set: { deleted: true } });
    expect(await preview()).toMatchObject(INVALID);
  });
});
