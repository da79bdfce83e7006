import './set-up.mjs';

// In this process, so that signals and arguments reach the server itself.
await import('../dist/server/weekboard.js');
