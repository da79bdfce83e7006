// Which days each kind of move gives its task.
import { daysAfter, daysIn, inOrder, weeksOf, without, type Days } from '../plan/days';
import { heldOverOf, isClosedFor, taskDaysOf, weeksCounting, type TaskDays } from '../plan/taskDays';
import { addWeeks, firstDayOf, weekOf } from '../plan/weeks';
import { addWorkingDays, workingDaysIn } from '../plan/workingDays';
import { isDone, isOpen, promiseFor } from '../plan/promises';
import type { Activity, ActivitySet, Calendar, Day, Span, Week } from '../types';
import { runFrom, shifted, withLength, withSpan, type IsFree } from './layDays';
import type { Destination, Moment, Move, Obstacle } from './moveTypes';

/** One task at one moment. `week` is its card's, as in a `Move`. */
export interface Task extends Pick<Moment, 'today' | 'thisWeek'> {
  activity: Activity;
  week: Week | null;
  calendar: Calendar;
}

export type MoveSet = Pick<
  ActivitySet,
  'days' | 'committedWeek' | 'carries' | 'dismissedMiss' | 'keepsPromises' | 'cardDays'
>;

const daysOfTask = ({ activity, thisWeek, calendar }: Task): TaskDays => taskDaysOf(activity, thisWeek, calendar);
const isClosed = ({ activity, thisWeek }: Task, week: Week): boolean => isClosedFor(activity, week, thisWeek);

function openCardOf({ activity, week, thisWeek }: Task): Days | undefined {
  const promise = promiseFor(activity, week);
  return promise && isOpen(promise, thisWeek) ? promise.days : undefined;
}

function freeBeside(staying: Days, task: Task): IsFree {
  const taken = new Set(staying);
  return (day) => !taken.has(day) && !isClosed(task, weekOf(day, task.calendar));
}

/** The days that moving the card or the row takes along: its own, and the later ones that are still to do. */
export function daysToMove(task: Task): Days {
  const { activity, week, calendar } = task;
  const { promised, planned, passed, done, dismissed, stayed } = daysOfTask(task);
  const card = openCardOf(task);
  const from = card?.[0] ?? (week ? firstDayOf(week, calendar) : planned[0]);
  const toDo = inOrder([...(card ?? []), ...promised, ...planned]).filter((day) => from && day >= from);
  if (toDo.length > 0 || activity.finished) return toDo;
  // A card whose days have all gone stands for the work wherever it is now.
  if (week && promised.length + planned.length > 0) return inOrder([...promised, ...planned]);
  // Work with no day to do moves when asked, with the days on which it ended.
  const lastPromised = inOrder([...done, ...dismissed, ...stayed, ...promised]).at(-1) ?? '';
  const trailing = passed.filter((day) => day > lastPromised);
  if (trailing.length > 0 || !lastPromised) return trailing;
  return daysIn(inOrder([...dismissed, ...stayed]), weekOf(lastPromised, calendar), calendar);
}

/** A move of a card that is open, or of a finished task, carries nothing. */
export const daysToCarry = (task: Task): Days =>
  openCardOf(task) || task.activity.finished ? [] : daysOfTask(task).leftOver;

/** How many days a move takes unless the user says otherwise. Work that is planned again takes as many as its last card. */
export function lengthToMove(task: Task): number {
  const lastCard = task.activity.promises.filter(isDone).at(-1)?.days;
  return daysToCarry(task).length || daysToMove(task).length || lastCard?.length || 1;
}

function carry(leftOver: Days, { start, length = leftOver.length }: Destination, task: Task): MoveSet | Obstacle {
  const { activity, calendar } = task;
  const carries = weeksCounting(activity, leftOver, calendar);
  const committedWeek = weekOf(start, calendar);
  if (committedWeek <= carries[carries.length - 1]) return 'notLater';
  const { passed, planned } = daysOfTask(task);
  const between = [...passed, ...planned].filter((day) => day > leftOver[0] && day < start);
  const worked = leftOver.slice(0, Math.max(leftOver.length - length, 0));
  const staying = without(activity.days, [...without(leftOver, worked), ...between]);
  const days = inOrder([...staying, ...runFrom(start, length + between.length, calendar, freeBeside(staying, task))]);
  const dismissedMiss = weeksCounting(activity, worked, calendar).at(-1);
  return { days, committedWeek, carries, ...(dismissedMiss && { dismissedMiss }) };
}

function laidAt(moving: Days, { start, length }: Destination, task: Task, alsoFree: IsFree = () => true): Day[] {
  const { activity, calendar } = task;
  const staying = without(activity.days, moving);
  const isFreeOfTask = freeBeside(staying, task);
  const isFree: IsFree = (day) => isFreeOfTask(day) && alsoFree(day);
  if (moving.length === 0)
    return inOrder([...staying, ...runFrom(start, length ?? lengthToMove(task), calendar, isFree)]);
  const laid = start === moving[0] ? moving : shifted(moving, start, calendar, isFree);
  return inOrder([...staying, ...withLength(laid, length ?? laid.length, calendar, isFree)]);
}

