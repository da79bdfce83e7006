import { expect, test } from 'vitest';
import { batchOf, join, ok, PASSWORD, type Method } from './testing/client';
import { serverForTest } from './testing/fixtures';
import { applyDrafts, createPlan } from './testing/plan';
import type { TestServer } from './testing/server';

const CALLERS = ['owner', 'planner', 'lastPlanner', 'viewer', 'removed', 'stranger', 'signedOut'] as const;
type Caller = (typeof CALLERS)[number];

/** Our project, Riverside, and Hillside, which none of the callers belongs to. */
async function scene({ signUp, call }: TestServer, caller: Caller) {
  const [owner, neighbour] = [await signUp(), await signUp('Hillside Owner')];
  const [plan, other] = [await createPlan(owner), await createPlan(neighbour, 'Hillside')];
  const [activity, otherActivity] = [plan.newActivity('Riverside task'), other.newActivity('Hillside task')];
  await applyDrafts(owner, plan.projectId, [activity]);
  await applyDrafts(neighbour, other.projectId, [otherActivity]);
  const colleague = await join(await signUp(), owner, plan.projectId, 'viewer');
  const { code, id: inviteId } = await ok(
    owner.call('POST', `/projects/${plan.projectId}/invites`, { role: 'viewer' }),
  );

  const user = caller === 'owner' ? owner : await signUp();
  if (caller === 'planner' || caller === 'lastPlanner' || caller === 'viewer' || caller === 'removed') {
    await join(user, owner, plan.projectId, caller === 'removed' ? 'planner' : caller, plan.companyId);
  }
  if (caller === 'removed') await ok(owner.call('DELETE', `/projects/${plan.projectId}/members/${user.id}`));
  const callAs = caller === 'signedOut' ? call : user.call;
  return { callAs, user, owner, neighbour, colleague, plan, other, activity, otherActivity, code, inviteId };
}
type Scene = Awaited<ReturnType<typeof scene>>;

/** A status, or the outcome of a batch's one change. In the order of CALLERS. */
type Expected = (number | 'applied' | 'refused')[];
const SIGNED_IN: Expected = [200, 200, 200, 200, 200, 200, 401];
const MEMBERS: Expected = [200, 200, 200, 200, 404, 404, 401];
const PLANNERS: Expected = [200, 200, 403, 403, 404, 404, 401];
/** The code is older than the removal. */
const GOOD_CODE: Expected = [200, 200, 200, 200, 409, 200, 401];
const NOBODY: Expected = [404, 404, 404, 404, 404, 404, 401];
const EDITORS: Expected = ['applied', 'applied', 'applied', 'refused', 404, 404, 401];
const NO_EDITOR: Expected = ['refused', 'refused', 'refused', 'refused', 404, 404, 401];

type Fill = (scene: Scene) => { body?: unknown; id?: string; userId?: string; activityId?: string };
const CHANGES = 'POST /projects/{id}/changes';
const HISTORY = 'GET /projects/{id}/activities/{activityId}/history';
const MEMBER = '/projects/{id}/members/{userId}';

