import type { Kysely } from 'kysely';
import { belongsTo, key, required, startsAs } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('display_name', 'text', required)
    .addColumn('password_hash', 'text', required)
    .addColumn('subscribed_until', 'bigint')
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('access_tokens')
    .addColumn('hash', 'text', key)
    .addColumn('session_id', 'text', belongsTo('sessions'))
    .addColumn('user_id', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('refresh_tokens')
    .addColumn('hash', 'text', key)
    .addColumn('session_id', 'text', belongsTo('sessions'))
    .addColumn('generation', 'integer', required)
    .execute();
  await schema
    .createTable('sign_in_codes')
    .addColumn('hash', 'text', key)
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('challenge', 'text', required)
    .addColumn('redirect_uri', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('projects')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('owner_id', 'text', belongsTo('users'))
    .addColumn('week_start_day', 'integer', required)
    .addColumn('week_start_days', 'text', required)
    .addColumn('time_zone', 'text', required)
    .addColumn('seq', 'integer', startsAs(0))
    .addColumn('tag', 'text', startsAs(''))
    .addColumn('team_seq', 'integer', startsAs(0))
    .addColumn('rev', 'text')
    .addColumn('created_at', 'bigint', required)
    .addColumn('updated_at', 'bigint', required)
    .execute();
  await schema
    .createTable('memberships')
    .addColumn('project_id', 'text', belongsTo('projects'))
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('role', 'text', required)
    .addColumn('company_id', 'text')
    .addColumn('joined_at', 'bigint', required)
    .addColumn('deleted', 'integer', startsAs(0))
    .addPrimaryKeyConstraint('memberships_key', ['project_id', 'user_id'])
    .execute();
  await schema
    .createTable('invites')
    .addColumn('code', 'text', key)
    .addColumn('project_id', 'text', belongsTo('projects'))
    .addColumn('role', 'text', required)
    .addColumn('company_id', 'text')
    .addColumn('created_by', 'text', belongsTo('users'))
    .addColumn('expires_at', 'bigint', required)
    .addColumn('used_by', 'text')
    .addColumn('used_at_sign_up', 'integer', startsAs(0))
    .execute();

  const indexes = {
    sessions: 'user_id',
    access_tokens: 'session_id',
    refresh_tokens: 'session_id',
    projects: 'owner_id',
    memberships: 'user_id',
    invites: 'project_id',
  };
  for (const [table, column] of Object.entries(indexes)) {
    await schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();
  }
}
