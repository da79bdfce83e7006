import { checkChange, type CheckContext } from '../changes/checkChange';
import { fieldProblems } from '../changes/checkFields';
import * as draftTo from '../changes/drafts';
import type { ActivityDraft, NewValues } from '../changes/drafts';
import { FIELD_RULES, WORK_FIELDS, type WorkField } from '../plan/fields';
import { defaultOwnerId, ownersFor } from '../plan/owners';
import type { Problem } from '../problems';
import { cleanText } from '../text';
import type { Activity, Setup, Span } from '../types';
import { isTooLong } from '../changes/spellOut';
import { datesOf, type Days, daysAfter, daysOfSpan } from '../plan/days';
import { isDay, weekOf } from '../plan/weeks';
import type { WorkCalendar } from '../plan/workingDays';
import { isOpen, promiseFor } from '../plan/promises';
import { daysToCarry, daysToMove, type Task } from './moveDays';
import type { Move } from './moveTypes';

const DATES = ['plannedStart', 'plannedFinish'] as const;
export const FORM_FIELDS = [...WORK_FIELDS, ...DATES, 'ownerId'] as const;
export type FormField = (typeof FORM_FIELDS)[number];
/** Every field as the text that its input holds; empty is "none". */
export type FormValues = Record<FormField, string>;

export const formValuesOf = (activity: NewValues): FormValues =>
  Object.fromEntries(FORM_FIELDS.map((field) => [field, String(activity[field] ?? '')])) as FormValues;

/** `Number` alone would take `1e2` and `0x10`. What is no whole number becomes NaN, which the schema refuses. */
export function readWholeNumber(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return digits === '' ? null : /^[-+]?\d+$/.test(digits) ? Number(digits) : NaN;
}

const isWorkField = (field: FormField): field is WorkField => field in FIELD_RULES;

export const isWholeNumber = (field: FormField): boolean =>
  isWorkField(field) && FIELD_RULES[field].type.includes('integer');

/** Reads an input's text as the field's declaration says. Dates and the owner may be empty. */
function readField(field: FormField, text: string): unknown {
  if (isWholeNumber(field)) return readWholeNumber(text);
  const mayBeEmpty = !isWorkField(field) || FIELD_RULES[field].type.includes('null');
  return cleanText(text) || (mayBeEmpty ? null : '');
}

type Typed = Pick<Activity, FormField>;

const readForm = (values: FormValues): Typed =>
  Object.fromEntries(FORM_FIELDS.map((field) => [field, readField(field, values[field])])) as Typed;

const hasDates = (values: FormValues): boolean => isDay(values.plannedStart) && isDay(values.plannedFinish);

/** The owner that the form shows once another company is chosen. A promise with a result keeps whoever made it. */
export function ownerForCompany(
  setup: Setup,
  { companyId, ownerId }: Pick<FormValues, 'companyId' | 'ownerId'>,
  saved: Activity | undefined,
  authorId: string,
): string {
  if (!ownerId || saved?.status === 'complete' || saved?.status === 'incomplete') return ownerId;
  const able = ownersFor(setup, companyId).map(({ userId }) => userId);
  const wanted = [saved?.companyId === companyId && saved.ownerId, ownerId];
  return wanted.find((id): id is string => able.includes(id as string)) ?? defaultOwnerId(setup, companyId, authorId);
}

/** The task from the open card that holds the first of its days to move, or else from its unpromised days. */
function fromFirstDay(task: Task): Task {
  const [first] = daysToMove(task);
  const promise = first ? promiseFor(task.activity, weekOf(first, task.calendar)) : undefined;
  return { ...task, week: promise && isOpen(promise, task.thisWeek) ? promise.week : null };
}

/** Why the form's dates are read-only, if they are. */
export const datesLock = (task: Task): 'finished' | 'missed' | undefined =>
  task.activity.finished ? 'finished' : daysToCarry(task).length > 0 ? 'missed' : undefined;

/** The activity with the first and last of the days that a move would take, and the owner of their card. */
export function shownInForm(task: Task): Activity {
  const { activity } = task;
  const lock = datesLock(task);
  const days = lock === 'finished' ? activity.days : lock ? daysToCarry(task) : daysToMove(task);
  const { ownerId } = promiseFor(activity, fromFirstDay(task).week) ?? activity;
  return { ...activity, ...datesOf(days), ownerId };
}

/** A task as it was when the form was filled, and as it is now. */
interface Edited {
  seen: Task;
  latest: Task;
}

export type FormTarget = Edited | { newId: string; committed: boolean; calendar: WorkCalendar };

