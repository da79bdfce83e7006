// These scripts are plain JavaScript because `npm start` runs them before anything is installed.
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');

/** Not `EXPO_OFFLINE`, which hides the account that Expo Go on an iPhone asks the CLI to be signed in to. */
export const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' };

/**
 * Runs a fixed command line in the project's folder, and exits if it fails. Its output goes to stderr, so that
 * `npm pack` prints only the name of its file.
 */
export function run(command) {
  // Building needs no account and no service of Expo's.
  const env = { ...process.env, ...EXPO_ENV, EXPO_OFFLINE: '1' };
  const { status } = spawnSync(command, { cwd: ROOT, env, shell: true, stdio: ['ignore', 2, 2] });
  if (status === 0) return;
  console.error(`"${command}" failed.`);
  process.exit(status ?? 1);
}
