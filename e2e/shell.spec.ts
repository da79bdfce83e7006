import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, INSECURE_HOST, test, waitUntilInstalled } from './support';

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
