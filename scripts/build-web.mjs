// Exports the web app to dist/web, with its service worker and a compressed copy of each large file.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildWorker } from './build-worker.mjs';
import { ROOT, run } from './run.mjs';

const folder = join(ROOT, 'dist/web');

run('npx expo export --platform web --output-dir dist/web');
buildWorker(folder);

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
