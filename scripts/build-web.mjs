// Exports the web app to dist/web, with its service worker and a compressed copy of each large file.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { ROOT, run } from './run.mjs';

const folder = join(ROOT, 'dist/web');

run('npx expo export --platform web --output-dir dist/web');

// No `skipWaiting`: a new version takes over once every tab of the old one has closed, so it never interrupts an edit.
const { warnings } = await generateSW({
  swDest: join(folder, 'sw.js'),
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
  // The default leaves out paths with node_modules in them, which is where Expo puts the icon font.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/app/index.html',
  navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings.join(' ')}`);

async function compress(file) {
  const bytes = readFileSync(file);
  const [gzipped, brotli] = await Promise.all([
    promisify(gzip)(bytes, { level: 9 }),
    // Quality 11 takes ten times as long, on every build.
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  ]);
  writeFileSync(`${file}.gz`, gzipped);
  writeFileSync(`${file}.br`, brotli);
}

const files = readdirSync(folder, { recursive: true }).filter((name) => /\.(js|css|ttf)$/.test(name));
await Promise.all(files.map((name) => compress(join(folder, name))));
