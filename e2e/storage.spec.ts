import { join } from 'node:path';
import { buildSync } from 'esbuild';
import type { BulkStore } from '../services/storage/types';
import { expect, test } from './support';

const [{ text: script }] = buildSync({
  entryPoints: [join(__dirname, '../services/platform/storage.web.ts')],
  bundle: true,
  write: false,
  globalName: 'platform',
  footer: { js: 'window.platform = platform;' },
}).outputFiles;

const queue = Array.from({ length: 100 }, (_, number) => `queue/${String(number).padStart(3, '0')}`);
const between = `${queue[50]}-other-tab`;

for (const [name, others, missing] of [
  ['lie together', ['kept/1', 'snapshot/1'], []],
  ["have another tab's key between them", [between], []],
  ['have one between them, and one that is already gone', [between], [queue[70]]],
] as [string, string[], string[]][]) {
  test(`a browser removes only the keys that are named, when they ${name} @desktop`, async ({ page, server }) => {
    await page.goto(`${server.url}/health`);
    await page.evaluate(script);
    const stored = [...queue.filter((key) => !missing.includes(key)), ...others];
    const left = await page.evaluate(
      async ([stored, removed]) => {
        const { storage } = (window as unknown as { platform: { storage: BulkStore } }).platform;
        await storage.setMany(Object.fromEntries(stored.map((key) => [key, '1'])));
        await storage.removeMany(removed);
        return storage.getAllKeys();
      },
      [stored, [...queue].reverse()],
    );
    expect(left).toEqual(others);
  });
}
