// Runs the simulation once for each planted bug, swapped in as the code is loaded. No file is changed.
// An argument chooses the bugs whose names contain it.
import { readFileSync } from 'node:fs';
import { createVitest } from 'vitest/node';
import config from '../vitest.config.mjs';
import { PLANTED_BUGS } from './planted-bugs.mjs';

async function firstFailingSeed({
  file,
  right,
  wrong,
  check,
}: (typeof PLANTED_BUGS)[string]): Promise<string | undefined> {
  if (!readFileSync(file, 'utf8').includes(right)) throw new Error(`${file} no longer holds: ${right}`);
  const transform = (code: string, id: string): string | undefined =>
    id.endsWith(`/${file}`) ? code.replace(right, wrong) : undefined;
  const vitest = await createVitest(
    'test',
    // Vitest hands no plugin on to the projects of a config file.
    {
      config: false,
      watch: false,
      bail: 1,
      reporters: [{}],
      testTimeout: config.test?.testTimeout,
      testNamePattern: check ? 'keeps' : 'loses',
    },
    { resolve: config.resolve, plugins: [{ name: 'plant', enforce: 'pre', transform }] },
  );
  const { testModules } = await vitest.start(['simulation/seeds']);
  await vitest.close();
  const [failed] = testModules[0].children.allTests('failed');
  const message = failed?.result().errors?.[0].message ?? '';
  if (failed && !message.startsWith(check ?? '')) console.log(`Another check failed first: ${message.slice(0, 100)}`);
  else return failed?.name;
}

async function main(): Promise<void> {
  let missed = 0;
  for (const [name, bug] of Object.entries(PLANTED_BUGS)) {
    if (!name.includes(process.argv[2] ?? '')) continue;
    const failed = await firstFailingSeed(bug);
    console.log(failed ? `Caught: ${name} (${/seed \d+/.exec(failed)})` : `MISSED: ${name}`);
    if (!failed) missed++;
  }
  process.exit(missed);
}

void main();
