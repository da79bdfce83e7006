import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Difference } from '@/models/packed/messages';
import { settleLocations } from '@/models/plan/setup';
import type { Change, Instant } from '@/models/types';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { HttpError } from '../../http/errors';
import { listMembers, requireMember, withLockedProject, type Access } from '../../projects/access';
import { readUsage } from '../store/activity-rows';
import { findChanged, packDifference } from '../reading/difference';
import { appendChanges } from '../store/log';
import { prepareBatch, type BatchWrites, type PreparedBatch } from './prepare-batch';
import { ROWS_PER_PAGE, seqOfKnown } from '../store/pages';
import { writeSetup } from '../store/setup-rows';

export interface BatchRequest {
  projectId: string;
  userId: string;
  deviceId: string;
  changes: unknown[];
  /** The cursor from which the sender wants a difference. */
  since?: string;
}

export interface AppliedBatch {
  now: Instant;
  /** The project as the batch found it. */
  before: Access;
  /** Left out when `since` is unknown, and so nothing was applied. */
  batch?: PreparedBatch;
  difference?: Difference;
}

type Prepared = Omit<AppliedBatch, 'difference'> & { afterSeq?: number };

/** A change to a company or to the project may alter thousands of activities. */
const mayTakeLong = (changes: readonly unknown[]): boolean =>
  changes.length > ROWS_PER_PAGE || changes.some((each) => ['company', 'project'].includes((each as Change)?.kind));

async function prepare(db: Db, before: Access, request: BatchRequest, now: Instant): Promise<Prepared> {
  if (!before.project.subscribed) {
    throw new HttpError(
      'subscription_lapsed',
      "The plan is read-only until the project's owner renews the subscription.",
    );
  }
  const { deviceId, changes, since } = request;
  const afterSeq = since ? await seqOfKnown(db, before, since) : undefined;
  if (since && afterSeq === undefined) return { now, before };
  return { now, before, afterSeq, batch: await prepareBatch(db, before, deviceId, changes, now) };
}

/** All that a batch reads changes only with the project's own row, which holds its cursor, or with its members. */
const stillHolds = async (trx: Db, { before, batch }: Prepared, access: Access): Promise<boolean> =>
  isDeepStrictEqual(before, access) && isDeepStrictEqual(batch?.members, await listMembers(trx, access.project.id));

async function write(trx: Db, { project, seq, tag }: Access, writes: BatchWrites): Promise<void> {
  const { changes, activities, setupBefore, setup, touchesHiddenLocation } = writes;
  const bytes = await appendChanges(trx, project.id, tag, changes);
  await activities.write(trx);
  const locations = touchesHiddenLocation ? settleLocations(setup, await readUsage(trx, project.id)) : setup.locations;
  await writeSetup(trx, setupBefore, { ...setup, locations }, { seq, tag, bytes });
}

/**
 * Applies a batch in one transaction. SQLite has one writer for all projects, so a long batch is worked out before the
 * transaction begins, and again inside it only if the project has changed meanwhile.
 */
export async function applyBatch(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  request: BatchRequest,
): Promise<AppliedBatch> {
  const { projectId, userId, changes } = request;
  const early =
    mayTakeLong(changes) &&
    (await prepare(db, await requireMember(db, projectId, userId, clock.now()), request, clock.now()));

  const [prepared, changed] = await withLockedProject(db, projectId, userId, clock.now(), async (trx, access) => {
    const current =
      early && (await stillHolds(trx, early, access)) ? early : await prepare(trx, access, request, clock.now());
    const { batch, afterSeq } = current;
    if (batch?.writes) await write(trx, batch.access, batch.writes);
    return [
      current,
      batch && afterSeq !== undefined ? await findChanged(trx, batch.access, afterSeq) : undefined,
    ] as const;
  });
  // Those who waited for the transaction go before the answer is packed.
  if (early) await nextTurn();
  return { ...prepared, difference: changed && (await packDifference(db, changed, prepared.batch?.replayed)) };
}
