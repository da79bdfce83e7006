import type { Kysely } from 'kysely';

/** A change's body holds its first answer too. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('changes').dropColumn('lost').execute();
}
