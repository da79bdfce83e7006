import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fingerprint } from './fingerprint.mjs';

function sources() {
  const root = mkdtempSync(join(tmpdir(), 'weekboard-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  mkdirSync(join(root, 'app/testing'), { recursive: true });
  const write = (name, text) => writeFileSync(join(root, 'app', name), text);
  write('a.ts', 'one');
  return { root, write, print: () => fingerprint(root, ['app']) };
}

test('an edited, added or renamed source asks for a new build', () => {
  const { root, write, print } = sources();
  const prints = [print()];
  write('a.ts', 'two');
  prints.push(print());
  write('b.ts', '');
  prints.push(print());
  renameSync(join(root, 'app/b.ts'), join(root, 'app/c.ts'));
  prints.push(print());
  expect(new Set(prints).size).toBe(4);
});

test('tests, and a file written again with the same text, do not', () => {
  const { write, print } = sources();
  const before = print();
  write('a.ts', 'one');
  write('a.test.ts', 'test');
  write('testing/helper.ts', 'helper');
  expect(print()).toBe(before);
});
