import { mirrorPromise } from '../changes/applyChange';
import { cursorOf, seqOf, tagOf } from '../changes/cursor';
import { idsOf } from '../lists';
import { REASON_CATEGORIES, type Activity, type Conflict, type Week, type WeekPromise } from '../types';
import { ColumnReader, ColumnWriter, mapColumns } from './columns';
import { Dictionary, MalformedData, wordAt, wordOrNull } from './dictionary';
import { packIds, unpackIds, type PackedIds } from './ids';

/** Columns that look alike stand together, so that a compressor can give them one code. */
export const COLUMNS = [
  'rarities',
  'tag',
  'updatedBy',
  'promiseCount',
  'week',
  'enteredIn',
  'flags',
  'owner',
  'wbs',
  'company',
  'seq',
  'outcome',
  'text',
  'crewSize',
  'dates',
  'location',
  'title',
  'updatedAt',
] as const;
type Columns<Column> = Record<(typeof COLUMNS)[number], Column>;

/** The server's activities by columns, with dictionaries for what repeats: the form in which they travel and are stored. */
export interface PackedActivities {
  /** The ids that activities refer to. */
  names: string[];
  titles: string[];
  /** Descriptions, notes and the tags of `rev`s. */
  texts: string[];
  /** Every week that has a promise. */
  weeks: Week[];
  /** The weeks during which promises were made. */
  entries: Week[];
  /** A start and a finish, as `<day>/<day>`. */
  spans: string[];
  /** By row number, for the few rows that have any. */
  conflicts: [number, readonly Conflict[]][];
  columns: Columns<string>;
  ids: PackedIds;
}

/** The bits of `rarities`. */
const [DELETED, DESCRIBED, BACKLOG_DATES] = [1, 2, 4];
/** The bits of a promise's `flags`. */
const [HELD_AT_END, WITHDRAWN, LEFT, OTHER_COMPANY] = [1, 2, 4, 8];

const bit = (isSet: unknown, value: number): number => (isSet ? value : 0);

/** 0: none. 1: complete. From 2: incomplete, for the reason at that place in the list. */
const outcomeNumber = ({ outcome, reason }: WeekPromise): number =>
  reason ? 2 + REASON_CATEGORIES.indexOf(reason.category) : Number(outcome === 'complete');

const spanOf = ({ plannedStart, plannedFinish }: Pick<Activity, 'plannedStart' | 'plannedFinish'>): string =>
  `${plannedStart ?? ''}/${plannedFinish ?? ''}`;

export function packActivities(activities: readonly Activity[]): PackedActivities {
  const named: (string | null)[] = [];
  for (const { companyId, locationId, wbsId, ownerId } of activities) named.push(companyId, locationId, wbsId, ownerId);
  const names = new Dictionary(named);
  const titles = new Dictionary(activities.map(({ title }) => title));
  const [texts, weeks, entries, spans] = [new Dictionary(), new Dictionary(), new Dictionary(), new Dictionary()];
  const columns = mapColumns(COLUMNS, () => new ColumnWriter());
  const conflicts: PackedActivities['conflicts'] = [];

  activities.forEach((activity, row) => {
    const { description, committedWeek, crewSize, rev } = activity;
    const title = titles.numberOf(activity.title);
    const company = names.numberOf(activity.companyId);
    const hasBacklogDates = !committedWeek && (activity.plannedStart ?? activity.plannedFinish ?? activity.ownerId);
    columns.rarities.add(
      bit(activity.deleted, DELETED) | bit(description !== null, DESCRIBED) | bit(hasBacklogDates, BACKLOG_DATES),
    );
    columns.title.add(title);
    // Work with one title mostly has one company and one code, and a company has one foreman.
    columns.company.addNear(company, title);
    columns.wbs.addNear(names.numberOf(activity.wbsId), title);
    columns.location.add(names.numberOf(activity.locationId));
    columns.crewSize.add(crewSize === null ? 0 : crewSize + 1);
    columns.updatedAt.addNear(activity.updatedAt);
    columns.updatedBy.addNear(names.numberOf(activity.updatedBy), company);
    columns.seq.addNear(seqOf(rev));
    columns.tag.addNear(texts.numberOf(tagOf(rev)));
    if (description !== null) columns.text.add(texts.numberOf(description));
    if (hasBacklogDates) {
      columns.dates.add(spans.numberOf(spanOf(activity)));
      columns.owner.addNear(names.numberOf(activity.ownerId), company);
    }
    columns.promiseCount.add(activity.promises.length);
    for (const promise of activity.promises) {
      const week = weeks.numberOf(promise.week);
      const hasOtherCompany = promise.companyId !== activity.companyId;
      columns.flags.add(
        bit(promise.heldAtEnd, HELD_AT_END) |
          bit(promise.withdrawn, WITHDRAWN) |
          bit(promise.week !== committedWeek, LEFT) |
          bit(hasOtherCompany, OTHER_COMPANY),
      );
      columns.week.addNear(week);
      columns.enteredIn.addNear(entries.numberOf(promise.enteredIn), week);
      columns.dates.add(spans.numberOf(spanOf(promise)));
      columns.owner.addNear(names.numberOf(promise.ownerId), company);
      columns.outcome.add(outcomeNumber(promise));
      if (promise.reason) columns.text.add(texts.numberOf(promise.reason.note ?? null));
      if (hasOtherCompany) columns.company.add(names.numberOf(promise.companyId));
    }
    if (activity.conflicts.length > 0) conflicts.push([row, activity.conflicts]);
  });

  return {
    names: names.words,
    titles: titles.words,
    texts: texts.words,
    weeks: weeks.words,
    entries: entries.words,
    spans: spans.words,
    conflicts,
    columns: mapColumns(COLUMNS, (name) => columns[name].text),
    ids: packIds(idsOf(activities)),
  };
}

