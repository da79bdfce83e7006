// Bundles the weekboard command into dist/server. Only `dependencies` are left for npm to install.
import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

buildSync({
  absWorkingDir: ROOT,
  // The worker is a file of its own, which a thread loads from beside the bundle.
  entryPoints: { weekboard: 'server/weekboard.ts', 'bcrypt-worker': 'server/auth/bcrypt-worker.js' },
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
