import { withPresentOwners } from '@/models/plan/owners';
import { listNameOf, ROW_KINDS } from '@/models/plan/kinds';
import { missReasonOf, promiseFor } from '@/models/plan/promises';
import { codeOf, listOf, live } from '@/models/plan/setup';
import { withMirror } from '@/models/changes/steps/mirror';
import { weekAt } from '@/models/plan/weeks';
import type { Replayed } from '@/models/changes/replay';
import type { Activity, Setup, SetupRow, Week } from '@/models/types';
import { toIso } from '../../clock';

/** The plan as the HTTP API documents it, with the field names of the data model. */

/** What is stored mirrors the promise that was open at the activity's last change. A script gets today's. */
function plainActivity(setup: Setup, activity: Activity, thisWeek: Week): object {
  const shown = withPresentOwners(
    setup,
    activity.creationUndone ? activity : withMirror(activity, thisWeek, setup.project),
  );
  return {
    ...shown,
    ownerId: (promiseFor(shown, shown.committedWeek) ?? shown).ownerId,
    conflicts: undefined,
    overruled: undefined,
    projectId: setup.project.id,
    wbsId: codeOf(setup, activity.wbsId)?.id ?? null,
    updatedAt: toIso(activity.updatedAt),
  };
}

export const plainHistory = ({ activity, history }: Replayed): object[] =>
  history.flatMap(({ seq, at, by, arrivedAt, week, edits, undone = false }) =>
    edits.map((edit) => ({
      id: `${activity.id}:${seq}:${edit.field}`,
      activityId: activity.id,
      ...edit,
      at: toIso(at),
      by,
      week,
      undone,
      arrivedAt: arrivedAt && toIso(arrivedAt),
    })),
  );

const plainReasons = ({ activity, history }: Replayed): object[] =>
  activity.promises.flatMap((promise) => {
    const [{ week }, reason] = [promise, missReasonOf(promise)];
    const given = history.findLast(
      (event) =>
        event.week === week && !event.undone && event.edits.some(({ field }) => /^(reason|cutShort)/.test(field)),
    );
    if (!reason || !given) return [];
    return {
      id: `${activity.id}:${week}`,
      activityId: activity.id,
      week,
      ...reason,
      createdAt: toIso(given.at),
      createdBy: given.by,
    };
  });

function plainSetup(setup: Setup, withDeleted: boolean): object {
  const { project } = setup;
  const rows = <Row extends { deleted: boolean }>(list: readonly Row[]): readonly Row[] =>
    withDeleted ? list : live(list);
  const plainRow = (row: SetupRow): object => ({
    ...row,
    ...{ createdAt: undefined, conflicts: undefined, hidden: undefined, reassignment: undefined, pastSeats: undefined },
    ...('reassignment' in row && { reassignTo: row.reassignment?.to ?? null }),
    projectId: project.id,
  });
  const lists = ROW_KINDS.map((kind) => [listNameOf(kind), rows(listOf(setup, kind)).map(plainRow)]);
  const members = rows(setup.members).map((member) => ({ ...member, pastSeats: undefined }));
  return { project, members, ...Object.fromEntries(lists) };
}

export interface PlainSnapshot {
  head: { cursor: string; reset: boolean; now: string };
  /** The whole setup, and the part of it to send. */
  setup: Setup;
  changedSetup: Setup;
  /** A difference marks removed rows; a whole plan leaves them out. */
  isDifference: boolean;
  pages(): AsyncIterable<Replayed[]>;
}

/** One JSON object, made a page at a time: a large plan's history is tens of megabytes. */
export async function* plainSnapshotText({
  head,
  setup,
  changedSetup,
  isDifference,
  pages,
}: PlainSnapshot): AsyncGenerator<string> {
  const items = (rows: object[]): string => JSON.stringify(rows).slice(1, -1);
  // History goes first and is sent at once; the two smaller lists wait as text.
  const [activities, missReasons]: string[][] = [[], []];
  const thisWeek = weekAt(Date.parse(head.now), setup.project);
  let comma = '';
  yield `${JSON.stringify({ ...head, ...plainSetup(changedSetup, isDifference) }).slice(0, -1)},"history":[`;
  for await (const all of pages()) {
    const page = all.filter(({ activity }) => isDifference || !activity.deleted);
    if (page.length === 0) continue;
    activities.push(items(page.map(({ activity }) => plainActivity(setup, activity, thisWeek))));
    missReasons.push(items(page.flatMap(plainReasons)));
    yield comma + items(page.flatMap(plainHistory));
    comma = ',';
  }
  yield `],"missReasons":[${missReasons.filter(Boolean).join(',')}],"activities":[`;
  for (const [index, text] of activities.entries()) yield (index > 0 ? ',' : '') + text;
  yield ']}';
}
