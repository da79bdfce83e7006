import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { callOver } from './client';
import { createPostgresDatabase, TEST_DATABASE_URL } from './database';
import { folderForTest } from './fixtures';

type Environment = Record<string, string>;
const ROOT = path.join(__dirname, '../..');

/** `limits` is a shell's `ulimit` options. Only `env` is passed on: a developer's own settings must not be. */
function launch(args: string[], env: Environment, limits?: string) {
  const command = [process.execPath, '--import', 'tsx', 'server/weekboard.ts', ...args];
  const [program, ...rest] = limits ? ['bash', '-c', `ulimit ${limits}; exec "$@"`, 'bash', ...command] : command;
  const child = spawn(program, rest, { cwd: ROOT, env: { PATH: process.env.PATH, PORT: '0', ...env } as never });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (data) => (output.stdout += data));
  child.stderr.on('data', (data) => (output.stderr += data));
  const exited = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, output, exited, stop };
}

/** Runs the weekboard command to its end. */
export const weekboard = (env: Environment, ...args: string[]) => launch(args, env).exited;

/** The server as a process of its own, on a free loopback port. */
export async function processForTest(env: Environment, limits?: string) {
  const { child, output, exited, stop } = launch([], env, limits);
  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    exited.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { origin, call: callOver(origin), output, stop };
}

/** The settings of an empty database of the kind under test. */
export async function storageForTest(): Promise<Environment> {
  if (!TEST_DATABASE_URL) return { DATA_DIR: folderForTest() };
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}
