export const PROBLEM_CODES = [
  'required',
  'too_long',
  'out_of_range',
  'invalid',
  'invalid_text',
  'owner_required',
  'reason_required',
  'dates_required',
  'finish_before_start',
  'dates_outside_week',
  'no_promise',
  'week_closed',
  'unknown_id',
  'too_deep',
  'circle',
  'too_many_links',
  'location_in_use',
  'not_deletable',
  'too_many_activities',
  'too_many_rows',
  'project_full',
  'undo_expired',
  'split_refused',
  'forbidden',
  // These two arise only on a device: its storage refused the write, or the project's subscription has lapsed.
  'not_saved',
  'read_only',
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** Why a change cannot be made. `field` is a key of `set`, or `reason`, `note` or a key of the change itself. */
export interface Problem {
  code: ProblemCode;
  field?: string;
  /** With `forbidden`: the company whose work it is. */
  companyId?: string;
  /** With `circle`: the titles of the tasks in it, each waiting for the next. */
  titles?: string[];
}
