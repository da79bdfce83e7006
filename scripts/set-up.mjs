// Installs and builds, each only if it must.
import { installIfStale } from './install.mjs';

installIfStale('.');
await import('./build.mjs');
