import type { Validator } from '@/models/generated/validators';
import { MalformedData } from '@/models/packed/dictionary';

/** Raise it when a stored value changes shape, and migrate the older one where it is read. */
const FORMAT = 1;

/** The highest `version` of a chunk or a history that this app reads. */
const PACKED_VERSION = 3;

/** The type of what a validator accepts. */
export type Valid<Check> = Check extends Validator<infer Value> ? Value : never;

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
export function checked<Value>(value: unknown, validate: Validator<Value>): Value {
  if (!validate(value)) throw new MalformedData(`Unexpected data at ${validate.errors?.[0].instancePath}`);
  return value;
}

/** Throws `MalformedData` unless the text is JSON that fits the schema. */
export const parse = <Value>(text: string | null, validate: Validator<Value>): Value =>
  checked(parseJson(text), validate);

function isNewer(value: unknown): boolean {
  const { format, version, activities, histories } = (value ?? {}) as Record<string, unknown>;
  if (Number(format) > FORMAT || Number(version) > PACKED_VERSION) return true;
  return [activities, histories].some((part) => part && isNewer(part));
}

/** Reads a stored value. */
export function parseStored<Value>(text: string | null, validate: Validator<Value>): Value {
  const value = parseJson(text);
  if (isNewer(value)) throw new NewerFormat('A newer app stored this');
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
