import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('sessions').addColumn('replaced_password_hash', 'text').execute();
  await schema.alterTable('sessions').dropColumn('set_password').execute();
}
