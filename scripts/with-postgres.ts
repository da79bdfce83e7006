// Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster: tsx scripts/with-postgres.ts vitest run
import { spawnSync } from 'node:child_process';
import { startCluster } from '../server/testing/cluster';

const [command, ...args] = process.argv.slice(2);

// Ctrl-C ends the command. This process stays, to remove the cluster.
process.on('SIGINT', () => {});

startCluster().then((cluster) => {
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  });
  cluster.destroy();
  if (error) throw error;
  process.exitCode = status ?? 1;
});
