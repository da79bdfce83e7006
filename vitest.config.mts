import { defineConfig } from 'vitest/config';

const ALL = ['{simulation,models,services,server,scripts,locales}/**/*.test.ts'];
/** `npm test` leaves these to `npm run test:slow`. */
const SLOW = [
  'simulation/{seeds,storage}.test.ts',
  'server/{weekboard,commands/backup}.test.ts',
  'scripts/prebuild.test.ts',
];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 180_000,
    projects: [
      { extends: true, test: { name: 'quick', include: ALL, exclude: SLOW } },
      { extends: true, test: { name: 'slow', include: SLOW } },
    ],
  },
});
