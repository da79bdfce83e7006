import { LIMITS } from '../../constants/limits';
import { REASON_CATEGORIES, STATUSES } from '../types';

export const id = { type: 'string', pattern: '^[A-Za-z0-9_-]{1,64}$' } as const;
export const day = { type: 'string', pattern: '^2\\d{3}-\\d\\d-\\d\\d$' } as const;
export const week = { type: 'string', pattern: '^2\\d{3}-W\\d\\d$' } as const;
export const rev = { type: 'string', maxLength: 128 } as const;

export const orNull = (schema: object): object => ({ ...schema, nullable: true });
export const record = (properties: Record<string, object>, required: string[] = Object.keys(properties)): object => ({
  type: 'object',
  properties,
  required,
});

const line = (maxLength: number): object => ({ type: 'string', minLength: 1, maxLength });
const longText = orNull({ type: 'string', maxLength: LIMITS.longText });
const allowOnly = (properties: Record<string, object>): object => ({
  type: 'object',
  properties,
  additionalProperties: false,
});
const deleted = { const: true };

/** What `set` may hold for each kind. Bookkeeping, promises, a project's owner and its subscription are not here. */
export const setSchemas = {
  activity: allowOnly({
    title: line(LIMITS.title),
    description: longText,
    companyId: id,
    locationId: id,
    wbsId: orNull(id),
    crewSize: orNull({ type: 'integer', minimum: 0, maximum: LIMITS.crewSize }),
    status: { enum: STATUSES },
    committedWeek: orNull(week),
    plannedStart: orNull(day),
    plannedFinish: orNull(day),
    ownerId: orNull(id),
    deleted: { type: 'boolean' },
  }),
  company: allowOnly({
    name: line(LIMITS.name),
    colour: { type: 'string', pattern: '^#[0-9A-Fa-f]{6}$' },
    deleted,
    reassignTo: orNull(id),
  }),
  location: allowOnly({ name: line(LIMITS.name), parentId: orNull(id), deleted }),
  workBreakdown: allowOnly({ code: line(LIMITS.code), title: { type: 'string', maxLength: LIMITS.title }, deleted }),
  project: allowOnly({
    name: line(LIMITS.projectName),
    weekStartDay: { type: 'integer', minimum: 0, maximum: 6 },
    timeZone: line(64),
  }),
};

export const reasonSchema = {
  ...allowOnly({ category: { enum: REASON_CATEGORIES }, note: longText }),
  required: ['category'],
};

/** `set` and `reason` are checked against their own schemas once their text has been cleaned. */
export const changeSchema = record(
  {
    id,
    kind: { enum: Object.keys(setSchemas) },
    targetId: id,
    rev: orNull(rev),
    at: { type: 'string', pattern: '^\\d{4}-\\d\\d-\\d\\dT[\\d:.]{5,18}(Z|[+-]\\d\\d:\\d\\d)$' },
    order: { type: 'integer', minimum: 0, maximum: 1e15 - 1 },
    creates: { type: 'boolean' },
    week: orNull(week),
    set: { type: 'object', minProperties: 1, maxProperties: 20 },
    reason: { type: 'object', nullable: true, maxProperties: 5 },
  },
  ['id', 'kind', 'targetId', 'at', 'set'],
);
