import type { ErrorObject } from 'ajv';
import { typedFields } from '../generated/fields';
import * as validators from '../generated/validators';
import type { Problem, ProblemCode } from '../problems';
import { cleanText, isStorableText } from '../text';
import type { Draft, Kind } from '../types';
import { isDay, isTimeZone, isWeek } from '../plan/weeks';

type Values = Record<string, unknown>;

const CODE_BY_KEYWORD: Record<string, ProblemCode> = {
  required: 'required',
  minLength: 'required',
  maxLength: 'too_long',
  minimum: 'out_of_range',
  maximum: 'out_of_range',
  maxItems: 'out_of_range',
};

/** What a pattern cannot tell: 30 February, a 53rd week that the year lacks, an unknown zone. */
const MEANINGS: Record<string, ((text: string) => boolean) | undefined> = {
  plannedStart: isDay,
  plannedFinish: isDay,
  committedWeek: isWeek,
  dismissedMiss: isWeek,
  timeZone: isTimeZone,
  days: isDay,
  cardDays: isDay,
  carries: isWeek,
  neededBy: isDay,
  closeDays: isDay,
  openDays: isDay,
};

export function schemaProblems(errors: ErrorObject[] | null | undefined): Problem[] {
  return (errors ?? []).map(({ keyword, instancePath, params }) => ({
    code: CODE_BY_KEYWORD[keyword] ?? 'invalid',
    field: String(params.missingProperty ?? params.additionalProperty ?? instancePath.split('/')[1] ?? '').slice(0, 64),
  }));
}

function cleanValues(values: Values): Values {
  const clean: Values = {};
  for (const field of Object.keys(values)) {
    const value = values[field];
    if (value === undefined) continue;
    const text = typeof value === 'string' && typedFields[field] ? cleanText(value) : value;
    clean[field] = text === '' && typedFields[field]?.mayBeEmpty ? null : text;
  }
  return clean;
}

/** Trims and normalises a draft's text, and reads an empty description or note as none. */
export function cleanDraft<Given extends Draft>(draft: Given): Given {
  const reason = draft.reason ? cleanValues({ ...draft.reason }) : undefined;
  return { ...draft, set: cleanValues(draft.set as Values), reason };
}

function valueProblems(values: Values, validate: validators.Validator): Problem[] {
  const problems = validate(values) ? [] : schemaProblems(validate.errors);
  for (const field of Object.keys(values)) {
    const value = values[field];
    if (problems.some((problem) => problem.field === field)) continue;
    const texts = (Array.isArray(value) ? value : [value]).filter((each) => typeof each === 'string');
    if (typedFields[field] && !texts.every(isStorableText)) problems.push({ code: 'invalid_text', field });
    else if (!texts.every(MEANINGS[field] ?? (() => true))) problems.push({ code: 'invalid', field });
  }
  return problems;
}

/** The problems that a cleaned draft has on its own, whatever the plan holds. */
export function draftProblems({ kind, set, reason }: Pick<Draft, 'kind' | 'set' | 'reason'>): Problem[] {
  const values = set as Values;
  const problems = valueProblems(values, validators[kind]);
  if (reason) problems.push(...valueProblems({ ...reason }, validators.reason));
  const { plannedStart, plannedFinish } = values;
  if (typeof plannedStart === 'string' && typeof plannedFinish === 'string' && plannedFinish < plannedStart) {
    problems.push({ code: 'finish_before_start', field: 'plannedFinish' });
  }
  return problems;
}

/** For forms: every problem of these values, each with its field. The server checks by the same schemas. */
export const fieldProblems = (kind: Kind, values: object): Problem[] =>
  draftProblems(cleanDraft({ kind, targetId: '', set: values } as Draft));
