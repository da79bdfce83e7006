import { ROLES } from '@/models/types';

/** Building blocks of the route schemas, which check requests, shape answers and become the OpenAPI document. */
export type Schema = Record<string, unknown>;

export const text = { type: 'string' };
export const optionalText = { type: ['string', 'null'] };
export const instant = { type: 'string', format: 'date-time' };
export const flag = { type: 'boolean' };
export const role = { type: 'string', enum: ROLES };
export const weekday = { type: 'integer', minimum: 0, maximum: 6, description: '0 is Sunday.' };
export const requestId = {
  type: 'string',
  minLength: 1,
  maxLength: 128,
  description: 'Any unique text. The same request with the same id is a retry: it gets the first answer.',
};
export const noContent = { 204: { type: 'null', description: 'Done.' } };

export const listOf = (items: Schema): Schema => ({ type: 'array', items });

export function object(required: Record<string, Schema>, optional: Record<string, Schema> = {}): Schema {
  return { type: 'object', required: Object.keys(required), properties: { ...required, ...optional } };
}

export const userSchema = object({ id: text, displayName: text, email: text, createdAt: instant });

export const projectFields = {
  id: text,
  name: text,
  weekStartDay: weekday,
  weekStartDays: listOf(weekday),
  timeZone: text,
  ownerId: text,
  subscribed: flag,
  createdAt: instant,
  updatedAt: instant,
  rev: optionalText,
};

export const memberFields = {
  projectId: text,
  userId: text,
  displayName: text,
  role,
  companyId: optionalText,
  joinedAt: instant,
  deleted: flag,
};
export const memberSchema = object(memberFields);

export const projectParams = object({ id: text });
