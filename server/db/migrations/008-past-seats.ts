import type { Kysely } from 'kysely';
import { startsAs } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('memberships').addColumn('past_seats', 'text', startsAs('[]')).execute();
}
