import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { folderForTest, serverForTest } from '../testing/fixtures';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;

async function serving() {
  const webDir = path.join(folderForTest(), 'web');
  mkdirSync(webDir);
  for (const name of ['index.html', 'sw.js', BUNDLE, '.fingerprint', '../outside.txt'])
    writeFileSync(path.join(webDir, name), `contents of ${name}`);
  return (await serverForTest({ settings: { webDir } })).call;
}

test.each(['/', '/app'])('%s leads to the app', async (url) => {
  expect(await (await serving())('GET', url)).toMatchObject({ status: 302, headers: { location: '/app/' } });
});

test.each(['/app/', '/app/projects/7/board', '/app/callback?code=a.b'])(
  '%s is the app, under a strict policy',
  async (url) => {
    const { status, body, headers } = await (await serving())('GET', url);
    expect([status, body, headers['cache-control']]).toEqual([200, 'contents of index.html', 'no-cache']);
    expect(headers['content-security-policy']).toMatch(/default-src 'self';script-src 'self';.*frame-ancestors 'none'/);
    expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  },
);

test('only files named by their content are cached for good', async () => {
  const call = await serving();
  expect((await call('GET', `/app/${BUNDLE}`)).headers['cache-control']).toContain('immutable');
  expect((await call('GET', '/app/sw.js')).headers['cache-control']).toBe('no-cache');
});

test.each(['/app/missing.js', '/app/..%2foutside.txt', '/app/%00.js', '/app/%zz', '/nowhere', '/stand-in/refuse'])(
  '%s is refused in JSON',
  async (url) => {
    const { status, body } = await (await serving())('GET', url);
    expect([400, 404]).toContain(status);
    expect(Object.keys(body)).toEqual(['error', 'message']);
  },
);
