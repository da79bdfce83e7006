// Starts the server and Expo for a real phone, running Expo Go, on the same Wi-Fi.
import './set-up.mjs';

import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { phoneSettings } from './phone-settings.mjs';
import { EXPO_ENV, ROOT } from './run.mjs';

const { problem, env, expoArguments, notice } = phoneSettings(process.env);
if (problem) {
  console.error(problem);
  process.exit(1);
}
console.log(notice);

const start = (script, args, stdin) =>
  spawn(process.execPath, [join(ROOT, script), ...args], {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV, ...env },
    stdio: [stdin, 'inherit', 'inherit'],
  });

const children = [
  start('dist/server/weekboard.js', [], 'ignore'),
  start('node_modules/expo/bin/cli', expoArguments, 'inherit'),
];
const stop = () => children.forEach((child) => child.kill());

process.on('SIGINT', stop).on('SIGTERM', stop);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
