// Finds each row's task, in passes from the surest sign to the weakest. Every pass looks up by key, so that the time
// grows with the rows.
import { groupBy } from '../../lists';
import { addDays, daysBetween } from '../../plan/weeks';
import type { Day } from '../../types';
import { derivedId } from '../ids';
import type { ImportRow } from './entries';
import { type Now, settledDaysOf } from './fitDays';
import { type Judge, type Key, type Match, Pairs, type Verdict } from './pairs';
import { byStart, firstIdOf, type Signs, type Task } from './tasks';
import { titleComparer } from './titles';

export interface MatchContext extends Now {
  today: Day;
  /** A scheduling program gives no id twice, and none to a repeat. */
  hasLastingIds: boolean;
}

/** A slip of up to this many days is nearer to its own time than to the next of weekly work. */
const NEAR_DAYS = 3;

const work = ({ titleKey, company, place }: Signs): string => `${titleKey}\n${company}\n${place}`;
const dates = ({ start, finish }: Signs): string => `${start} ${finish}`;
const workAndDates = (signs: Signs): string => `${work(signs)}\n${dates(signs)}`;
const withId =
  (key: Key): Key =>
  (signs) =>
    signs.reference ? `${signs.reference}\n${key(signs)}` : null;
const agree = (a: string, b: string): boolean => a === b || a === '' || b === '';
const overlap = (a: Signs, b: Signs): boolean => a.start <= b.finish && b.start <= a.finish;

/** A task that an earlier release imported has no memory, but its id tells what its row said. */
function recallEarlierImports(rows: ImportRow[], tasks: Task[], projectId: string): void {
  const unknown = new Map(tasks.filter(({ said }) => !said).map((task) => [firstIdOf(task.activity), task]));
  if (unknown.size === 0) return;
  for (const [key, [{ signs }, ...twins]] of groupBy(rows, ({ writtenKey }) => writtenKey)) {
    for (let turn = 0; ; turn++) {
      const task = unknown.get(derivedId(projectId, key, turn));
      if (!task && turn >= twins.length) break;
      const { title, titleKey, company, place } = signs;
      if (task) task.signs = { ...task.present, title, titleKey, company, place };
    }
  }
}

function pairEqualDays(pairs: Pairs): void {
  const always = pairs.judgedBy(() => 'same');
  // Rows that differ only in these must find their own tasks again.
  pairs.byKey(
    ({ signs, row, code }) =>
      `${workAndDates(signs)}\n${signs.reference}\n${signs.title}\n${row.crew}\n${code?.id ?? null}`,
    ({ signs, said }) =>
      said && !said.gone
        ? `${workAndDates(signs)}\n${signs.reference}\n${signs.title}\n${said.crewSize}\n${said.wbsId}`
        : null,
    always,
  );
  pairs.bySigns(withId(workAndDates), always);
  pairs.bySigns(workAndDates, always);
  // The file may have taken over what the team changed.
  pairs.byKey(
    ({ signs, company, location }) =>
      workAndDates({ ...signs, company: company?.id ?? signs.company, place: location?.id ?? '' }),
    ({ present }) => workAndDates(present),
    always,
  );
}