const TABLE: [route: string, about: string, expected: Expected, fill?: Fill][] = [
  ['GET /account', '', SIGNED_IN],
  ['PATCH /account', '', SIGNED_IN, () => ({ body: { displayName: 'New' } })],
  [
    'POST /account/password',
    '',
    [204, 204, 204, 204, 204, 204, 401],
    () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  ],
  ['GET /subscription', '', SIGNED_IN],
  ['GET /subscription/plans', '', SIGNED_IN],
  ['POST /subscription', '', SIGNED_IN, () => ({ body: { planId: 'monthly' } })],
  ['DELETE /subscription', '', SIGNED_IN],
  ['GET /projects', '', SIGNED_IN],
  [
    'POST /projects',
    '',
    [200, 403, 403, 403, 403, 403, 401],
    () => ({ body: { name: 'New', weekStartDay: 0, timeZone: 'UTC' } }),
  ],
  ['DELETE /projects/{id}', '', [204, 403, 403, 403, 404, 404, 401]],
  ['POST /projects/{id}/invites', '', PLANNERS, () => ({ body: { role: 'planner' } })],
  [
    'POST /projects/{id}/invites',
    "to another project's company",
    [400, 400, 403, 403, 404, 404, 401],
    ({ other }) => ({ body: { role: 'lastPlanner', companyId: other.companyId } }),
  ],
  ['GET /projects/{id}/invites', '', PLANNERS],
  ['DELETE /projects/{id}/invites/{inviteId}', '', [204, 204, 403, 403, 404, 404, 401]],
  ['POST /invites/preview', '', GOOD_CODE, ({ code }) => ({ body: { code } })],
  ['GET /projects/{id}/members', '', PLANNERS],
  ['POST /invites/redeem', '', GOOD_CODE, ({ code }) => ({ body: { code } })],
  [`PATCH ${MEMBER}`, 'a colleague', PLANNERS, () => ({ body: { role: 'planner' } })],
  [`PATCH ${MEMBER}`, 'oneself', PLANNERS, ({ user }) => ({ userId: user.id, body: { role: 'planner' } })],
  [
    `PATCH ${MEMBER}`,
    'the owner',
    [403, 403, 403, 403, 404, 404, 401],
    ({ owner }) => ({ userId: owner.id, body: { role: 'viewer' } }),
  ],
  [
    `PATCH ${MEMBER}`,
    'an outsider',
    [404, 404, 403, 403, 404, 404, 401],
    ({ neighbour }) => ({ userId: neighbour.id, body: { role: 'viewer' } }),
  ],
  [`DELETE ${MEMBER}/foremen/{foremanId}`, '', [204, 204, 403, 403, 404, 404, 401]],
  [`DELETE ${MEMBER}`, 'a colleague', [204, 204, 403, 403, 404, 404, 401]],
  [`DELETE ${MEMBER}`, 'oneself', [403, 204, 204, 204, 204, 404, 401], ({ user }) => ({ userId: user.id })],
  [`DELETE ${MEMBER}`, 'the owner', [403, 403, 403, 403, 404, 404, 401], ({ owner }) => ({ userId: owner.id })],
  ['GET /projects/{id}/snapshot', '', MEMBERS],
  ['GET /projects/{id}/snapshot', 'of another project', NOBODY, ({ other }) => ({ id: other.projectId })],
  ['GET /projects/{id}/insights', '', MEMBERS],
  ['GET /projects/{id}/history', '', MEMBERS],
  [HISTORY, '', MEMBERS],
  [HISTORY, "of another project's activity", NOBODY, ({ otherActivity }) => ({ activityId: otherActivity.targetId })],
  [
    CHANGES,
    'an activity',
    EDITORS,
    ({ activity }) => ({ body: batchOf([{ ...activity, set: { title: 'Renamed' } }]) }),
  ],
  [
    CHANGES,
    'the setup',
    ['applied', 'applied', 'refused', 'refused', 404, 404, 401],
    ({ plan }) => ({ body: batchOf([{ kind: 'project', targetId: plan.projectId, set: { name: 'Renamed' } }]) }),
  ],
  [
    CHANGES,
    'the ownership',
    NO_EDITOR,
    ({ plan, user }) => ({
      body: batchOf([{ kind: 'project', targetId: plan.projectId, set: { ownerId: user.id } as object }]),
    }),
  ],
  [
    CHANGES,
    "another project's activity",
    NO_EDITOR,
    ({ otherActivity }) => ({ body: batchOf([{ ...otherActivity, set: { crewSize: 3 } }]) }),
  ],
  [
    CHANGES,
    "to another project's location",
    NO_EDITOR,
    ({ activity, other }) => ({ body: batchOf([{ ...activity, set: { locationId: other.locationId } }]) }),
  ],
];

const OPEN_TO_ALL = [
  'GET /health',
  'GET /auth/authorize',
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];

test('the table covers every route', async () => {
  const { paths } = await ok((await serverForTest()).call('GET', '/openapi.json'));
  const routes = Object.entries(paths).flatMap(([url, methods]) =>
    Object.keys(methods as object).map((method) => `${method.toUpperCase()} ${url}`),
  );
  expect(new Set([...TABLE.map(([route]) => route), ...OPEN_TO_ALL])).toEqual(new Set(routes));
});

test.for(TABLE)('%s %s', async ([route, , expected, fill]) => {
  const [method, pattern] = route.split(' ');
  const server = await serverForTest();
  const results: Expected = [];
  for (const caller of CALLERS) {
    const each = await scene(server, caller);
    const { plan, other, owner, neighbour, colleague, activity } = each;
    const { body, ...params } = {
      id: plan.projectId,
      userId: colleague.id,
      activityId: activity.targetId,
      inviteId: each.inviteId,
      foremanId: 'joe',
      ...fill?.(each),
    };
    const look = () => Promise.all([plan.snapshot(owner), other.snapshot(neighbour)]);
    const before = await look();

    const url = pattern.replace(/{(\w+)}/g, (_, name: keyof typeof params) => params[name]);
    const answer = await each.callAs(method as Method, url, body);
    results.push(answer.body.results?.[0].outcome ?? answer.status);

    const text = JSON.stringify(answer.body);
    expect(text).not.toMatch(new RegExp(`Hillside|${other.projectId}|${neighbour.id}|\\$2[aby]\\$`));
    if (route !== 'GET /projects/{id}/members' || answer.status !== 200) expect(text).not.toContain(colleague.email);
    const holdsCode = route === 'POST /invites/preview' && caller === 'stranger';
    if (['removed', 'stranger', 'signedOut'].includes(caller) && !holdsCode) expect(text).not.toContain('Riverside');
    if (answer.status >= 400 || results.at(-1) === 'refused') expect(await look()).toEqual(before);
  }
  expect(results).toEqual(expected);
});
