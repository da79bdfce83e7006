import { Kysely, Migrator, sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSession } from '../../auth/sessions';
import { ok, withToken } from '../../testing/client';
import { serverForTest } from '../../testing/fixtures';
import { migrate } from '../../start-up/migrate';
import { openSqlite, sqliteDialect } from '../sqlite';
import type { Tables } from '../tables';
import { MIGRATIONS } from '.';

test('invites made before the upgrade can be listed, cancelled and used, but not by a former member', async () => {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(openSqlite(':memory:')) });
  await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo('003-log-bodies');
  for (const statement of [
    `insert into users values ('maria', 'm@example.com', 'Maria', 'x', null, 0), ('ana', 'a@example.com', 'Ana', 'x', null, 0)`,
    `insert into projects values ('job', 'Riverside', 'maria', 1, '[1]', 'UTC', 0, '', 0, null, 0, 0)`,
    `insert into memberships values ('job', 'maria', 'planner', null, 0, 0), ('job', 'ana', 'viewer', null, 0, 1)`,
    ...['AAAA2222', 'BBBB2222'].map(
      (code) => `insert into invites values ('${code}', 'job', 'planner', null, 'maria', 4e12, null, 0)`,
    ),
  ]) {
    await sql.raw(statement).execute(db);
  }
  await migrate(db);

  const database = { db, url: null, backUp: () => Promise.reject(), destroy: () => db.destroy() };
  const { call, clock, signUp } = await serverForTest({ database });
  const as = async (userId: string) => withToken(call, (await startSession(db, userId, clock.now())).accessToken);
  const [maria, ana, newcomer] = [await as('maria'), await as('ana'), (await signUp()).call];
  const [cancelled, { code }] = (await ok(maria('GET', '/projects/job/invites'))).invites;
  await ok(maria('DELETE', `/projects/job/invites/${cancelled.id}`));
  expect((await newcomer('POST', '/invites/redeem', { code: cancelled.code })).status).toBe(409);
  expect((await ana('POST', '/invites/redeem', { code })).status).toBe(409);
  expect(await ok(newcomer('POST', '/invites/redeem', { code }))).toEqual({ projectId: 'job' });
});
