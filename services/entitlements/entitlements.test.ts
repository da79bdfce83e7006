import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY } from '@/server/clock';
import { manualClock, PASSWORD, startTestServer, type TestServerOptions } from '@/server/testing/server';
import { memoryStorage, testDevice } from '../session/testing/device';
import type { ProjectSummary } from '../sync/types';
import { isStoppedAtGate } from './gate';
import { createLocalEntitlements, EXPIRY_KEY } from './localEntitlements';
import { createServerEntitlements } from './serverEntitlements';

async function onServer(options: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  const user = await server.signUp();
  const session = await testDevice(await server.listen()).open();
  await session.signIn({ email: user.email, password: PASSWORD });
  return createServerEntitlements(session.accessFor(user.id).api);
}

describe.each([
  ['on the server', (clock) => onServer({ clock })],
  ['in local storage', async (clock) => createLocalEntitlements(memoryStorage(), clock)],
])('a subscription %s', (_where, create) => {
  it('goes from none to active to lapsed, and can be renewed', async () => {
    const clock = manualClock();
    const entitlements = await create(clock);
    expect(await entitlements.getStatus()).toEqual({ status: 'none', expiresAt: null });

    const [monthly, yearly] = await entitlements.listPlans();
    expect([monthly.id, yearly.id]).toEqual(['monthly', 'yearly']);
    const expiresAt = new Date(clock.time + monthly.days * DAY).toISOString();
    expect(await entitlements.purchase('monthly')).toEqual({ status: 'active', expiresAt });
    expect(await entitlements.restore()).toEqual({ status: 'active', expiresAt });

    clock.time += (monthly.days + 1) * DAY;
    expect(await entitlements.getStatus()).toEqual({ status: 'lapsed', expiresAt });
    expect((await entitlements.purchase('yearly')).status).toBe('active');
  });

  it('adds an early renewal to the days left, once for each request', async () => {
    const clock = manualClock();
    const entitlements = await create(clock);
    for (const requestId of ['a', 'b', 'b']) await entitlements.purchase('monthly', requestId);
    expect((await entitlements.getStatus()).expiresAt).toBe(new Date(clock.time + 60 * DAY).toISOString());
  });
});

it('offers no plans where only the operator grants them', async () => {
  const entitlements = await onServer({ settings: { selfService: false } });
  expect(await entitlements.listPlans()).toEqual([]);
  await expect(entitlements.purchase('monthly')).rejects.toMatchObject({ code: 'forbidden' });
});

it('lets a test flip the local status through storage', async () => {
  const storage = memoryStorage();
  const entitlements = createLocalEntitlements(storage, manualClock());
  await entitlements.purchase('yearly');
  await storage.setItem(EXPIRY_KEY, '2020-01-01T00:00:00.000Z');
  expect((await entitlements.getStatus()).status).toBe('lapsed');
});

it.each([
  ['a new account', 'none', true, 0, true],
  ['a lapsed subscriber with no projects', 'lapsed', true, 0, true],
  ['a subscriber', 'active', true, 0, false],
  ['an invited member', 'none', true, 1, false],
  ['an owner after a lapse', 'lapsed', true, 1, false],
  ['somebody whose projects have not arrived', 'none', false, 0, false],
  ['somebody with no signal', null, true, 0, false],
] as const)('the gate and %s', (_who, status, listed, count, stopped) => {
  const projects = Array.from({ length: count }, () => ({}) as ProjectSummary);
  expect(isStoppedAtGate(status && { status, expiresAt: null }, { listed, projects })).toBe(stopped);
});