export function matchRows(given: readonly ImportRow[], tasks: Task[], context: MatchContext): Map<ImportRow, Match> {
  const { today, hasLastingIds, setup } = context;
  if (tasks.length === 0) return new Map();
  const rows = [...given].sort(byStart);
  recallEarlierImports(rows, tasks, setup.project.id);
  const pairs = new Pairs(rows, tasks);
  pairEqualDays(pairs);
  if (pairs.rows.length === 0) return pairs.matches;

  const [rowsOfWork, tasksOfWork] = [
    groupBy(rows, (row) => work(row.signs)),
    groupBy(tasks, (task) => work(task.signs)),
  ];
  const repeats = (row: ImportRow, task: Task): boolean =>
    (rowsOfWork.get(work(row.signs))?.length ?? 0) > 1 || (tasksOfWork.get(work(task.signs))?.length ?? 0) > 1;
  const likenessOf = titleComparer();
  const hasOtherId = (row: ImportRow): boolean => {
    const task = pairs.matches.get(row)?.task ?? tasksOfWork.get(work(row.signs))?.[0];
    const isItsTask = task !== undefined && (pairs.matches.has(row) || !repeats(row, task));
    return isItsTask && !agree(row.signs.reference, task.signs.reference);
  };
  const isRenumbered = !hasLastingIds && rows.some(hasOtherId);
  const isLater = ({ signs }: ImportRow, task: Task): boolean =>
    task.signs.finish !== '' && signs.start > task.signs.finish && signs.start > task.present.finish;
  /** All its days are promised or done, so a later row that took it would add none. */
  const isSpokenFor = (task: Task): boolean => {
    const { settled, leftOver } = settledDaysOf(task, context);
    return task.activity.finished || (settled.length > 0 && settled.length === task.days.length && !leftOver);
  };
  const isAhead = (task: Task): boolean =>
    (task.signs.finish || '~') >= today && !task.said?.gone && !isSpokenFor(task);
  const isMissed = (task: Task): boolean => settledDaysOf(task, context).leftOver;

  const fits = ({ signs }: ImportRow, task: Task): boolean =>
    agree(signs.company, task.signs.company) && agree(signs.place, task.signs.place);
  /** A row without a company may well be another trade's than a task that another source brought. */
  const unlessForeign = (row: ImportRow, { said, activity }: Task): Verdict =>
    !row.signs.company && !said && activity.sources.length > 0 && row.company?.id !== activity.companyId
      ? 'ask'
      : 'same';

  const byId: Judge = (row, task) => {
    if (!agree(row.signs.company, task.signs.company)) return null;
    if (hasLastingIds) return unlessForeign(row, task);
    if (isRenumbered && (repeats(row, task) || !fits(row, task))) return null;
    const mayBeNextTime = isLater(row, task) && (isSpokenFor(task) || (repeats(row, task) && !isAhead(task)));
    return mayBeNextTime && !row.row.ended ? 'ask' : unlessForeign(row, task);
  };
  const byOverlap: Judge = (row, task) =>
    fits(row, task) &&
    row.signs.start &&
    (overlap(row.signs, task.signs) || (!repeats(row, task) && overlap(row.signs, task.present)))
      ? unlessForeign(row, task)
      : null;
  const byNearness: Judge = (row, task) => {
    if (!fits(row, task) || !isAhead(task)) return null;
    const [from, to] = [task.signs.start, row.signs.start];
    const isNear = !from || !to || Math.abs(daysBetween(from, to)) <= NEAR_DAYS;
    const isOnlyOne = !repeats(row, task) && task.said !== undefined;
    return isNear || isOnlyOne ? unlessForeign(row, task) : null;
  };
  const bySpelling: Judge = (row, task) => {
    if (!fits(row, task) || likenessOf(row.title, task.signs.title) !== 'typo') return null;
    return task.said ? 'same' : 'ask';
  };
  const ask =
    (isDoubtful: (row: ImportRow, task: Task) => unknown): Judge =>
    (row, task) =>
      isDoubtful(row, task) ? 'ask' : null;
  const byTitle = (judge: Judge): void => {
    pairs.bySigns(work, pairs.judgedBy(judge));
    // Where a company or a location has been filled in, or left empty.
    if ([...pairs.rows, ...pairs.tasks].every(({ signs }) => signs.company && signs.place)) return;
    pairs.bySigns(({ titleKey, place }) => `${titleKey}\n${place}`, pairs.judgedBy(judge));
    pairs.bySigns(({ titleKey, company }) => `${titleKey}\n${company}`, pairs.judgedBy(judge));
    pairs.bySigns(({ titleKey }) => titleKey, pairs.judgedBy(judge));
  };
  const sure =
    (judge: Judge): Judge =>
    (row, task) =>
      judge(row, task) === 'same' ? 'same' : null;
  const idAlone = withId(() => '');
  const idAndTitle = withId(({ titleKey }) => titleKey);
  const hasLikeTitle = (row: ImportRow, { signs, present }: Task): boolean =>
    [signs, present].some(({ title }) => ['typo', 'like'].includes(likenessOf(row.title, title) ?? ''));

  if (hasLastingIds) pairs.bySigns(idAndTitle, pairs.judgedBy(sure(byId)));
  pairs.bySigns(withId(work), pairs.judgedBy(sure(byId)));
  byTitle(sure(byOverlap));
  pairs.bySigns(idAndTitle, pairs.judgedBy(sure(byId)));
  byTitle(sure(byNearness));
  pairs.bySigns(
    idAlone,
    pairs.judgedBy((row, task) => (!isRenumbered && hasLikeTitle(row, task) ? sure(byId)(row, task) : null)),
  );
  pairs.bySigns((signs) => `${signs.company}\n${signs.place}\n${dates(signs)}`, pairs.judgedBy(bySpelling));
  // Whoever mends a title may fill in its company or location too.
  pairs.bySigns((signs) => `${signs.place}\n${dates(signs)}`, pairs.judgedBy(bySpelling));
  pairs.bySigns((signs) => `${signs.company}\n${dates(signs)}`, pairs.judgedBy(bySpelling));

  // What is left could be either.
  pairs.bySigns(idAndTitle, pairs.judgedBy(byId));
  byTitle(byOverlap);
  byTitle(ask((row, task) => fits(row, task) && (isAhead(task) || isMissed(task))));
  const lastWeek = addDays(today, -7);
  byTitle(
    ask((row, task) => {
      if (!fits(row, task) || (task.said?.gone && task.present.finish < today)) return false;
      if (!isLater(row, task)) return true;
      // The next time of work that repeats is new, unless the last one may not have happened.
      if (task.activity.finished) return task.signs.finish >= today && !repeats(row, task);
      return isSpokenFor(task) ? !repeats(row, task) : task.said !== undefined || task.present.finish >= lastWeek;
    }),
  );
  const isOwn = (task: Task): boolean => task.said !== undefined && !task.said.gone && !task.activity.finished;
  pairs.bySigns(
    idAlone,
    pairs.judgedBy(
      ask((row, task) => {
        if (!agree(row.signs.company, task.signs.company)) return isOwn(task) && hasLikeTitle(row, task);
        const isAlike = likenessOf(row.title, task.signs.title) !== null;
        return !task.activity.finished && (isAlike || (isOwn(task) && dates(row.signs) === dates(task.signs)));
      }),
    ),
  );
  const own = pairs.judgedBy(ask((_, task) => isOwn(task)));
  pairs.bySigns((signs) => `${signs.titleKey}\n${signs.company}\n${dates(signs)}`, own);
  pairs.bySigns((signs) => `${signs.titleKey}\n${signs.place}\n${dates(signs)}`, own);
  pairs.bySigns(
    ({ company, place }) => `${company}\n${place}`,
    pairs.judgedBy(
      ask((row, task) => {
        const likeness = isOwn(task) && likenessOf(row.title, task.signs.title);
        if (likeness === 'typo') return row.signs.titleKey !== task.signs.titleKey;
        return likeness && dates(row.signs) === dates(task.signs);
      }),
    ),
  );
  return pairs.matches;
}
