import { setImmediate as nextTurn } from 'node:timers/promises';
import { rulesOf } from '@/models/changes/applySetupChange';
import { packSparse } from '@/models/packed/activities';
import { toSparse } from '@/models/packed/sparse';
import { packHistories, shortIdsOf, type LazyHistory } from '@/models/packed/histories';
import { HttpError } from '../../http/errors';
import { PACKED_FORM } from '@/models/packed/messages';
import type { Replayed } from '@/models/changes/replay';
import type { Setup } from '@/models/types';
import type { Db } from '../../db/tables';
import { readSparse } from '../store/activity-rows';
import { readLogs, replayStored } from '../store/log';
import { replayInPages } from '../store/pages';

/** An app that asks for another form could not read the answer. Its queue waits until it has been updated. */
export function requireOwnForm(form: string | undefined): void {
  if (form === undefined || form === PACKED_FORM) return;
  throw new HttpError('update_needed', `This server gives the form ${PACKED_FORM}. Update the app.`);
}

export const line = (value: object): string => `${JSON.stringify(value)}\n`;

const wholeHistory = ({ history }: Replayed): LazyHistory => ({ from: 0, read: () => history });

/** A line for each chunk of the plan as it was at change number `seq`, a page at a time. */
export async function* chunkLines(
  db: Db,
  setup: Setup,
  chunks: readonly string[][],
  seq: number,
): AsyncGenerator<string> {
  const projectId = setup.project.id;
  for (const page of chunks) {
    const sparseRows = await readSparse(db, projectId, page, seq);
    // The few that were edited since the download began are replayed as they were then.
    const edited = page.filter((id) => !sparseRows.has(id));
    for (const [id, log] of await readLogs(db, projectId, edited, seq)) {
      sparseRows.set(id, toSparse(replayStored(log, rulesOf(setup)).activity));
    }
    yield line(packSparse(page.map((id) => sparseRows.get(id)!)));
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
