import { cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  expect,
  INSECURE_HOST,
  openTab,
  seedProject,
  Server,
  signIn,
  signUp,
  test,
  waitUntilInstalled,
} from './support';

test('plain http away from localhost says that the address needs https @phone', async ({ page, server }) => {
  await page.goto(`http://${INSECURE_HOST}:${server.port}/`);
  await expect(page.getByRole('heading', { name: 'This address needs https' })).toBeVisible();
});

test('once visited, the app opens with the server gone, at a deep link and at the bare address @phone', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await waitUntilInstalled(page);
  await server.stop();
  for (const path of ['/app/projects/any/board?week=2027-W01', '/']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(await page.evaluate(async () => (await document.fonts.load('16px ionicons')).length)).toBe(1);
  }
});

test('the service worker leaves the API and the sign-in page to the server @desktop', async ({ page }) => {
  await page.goto('/');
  await waitUntilInstalled(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
  expect((await page.goto('/health')).headers()['content-type']).toContain('json');
});

test('the browser finds a sound manifest, with icons that exist @desktop', async ({ page, request }) => {
  await page.goto('/app/');
  const { url, errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src } of icons)
    expect((await request.get(new URL(src, url).href)).headers()['content-type']).toBe('image/png');
});

test('the web bundle is under 800 kB gzipped @desktop', () => {
  const folder = join(__dirname, '../dist/web/_expo/static/js/web');
  const sizes = readdirSync(folder)
    .filter((name) => name.endsWith('.js.gz'))
    .map((name) => statSync(join(folder, name)).size);
  expect(sizes.length).toBeGreaterThan(0);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(800_000);
});

test('the bundle is served compressed, and to be kept for good @desktop', async ({ page }) => {
  const [bundle] = await Promise.all([page.waitForResponse(/\/_expo\/.*\.js$/), page.goto('/app/')]);
  expect(bundle.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('a new version waits until the app is closed, and leaves what is being typed alone @desktop', async ({
  page,
  context,
}, { outputDir }) => {
  const webDir = join(outputDir, 'web');
  cpSync(join(__dirname, '../dist/web'), webDir, { recursive: true, filter: (file) => !/sw\.js\.(br|gz)$/.test(file) });
  const rewrite = (file: string, from: RegExp, to: string) =>
    writeFileSync(join(webDir, file), readFileSync(join(webDir, file), 'utf8').replace(from, to));
  const server = await Server.launch({ WEB_DIR: webDir });
  try {
    const project = await seedProject(await signUp(server.url, 'Maria Reyes', { subscribed: true }));
    await signIn(page, project.owner, project.path('setup'));
    await waitUntilInstalled(page);
    const entry = page.getByRole('textbox', { name: 'New company' });
    await entry.fill('Roof');

    rewrite('index.html', /<title>Weekboard/, '<title>Version 2');
    rewrite('sw.js', /(url:"index.html",revision:")\w+/, '$1two');
    const waiting = () =>
      page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        await registration.update();
        return registration.waiting?.state;
      });
    await expect.poll(waiting).toBe('installed');
    await expect(page).toHaveTitle('Weekboard');
    await expect(entry).toHaveValue('Roof');

    await page.close();
    await expect(async () => {
      const reopened = await context.newPage();
      await reopened.goto(server.url + project.path('setup'));
      const title = await reopened.title();
      await reopened.close();
      expect(title).toBe('Version 2');
    }).toPass();
  } finally {
    await server.dispose();
  }
});

test('the browser’s back button takes a tab’s sheet away with it, and forward brings it back @desktop', async ({
  page,
  planner,
  project,
}) => {
  await signIn(page, planner, project.path('board'));
  await openTab(page, 'Setup');
  await page.getByRole('button', { name: 'Edit Concrete' }).click();
  const name = page.getByRole('dialog').getByRole('textbox', { name: 'Name' });
  await name.fill('Structures');
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Board' })).toHaveAttribute('aria-selected', 'true');
  await expect(name).toHaveCount(0);
  await page.goForward();
  await expect(name).toHaveValue('Structures');
});
