import { checkChange, type CheckContext } from '../changes/checkChange';
import { fieldProblems } from '../changes/checkFields';
import * as moves from '../changes/drafts';
import type { ActivityDraft, Editable } from '../changes/drafts';
import { WORK_FIELDS } from '../plan/fields';
import type { Problem } from '../changes/problems';
import { cleanText } from '../text';
import type { Activity, WeekRules } from '../types';
import { isDay, weekOf } from '../plan/weeks';

export const FORM_FIELDS = [...WORK_FIELDS, 'plannedStart', 'plannedFinish', 'ownerId'] as const;
export type FormField = (typeof FORM_FIELDS)[number];
/** Every field as the text that its input holds; empty is "none". */
export type FormValues = Record<FormField, string>;

export const formValuesOf = (activity: Editable): FormValues =>
  Object.fromEntries(FORM_FIELDS.map((field) => [field, String(activity[field] ?? '')])) as FormValues;

/** `Number` alone would take `1e2` and `0x10`. What is no whole number becomes NaN, which the schema refuses. */
export function readCrewSize(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return digits === '' ? null : /^[-+]?\d+$/.test(digits) ? Number(digits) : NaN;
}

function readForm(values: FormValues): Required<Pick<Editable, FormField>> {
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

/** An activity as it was when the form was filled, and as it is now. */
interface Edited {
  seen: Activity;
  latest: Activity;
}

export type FormTarget = Edited | { newId: string; committed: boolean; calendar: WeekRules };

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

/** Null when the user changed nothing. A new commitment goes to the week of its start date. */
export function formDraft(target: FormTarget, values: FormValues): ActivityDraft | null {
  if ('seen' in target) return editDraft(target, values);
  const draft = moves.create(target.newId, readForm(values));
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
  const datesAreDays = isDay(values.plannedStart) && isDay(values.plannedFinish);
  const byField = new Map<FormField, Problem>();
  for (const field of FORM_FIELDS) {
    const problem = problems.find(
      (each) => each?.field === field && (datesAreDays || each.code !== 'finish_before_start'),
    );
    if (problem) byField.set(field, problem);
  }
  return byField;
}
