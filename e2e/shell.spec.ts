import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, INSECURE_HOST, openTab, signIn, test, waitUntilInstalled } from './support';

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

test('the scripts that the app starts with are under 800 kB gzipped @desktop', () => {
  const folder = join(__dirname, '../dist/web');
  const scripts = readFileSync(join(folder, 'index.html'), 'utf8').matchAll(/<script src="\/app\/([^"]+)/g);
  const sizes = [...scripts].map(([, path]) => statSync(join(folder, `${path}.gz`)).size);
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

test('the browser’s back button closes a tab’s sheet, then leaves the tab, and forward returns @desktop', async ({
  page,
  planner,
  project,
}) => {
  const tab = (name: string) => page.getByRole('tab', { name });
  await signIn(page, planner, project.path('board'));
  await openTab(page, 'Setup');
  await page.getByRole('button', { name: 'Edit Concrete' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/setup$/);
  await page.goBack();
  await expect(tab('Board')).toHaveAttribute('aria-selected', 'true');
  await page.goForward();
  await expect(tab('Setup')).toHaveAttribute('aria-selected', 'true');
});

test('a screen that throws says so and logs it, while the others go on working @phone', async ({ page, project }) => {
  await project.addActivities([{ title: 'Pour deck', status: 'complete' }]);
  await signIn(page, project.owner, project.path());
  await expect(page.getByTestId('card')).toBeVisible();
  // Only the chart draws SVG.
  await page.evaluate(() => {
    document.createElementNS = () => {
      throw new TypeError('No SVG today');
    };
  });
  await openTab(page, 'Insights');
  await expect(page.getByRole('heading', { name: 'This screen could not be shown' })).toBeVisible();
  const [log] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: /^Save/ }).click()]);
  expect(readFileSync(await log.path(), 'utf8')).toMatch(/drawing Insights.*No SVG today/s);

  await openTab(page, 'Board');
  await expect(page.getByTestId('card')).toBeVisible();
  await openTab(page, 'Insights');
  await page.evaluate(() => Reflect.deleteProperty(document, 'createElementNS'));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('ppc-point')).toHaveCount(1);
});