const NO_CONFLICTS: readonly Conflict[] = [];

/** Takes data that has passed its schema, and throws `MalformedData` for what a schema cannot see. */
export function unpackActivities(packed: PackedActivities): Activity[] {
  const { names, titles, texts, weeks, entries } = packed;
  const columns = mapColumns(COLUMNS, (name) => new ColumnReader(packed.columns[name]));
  const spans = packed.spans.map((span) => span.split('/'));
  const conflicts = new Map(packed.conflicts);

  function nextPromise(flags: number, company: number): WeekPromise {
    const week = columns.week.nextNear();
    const span = wordAt(spans, columns.dates.next());
    if (!span[0] || !span[1]) throw new MalformedData('A promise has no dates');
    const outcome = columns.outcome.next();
    return {
      week: wordAt(weeks, week),
      plannedStart: span[0],
      plannedFinish: span[1],
      ownerId: wordAt(names, columns.owner.nextNear(company)),
      companyId: wordAt(names, flags & OTHER_COMPANY ? columns.company.next() : company),
      outcome: outcome === 0 ? null : outcome === 1 ? 'complete' : 'incomplete',
      reason:
        outcome < 2
          ? null
          : { category: wordAt(REASON_CATEGORIES, outcome - 1), note: wordOrNull(texts, columns.text.next()) },
      enteredIn: wordAt(entries, columns.enteredIn.nextNear(week)),
      heldAtEnd: (flags & HELD_AT_END) !== 0,
      withdrawn: (flags & WITHDRAWN) !== 0,
    };
  }

  const activities = unpackIds(packed.ids).map((id, row) => {
    const rarities = columns.rarities.next();
    const title = columns.title.next();
    const company = columns.company.nextNear(title);
    const crewSize = columns.crewSize.next();
    const seq = columns.seq.nextNear();
    const tag = wordOrNull(texts, columns.tag.nextNear());
    const span = rarities & BACKLOG_DATES ? wordAt(spans, columns.dates.next()) : undefined;
    const promises: WeekPromise[] = [];
    const activity: Activity = {
      id,
      title: wordAt(titles, title),
      description: rarities & DESCRIBED ? wordAt(texts, columns.text.next()) : null,
      companyId: wordAt(names, company),
      locationId: wordAt(names, columns.location.next()),
      wbsId: wordOrNull(names, columns.wbs.nextNear(title)),
      crewSize: crewSize === 0 ? null : crewSize - 1,
      committedWeek: null,
      status: 'backlog',
      plannedStart: span?.[0] || null,
      plannedFinish: span?.[1] || null,
      ownerId: span ? wordOrNull(names, columns.owner.nextNear(company)) : null,
      promises,
      conflicts: conflicts.get(row) ?? NO_CONFLICTS,
      deleted: (rarities & DELETED) !== 0,
      updatedAt: columns.updatedAt.nextNear(),
      updatedBy: wordAt(names, columns.updatedBy.nextNear(company)),
      rev: tag === null ? null : cursorOf(seq, tag),
    };
    for (let left = columns.promiseCount.next(); left > 0; left--) {
      const flags = columns.flags.next();
      const promise = nextPromise(flags, company);
      promises.push(promise);
      if (!(flags & LEFT)) activity.committedWeek = promise.week;
    }
    return mirrorPromise(activity);
  });
  if (!COLUMNS.every((name) => columns[name].isAtEnd)) throw new MalformedData('Columns differ in length');
  return activities;
}
