import { sql } from 'kysely';
import { isStorableText } from '@/models/text';
import type { Member } from '@/models/types';
import type { Db } from '../db/tables';
import { invalidField } from '../http/errors';

/** What an invite offers and a member holds. */
export type Seat = Pick<Member, 'role' | 'companyId'>;

export async function checkSeat(db: Db, projectId: string, { role, companyId }: Seat): Promise<void> {
  if (companyId === null) {
    if (role === 'lastPlanner') throw invalidField('companyId', 'is required for a lastPlanner.');
  } else if (!isStorableText(companyId) || !(await hasCompany(db, projectId, companyId))) {
    throw invalidField('companyId', 'must be a company of this project. If it is new, sync first.');
  }
}

async function hasCompany(db: Db, projectId: string, companyId: string): Promise<boolean> {
  const { rows } =
    await sql`select 1 from setup_rows where project_id = ${projectId} and id = ${companyId} and kind = 'company' and deleted = 0`.execute(
      db,
    );
  return rows.length > 0;
}
