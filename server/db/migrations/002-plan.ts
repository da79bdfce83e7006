import type { Kysely } from 'kysely';
import { belongsTo, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const projectTable = (name: string) =>
    schema.createTable(name).addColumn('project_id', 'text', belongsTo('projects'));

  await projectTable('changes')
    .addColumn('seq', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('tag', 'text', required)
    .addColumn('target_id', 'text', required)
    .addColumn('company_id', 'text')
    .addColumn('lost', 'integer', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('changes_key', ['project_id', 'seq'])
    .addUniqueConstraint('changes_by_id', ['project_id', 'id'])
    .execute();
  await schema.createIndex('changes_by_target').on('changes').columns(['project_id', 'target_id']).execute();

  await projectTable('activities')
    .addColumn('id', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('last_week', 'text', required)
    .addColumn('company_id', 'text', required)
    .addColumn('location_id', 'text', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('state', 'text', required)
    .addPrimaryKeyConstraint('activities_key', ['project_id', 'id'])
    .execute();
  await schema.createIndex('activities_by_seq').on('activities').columns(['project_id', 'seq']).execute();

  await projectTable('setup_rows')
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('state', 'text', required)
    .addPrimaryKeyConstraint('setup_rows_key', ['project_id', 'id'])
    .execute();
  await schema.createIndex('setup_rows_by_seq').on('setup_rows').columns(['project_id', 'seq']).execute();

  await projectTable('promise_counts')
    .addColumn('week', 'text', required)
    .addColumn('company_id', 'text', required)
    .addColumn('standing', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('promise_counts_key', ['project_id', 'week', 'company_id', 'standing', 'category'])
    .execute();
}
