// The three-way comparison of a row, its task, and what the row's source said last time.
import { sameItems } from '../../lists';
import { datesOf, type Days, daysOfSpan, inOrder } from '../../plan/days';
import { heirOf } from '../../plan/rights';
import { codeOf, companyOf, locationPath } from '../../plan/setup';
import { isPromisedFrom } from '../../plan/promises';
import type { Said, Setup } from '../../types';
import type { Named } from '../names';
import { daysOfRow } from '../rows';
import { nameKey, textOf } from '../table';
import type { ImportRow } from './entries';
import { fitted, type Now } from './fitDays';
import type { Cause, Difference } from './outcome';
import type { Task } from './tasks';

/** Those that an open promise shares with its task. */
export const CARD_FIELDS = ['companyId', 'locationId', 'crewSize', 'ownerId'] as const;
const FIELDS = ['title', 'reference', 'wbsId', ...CARD_FIELDS] as const;
export type PlainField = (typeof FIELDS)[number];
export const isPlainField = (field: string): boolean => (FIELDS as readonly string[]).includes(field);

/** What a row gives for each field, or null where it is silent. */
export type RowValues = Pick<Said, PlainField> & {
  days: Days;
  /** Its first and last day do not give the others. */ hasGaps: boolean;
};

export const daysSaid = (said: Said, { project }: Setup): Days => daysOfRow({ days: null, ...said }, project);

/** Names may repeat in a project, and a task keeps the one that it has. */
export function valuesOf(entry: ImportRow, days: Days, task: Task | undefined, setup: Setup): RowValues {
  const { title, reference, company, location, code, signs, row } = entry;
  const isFromDates = !row.days && days === entry.days;
  const own = task?.activity;
  const idOf = (named: Named | null, ownId: string | null | undefined, ownName: () => string | undefined) =>
    named && ownId && named.id !== ownId && nameKey(named.name) === nameKey(ownName() ?? '')
      ? ownId
      : (named?.id ?? null);
  return {
    title,
    reference,
    companyId: signs.company ? idOf(company, own?.companyId, () => companyOf(setup, own?.companyId)?.name) : null,
    locationId: signs.place ? idOf(location, own?.locationId, () => locationPath(setup, own?.locationId)) : null,
    wbsId: idOf(code, own?.wbsId, () => codeOf(setup, own?.wbsId)?.code),
    crewSize: row.crew,
    ownerId: null,
    days,
    hasGaps: !isFromDates && !sameItems(days, daysOfSpan(datesOf(days), setup.project)),
  };
}

function plainDifference(field: PlainField, theirs: string | number, task: Task, now: Now): Difference | undefined {
  const { activity, parts, said } = task;
  const ours = field === 'reference' ? (activity.reference ?? parts[0].reference) : activity[field];
  const isSame = (a: unknown, b: unknown): boolean =>
    a === b || (typeof a === 'string' && typeof b === 'string' && textOf(a) === textOf(b));
  if (isSame(ours, theirs)) return;
  const before = field === 'companyId' && said?.companyId ? heirOf(now.setup, said.companyId) : said?.[field];
  const isOnCard = (CARD_FIELDS as readonly string[]).includes(field);

  let cause: Cause = isSame(before, theirs) ? 'team' : said && isSame(before, ours) ? 'file' : 'both';
  // Nobody on site has a use for a reference, and next week's rows are found by it.
  if (field === 'reference') cause = ours === null && cause === 'both' ? 'file' : cause;
  else if (activity.finished) cause = 'finished';
  else if (isOnCard && isPromisedFrom(activity, now.thisWeek)) cause = 'promised';
  return { field, ours, theirs, cause };
}

/** Two dates gave the task the days between them that were worked then. Closing one is no edit of the task. */
function withDaysClosedSince(said: Days, ours: Days, { project: { daysOff } }: Setup): Days {
  const closed = ours.filter((day) => day > said[0] && day < said[said.length - 1] && daysOff?.includes(day));
  return closed.length > 0 ? inOrder([...said, ...closed]) : said;
}

function daysDifference(theirs: Days, task: Task, now: Now): Difference | undefined {
  const ours = task.days;
  if (theirs.length === 0 || sameItems(ours, theirs)) return;
  const becomes = fitted(theirs, task, now);
  const before = task.said && daysSaid(task.said, now.setup);
  const laid = before && (task.said?.days ? before : withDaysClosedSince(before, ours, now.setup));
  const isUntouched = laid?.length === ours.length && sameItems(fitted(laid, task, now), ours);
  if (before && laid && sameItems(before, theirs) && sameItems(laid, ours)) return;

  let cause: Cause = before && sameItems(before, theirs) ? 'team' : isUntouched ? 'file' : 'both';
  if (sameItems(becomes, ours)) cause = task.activity.finished ? 'finished' : 'promised';
  return { field: 'days', ours, theirs, becomes, cause };
}

/** An empty cell clears nothing, and neither does the answer given for a whole sheet. */
export function differencesOf(values: RowValues, task: Task, now: Now): Difference[] {
  const plain = FIELDS.map((field) => {
    const theirs = values[field];
    return theirs === null ? undefined : plainDifference(field, theirs, task, now);
  });
  return [daysDifference(values.days, task, now), ...plain].filter((each) => each !== undefined);
}

/** What the task is to remember of this row. `before` fills its empty cells. */
export function saidOf(source: string, values: RowValues, links: readonly string[], before: Partial<Said>): Said {
  const { days, hasGaps } = values;
  const [start, finish] =
    days.length > 0 ? [days[0], days[days.length - 1]] : [before.start ?? null, before.finish ?? null];
  const gaps = days.length === 0 ? before.days : hasGaps && days;
  return {
    source,
    title: values.title,
    reference: values.reference ?? before.reference ?? null,
    companyId: values.companyId ?? before.companyId ?? null,
    locationId: values.locationId ?? before.locationId ?? null,
    wbsId: values.wbsId ?? before.wbsId ?? null,
    crewSize: values.crewSize ?? before.crewSize ?? null,
    ownerId: values.ownerId ?? before.ownerId ?? null,
    start,
    finish,
    ...(gaps && { days: gaps }),
    links,
    ...(values.companyId === null && { noCompany: true }),
    ...(values.locationId === null && { noLocation: true }),
  };
}

export const isSameSaid = (a: Said, b: Said): boolean =>
  (Object.keys({ ...a, ...b }) as (keyof Said)[]).every(
    (key) => a[key] === b[key] || String(a[key]) === String(b[key]),
  );
