import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { test as base, expect, seedProject, Server, signIn, signUp, waitUntilInstalled } from './support';

const ROOT = join(__dirname, '..');
const partOf = (version: string) => `_expo/static/js/web/part-${version}.js`;

/** A server of its own, whose web app a test can replace. */
interface Site {
  server: Server;
  write(file: string, text: string): void;
  /** The built app under another title, with a part that only this version has and that no start loads. */
  release(version: string): void;
}

const test = base.extend<{ site: Site }>({
  site: async ({}, provide, { outputDir }) => {
    const folder = join(outputDir, 'web');
    const write = (file: string, text: string) => writeFileSync(join(folder, file), text);
    function release(version: string) {
      rmSync(folder, { recursive: true, force: true });
      cpSync(join(ROOT, 'dist/web'), folder, { recursive: true, filter: (file) => !/sw\.js\.(br|gz)$/.test(file) });
      write('index.html', readFileSync(join(folder, 'index.html'), 'utf8').replace('>Weekboard<', `>${version}<`));
      write(partOf(version), `// ${version}`);
      const script = `(await import('./scripts/build-worker.mjs')).buildWorker(process.argv[1])`;
      execFileSync(process.execPath, ['--input-type=module', '--eval', script, folder], { cwd: ROOT });
    }
    release('one');
    const server = await Server.launch({ WEB_DIR: folder });
    await provide({ server, write, release });
    await server.dispose();
  },
});

const cacheNames = (page: Page) => page.evaluate(() => caches.keys());
const fetchPart = (page: Page, version: string) =>
  page.evaluate(async (path) => (await fetch(`/app/${path}`)).text(), partOf(version));

test('an open tab takes a new version once nothing is typed or dragged, and works until then @desktop', async ({
  page,
  site,
}) => {
  await page.clock.install();
  const project = await seedProject(await signUp(site.server.url, 'Maria Reyes', { subscribed: true }));
  await project.addActivities([{ title: 'Pour deck', status: 'committed' }]);
  await signIn(page, project.owner, project.path('setup'));
  await waitUntilInstalled(page);
  const entry = page.getByRole('textbox', { name: 'New company' });
  await entry.fill('Roof');
  const wall = await page.context().newPage();
  await wall.goto(site.server.url + project.path('board'));
  await expect(wall.getByTestId('card')).toBeVisible();

  site.release('two');
  await page.clock.fastForward('05:01');
  await expect(wall).toHaveTitle('two');
  await expect(wall.getByTestId('card')).toBeVisible();

  await page.clock.runFor('00:15');
  await expect(entry).toHaveValue('Roof');
  expect(await fetchPart(page, 'one')).toBe('// one');

  await entry.clear();
  await page.getByRole('tab', { name: 'Board' }).click();
  await page.getByTestId('card').hover();
  const { x, y } = (await page.getByTestId('card').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 60, { steps: 5 });
  await page.clock.runFor('00:15');
  expect(await page.title()).toBe('one');

  await page.keyboard.press('Escape');
  await page.mouse.up();
  await page.clock.fastForward('00:15');
  await expect(page).toHaveTitle('two');
  await expect.poll(() => cacheNames(page)).toHaveLength(1);
});

test('one reload brings a new version, but a proxy’s page never becomes the app @desktop', async ({ page, site }) => {
  await page.goto(site.server.url);
  await waitUntilInstalled(page);

  site.release('two');
  site.write('index.html', '<title>Sign in to the site Wi-Fi</title>');
  const outcome = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing!;
    return new Promise((resolve) => (worker.onstatechange = () => resolve(worker.state)));
  });
  expect(outcome).toBe('redundant');
  await page.reload();
  expect(await page.title()).toBe('one');

  site.release('three');
  await page.reload();
  await expect(page).toHaveTitle('three');
  await site.server.stop();
  expect(await fetchPart(page, 'three')).toBe('// three');
});

test('a cleared cache is filled again, also when the server has moved on @desktop', async ({ page, site }) => {
  const clear = () => page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
  const hasPart = (version: string) =>
    page.evaluate(async (path) => Boolean(await caches.match(`/app/${path}`)), partOf(version));
  await page.goto(site.server.url);
  await waitUntilInstalled(page);

  await clear();
  await page.reload();
  await expect.poll(() => hasPart('one')).toBe(true);

  await clear();
  site.release('two');
  await page.reload();
  expect(await page.title()).toBe('two');
  await expect.poll(() => hasPart('two')).toBe(true);
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).installing?.state))
    .toBeUndefined();
  await site.server.stop();
  await expect(async () => {
    await page.reload();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  }).toPass();
  await expect(page).toHaveTitle('two');
});

test('a second reload brings the new app to a tab whose worker is that of 0.1.0 @desktop', async ({ page, site }) => {
  // That worker answers from a cache of this name, and its app never looks for an update.
  site.write('index.html', '<title>0.1.0</title>');
  site.write(
    'sw.js',
    `oninstall = (event) => event.waitUntil(
       caches.open('workbox-precache-v2-' + registration.scope).then((cache) => cache.add('/app/')));
     onfetch = (event) => event.respondWith(caches.match('/app/'));`,
  );
  await page.goto(`${site.server.url}/app/settings`);
  await page.evaluate(() => navigator.serviceWorker.register('/app/sw.js', { scope: '/' }).then(() => {}));
  await waitUntilInstalled(page);

  await page.reload();
  site.release('two');
  await page.evaluate(async () => {
    const changed = new Promise((done) => navigator.serviceWorker.addEventListener('controllerchange', done));
    await (await navigator.serviceWorker.ready).update();
    await changed;
  });
  await page.reload();
  await expect(page).toHaveTitle('two');
});
