import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/chromium.cjs';

/** Leads to loopback, but the browser treats it as any other plain-http address. */
export const INSECURE_HOST = 'weekboard.test';

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  // No other name resolves, so nothing that a test does can leave the machine.
  args: [
    `--host-resolver-rules=MAP ${INSECURE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    '--no-proxy-server',
  ],
};
