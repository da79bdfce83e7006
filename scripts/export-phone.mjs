// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { run } from './run.mjs';

// Hermes's compiler ships for x86 Linux, but not for Arm Linux.
run('npx expo export --platform ios --platform android --no-bytecode --output-dir .expo/phone-export');
