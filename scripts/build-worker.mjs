import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT } from './run.mjs';

const STORED = /\.(html|js|css|ttf|png|svg|webmanifest)$/;
const VERSION_TAG = /(<meta name="version" content=")[^"]*/;

/** Gives the exported web app in `folder` a version, and a service worker that knows the hash of each of its files. */
export function buildWorker(folder) {
  const hashOf = (content) => createHash('sha256').update(content).digest('base64');
  const listFiles = () =>
    readdirSync(folder, { recursive: true })
      .filter((name) => STORED.test(name) && name !== 'sw.js')
      .sort()
      .map((name) => ({
        url: `/app/${name.replaceAll(sep, '/')}`,
        integrity: `sha256-${hashOf(readFileSync(join(folder, name)))}`,
      }));

  const version = hashOf(JSON.stringify(listFiles())).replace(/\W/g, '').slice(0, 12);
  const page = join(folder, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace(VERSION_TAG, (_, opening) => opening + version),
  );

  buildSync({
    entryPoints: [join(ROOT, 'services/offline/serviceWorker.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { BUILD: JSON.stringify({ version, files: listFiles() }), 'process.env.NODE_ENV': '"production"' },
    logLevel: 'warning',
  });
}
