import { CFB } from '@e965/xlsx';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { IMPORT_LIMITS, UnreadableFile } from '@/models/import/table';
import { isDay } from '@/models/plan/weeks';
import { isStorableText } from '@/models/text';

import { readInBackground } from './readInBackground';
import { readTables } from './readTables';
import { edited, lookahead, painted, read, workbook } from './testing/sheets';

const SEEDED = { seed: 13, numRuns: 150 };
const plain = lookahead(12, '2027-01-11', 3, String);
const book = workbook({ Plan: lookahead(12, '2027-01-11', 3) });
const expected = plain.slice(1).map(([reference, title, company, location, start, finish, crew]) => ({
  reference,
  title,
  company,
  location,
  start,
  finish,
  crew,
}));

const faultOf = (source: Uint8Array | string): Promise<unknown> =>
  read(source).then(
    ({ fault }) => fault,
    (error) => (error instanceof UnreadableFile ? error.fault : Promise.reject(error)),
  );

const withSheet = (edit: (xml: string) => string) => edited(book, { 'worksheets/sheet1': edit });

describe('the same rows', () => {
  test.each(['xlsx', 'biff8', 'xlml', 'ods'] as const)('from a workbook saved as %s', async (bookType) => {
    expect((await read(workbook({ Plan: lookahead(12, '2027-01-11', 3) }, { bookType }))).rows).toMatchObject(expected);
  });

  test.each(['utf8', 'windows-1252', 'utf16', 'utf16-be'])('from text in %s', async (encoding) => {
    const bytes = encode(Papa.unparse(plain), encoding, { addBOM: encoding.startsWith('utf16') });
    expect((await read(bytes)).rows).toMatchObject(expected);
  });

  test('whatever the separator, quotes, line ends, case, order of columns and rows above', async () => {
    const saved = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      quotes: fc.boolean(),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
      above: fc.subarray([
        ['Harbour School, phase 2; lookahead'],
        [''],
        ['Start:', '2027-01-04'],
        ['Company', 'Baker'],
      ]),
      shout: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(saved, async ({ order, above, shout, ...format }) => {
        const [header, ...rows] = plain.map((row) => order.map((column) => String(row[column])));
        const text = Papa.unparse(
          [...above, shout ? header.map((name) => name.toUpperCase()) : header, ...rows],
          format,
        );
        expect((await read(text)).rows).toMatchObject(expected);
      }),
      SEEDED,
    );
  });

  test('from a sheet that is formatted down to its last row', async () => {
    const empty = Array.from(
      { length: 1_048_576 - 13 },
      (_, index) => `<row r="${14 + index}" s="0" customFormat="1"/>`,
    );
    const formatted = withSheet((xml) =>
      xml.replace('</sheetData>', `${empty.join('')}</sheetData>`).replace('G13"', 'G1048576"'),
    );
    expect((await read(formatted)).rows).toMatchObject(expected);
  });
});

test('a workbook gives its fills and its hidden rows', async () => {
  const rows = [['Activity'], ['Frame', '#FFC000', '#FFFFFF'], ['Prime', null, '#00B050']];
  const [{ fills, hiddenRows }] = await readTables(painted(rows, { hiddenRows: [2] }));
  expect(fills).toEqual(
    new Map([
      [1, new Map([[1, 'FFC000']])],
      [2, new Map([[2, '00B050']])],
    ]),
  );
  expect(hiddenRows).toEqual(new Set([2]));
});

