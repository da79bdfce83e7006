import { rulesOf } from '@/models/changes/applySetupChange';
import { packActivities } from '@/models/packed/activities';
import { countHistories, packHistories } from '@/models/packed/histories';
import type { Difference } from '@/models/packed/messages';
import type { Company, Setup } from '@/models/types';
import type { Db } from '../../db/tables';
import { knowsTeam, type Access } from '../../projects/access';
import { changedActivityIds } from '../store/activity-rows';
import { cursorAt, type ReplayedLog } from '../store/log';
import { newHistory } from './new-history';
import { replayInPages } from '../store/pages';
import { readDeletedCompanies, readSetup } from '../store/setup-rows';

/** A device that is further behind gets the whole plan, which is cheaper to make and to store. It fits any batch. */
const MOST_IN_A_DIFFERENCE = 2_500;

/** Small enough to send to devices that have not asked. */
export const isSmall = (difference: Difference): boolean =>
  countHistories(difference.histories) <= 20 && JSON.stringify(difference).length <= 16_000;

/** What changed after `afterSeq`, up to where `access` stands. */
export interface Changed {
  access: Access;
  afterSeq: number;
  activityIds: string[];
  setup: Setup;
  deletedCompanies: Company[];
}

/** Call it in the transaction that read `access`. Undefined when too much has changed. */
export async function findChanged(trx: Db, access: Access, afterSeq: number): Promise<Changed | undefined> {
  const { project, seq } = access;
  const activityIds =
    afterSeq === seq ? [] : await changedActivityIds(trx, project.id, afterSeq, MOST_IN_A_DIFFERENCE + 1);
  if (activityIds.length > MOST_IN_A_DIFFERENCE) return undefined;
  const deletedCompanies = activityIds.length > 0 ? await readDeletedCompanies(trx, project.id) : [];
  const setup = await readSetup(trx, project, afterSeq, !knowsTeam(access, afterSeq));
  return { access, afterSeq, activityIds, setup, deletedCompanies };
}

/** It reads only the log, so it needs no transaction. `ready` are activities that the caller has just replayed. */
export async function packDifference(
  db: Db,
  { access, afterSeq, activityIds, setup, deletedCompanies }: Changed,
  ready: ReadonlyMap<string, ReplayedLog> = new Map(),
): Promise<Difference> {
  const ruling = { project: access.project, companies: deletedCompanies };
  const rules = rulesOf(ruling);
  const changed = activityIds.flatMap((id) => ready.get(id) ?? []);
  const unread = activityIds.filter((id) => !ready.has(id));
  for await (const page of replayInPages(db, ruling, unread, access.seq)) changed.push(...page);
  // A change of the setup, or a rebuild, may have altered any event.
  const onlyTheseChanged =
    changed.flatMap(({ log }) => log.filter(({ seq }) => seq > afterSeq)).length === access.seq - afterSeq;
  const knownSeq = onlyTheseChanged ? afterSeq : 0;
  return {
    ...setup,
    cursor: cursorAt(access),
    activities: packActivities(changed.map(({ activity }) => activity)),
    histories: packHistories(changed.map((each) => [each.activity.id, newHistory(each, knownSeq, rules)])),
  };
}
