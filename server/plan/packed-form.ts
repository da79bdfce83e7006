import { setImmediate as nextTurn } from 'node:timers/promises';
import { rulesOf } from '@/models/changes/applySetupChange';
import { packActivities, packBriefs } from '@/models/packed/activities';
import { inBrief } from '@/models/packed/brief';
import { packHistories, shortIdsOf, type LazyHistory } from '@/models/packed/histories';
import { HttpError } from '../http/errors';
import { PACKED_FORM, type Difference } from '@/models/packed/messages';
import type { Replayed } from '@/models/changes/replay';
import type { Setup } from '@/models/types';
import type { Db } from '../db/tables';
import { knowsTeam, type Access } from '../projects/access';
import { changedActivityIds, readBriefs } from './activity-rows';
import { cursorAt, readLogs, replayStored, type ReplayedLog } from './log';
import { newHistory } from './new-history';
import { replayInPages } from './reading';
import { readDeletedCompanies, readSetup } from './setup-rows';

/** A device that is further behind gets the whole plan, which is cheaper to make and to store. It fits any batch. */
const MOST_IN_A_DIFFERENCE = 2_500;

/** An app that asks for another form could not read the answer. Its queue waits until it has been updated. */
export function requireOwnForm(form: string | undefined): void {
  if (form === undefined || form === PACKED_FORM) return;
  throw new HttpError('update_needed', `This server gives the form ${PACKED_FORM}. Update the app.`);
}

export const line = (value: object): string => `${JSON.stringify(value)}\n`;

const wholeHistory = ({ history }: Replayed): LazyHistory => ({ from: 0, read: () => history });

/** Undefined when too much has changed. `ready` are activities that the caller has just replayed. */
export async function readDifference(
  trx: Db,
  access: Access,
  afterSeq: number,
  ready: ReadonlyMap<string, ReplayedLog> = new Map(),
): Promise<Difference | undefined> {
  const projectId = access.project.id;
  const ids =
    afterSeq === access.seq ? [] : await changedActivityIds(trx, projectId, afterSeq, MOST_IN_A_DIFFERENCE + 1);
  if (ids.length > MOST_IN_A_DIFFERENCE) return undefined;
  const logs = await readLogs(
    trx,
    projectId,
    ids.filter((id) => !ready.has(id)),
  );
  const companies = ids.length > 0 ? await readDeletedCompanies(trx, projectId) : [];
  const rules = rulesOf({ project: access.project, companies });
  const changed = ids.map((id) => ready.get(id) ?? replayStored(logs.get(id) ?? [], rules));
  // A change of the setup, or a rebuild, may have altered any event.
  const onlyTheseChanged =
    changed.flatMap(({ log }) => log.filter(({ seq }) => seq > afterSeq)).length === access.seq - afterSeq;
  const historyOf = (each: ReplayedLog) => (onlyTheseChanged ? newHistory(each, afterSeq, rules) : wholeHistory(each));
  return {
    ...(await readSetup(trx, access.project, afterSeq, !knowsTeam(access, afterSeq))),
    cursor: cursorAt(access),
    activities: packActivities(changed.map(({ activity }) => activity)),
    histories: packHistories(changed.map((each) => [each.activity.id, historyOf(each)])),
  };
}

/** A line for each chunk of the plan as it was at change number `seq`, a page at a time. */
export async function* chunkLines(
  db: Db,
  setup: Setup,
  chunks: readonly string[][],
  seq: number,
): AsyncGenerator<string> {
  const projectId = setup.project.id;
  for (const page of chunks) {
    const briefs = await readBriefs(db, projectId, page, seq);
    // The few that were edited since the download began are replayed as they were then.
    const edited = page.filter((id) => !briefs.has(id));
    for (const [id, log] of await readLogs(db, projectId, edited, seq)) {
      briefs.set(id, inBrief(replayStored(log, rulesOf(setup)).activity));
    }
    yield line(packBriefs(page.map((id) => briefs.get(id)!)));
    await nextTurn();
  }
}

/** The last line has no rows, which tells a device that nothing was cut off. */
export async function* historyLines(db: Db, setup: Setup, ids: readonly string[], seq: number): AsyncGenerator<string> {
  const nameOf = shortIdsOf(ids);
  for await (const page of replayInPages(db, setup, ids, seq)) {
    yield line(packHistories(page.map((each) => [nameOf(each.activity.id), wholeHistory(each)])));
  }
  yield line(packHistories([]));
}
