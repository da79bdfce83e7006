// The compiler reads only a module's phone version, so a `.web` twin could lack an export or take other arguments
// unnoticed. This writes one line for each twin, which compiles only if the twin fits its phone version's type.
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT } from './run.mjs';

const WEB_TWIN = /\.web\.tsx?$/;

const modules = ['app', 'components', 'config', 'constants', 'hooks', 'services']
  .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)))
  .filter((file) => WEB_TWIN.test(file))
  .map((file) => file.replace(WEB_TWIN, '').replaceAll(sep, '/'))
  .filter((name) => ['.ts', '.tsx'].some((ending) => existsSync(join(ROOT, name + ending))));

mkdirSync(join(ROOT, '.expo'), { recursive: true });
writeFileSync(
  join(ROOT, '.expo/twins.ts'),
  modules.map((name) => `(await import('@/${name}.web')) satisfies typeof import('@/${name}');\n`).join('') +
    'export {};\n',
);
