// What a superintendent would check. The rules give the plan after each change; nothing here asks them what is right.
import { replay } from '@/models/changes/replay';
import { placedInTime } from '@/models/changes/stamp';
import { groupBy } from '@/models/lists';
import { addDays, firstDayOf, lastDayOf } from '@/models/plan/weeks';
import { naiveStanding, standingChanges } from '@/models/testing/naive';
import type { Activity } from '@/models/types';
import type { Edit } from './people';
import { Person } from './person';
import type { Tab } from './tab';

export const CHECKS = {
  days: 'No day is lost or on two cards',
  listed: 'Unfinished work is on some list',
  once: 'Work is complete once',
  misses: 'A miss vanishes only as the rules say',
  order: 'Another order of arrival gives the same plan',
};

function insist(holds: unknown, check: keyof typeof CHECKS, what: string, evidence: () => unknown) {
  if (!holds) throw new Error(`${CHECKS[check]}: ${what}\n${JSON.stringify(evidence())}`);
}

const cardIn = (task: Activity, week: string) => task.promises.find((promise) => promise.week === week);
const completed = (task: Activity) => task.promises.filter(({ outcome, doneIn }) => outcome === 'complete' && !doneIn);
const doneDays = (task: Activity) => completed(task).flatMap(({ days }) => days);
const within = (days: readonly string[], week: string, calendar) =>
  days.filter((day) => day >= firstDayOf(week, calendar) && day <= lastDayOf(week, calendar));
const isResult = ({ set }) => set.status && !('committedWeek' in set);

/** One change to a task, and the task on either side of it. */
interface Turn {
  change: any;
  before: Activity;
  after: Activity;
  /** The most days, and every length, that anybody had given the task by then. */
  lengths: number[];
  calendar: any;
}

function checkDays({ change, before, after, lengths, calendar }: Turn, evidence) {
  const { days, promises } = after;
  insist(String(days) === String([...new Set(days)].sort()), 'days', 'a day is there twice', evidence);
  insist(
    doneDays(after).every((day) => days.includes(day)),
    'days',
    'a done day has gone',
    evidence,
  );
  for (const promise of promises) {
    insist(
      within(promise.days, promise.week, calendar).length === promise.days.length,
      'days',
      'a card leaves its week',
      evidence,
    );
    if (naiveStanding(promise, change.atWeek) !== 'open') continue;
    insist(
      String(promise.days) === String(within(days, promise.week, calendar)),
      'days',
      'an open card is out of step',
      evidence,
    );
  }
  if (change.set.allDone || change.set.plannedStart) return;
  const isCleared = isResult(change) && completed(before).length > 0 && change.set.status !== 'complete';
  // A Commit that had not seen a move of its outline gets the task back as it was, with the very days that it saw.
  const { committedWeek, cardDays } = change.set;
  const holds = (task: Activity) => String(within(task.days, committedWeek, calendar)) === String(cardDays);
  const overrulesMove = committedWeek && cardDays && !holds(before) && holds(after);
  const allowed = isCleared || overrulesMove ? lengths : [before.days.length, change.set.days?.length];
  const isAllDone = days.length === doneDays(after).length && days.length > Math.min(...lengths);
  insist(
    isAllDone || [...allowed, before.days.length].includes(days.length),
    'days',
    'the length has changed',
    evidence,
  );
}

function checkCompleteOnce({ after, lengths }: Turn, evidence) {
  const [cards, longest] = [completed(after), Math.max(...lengths)];
  const doneBefore = cards.slice(0, -1).flatMap(({ days }) => days);
  insist(
    cards.length < 2 || doneBefore.length < longest,
    'once',
    'all of it was done before its last Complete',
    evidence,
  );
  insist(
    cards.every(({ days }) => days.length <= longest),
    'once',
    'a card has more done than was planned',
    evidence,
  );
}

function checkMisses({ change, before, after, calendar }: Turn, evidence) {
  const { atWeek, set } = change;
  // A change that was made under another start day names its week by that. After a restore, only its days tell.
  const cards = after.promises.filter(({ week }) =>
    set.cardDays ? within(set.cardDays, week, calendar).length > 0 : week === change.week,
  );
  const hasPresentStart = change.starts === (calendar.startChanges?.length ?? 0);
  const isFor = (week: string) => !hasPresentStart || cards.some((card) => card.week === week);
  for (const was of before.promises) {
    const is = cardIn(after, was.week)!;
    const [then, now] = [was, is].map((promise) => naiveStanding(promise, atWeek));
    const isAddedAfter = (was.left ? is : was).enteredIn > was.week && !was.outcome && !was.reason;
    const isMarked = isResult(change) && isFor(was.week);
    const isDoneEarlier = Boolean(is.doneIn) && cardIn(after, is.doneIn!)?.outcome === 'complete';
    if (then === 'missed' && now !== 'missed') {
      const haveComeBack = was.week >= atWeek && !was.outcome && was.cutFrom > 0 && is.days.length >= was.cutFrom;
      insist(
        isMarked || isDoneEarlier || haveComeBack || isAddedAfter,
        'misses',
        `${was.week} is missed no more`,
        evidence,
      );
    }
    if (was.week < atWeek && then !== 'nothing' && !isAddedAfter && !isMarked) {
      const shown = ({ days, companyId, locationId, crewSize, ownerId, slipped }) =>
        String([days, companyId, locationId, crewSize, ownerId, slipped]);
      insist(shown(was) === shown(is), 'misses', `${was.week} has ended, and has changed`, evidence);
    }
    const later = ({ days }: Activity) => days.filter((day) => day >= addDays(lastDayOf(was.week, calendar), 1)).length;
    const isCut = within(after.days, was.week, calendar).length < was.days.length && later(after) > later(before);
    if (set.days && isCut && then === 'open' && was.week === atWeek && is.firm) {
      insist(
        now === 'missed' || now === 'withdrawn' || isDoneEarlier,
        'misses',
        `${was.week} was cut short for free`,
        evidence,
      );
    }
  }
  if (isResult(change) && !change.forCompany && set.status !== 'committed' && hasPresentStart) {
    const isThere = cards.length > 0 && cards.every(({ outcome }) => outcome === set.status);
    insist(isThere, 'misses', "a planner's result is not there", evidence);
  }
}

