import type { Validator } from '@/models/generated/validators';
import { MalformedData } from '@/models/packed/dictionary';

/** Raise it when a stored value changes shape, and migrate the older one where it is read. */
const FORMAT = 1;

/** A newer app wrote this. It is kept as it is. */
export class NewerFormat extends Error {}

/** Storage would not answer, which says nothing about what it holds. */
export class Unreadable extends Error {}

export class StorageFull extends Error {}

export const serialise = (value: object): string => JSON.stringify({ format: FORMAT, ...value });

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    throw new MalformedData('Not JSON');
  }
}

/** Throws `MalformedData` unless the value fits the schema. */
export function checked<Value>(value: unknown, validate: Validator): Value {
  if (!validate(value)) throw new MalformedData(`Unexpected data at ${validate.errors?.[0].instancePath}`);
  return value as Value;
}

/** Throws `MalformedData` unless the text is JSON that fits the schema. */
export const parse = <Value>(text: string | null, validate: Validator): Value => checked(parseJson(text), validate);

/** Reads what `serialise` wrote. */
export function parseStored<Value>(text: string | null, validate: Validator): Value {
  const value = parseJson(text) as { format?: unknown } | null;
  if (typeof value?.format === 'number' && value.format > FORMAT) throw new NewerFormat();
  return checked(value, validate);
}

/** For what can be done without: undefined when it is damaged. */
export function unlessMalformed<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof MalformedData)) throw error;
  }
}
