import type { TFunction } from 'i18next';
import { useCallback } from 'react';

import { LIMITS } from '@/constants/limits';
import type { Problem, ProblemCode } from '@/models/problems';
import { type DetailField, FIELD_RULES } from '@/models/plan/fields';

import { fieldName } from './useFieldText';
import { useTranslation } from './useTranslation';

const FIELD_LIMITS: Record<string, number | undefined> = {
  ...Object.fromEntries(Object.entries(FIELD_RULES).map(([field, rule]) => [field, rule.maxLength ?? rule.maximum])),
  note: LIMITS.longText,
  name: LIMITS.name,
  responsible: LIMITS.name,
  code: LIMITS.code,
  weekStartDay: 6,
  plannedFinish: LIMITS.daysPerTask,
};
const PLAN_LIMITS: Partial<Record<ProblemCode, number>> = {
  too_deep: LIMITS.locationDepth,
  too_many_activities: LIMITS.activitiesPerProject,
  too_many_links: LIMITS.linksPerTask,
  too_many_rows: LIMITS.rowsPerList,
};

const ruleOf = (field: string | undefined): (typeof FIELD_RULES)[DetailField] | undefined =>
  FIELD_RULES[field as DetailField];

type Particular = 'invalid_date' | 'no_working_day' | 'too_many_days' | 'day_closed';

/** The schemas call `2.5` and `30 February` just invalid; the message says what the field takes. */
function wordingOf({ code, field }: Problem): ProblemCode | Particular {
  if (code === 'out_of_range' && field === 'plannedFinish') return 'too_many_days';
  if (code === 'week_closed' && (field === 'closeDays' || field === 'openDays')) return 'day_closed';
  if (field === 'workingDays') return 'no_working_day';
  if (code === 'invalid' && ruleOf(field)?.type.includes('integer')) return 'out_of_range';
  if (code === 'invalid' && ['plannedStart', 'plannedFinish', 'neededBy'].includes(field ?? '')) return 'invalid_date';
  const namesLimit = code === 'too_long' || code === 'out_of_range';
  return namesLimit && !FIELD_LIMITS[field ?? ''] ? 'invalid' : code;
}

export function problemText(t: TFunction, problem: Problem, label = fieldName(t, problem.field)): string {
  const limit = PLAN_LIMITS[problem.code] ?? FIELD_LIMITS[problem.field ?? ''] ?? 0;
  return t(`activity.problem.${wordingOf(problem)}`, {
    field: label,
    least: ruleOf(problem.field)?.minimum ?? 0,
    limit,
    titles: problem.titles?.join(' → ') ?? '',
  });
}

/** A problem in plain words. `label` names the field when the form calls it something else. Needs no open project. */
export function useProblemText(): (problem: Problem, label?: string) => string {
  const { t } = useTranslation();
  return useCallback((problem, label) => problemText(t, problem, label), [t]);
}
