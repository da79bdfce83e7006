import { sql, type Kysely } from 'kysely';
import { belongsTo, required, startsAs } from './columns';

/** The replay gives more than it did, so every project is marked to be rebuilt from its log. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable('projects').addColumn('extras', 'text', startsAs('{}')).execute();
  await schema.alterTable('projects').addColumn('log_bytes', 'bigint', startsAs(0)).execute();
  await schema.alterTable('projects').addColumn('needs_rebuild', 'integer', startsAs(0)).execute();
  await schema.alterTable('activities').addColumn('wbs_id', 'text').execute();
  await schema
    .createIndex('changes_by_company')
    .on('changes')
    .columns(['project_id', 'company_id'])
    .where('company_id', 'is not', null)
    .execute();

  await schema.dropTable('promise_counts').execute();
  await schema
    .createTable('promise_counts')
    .addColumn('project_id', 'text', belongsTo('projects'))
    .addColumn('week', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('promise_counts_key', ['project_id', 'week', 'kind'])
    .execute();

  await sql`update projects set needs_rebuild = 1`.execute(db);
}
