import { checkChange, type CheckContext } from '../changes/checkChange';
import { fieldProblems } from '../changes/checkFields';
import * as moves from '../changes/drafts';
import type { ActivityDraft, Editable } from '../changes/drafts';
import type { Problem } from '../changes/problems';
import { cleanText } from '../text';
import type { Activity, WeekRules } from '../types';
import { isDay, weekOf } from '../plan/weeks';

export const FORM_FIELDS = [...moves.DETAIL_FIELDS, 'plannedStart', 'plannedFinish', 'ownerId'] as const;
export type FormField = (typeof FORM_FIELDS)[number];
/** Every field as the text that its input holds; empty is "none". */
export type FormValues = Record<FormField, string>;

export const formValuesOf = (activity: Editable): FormValues =>
  Object.fromEntries(FORM_FIELDS.map((field) => [field, String(activity[field] ?? '')])) as FormValues;

/** `Number` alone would take `1e2` and `0x10`. What is no whole number becomes NaN, which the schema refuses. */
function readCrewSize(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return digits === '' ? null : /^[-+]?\d+$/.test(digits) ? Number(digits) : NaN;
}

function readForm(values: FormValues): Required<Editable> {
  return {
    title: cleanText(values.title),
    description: cleanText(values.description) || null,
    companyId: values.companyId,
    locationId: values.locationId,
    wbsId: values.wbsId || null,
    crewSize: readCrewSize(values.crewSize),
    plannedStart: values.plannedStart || null,
    plannedFinish: values.plannedFinish || null,
    ownerId: values.ownerId || null,
  };
}

/** What a form saves to: an activity as it was when the form was filled, or a new one. */
export type FormTarget = { seen: Activity } | { newId: string; committed: boolean; calendar: WeekRules };

/** Null when the user changed nothing. A new commitment goes to the week of its start date. */
export function formDraft(target: FormTarget, values: FormValues): ActivityDraft | null {
  const wanted = readForm(values);
  if ('seen' in target) return moves.edit(target.seen, wanted);
  const draft = moves.create(target.newId, wanted);
  if (!target.committed || !isDay(values.plannedStart)) return draft;
  const committedWeek = weekOf(values.plannedStart, target.calendar);
  return { ...draft, set: { ...draft.set, status: 'committed', committedWeek } };
}

/** The first problem of each field. */
export function formProblems(target: FormTarget, values: FormValues, context: CheckContext): Map<FormField, Problem> {
  const draft = formDraft(target, values);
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
    const problem = problems.find((each) => each?.field === field);
    if (problem) byField.set(field, problem);
  }
  return byField;
}