/** Only the fields that the user changed. The two dates go together. */
function changedIn({ seen }: Edited, values: FormValues): Partial<Typed> {
  const [shown, wanted] = [shownInForm(seen), readForm(values)];
  const filled = formValuesOf(shown);
  const changed = FORM_FIELDS.filter((field) => values[field] !== filled[field] && wanted[field] !== shown[field]);
  const fields = DATES.some((field) => changed.includes(field)) ? [...changed, ...DATES] : changed;
  return Object.fromEntries(fields.map((field) => [field, wanted[field]]));
}

/** The newer values that saving would replace. */
export function changedMeanwhile(
  target: FormTarget,
  values: FormValues,
): { field: FormField; value: Activity[FormField] }[] {
  if (!('seen' in target)) return [];
  const [seen, latest] = [target.seen, target.latest].map(shownInForm);
  const set = changedIn(target, values);
  return FORM_FIELDS.filter((field) => field in set && ![seen[field], set[field]].includes(latest[field])).map(
    (field) => ({ field, value: latest[field] }),
  );
}

export interface FormEdit {
  /** Left out when the user changed nothing. */
  draft?: ActivityDraft;
  /** With new dates, this is saved in place of the draft, which lacks them. */
  redate?: Move;
  /** The revision that the form was filled from, so that whoever wrote a newer value is told that it was replaced. */
  rev?: Activity['rev'];
  /** The days of a new commitment that run past its week. */
  rest?: Days;
}

/** One date alone is that day. Null for none, and for dates that have a problem. */
function typedSpan({ plannedStart, plannedFinish }: FormValues): Span | null {
  const [first, last] = [plannedStart || plannedFinish, plannedFinish || plannedStart];
  const isSound = isDay(first) && isDay(last) && first <= last && !isTooLong(first, last);
  return isSound ? { plannedStart: first, plannedFinish: last } : null;
}

/** A new commitment goes to the week of its start date. */
function making(id: string, values: FormValues, committed: boolean, calendar: WorkCalendar): FormEdit {
  const { plannedStart: _, plannedFinish: __, ...details } = readForm(values);
  const days = daysOfSpan(typedSpan(values) ?? {}, calendar);
  if (!committed || days.length === 0) return { draft: draftTo.create(id, { ...details, days }) };
  const week = weekOf(days[0], calendar);
  const draft = draftTo.create(id, details, { week, days, ownerId: details.ownerId });
  return { draft, rest: daysAfter(days, week, calendar) };
}

export function formEdit(target: FormTarget, values: FormValues): FormEdit {
  if (!('seen' in target)) return making(target.newId, values, target.committed, target.calendar);
  const changed = changedIn(target, values);
  if (Object.keys(changed).length === 0) return {};
  const { activity, week, calendar } = fromFirstDay(target.latest);
  // An edit restores what was deleted, but what was never made has to be made.
  if (activity.creationUndone) return making(activity.id, values, false, calendar);

  const { plannedStart, plannedFinish: _, ...edits } = changed;
  const rev = changedMeanwhile(target, values).length > 0 ? target.seen.activity.rev : undefined;
  const draft = { ...draftTo.draft(activity.id, week, edits), ...(rev && { rev }) };
  if (plannedStart === undefined) return { draft };
  // As it was seen, if it has been marked since: the move then stops instead of planning finished work again.
  const card = { activity: datesLock(target.latest) ? target.seen.activity : activity, week, edits };
  return { draft, rev, redate: { ...card, kind: 'redate', span: typedSpan(values) } };
}

function datesProblem(target: FormTarget, values: FormValues): Problem | undefined {
  const missing = DATES.find((field) => !values[field]);
  if (missing && 'committed' in target && target.committed) return { code: 'required', field: missing };
  if (missing && 'seen' in target && fromFirstDay(target.latest).week)
    return { code: 'dates_required', field: missing };
  const isLong = hasDates(values) && isTooLong(values.plannedStart, values.plannedFinish);
  return isLong ? { code: 'out_of_range', field: 'plannedFinish' } : undefined;
}

/** The first problem of each field. */
export function formProblems(target: FormTarget, values: FormValues, context: CheckContext): Map<FormField, Problem> {
  const { draft } = formEdit(target, values);
  const unchosen = (['companyId', 'locationId'] as const).filter((field) => !values[field]);
  const problems: (Problem | undefined)[] = [
    ...unchosen.map((field): Problem => ({ code: 'required', field })),
    datesProblem(target, values),
    ...fieldProblems('activity', readForm(values)),
    draft ? checkChange(draft, context).problem : undefined,
  ];
  const byField = new Map<FormField, Problem>();
  for (const field of FORM_FIELDS) {
    const problem = problems.find(
      (each) => each?.field === field && (hasDates(values) || each.code !== 'finish_before_start'),
    );
    if (problem) byField.set(field, problem);
  }
  return byField;
}
