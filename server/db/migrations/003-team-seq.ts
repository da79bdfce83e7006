import type { Kysely } from 'kysely';
import { startsAs } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('projects').addColumn('team_seq', 'integer', startsAs(0)).execute();
}
