// Compiles the schemas ahead of time: ajv's run-time compiler needs `eval`, which the web app's CSP forbids.
import Ajv from 'ajv';
import standaloneCode from 'ajv/dist/standalone';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { schemas } from '../models/schemas';

const ajv = new Ajv({
  code: { source: true },
  allErrors: true,
  inlineRefs: false,
  messages: false,
  strictTuples: false,
  allowUnionTypes: true,
});
const names = Object.keys(schemas);
for (const [name, schema] of Object.entries(schemas)) ajv.addSchema(schema, name);

const folder = join(__dirname, '../models/generated');
mkdirSync(folder, { recursive: true });
writeFileSync(
  join(folder, 'validators.js'),
  standaloneCode(ajv, Object.fromEntries(names.map((name) => [name, name]))),
);
writeFileSync(
  join(folder, 'validators.d.ts'),
  [
    "export type Validator = ((data: unknown) => boolean) & { errors?: import('ajv').ErrorObject[] | null };",
    ...names.map((name) => `export const ${name}: Validator;`),
  ].join('\n'),
);
