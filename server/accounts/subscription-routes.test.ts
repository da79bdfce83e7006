import { expect, test } from 'vitest';
import { DAY } from '../clock';
import { createProject, join, ok, PASSWORD, withToken } from '../testing/client';
import { serverForTest } from '../testing/fixtures';

test('a subscription starts as none, runs for its plan, and lapses', async () => {
  const { signUp, clock, call } = await serverForTest();
  const user = await signUp();
  expect(await ok(user.call('GET', '/subscription'))).toEqual({ status: 'none', expiresAt: null });
  const expiresAt = '2027-02-05T12:00:00.000Z';
  expect(await ok(user.call('POST', '/subscription', { planId: 'monthly' }))).toEqual({ status: 'active', expiresAt });

  clock.time += 30 * DAY;
  const { accessToken } = await ok(call('POST', '/auth/sign-in', { email: user.email, password: PASSWORD }));
  expect(await ok(withToken(call, accessToken)('GET', '/subscription'))).toEqual({ status: 'lapsed', expiresAt });
});

test('renewing early adds to the days that are left, and renewing late starts from today', async () => {
  const { signUp, clock } = await serverForTest();
  const user = await signUp();
  const daysAfterBuying = async (planId: string) =>
    (Date.parse((await ok(user.call('POST', '/subscription', { planId }))).expiresAt) - clock.time) / DAY;
  expect([await daysAfterBuying('yearly'), await daysAfterBuying('monthly')]).toEqual([365, 395]);
  await ok(user.call('DELETE', '/subscription'));
  clock.time += 60_000;
  expect(await daysAfterBuying('monthly')).toBe(30);
});

test("a project follows its owner's subscription, and stays listed after a lapse", async () => {
  const { signUp } = await serverForTest();
  const owner = await signUp();
  const { id } = await createProject(owner);
  const member = await join(await signUp(), owner, id, 'planner');
  const listed = async () => (await ok(member.call('GET', '/projects'))).projects;
  expect(await listed()).toMatchObject([{ id, subscribed: true }]);

  expect((await ok(owner.call('DELETE', '/subscription'))).status).toBe('lapsed');
  await ok(member.call('POST', '/subscription', { planId: 'monthly' }));
  expect(await listed()).toMatchObject([{ id, subscribed: false }]);
});

test('with self-service off, only the operator changes subscriptions', async () => {
  const user = await (await serverForTest({ settings: { selfService: false } })).signUp();
  expect((await ok(user.call('GET', '/subscription/plans'))).selfService).toBe(false);
  expect((await user.call('POST', '/subscription', { planId: 'monthly' })).status).toBe(403);
  expect((await user.call('DELETE', '/subscription')).status).toBe(403);
  expect((await ok(user.call('GET', '/subscription'))).status).toBe('none');
});
