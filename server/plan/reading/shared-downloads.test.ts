import { expect, test } from 'vitest';
import { SharedDownloads } from './shared-downloads';

async function textOf(download) {
  let text = '';
  for await (const line of (await download).lines()) text += line;
  return text;
}

test('readers of one key share each line, whenever they start', async () => {
  const downloads = new SharedDownloads();
  const made = [];
  async function* lines() {
    for (const line of 'abc') yield (made.push(line), line);
  }
  const read = () => textOf(downloads.get('plan', async () => ({ count: 3, lines: lines() })));
  expect([...(await Promise.all([read(), read()])), await read()]).toEqual(['abc', 'abc', 'abc']);
  expect(made).toEqual(['a', 'b', 'c']);
});

test('a download that failed halfway fails for all its readers, and is made afresh for the next', async () => {
  const downloads = new SharedDownloads();
  let isDown = true;
  async function* lines() {
    yield 'a';
    if (isDown) throw new Error('The database has gone');
    yield 'b';
  }
  const read = () => textOf(downloads.get('plan', async () => ({ count: 2, lines: lines() })));
  expect((await Promise.allSettled([read(), read()])).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  isDown = false;
  expect(await read()).toBe('ab');
});
