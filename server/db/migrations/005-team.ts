import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import { belongsTo, required, startsAs } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const userTable = (name: string) => schema.createTable(name).addColumn('user_id', 'text', belongsTo('users'));

  await userTable('known_devices')
    .addColumn('kind', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('seen_at', 'bigint', required)
    .addPrimaryKeyConstraint('known_devices_key', ['user_id', 'kind', 'hash'])
    .execute();
  await userTable('requests')
    .addColumn('hash', 'text', required)
    .addColumn('result', 'text')
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('requests_key', ['user_id', 'hash'])
    .execute();
  await userTable('tombstones')
    .addColumn('project_id', 'text', required)
    .addColumn('cause', 'text', required)
    .addPrimaryKeyConstraint('tombstones_key', ['user_id', 'project_id'])
    .execute();
  await userTable('invite_bars')
    .addColumn('code', 'text', (column) => column.notNull().references('invites.code').onDelete('cascade'))
    .addPrimaryKeyConstraint('invite_bars_key', ['code', 'user_id'])
    .execute();

  await schema.alterTable('sessions').addColumn('set_password', 'integer', startsAs(0)).execute();
  await schema.alterTable('memberships').addColumn('foreman_ids', 'text', startsAs('[]')).execute();
  await schema.alterTable('invites').addColumn('id', 'text', startsAs('')).execute();
  await schema.alterTable('invites').addColumn('foreman_id', 'text').execute();
  await schema.alterTable('invites').dropColumn('used_at_sign_up').execute();

  const invites = await sql<{ code: string }>`select code from invites`.execute(db);
  for (const { code } of invites.rows)
    await sql`update invites set id = ${randomUUID()} where code = ${code}`.execute(db);
  // Nothing says which of these codes a former member saw while still in the project.
  await sql`
    insert into invite_bars (user_id, code)
    select user_id, code from memberships join invites using (project_id) where deleted = 1`.execute(db);
}