function place(to: Destination, task: Task): MoveSet | Obstacle {
  const committedWeek = weekOf(to.start, task.calendar);
  const card = promiseFor(task.activity, task.week);
  const isInPlace = card && !card.left && card.plannedStart === to.start;
  // Only its lane changes.
  if (isInPlace && (to.length ?? lengthToMove(task)) === lengthToMove(task)) return {};
  if (isClosed(task, committedWeek)) return 'hasResult';
  const leftOver = daysToCarry(task);
  return leftOver.length > 0 ? carry(leftOver, to, task) : { days: laidAt(daysToMove(task), to, task), committedWeek };
}

/** The card stays. The task's later days go there, or if it has none, as many again as the card has. */
export function continueAt(to: Destination | null, task: Task): MoveSet {
  const { calendar, thisWeek } = task;
  const card = promiseFor(task.activity, thisWeek)?.days ?? [];
  const later = daysAfter(daysToMove(task), thisWeek, calendar);
  const next = addWeeks(thisWeek, 1);
  const start = to?.start ?? later[0] ?? workingDaysIn(next, calendar)[0] ?? firstDayOf(next, calendar);
  const days = laidAt(later, { start, length: later.length || card.length }, task);
  return to ? { days, committedWeek: weekOf(start, calendar) } : { days };
}

function isUnpromised(day: Day, { activity, calendar, thisWeek }: Task): boolean {
  const promise = promiseFor(activity, weekOf(day, calendar));
  return !promise || !isOpen(promise, thisWeek);
}

function obstacleToOutline(day: Day, task: Task): Obstacle | undefined {
  if (isClosed(task, weekOf(day, task.calendar))) return 'hasResult';
  return isUnpromised(day, task) ? undefined : 'promised';
}

function schedule(to: Destination, from: Day | undefined, task: Task): MoveSet | Obstacle {
  const held = heldOverOf(task.activity, daysOfTask(task), task.calendar);
  const moving = inOrder([...held, ...daysToMove(task)]).filter(
    (day) => isUnpromised(day, task) && day >= (from ?? day),
  );
  // A miss is carried, or its days would be planned twice.
  if (moving.length === 0 && task.activity.days.length > 0 && !task.activity.finished) return 'noDays';
  if (to.start < task.today && to.start !== moving[0]) return 'past';
  const isFree: IsFree = (day) => isUnpromised(day, task);
  return obstacleToOutline(to.start, task) ?? { days: laidAt(moving, to, task, isFree), keepsPromises: true };
}

function stretchOutline(outline: Days, span: Span, task: Task): MoveSet | Obstacle {
  const laid = withSpan(outline, span, task.calendar);
  const added = without(laid, outline);
  if (added[0] < task.today) return 'past';
  const days = inOrder([...without(task.activity.days, outline), ...laid]);
  return added.map((day) => obstacleToOutline(day, task)).find(Boolean) ?? { days, keepsPromises: true };
}

function withNewSpan(moving: Days, span: Span | null, task: Task): MoveSet | Obstacle {
  const { activity, calendar } = task;
  const laid = span ? withSpan(moving, span, calendar) : [];
  if (weeksOf(without(laid, moving), calendar).some((week) => isClosed(task, week))) return 'hasResult';
  const days = inOrder([...without(activity.days, moving), ...laid]);
  if (!openCardOf(task)) return { days, keepsPromises: true };
  return span ? { days, committedWeek: weekOf(span.plannedStart, calendar) } : 'noDays';
}

/** The card loses that day, or its first if it starts later, and the task gains one at its end. */
function push(day: Day, alsoOff: Days, task: Task): MoveSet | Obstacle {
  const { activity, calendar, week } = task;
  const card = openCardOf(task) ?? (week ? [] : daysOfTask(task).planned);
  const lost = card.find((each, index) => each === day || (index === 0 && each > day));
  if (!lost) return 'noDays';
  const next = addWorkingDays(activity.days[activity.days.length - 1], 1, calendar);
  const { promised, planned } = daysOfTask(task);
  const allLost = [lost, ...[...promised, ...planned].filter((each) => alsoOff.includes(each))];
  const gained = runFrom(next, allLost.length, calendar, freeBeside(alsoOff, task));
  const days = [...without(activity.days, allLost), ...gained];
  return week ? { days, committedWeek: week } : { days, keepsPromises: true };
}

function commit(week: Week, task: Task): MoveSet | Obstacle {
  if (isClosed(task, week)) return 'hasResult';
  const cardDays = daysIn(task.activity.days, week, task.calendar);
  if (cardDays.length === 0) return 'noDays';
  // Beside a card's week they would be read as that card's.
  return { committedWeek: week, ...(!task.week && { cardDays }) };
}

export function setFor(move: Exclude<Move, { kind: 'copy' }>, task: Task): MoveSet | Obstacle {
  switch (move.kind) {
    case 'commit':
      return commit(move.into, task);
    case 'place':
      return place(move.to, task);
    case 'schedule':
      return schedule(move.to, move.from, task);
    case 'stretchOutline':
      return stretchOutline(move.days, move.span, task);
    case 'stretch': {
      const card = openCardOf(task);
      return card ? withNewSpan(card, move.span, task) : 'hasResult';
    }
    case 'redate':
      return withNewSpan(daysToMove(task), move.span, task);
    case 'push':
      return push(move.day, move.alsoOff ?? [], task);
    case 'toBacklog': {
      const carries = weeksCounting(task.activity, daysToCarry(task), task.calendar);
      return { committedWeek: null, ...(carries.length > 0 && { carries }) };
    }
  }
}
