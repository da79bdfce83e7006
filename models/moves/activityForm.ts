import { checkChange, type CheckContext } from '../changes/checkChange';
import { fieldProblems } from '../changes/checkFields';
import * as moves from '../changes/drafts';
import type { ActivityDraft, Editable } from '../changes/drafts';
import { FIELD_RULES, WORK_FIELDS, type WorkField } from '../plan/fields';
import { defaultOwnerId, ownersFor } from '../plan/owners';
import type { Problem } from '../changes/problems';
import { cleanText } from '../text';
import type { Activity, Setup, Span } from '../types';
import { isDay } from '../plan/weeks';
import type { WorkCalendar } from '../plan/workingDays';
import { promiseNewSplit } from './newWork';
import { splitAtWeekEnd } from './spans';

export const FORM_FIELDS = [...WORK_FIELDS, 'plannedStart', 'plannedFinish', 'ownerId'] as const;
export type FormField = (typeof FORM_FIELDS)[number];
/** Every field as the text that its input holds; empty is "none". */
export type FormValues = Record<FormField, string>;

export const formValuesOf = (activity: Editable): FormValues =>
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

/** An activity as it was when the form was filled, and as it is now. */
interface Edited {
  seen: Activity;
  latest: Activity;
}

export type FormTarget = Edited | { newId: string; committed: boolean; calendar: WorkCalendar };

/** Only the fields that the user touched. They go to the week that the work is in now, so that none is dropped. */
function editDraft({ seen, latest }: Edited, values: FormValues): ActivityDraft | null {
  const [filled, wanted] = [formValuesOf(seen), readForm(values)];
  const touched = FORM_FIELDS.filter((field) => values[field] !== filled[field]);
  const draft = moves.edit(seen, Object.fromEntries(touched.map((field) => [field, wanted[field]])));
  return draft && { ...draft, week: latest.committedWeek };
}

/** The newer values that saving would replace. */
export function changedMeanwhile(
  target: FormTarget,
  values: FormValues,
): { field: FormField; value: Activity[FormField] }[] {
  if (!('seen' in target)) return [];
  const { seen, latest } = target;
  const set = editDraft(target, values)?.set ?? {};
  return FORM_FIELDS.filter((field) => field in set && ![seen[field], set[field]].includes(latest[field])).map(
    (field) => ({ field, value: latest[field] }),
  );
}

export interface FormEdit {
  /** Empty when the user changed nothing. The first is the activity's own. */
  drafts: ActivityDraft[];
  /** The days of a new commitment that run past its week, and wait in the backlog. */
  rest?: Span | null;
}

/** A new commitment goes to the week of its start date. */
export function formEdit(target: FormTarget, values: FormValues): FormEdit {
  if ('seen' in target) {
    const draft = editDraft(target, values);
    if (!draft) return { drafts: [] };
    // An edit restores what was deleted, but what was never made has to be made.
    if (target.latest.unmade) return { drafts: [moves.create(draft.targetId, readForm(values))] };
    // With the revision that the form was filled from, whoever wrote a newer value is told that it was replaced.
    return { drafts: [changedMeanwhile(target, values).length > 0 ? { ...draft, rev: target.seen.rev } : draft] };
  }
  if (!target.committed || !hasDates(values)) return { drafts: [moves.create(target.newId, readForm(values))] };
  const split = splitAtWeekEnd(values, target.calendar);
  return { drafts: promiseNewSplit(target.newId, readForm(values), split), rest: split.rest };
}

/** The first problem of each field. */
export function formProblems(target: FormTarget, values: FormValues, context: CheckContext): Map<FormField, Problem> {
  const [draft] = formEdit(target, values).drafts;
  const needed: FormField[] = ['companyId', 'locationId'];
  if ('committed' in target && target.committed) needed.push('plannedStart', 'plannedFinish');
  const unchosen = needed.filter((field) => !values[field]);
  const problems: (Problem | undefined)[] = [
    ...unchosen.map((field): Problem => ({ code: 'required', field })),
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
