import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../scripts/chromium.cjs';

/** Browser tests run against dist/, so it must match the sources. `SKIP_BUILD=1` uses it as it is. */
export default function prepare() {
  const run = (command: string) => execSync(command, { cwd: join(__dirname, '../..'), stdio: 'inherit' });
  if (!findChromium() && !existsSync(chromium.executablePath())) run('npx playwright install chromium');
  if (!process.env.SKIP_BUILD) run('npm run --silent build');
}
