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
  const row = await db
    .selectFrom('setup_rows')
    .select('id')
    .where('project_id', '=', projectId)
    .where('id', '=', companyId)
    .where('kind', '=', 'company')
    .where('deleted', '=', 0)
    .executeTakeFirst();
  return row !== undefined;
}
