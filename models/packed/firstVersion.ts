// Reads what release 0.1.0 stored on devices. Nothing writes this layout any more, so it never changes.
import type { Static } from '@sinclair/typebox';
import { cursorOf } from '../changes/cursor';
import type { FirstChunk, FirstHistories } from '../schemas/packed';
import type { HistoryEvent, HistoryField, ReasonCategory } from '../types';
import { ColumnReader } from './columns';
import { MalformedData, wordAt, wordOrNull } from './dictionary';
import { unpackIds } from './ids';
import { BLANK_ACTIVITY, BLANK_PROMISE, mirrored, type TwoDateActivity, type TwoDatePromise } from './twoDates';

const HISTORY_FIELDS = `created title description companyId locationId wbsId crewSize committedWeek
  plannedStart plannedFinish ownerId status reason reasonNote deleted`.split(/\s+/);

const REASON_CATEGORIES: ReasonCategory[] = [
  'prerequisiteWork',
  'materials',
  'equipment',
  'labour',
  'informationDesign',
  'weather',
  'inspection',
  'other',
];

const COLUMNS = `rarities tag updatedBy promiseCount week enteredIn flags owner wbs company seq outcome text crewSize
  dates location title updatedAt`.split(/\s+/);

/** The bits of the column that is stored as `rarities`. */
const [DELETED, DESCRIBED, BACKLOG_DATES] = [1, 2, 4];
/** The bits of a promise's `flags`. */
const [HELD_AT_END, WITHDRAWN, LEFT, OTHER_COMPANY] = [1, 2, 4, 8];

export function unpackFirstVersion(packed: Static<typeof FirstChunk>): TwoDateActivity[] {
  const { names, titles, texts, weeks, entries } = packed;
  const columns = Object.fromEntries(COLUMNS.map((name) => [name, new ColumnReader(packed.columns[name] ?? '')]));
  const spans = packed.spans.map((span) => span.split('/'));
  const conflicts = new Map(packed.conflicts);

  function nextPromise(flags: number, company: number): TwoDatePromise {
    const week = columns.week.nextNear();
    const span = wordAt(spans, columns.dates.next());
    if (!span[0] || !span[1]) throw new MalformedData('A promise has no dates');
    const outcome = columns.outcome.next();
    return {
      ...BLANK_PROMISE,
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
    const has = columns.rarities.next();
    const title = columns.title.next();
    const company = columns.company.nextNear(title);
    const crewSize = columns.crewSize.next();
    const seq = columns.seq.nextNear();
    const tag = wordOrNull(texts, columns.tag.nextNear());
    const span = has & BACKLOG_DATES ? wordAt(spans, columns.dates.next()) : undefined;
    const promises: TwoDatePromise[] = [];
    const activity: TwoDateActivity = {
      ...BLANK_ACTIVITY,
      id,
      title: wordAt(titles, title),
      description: has & DESCRIBED ? wordAt(texts, columns.text.next()) : null,
      companyId: wordAt(names, company),
      locationId: wordAt(names, columns.location.next()),
      wbsId: wordOrNull(names, columns.wbs.nextNear(title)),
      crewSize: crewSize === 0 ? null : crewSize - 1,
      plannedStart: span?.[0] || null,
      plannedFinish: span?.[1] || null,
      ownerId: span ? wordOrNull(names, columns.owner.nextNear(company)) : null,
      promises,
      conflicts: conflicts.get(row) ?? [],
      deleted: (has & DELETED) !== 0,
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
    return mirrored(activity);
  });
  if (!COLUMNS.every((name) => columns[name].isAtEnd)) throw new MalformedData('Columns differ in length');
  return activities;
}

export function readFirstHistory(
  { events: columns, words }: Static<typeof FirstHistories>,
  row: number,
): HistoryEvent[] {
  const column = new ColumnReader(columns[row] ?? '');
  const events: HistoryEvent[] = [];
  while (!column.isAtEnd) {
    const [seq, at, delay] = [column.nextNear(0), column.nextNear(1), column.next()];
    const [by, week] = [wordAt(words, column.next()), wordOrNull(words, column.next())];
    const edits: HistoryEvent['edits'] = [];
    for (let left = column.next(); left > 0; left--) {
      // Negative for a value that lost.
      const field = column.nextSigned();
      const [from, to] = [column.next(), column.next()].map((number) => wordOrNull(words, number) ?? '');
      edits.push({ field: wordAt(HISTORY_FIELDS, Math.abs(field)) as HistoryField, from, to, lost: field < 0 });
    }
    events.push({ seq, at, by, arrivedAt: delay ? at + delay : null, week, edits });
  }
  return events;
}
