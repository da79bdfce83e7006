// What follows from the declarations in `models/schemas`.
import { ownFields, workFields } from '../generated/fields';

export { blanks, copyActivity, copyPromise } from '../generated/fields';

/** The JSON schema of each plain field: its type and its limits. */
export const FIELD_RULES = { ...workFields, ...ownFields };

export type WorkField = keyof typeof workFields;
export type DetailField = keyof typeof FIELD_RULES;

/** What describes the work, and goes into a copy of it. */
export const WORK_FIELDS = Object.keys(workFields) as WorkField[];
/** The fields to which the last write wins, whatever week the activity is in. */
export const DETAIL_FIELDS = Object.keys(FIELD_RULES) as DetailField[];
const DETAILS = new Set<string>(DETAIL_FIELDS);

/** Those that a change writes. */
export const detailsIn = (set: Partial<Record<DetailField, unknown>>): DetailField[] =>
  (Object.keys(set) as DetailField[]).filter((field) => DETAILS.has(field) && set[field] !== undefined);

export const PLACE_FIELDS = ['committedWeek', 'plannedStart', 'plannedFinish', 'ownerId'] as const;

export const HISTORY_FIELDS = [
  ...(['created', 'days', 'status', 'reason', 'reasonNote', 'slipReason', 'cutShort', 'deleted', 'undone'] as const),
  ...(['attach', 'detach', 'name', 'category', 'responsible', 'neededBy', 'note', 'cleared'] as const),
  ...(['reasonConstraint', 'reasonCompany'] as const),
  ...DETAIL_FIELDS,
  ...PLACE_FIELDS,
];
