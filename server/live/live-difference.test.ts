import { expect, test } from 'vitest';
import { unpackActivities } from '@/models/packed/activities';
import { PACKED_FORM } from '@/models/packed/messages';
import { digest } from '../auth/secrets';
import { batchOf, join, ok } from '../testing/client';
import { PATIENCE, serverForTest, socketForTest } from '../testing/fixtures';
import { createPlan } from '../testing/plan';

async function crewOfTwo(form = PACKED_FORM) {
  const server = await serverForTest();
  const origin = await server.listen();
  const owner = await server.signUp();
  const plan = await createPlan(owner);
  const member = await join(await server.signUp(), owner, plan.projectId, 'viewer');
  const witness = await socketForTest(origin, owner.accessToken, PACKED_FORM);
  const listener = await socketForTest(origin, member.accessToken, form);
  for (const { watch } of [witness, listener]) await watch(plan.projectId);
  const { cursor: since } = await plan.snapshot(owner);

  /** Sends them as the app does. Resolves to what the member has heard of that batch. */
  async function add(titles: string[]) {
    const batch = batchOf(titles.map((title) => plan.newActivity(title)));
    const { cursor } = await ok(owner.call('POST', plan.changesUrl, { ...batch, since, form: PACKED_FORM }));
    await expect.poll(() => witness.heard.some((event) => event.cursor === cursor), PATIENCE).toBe(true);
    await listener.settle();
    return listener.heard.filter((event) => event.cursor === cursor);
  }
  return { ...server, member, since, add };
}

test('a small batch reaches the app with its difference, from the cursor before it', async () => {
  const { since, add } = await crewOfTwo();
  const [first, ...others] = await add(['Conduit']);
  expect(others).toEqual([]);
  expect(first.liveDifference).toMatchObject({ after: since, difference: { cursor: first.cursor } });
  expect(unpackActivities(first.liveDifference!.difference.activities)).toMatchObject([{ title: 'Conduit' }]);
  expect((await add(['Cable']))[0].liveDifference!.after).toBe(first.cursor);
});

const cursorAlone = [{ projectId: expect.any(String), cursor: expect.any(String) }];

test('a large batch, or a socket that names another form, gets the cursor alone', async () => {
  expect(await (await crewOfTwo()).add(Array(50).fill('Sockets'))).toEqual(cursorAlone);
  expect(await (await crewOfTwo('another')).add(['Conduit'])).toEqual(cursorAlone);
});

type Crew = Awaited<ReturnType<typeof crewOfTwo>>;

test.each<[string, (crew: Crew) => Promise<unknown>]>([
  [
    'a removal',
    ({ db, member }) => db.updateTable('memberships').set({ deleted: 1 }).where('user_id', '=', member.id).execute(),
  ],
  ['a sign-out', ({ db, member }) => db.deleteFrom('sessions').where('user_id', '=', member.id).execute()],
  [
    "a token's end",
    ({ db, member, clock }) =>
      db
        .updateTable('access_tokens')
        .set({ expires_at: clock.time })
        .where('hash', '=', digest(member.accessToken))
        .execute(),
  ],
])('after %s that this process was never told of, no data is sent', async (_, endRight) => {
  const crew = await crewOfTwo();
  await endRight(crew);
  expect((await crew.add(['Conduit'])).filter(({ liveDifference }) => liveDifference)).toEqual([]);
});
