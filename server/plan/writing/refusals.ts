import { LIMITS } from '@/constants/limits';
import type { ChangeResult } from '@/models/packed/messages';
import type { Problem, ProblemCode } from '@/models/problems';

const MESSAGES: Partial<Record<ProblemCode, string>> = {
  required: 'is required.',
  too_long: 'is too long.',
  out_of_range: 'is out of range.',
  invalid_text: 'has a character that cannot be saved.',
  owner_required: 'is required to commit: Owner required.',
  reason_required: 'is required for an incomplete activity.',
  dates_required: 'is required to commit.',
  finish_before_start: 'must be on or after plannedStart.',
  dates_outside_week: 'must lie inside the committed week.',
  no_promise: 'must be a week to which this activity has been committed.',
  week_closed: 'lies in a week that has ended.',
  unknown_id: 'names nothing in this project.',
  circle: 'would make tasks wait for each other in a circle.',
  too_many_links: `would pass the limit of ${LIMITS.linksPerTask} things that one task waits for.`,
  too_deep: `would make the tree deeper than ${LIMITS.locationDepth} levels.`,
  too_many_activities: `would pass the limit of ${LIMITS.activitiesPerProject} activities a project.`,
  too_many_rows: `would pass the limit of ${LIMITS.rowsPerList} rows a list.`,
  project_full: `would pass the limit of ${LIMITS.bytesPerProject / 2 ** 20} MB a project.`,
  undo_expired: 'must name a change made in the ten minutes before.',
  split_refused: 'goes together with one that was refused.',
  forbidden: 'is not yours to make or use, in your role.',
};

export function refusal(given: unknown, { code, field, companyId, titles }: Problem): ChangeResult {
  const id = (given as { id?: unknown } | null)?.id;
  return {
    id: typeof id === 'string' ? id.slice(0, 128) : null,
    outcome: 'refused',
    rev: null,
    error: code,
    field: field || undefined,
    companyId,
    message: `${field || 'The change'} ${MESSAGES[code] ?? 'is not allowed, or not in the right form.'}${titles ? ` ${titles.join(' → ')}` : ''}`,
  };
}
