import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: { include: ['{simulation,models,services,server,scripts,locales}/**/*.test.ts'], testTimeout: 60_000 },
});
