// Builds each part of dist/ whose sources have changed since it was last built.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from './fingerprint.mjs';
import { ROOT, run } from './run.mjs';

const SHARED = ['package.json', 'package-lock.json', 'scripts', 'constants', 'models'];

const PARTS = [
  { script: 'schemas', output: 'models/generated', sources: SHARED },
  { script: 'build:server', output: 'dist/server', sources: [...SHARED, 'server'] },
  {
    script: 'build:web',
    output: 'dist/web',
    sources: [
      ...SHARED,
      'index.ts',
      'app.config.ts',
      'metro.config.js',
      'app',
      'components',
      'config',
      'hooks',
      'locales',
      'public',
      'services',
    ],
  },
];

for (const { script, output, sources } of PARTS) {
  const stamp = join(ROOT, output, '.fingerprint');
  const wanted = fingerprint(ROOT, sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) continue;
  console.error(`Building ${output}…`);
  rmSync(stamp, { force: true });
  run(`npm run --silent ${script}`);
  writeFileSync(stamp, wanted);
}
