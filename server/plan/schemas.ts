import { LIMITS } from '@/constants/limits';
import { PACKED_FORM } from '@/models/packed/messages';
import { PROBLEM_CODES } from '@/models/changes/problems';
import { id, rev, week } from '@/models/schemas/change';
import { HISTORY_FIELDS, REASON_CATEGORIES, STATUSES } from '@/models/types';
import {
  flag,
  instant,
  listOf,
  memberSchema,
  object,
  optionalText,
  projectFields,
  text,
  type Schema,
} from '../http/schemas';

const count = { type: 'integer' };
const oneOf = (values: readonly (string | null)[]): Schema => ({
  type: values.includes(null) ? ['string', 'null'] : 'string',
  enum: values,
});

export const form = {
  type: 'string',
  enum: [PACKED_FORM],
  description: "Asks for the app's compact form, which may change between releases.",
};
export const since = { ...rev, description: 'A cursor from an earlier answer.' };

export const batchBody = object(
  {
    deviceId: { type: 'string', minLength: 1, maxLength: 128 },
    changes: {
      type: 'array',
      maxItems: LIMITS.changesPerBatch,
      items: {
        description: '`{id, kind, targetId, rev, at, week, set, reason}`. Each is checked, and refused, alone.',
      },
    },
  },
  {
    userId: { ...text, description: "Whose queue this is. If it is not the token's user, the answer is 401." },
    since,
    form,
  },
);

export const batchAnswer = object({
  now: instant,
  cursor: text,
  results: listOf(
    object(
      { id: optionalText, outcome: oneOf(['applied', 'lost', 'refused']), rev: optionalText },
      { at: instant, error: oneOf(PROBLEM_CODES), field: text, message: text },
    ),
  ),
});

const reason = { category: oneOf(REASON_CATEGORIES), note: optionalText };
const row = { id: text, projectId: text, deleted: flag, rev: text };

const promise = object({
  week: text,
  plannedStart: text,
  plannedFinish: text,
  ownerId: text,
  companyId: text,
  outcome: oneOf(['complete', 'incomplete', null]),
  reason: { ...object(reason), type: ['object', 'null'] },
  enteredIn: text,
  heldAtEnd: flag,
  withdrawn: flag,
});

const activity = object({
  ...row,
  title: text,
  description: optionalText,
  companyId: text,
  locationId: text,
  wbsId: optionalText,
  plannedStart: optionalText,
  plannedFinish: optionalText,
  crewSize: { type: ['integer', 'null'] },
  ownerId: optionalText,
  status: oneOf(STATUSES),
  committedWeek: optionalText,
  promises: listOf(promise),
  updatedAt: instant,
  updatedBy: text,
});

export const history = listOf(
  object({
    id: text,
    activityId: text,
    field: oneOf(HISTORY_FIELDS),
    from: text,
    to: text,
    at: instant,
    by: text,
    week: optionalText,
    lost: flag,
    arrivedAt: optionalText,
  }),
);

export const snapshotAnswer = object({
  cursor: text,
  reset: flag,
  now: instant,
  project: object(projectFields),
  members: listOf(memberSchema),
  companies: listOf(object({ ...row, name: text, colour: text, reassignTo: optionalText })),
  locations: listOf(object({ ...row, name: text, parentId: optionalText, depth: count })),
  workBreakdowns: listOf(object({ ...row, code: text, title: text })),
  activities: listOf(activity),
  missReasons: listOf(
    object({ id: text, activityId: text, week: text, ...reason, createdAt: instant, createdBy: text }),
  ),
  history,
});

export const insightsQuery = object({}, { week: { ...week, description: 'The last of the 12 weeks.' }, companyId: id });

export const insightsAnswer = object({
  weeks: listOf(
    object({
      week: text,
      committed: count,
      completed: count,
      ppc: { type: ['number', 'null'] },
      open: count,
      withdrawn: count,
      unmarked: count,
    }),
  ),
  reasons: listOf(object({ category: oneOf([...REASON_CATEGORIES, null]), count })),
});
