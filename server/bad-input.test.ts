import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Draft } from '@/models/types';
import { batchOf, join, ok, PASSWORD, type Method } from './testing/client';
import { serverForTest } from './testing/fixtures';
import { applyDrafts, createPlan } from './testing/plan';
import { pageUrl } from './testing/sign-in-page';

const SEED = 20270106;

/** Values that have broken parsers, databases and date libraries. */
const AWKWARD = [
  ...['', ' ', '\0', 'a\0b', '\ud83d', '<b>', "'; --", 'constructor', 'toString', 'a'.repeat(5_000)],
  ...[
    '2027-02-30',
    '2999-12-31',
    '2027-W00',
    '2027-W54',
    '2000-W01',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  ...['99999999999999999999', '2147483648.tag', '-1', '1.\0', 'NaN'],
  ...[null, true, false, -1, 0, 0.5, 1e21, [], {}],
];
const junk = fc.oneof({ weight: 4, arbitrary: fc.constantFrom<unknown>(...AWKWARD) }, fc.jsonValue({ maxDepth: 2 }));
// Fastify refuses a body with these keys whole, as it should.
const harmless = junk.filter((value) => !/"(__proto__|prototype)"/.test(JSON.stringify(value)));

async function planned() {
  const server = await serverForTest();
  const owner = await server.signUp();
  const plan = await createPlan(owner);
  const activity = plan.newActivity('Pull cable');
  await applyDrafts(owner, plan.projectId, [activity]);
  return { ...server, ...plan, owner, activity };
}

test('a damaged change is refused alone, gets the same answer again, and leaves a plan that downloads', async () => {
  const { owner, projectId, companyId, locationId, activity, changesUrl, newActivity, snapshot, clock } =
    await planned();
  const week = '2027-W01';
  const promise = {
    status: 'committed',
    committedWeek: week,
    plannedStart: '2027-01-05',
    plannedFinish: '2027-01-06',
    ownerId: owner.id,
  } as const;
  const sound: Draft[] = [
    { ...activity, set: { ...activity.set, description: 'Text', crewSize: 3, wbsId: null } },
    { ...activity, set: promise },
    { ...activity, week, set: { status: 'incomplete' }, reason: { category: 'weather', note: 'Rain' } },
    { ...activity, week, set: { status: 'complete' } },
    { ...activity, targetId: 'another', set: { ...activity.set, ...promise } },
    { kind: 'company', targetId: companyId, set: { name: 'Sparks', colour: '#112233' } },
    { kind: 'location', targetId: 'room', set: { name: 'Room', parentId: locationId } },
    { kind: 'workBreakdown', targetId: 'code', set: { code: '26', title: 'Electrical' } },
    { kind: 'project', targetId: projectId, set: { name: 'Riverside', weekStartDay: 1, timeZone: 'UTC' } },
  ];
  const damage = fc.record({
    draft: fc.constantFrom(...sound),
    place: fc.nat(),
    value: fc.option(harmless, { nil: undefined }),
  });
  const seen = new Set<string>();
  let { cursor } = await snapshot(owner);

  await fc.assert(
    fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 12 }), async (damages) => {
      const last = newActivity('Behind the damage');
      const body: any = structuredClone(
        batchOf([...damages.map(({ draft }) => structuredClone(draft)), last], clock.now()),
      );
      damages.forEach(({ place, value }, index) => {
        const change = body.changes[index];
        const places = [change, change.set, change.reason ?? {}].flatMap((part) =>
          Object.keys(part).map((key) => [part, key]),
        );
        const [part, key] = [...places, [body.changes, index], [change.set, 'promises']][place % (places.length + 2)];
        part[key] = value;
      });

      const { results } = await ok(owner.call('POST', changesUrl, body));
      expect(results).toHaveLength(body.changes.length);
      expect(results.at(-1).outcome).toBe('applied');
      const again = (await ok(owner.call('POST', changesUrl, body))).results;
      results.forEach((result: any, index: number) => {
        seen.add(result.outcome);
        if (result.outcome === 'refused') expect(result.error).toEqual(expect.any(String));
        else expect(again[index]).toEqual(result);
      });
      const difference = await snapshot(owner, cursor);
      expect(difference.activities.map(({ id }: any) => id)).toContain(last.targetId);
      cursor = difference.cursor;
    }),
    { seed: SEED, numRuns: 100, endOnFailure: true },
  );
  expect([...seen]).toEqual(expect.arrayContaining(['applied', 'refused']));
  await snapshot(owner);
  await ok(owner.call('GET', `/projects/${projectId}/insights`));
}, 120_000);

test('no awkward value in any field, query or path of any route gives a 5xx', async () => {
  const { owner, projectId, companyId, activity, signUp } = await planned();
  const member = await join(await signUp(), owner, projectId, 'viewer');
  const sound: Record<string, unknown> = {
    ...Object.fromEntries(new URLSearchParams(pageUrl().split('?')[1])),
    ...{ id: projectId, userId: member.id, activityId: activity.targetId, companyId, role: 'viewer', planId: 'yearly' },
    ...{
      email: 'new@example.com',
      password: PASSWORD,
      currentPassword: 'wrong',
      newPassword: PASSWORD,
      displayName: 'A',
    },
    ...{
      name: 'A',
      weekStartDay: 1,
      timeZone: 'UTC',
      deviceId: 'a',
      changes: [],
      code: 'ABCD2345',
      codeVerifier: 'a',
      redirectUri: 'a',
    },
  };
  const inUrl = (value: unknown) => encodeURIComponent(String(value).toWellFormed());
  const { paths } = await ok(owner.call('GET', '/openapi.json'));
  const faults: unknown[] = [];
  let tried = 0;

  for (const [pattern, methods] of Object.entries<any>(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries<any>(methods)) {
      const fields = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
      const query: string[] = parameters.filter((each: any) => each.in === 'query').map(({ name }: any) => name);
      for (const name of [...fields, ...parameters.map((each: any) => each.name)]) {
        for (const value of AWKWARD) {
          const values = { ...sound, ...(fields.includes('changes') && { userId: owner.id }), [name]: value };
          const given = (names: string[]) => names.filter((each) => each in values).map((each) => [each, values[each]]);
          const search = given(query).map(([key, each]) => `${key}=${inUrl(each)}`);
          const url = `${pattern.replace(/{(\w+)}/g, (_, key) => inUrl(values[key]))}?${search.join('&')}`;
          const { status } = await owner.call(
            method.toUpperCase() as Method,
            url,
            requestBody && Object.fromEntries(given(fields)),
          );
          if (status >= 500) faults.push({ method, pattern, name, value });
          tried++;
        }
      }
    }
  }
  expect(faults).toEqual([]);
  expect(tried).toBeGreaterThan(1_000);
  await ok(owner.call('GET', `/projects/${projectId}/snapshot`));
}, 120_000);

test.each([
  ['cut short', '{"deviceId": "a", "chan', 'application/json'],
  ['empty', '', 'application/json'],
  ['not an object', '[]', 'application/json'],
  ['a form', 'deviceId=a', 'application/x-www-form-urlencoded'],
  ['aimed at the prototype', '{"deviceId": "a", "changes": [], "__proto__": {}}', 'application/json'],
])('a body that is %s gets 400', async (_, body, type) => {
  const { owner, changesUrl } = await planned();
  expect(await owner.call('POST', changesUrl, body, { 'content-type': type })).toMatchObject({
    status: 400,
    body: { error: 'invalid_request' },
  });
});
