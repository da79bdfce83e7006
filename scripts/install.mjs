import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

/** Installs the package in `folder`, unless all that its lock file names is there. */
export function installIfStale(folder) {
  function packagesIn(lockFile) {
    const file = join(ROOT, folder, lockFile);
    return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
  }

  // npm lists what it has installed in a lock file of its own. Optional packages may be for other systems.
  const installed = packagesIn('node_modules/.package-lock.json');
  const isMissing = ([path, { version, optional, devOptional }]) =>
    path && !optional && !devOptional && installed[path]?.version !== version;

  if (Object.entries(packagesIn('package-lock.json')).some(isMissing)) {
    console.error('Installing packages…');
    run(`cd ${folder} && npm ci --include=dev --no-audit --no-fund`);
  }
}