/** Takes each task through its changes, one at a time. */
export function checkEveryTurn(log: any[], { project: calendar }) {
  const rules = { calendar, reassignments: [] };
  const activityChanges = log.filter(({ kind }) => kind === 'activity');
  for (const changes of groupBy<any, string>(activityChanges, ({ targetId }) => targetId).values()) {
    const standing = standingChanges(placedInTime(changes, calendar)).map((change, index) => ({
      ...change,
      seq: index + 1,
      receivedAt: Infinity,
    }));
    const lengths = [0];
    let before: Activity | undefined;
    for (const [index, change] of standing.entries()) {
      const after = replay(standing.slice(0, index + 1), rules).activity;
      if (change.set.days) lengths.push(change.set.days.length);
      if (change.set.cardDays) lengths.push(change.set.cardDays.length);
      // Two dates replace only some of the days.
      if (change.set.plannedStart) lengths.push(after.days.length, after.overruled?.days.length ?? 0);
      const turn = { change, before: before ?? after, after, lengths, calendar };
      const evidence = () => ({ calendar, changes: standing.slice(0, index + 1), before, after });
      for (const check of [checkCompleteOnce, checkDays, checkMisses]) check(turn, evidence);
      before = after;
    }
  }
}

/** On the device that made it. */
export function checkLengths({ action, drafts, keepsLengths }: Edit, plan: Tab['plan']) {
  for (const { targetId, set } of keepsLengths ? (drafts as any[]) : []) {
    const task = plan.activity(targetId);
    if (!task?.days.length || task.deleted || !set.days) continue;
    insist(set.days.length === task.days.length, 'days', `${action} changes the length`, () => ({ task, set }));
  }
}

/** Everything that is still to do shows on this week's board or a later one, or in this week's backlog. */
export function checkLists(tab: Tab) {
  const person = new Person(tab, () => ({}));
  const { thisWeek } = person.context;
  const { plan } = tab;
  const calendar = plan.setup.project;
  const cards = plan.weeks().flatMap((week) => (week < thisWeek ? [] : person.cards(week)));
  const rows = Object.values(person.backlog(thisWeek)).flat();
  for (const task of plan.all()) {
    const toDo = task.days.filter((day) => !doneDays(task).includes(day));
    const lastDone = completed(task).at(-1);
    const isFinished = lastDone && toDo.every((day) => day < firstDayOf(lastDone.week, calendar));
    if (task.deleted || isFinished) continue;
    const ownRows = rows.filter(({ activity }) => activity.id === task.id);
    const ownCards = cards.filter(
      ({ activity, standing }) => activity.id === task.id && !['done', 'withdrawn'].includes(standing),
    );
    const evidence = () => ({ thisWeek, task, rows: ownRows.map(({ group, days }) => [group, days]) });
    insist(ownRows.length + ownCards.length > 0, 'listed', 'a task is nowhere', evidence);

    const missedWeeks = task.promises.filter(
      (promise) =>
        promise.week < thisWeek &&
        promise.week > (task.dismissedMiss ?? '') &&
        naiveStanding(promise, thisWeek) === 'missed' &&
        (promise.outcome === 'incomplete' || !(promise.cutShort || promise.cutFrom)),
    );
    const dismissedUntil = task.dismissedMiss ? lastDayOf(task.dismissedMiss, calendar) : '';
    const due = [
      ...missedWeeks.flatMap(({ week }) => within(toDo, week, calendar)),
      ...toDo.filter((day) => day >= firstDayOf(thisWeek, calendar) && day > dismissedUntil),
    ];
    // A miss of this week or a later one is carried from its card, with all that is left over.
    const daysOnCards = ownCards.flatMap(({ promise }) =>
      promise.outcome || promise.reason ? toDo.filter((day) => day <= lastDayOf(promise.week, calendar)) : promise.days,
    );
    const shown = [...ownRows.flatMap(({ days }) => days), ...daysOnCards];
    insist(
      due.every((day) => shown.includes(day)),
      'listed',
      'a day is nowhere',
      evidence,
    );
  }
}

const PLAN_FIELDS = ['id', 'title', 'companyId', 'locationId', 'crewSize', 'days', 'finished', 'dismissedMiss'];

/** A result fixes the owner who could mark it when it arrived, and a first hour may move by a millisecond. */
const lasting = (promise) => ({ ...promise, ownerId: undefined, firmAt: undefined });

export function checkSamePlan(first, second) {
  const [was, is] = [first, second].map(({ activities }) =>
    activities.map((task) => JSON.stringify([...PLAN_FIELDS.map((field) => task[field]), task.promises.map(lasting)])),
  );
  const differing = [was.filter((task) => !is.includes(task)), is.filter((task) => !was.includes(task))];
  insist(differing.flat().length === 0, 'order', 'tasks differ', () =>
    differing.map((tasks) => tasks.map((task) => JSON.parse(task))),
  );
}
