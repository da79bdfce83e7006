import { readdirSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { weekboard } from '../testing/command';
import { folderForTest } from '../testing/fixtures';
import { openDatabase } from '../start-up/open-database';

test('a command that ends leaves the server its log, and the last to close leaves one whole file', async () => {
  const folder = folderForTest();
  const settings = readSettings({ DATA_DIR: folder });
  const server = await openDatabase(settings);
  await sql`create table notes as select 'before' as note`.execute(server);

  expect(await weekboard({ DATA_DIR: folder }, 'users')).toMatchObject({ code: 0 });
  await sql`insert into notes values ('after')`.execute(server);
  expect((await sql`pragma journal_mode`.execute(server)).rows).toEqual([{ journal_mode: 'wal' }]);

  await server.destroy();
  expect(readdirSync(folder)).toEqual(['weekboard.db']);
  const restarted = await openDatabase(settings);
  expect((await sql`select * from notes`.execute(restarted)).rows).toEqual([{ note: 'before' }, { note: 'after' }]);
  await restarted.destroy();
});

test('a damaged file is not blamed on DATA_DIR', async () => {
  const settings = readSettings({ DATA_DIR: folderForTest() });
  writeFileSync(settings.databaseFile, 'not a database');
  await expect(openDatabase(settings)).rejects.toThrow('The file is damaged');
});
