// Bundles the app for iOS and Android and compiles it to Hermes bytecode, which catches imports and syntax that only
// the web accepts.
import { run } from './run.mjs';

// Hermes's compiler ships for x86 Linux, but not for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

run(`npx expo export --platform ios --platform android ${bytecode} --output-dir .expo/phone-export`);