describe('a bad file gets its cause', () => {
  function encrypted(): Uint8Array {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0, 64, 0, 0, 0]);
    CFB.utils.cfb_add(container, '/EncryptedPackage', [...book.subarray(0, 64)]);
    return Uint8Array.from(CFB.write(container, { type: 'array' }) as number[]);
  }
  function saysItUnpacksTo(bytes: number): Uint8Array {
    const noise = createHash('shake256', { outputLength: 300_000 }).digest();
    const archive = zipSync({ 'xl/worksheets/sheet1.xml': noise });
    new DataView(archive.buffer).setUint32(Buffer.from(archive).lastIndexOf('PK\x01\x02') + 24, bytes, true);
    return archive;
  }

  test.each([
    ['empty', () => new Uint8Array()],
    ['pdf', () => strToU8('%PDF-1.7\n1 0 obj')],
    ['notASheet', () => Uint8Array.from([137, 80, 78, 71, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72, 68, 82, 0, 0, 1, 0])],
    ['notASheet', () => zipSync({ 'letter.txt': strToU8('Dear Sir') })],
    ['password', encrypted],
    ['damaged', () => book.subarray(0, book.length - 300)],
    ['tooLarge', () => new Uint8Array(IMPORT_LIMITS.megabytes * 2 ** 20 + 1)],
    ['unpacksTooLarge', () => saysItUnpacksTo(IMPORT_LIMITS.unpackedMegabytes * 2 ** 20 + 1)],
    ['tooManyRows', () => 'Clean up\n'.repeat(IMPORT_LIMITS.rows + 1)],
    ['noTitles', () => 'ID,Company,Start\nA100,Baker,2027-01-11\n'],
    ['noRows', () => 'ID,Activity,Start\n'],
  ])('%s', async (fault, make) => {
    expect(await faultOf(make())).toBe(fault);
  });

  test('a text that is cut off loses only its last row, which is named', async () => {
    const { rows, skipped } = await read(Papa.unparse(plain).slice(0, -40));
    expect(rows).toMatchObject(expected.slice(0, -1));
    expect(skipped).toMatchObject([{ row: 13, why: 'cutOff' }]);
  });

  test('a workbook with any byte changed is read rightly or refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(book.length - 1), fc.integer({ min: 1, max: 255 }), async (place, bits) => {
        const damaged = book.map((byte, index) => (index === place ? byte ^ bits : byte));
        if (!(await faultOf(damaged))) expect((await read(damaged)).rows).toMatchObject(expected);
      }),
      SEEDED,
    );
  });
});

test('any cells give rows that can be stored, or a cause', async () => {
  const cell = fc.oneof(
    fc.constantFrom(
      'Activity',
      'Start',
      'Finish',
      'Duration',
      'Crew',
      'ID',
      'WBS',
      'Total',
      '',
      'X',
      '1.1',
      '3d',
      'Jan 2027',
    ),
    fc.constantFrom(
      '2027-01-11',
      '2027-01-12',
      '2027-01-13',
      '13/1/27',
      '1/2/27',
      '46398',
      '11',
      '12',
      '13',
      '9e9',
      'M',
    ),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell, { maxLength: 8 }), { maxLength: 10 }), async (cells) => {
      const text = cells.map((row) => row.join('\t')).join('\n');
      if (await faultOf(text)) return;
      for (const { title, start, finish } of (await read(text, { dateOrder: 'dayFirst' })).rows) {
        expect(title !== '' && isStorableText(title)).toBe(true);
        expect(start && finish ? isDay(start) && isDay(finish) && start <= finish : start === finish).toBe(true);
      }
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('reading reports progress, and goes no further once it is cancelled', async () => {
  const work = new AbortController();
  const reading = readInBackground(book, { signal: work.signal, onProgress: () => work.abort() });
  const later = readInBackground(book, { signal: new AbortController().signal, onProgress: () => {} });
  expect(await Promise.race([reading.then(() => 'cancelled one'), later.then(() => 'later one')])).toBe('later one');
  expect(work.signal.aborted).toBe(true);
});

test('`npm run sheet` takes a path from where it is called, and prints rows or its question', () => {
  const sheet = (file: string) =>
    spawnSync('npm', ['run', '--silent', 'sheet', '--', file], {
      cwd: `${import.meta.dirname}/testing`,
      encoding: 'utf8',
    });
  const { rows } = JSON.parse(sheet('programa.csv').stdout);
  expect(rows).toHaveLength(4);
  expect(rows[0]).toEqual({
    days: ['2027-02-01', '2027-02-02', '2027-02-03'],
    finished: false,
    follows: [],
    constraints: [],
    headings: [],
    hidden: false,
    title: 'Excavación de zanjas',
    company: 'Movimientos Núñez',
    location: 'Sótano',
    code: '02-100',
    reference: 'P-010',
    owner: null,
    start: '2027-02-01',
    finish: '2027-02-03',
    crew: 4,
  });
  expect(sheet('either-order.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('day or the month'),
  });
});
