import { Type, type Static, type TSchema, type TUnsafe } from '@sinclair/typebox';

export const Text = Type.String();
export const Flag = Type.Boolean();
/** The bound keeps a time within what `Date` can show. */
export const Count = Type.Integer({ minimum: 0, maximum: 8e15 });
export const Id = Type.String({ pattern: '^[A-Za-z0-9_-]{1,64}$' });
export const Day = Type.String({ pattern: '^2\\d{3}-\\d\\d-\\d\\d$' });
export const Week = Type.String({ pattern: '^2\\d{3}-W\\d\\d$' });
export const Timestamp = Type.String({ format: 'date-time' });
export const Rev = Type.String({ maxLength: 128 });
export const Weekday = Type.Integer({ minimum: 0, maximum: 6, description: '0 is Sunday.' });

export const Line = (maxLength: number) => Type.String({ minLength: 1, maxLength });

// TypeBox would write these two as `anyOf`, for which ajv cannot say what is wrong with a value.
export const OneOf = <const Choice extends string>(choices: readonly Choice[]): TUnsafe<Choice> =>
  Type.Unsafe({ type: 'string', enum: choices });

export const OrNull = <Schema extends TSchema>(schema: Schema): TUnsafe<Static<Schema> | null> =>
  Type.Unsafe({ ...schema, type: [schema.type, 'null'], ...(schema.enum && { enum: [...schema.enum, null] }) });

export const List = <Schema extends TSchema>(items: Schema, options = {}): TUnsafe<readonly Static<Schema>[]> =>
  Type.Unsafe({ type: 'array', items, ...options });

export const CLOSED = { additionalProperties: false } as const;
