// Compiles the schemas ahead of time: ajv's run-time compiler needs `eval`, which the web app's CSP forbids, and
// TypeBox would add to every start.
import type { TObject, TSchema } from '@sinclair/typebox';
import Ajv from 'ajv';
import standaloneCode from 'ajv/dist/standalone';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { schemas } from '../models/schemas';
import { Activity, ActivitySet, OwnFields, Reason, WeekPromise, WorkFields } from '../models/schemas/activity';
import { KINDS, ProjectSet, ROW_KINDS } from '../models/schemas/setup';

const folder = join(__dirname, '../models/generated');
mkdirSync(folder, { recursive: true });
const write = (name: string, ...lines: string[]): void => writeFileSync(join(folder, name), lines.join('\n'));

const ajv = new Ajv({
  code: { source: true },
  allErrors: true,
  inlineRefs: false,
  messages: false,
  validateFormats: false,
  strictTuples: false,
  allowUnionTypes: true,
});
const names = Object.keys(schemas);
const nameByText = new Map<string, string>();

/** Each distinct object or list is compiled once and then called, which keeps the bundle small. */
function shared(_: string, part: TSchema | null): unknown {
  if (![part?.type].flat().some((type) => type === 'object' || type === 'array')) return part;
  const text = JSON.stringify(part, (key, inner) => (key ? shared(key, inner) : inner));
  if (!nameByText.has(text)) {
    nameByText.set(text, `part${nameByText.size}`);
    ajv.addSchema(JSON.parse(text), nameByText.get(text));
  }
  return { $ref: nameByText.get(text) };
}

for (const [name, schema] of Object.entries(schemas)) ajv.addSchema(JSON.parse(JSON.stringify(schema, shared)), name);

write('validators.js', standaloneCode(ajv, Object.fromEntries(names.map((name) => [name, name]))));
write(
  'validators.d.ts',
  "import type { Static } from '@sinclair/typebox';",
  "import type { schemas } from '../schemas';",
  "export type Validator<Value = unknown> = ((data: unknown) => data is Value) & { errors?: import('ajv').ErrorObject[] | null };",
  ...names.map((name) => `export const ${name}: Validator<Static<typeof schemas.${name}>>;`),
);

const EMPTY: Record<string, unknown> = { string: '', integer: 0, boolean: false, array: [] };

const emptyValue = (field: TSchema): unknown =>
  field.type.includes('null') ? null : (field.default ?? field.enum?.[0] ?? EMPTY[field.type]);

const blankOf = ({ properties, required = [] }: TObject): object =>
  Object.fromEntries(required.map((name) => [name, emptyValue(properties[name])]));

/** Ids, days and weeks have a pattern, and choices an enum. Any other text is what people type. */
const typedFields = [ActivitySet, Reason, ProjectSet, ...Object.values(ROW_KINDS).map(({ set }) => set)]
  .flatMap(({ properties }) => Object.entries<TSchema>(properties))
  .filter(([, field]) => field.type.includes('string') && !field.pattern && !field.enum);

const declared = {
  kinds: KINDS,
  typedFields: Object.fromEntries(
    typedFields.map(([name, field]) => [name, { mayBeEmpty: field.type.includes('null') }]),
  ),
  workFields: WorkFields.properties,
  ownFields: OwnFields.properties,
  blanks: {
    activity: blankOf(Activity),
    promise: blankOf(WeekPromise),
    ...Object.fromEntries(Object.entries(ROW_KINDS).map(([kind, { row }]) => [kind, blankOf(row)])),
  },
};

/** A literal that names every field is several times quicker than a spread, and gives all copies one shape. */
function copierOf({ properties, required = [] }: TObject): string {
  const fields = required.map((name) => `${name}: row.${name}`);
  const optional = Object.keys(properties).filter((name) => !required.includes(name));
  const added = optional.map((name) => `if (row.${name} !== undefined) copy.${name} = row.${name};`);
  return `(row) => { const copy = { ${fields.join(', ')} }; ${added.join(' ')} return copy; }`;
}

write(
  'fields.js',
  ...Object.entries(declared).map(([name, value]) => `exports.${name} = ${JSON.stringify(value)};`),
  `exports.copyActivity = ${copierOf(Activity)};`,
  `exports.copyPromise = ${copierOf(WeekPromise)};`,
  // V8 would take a blank 0 for a field of small numbers, and rebuild every copy when the first time is put there.
  'exports.copyActivity({}); exports.copyPromise({});',
);
write(
  'fields.d.ts',
  "import type { OwnFields, WorkFields } from '../schemas/activity';",
  "import type { KINDS } from '../schemas/setup';",
  'export const kinds: typeof KINDS;',
  'export const typedFields: Record<string, { mayBeEmpty: boolean } | undefined>;',
  "import type { Activity, RowByKind, WeekPromise } from '../types';",
  'export interface FieldRule { type: string | string[]; maxLength?: number; minimum?: number; maximum?: number; pattern?: string }',
  'export const workFields: Record<keyof typeof WorkFields.properties, FieldRule>;',
  'export const ownFields: Record<keyof typeof OwnFields.properties, FieldRule>;',
  'export const blanks: Readonly<{ activity: Activity; promise: WeekPromise } & RowByKind>;',
  'export const copyActivity: (activity: Activity) => Activity;',
  'export const copyPromise: (promise: WeekPromise) => WeekPromise;',
);
