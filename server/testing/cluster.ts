import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from './ports';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65534;

/** Debian keeps the server's programs off the PATH. */
function locate(program: string): string {
  const [newest] = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => +b - +a) : [];
  return newest ? path.join(DEBIAN_VERSIONS, newest, 'bin', program) : program;
}

/** A PostgreSQL server of the caller's own, in a temporary folder, on loopback. */
export async function startCluster() {
  const folder = mkdtempSync(path.join(tmpdir(), 'weekboard-postgres-'));
  const [port, password] = [await freePort(), randomUUID()];
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, NOBODY, NOBODY);
  const run = (program: string, ...args: string[]) =>
    execFileSync(locate(program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  writeFileSync(path.join(folder, 'password'), password);
  run(
    'initdb',
    '-U',
    'weekboard',
    '--pwfile=password',
    '--auth=password',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  const options = `-p ${port} -h 127.0.0.1 -k '' -c fsync=off -c max_connections=300`;
  const start = () => void run('pg_ctl', 'start', '-l', 'log', '-o', options);
  const crash = () => void run('pg_ctl', 'stop', '-m', 'immediate');
  start();

  return {
    url: `postgres://weekboard:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    destroy() {
      if (existsSync(path.join(folder, 'data/postmaster.pid'))) crash();
      rmSync(folder, { recursive: true, maxRetries: 3 });
    },
  };
}
