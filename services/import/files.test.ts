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

test('a gradient or a colour of the old palette shifts no other fill', async () => {
  const rows = [['Frame', '#000001', '#000002', '#000003', '#00B050']];
  const styles = (xml: string) =>
    xml
      .replace(
        /<patternFill[^>]*><fgColor rgb="FF000001"\/><\/patternFill>/,
        '<gradientFill degree="90"></gradientFill>',
      )
      .replace('rgb="FF000002"', 'indexed="9"')
      .replace('rgb="FF000003"', 'indexed="13"');
  const [{ fills }] = await readTables(edited(painted(rows), { styles }));
  expect([...fills.get(0).keys()]).toEqual([1, 3, 4]);
  expect(fills.get(0).get(4)).toBe('00B050');
  expect(new Set(fills.get(0).values()).size).toBe(3);
});

test('a value in the last column of every row makes no row that long', async () => {
  const far = withSheet((xml) =>
    xml.replace(/<row r="(\d+)".*?(?=<\/row>)/g, '$&<c r="XFD$1" t="inlineStr"><is><t>checked</t></is></c>'),
  );
  const [{ rows }] = await readTables(far);
  expect(rows.map((cells) => [cells.length < 300, cells.at(-1)])).toEqual(plain.map(() => [true, 'checked']));
  expect((await read(far)).rows).toMatchObject(expected);
});

test.each([
  [['Pour footing 1,2 and 3']],
  [['Pour footings 1,2,3', 'Strip footings 4,5']],
  [['Pour footing 1, 2 and 3', 'Tape, sand and prime']],
])('a list of titles is not cut at its commas: %j', async (titles) => {
  expect((await read(titles.join('\n'))).rows.map(({ title }) => title)).toEqual(titles);
});

test('a title and its date are split at the comma without a header', async () => {
  expect((await read('Pour level 1,2027-01-11\nPour level 2,2027-01-12')).rows).toMatchObject([
    { title: 'Pour level 1', start: '2027-01-11' },
    { title: 'Pour level 2', start: '2027-01-12' },
  ]);
});

describe('a bad file gets its cause', () => {
  function encrypted(): Uint8Array {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0, 64, 0, 0, 0]);
    CFB.utils.cfb_add(container, '/EncryptedPackage', [...book.subarray(0, 64)]);
    return Uint8Array.from(CFB.write(container, { type: 'array' }) as number[]);
  }
  function container(stream: string): Uint8Array {
    const streams = CFB.utils.cfb_new();
    CFB.utils.cfb_add(streams, stream, [0, 0, 0, 0]);
    return Uint8Array.from(CFB.write(streams, { type: 'array' }) as number[]);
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
    ['document', () => strToU8('{\\rtf1\\ansi Pour slab\\par\nStrip forms}')],
    ['document', () => container('/WordDocument')],
    ['mail', () => strToU8('From: Ana <ana@example.com>\r\nSubject: Lookahead\r\n\r\nSee the attachment')],
    ['mail', () => strToU8('Received: from a\n by b\nMIME-Version: 1.0\n\nActivity,Start\nPour,2027-01-11')],
    ['mail', () => container('/__properties_version1.0')],
    ['serverMessage', () => strToU8('{\n  "error": "Not signed in"\n}')],
    ['serverMessage', () => strToU8('<?xml version="1.0"?>\n<Error><Code>AccessDenied</Code></Error>')],
    ['serverMessage', () => strToU8('<!DOCTYPE html><html><body><h1>Sign in</h1></body></html>')],
    ['mpp', () => container('/Props14')],
    ['p6Xml', () => strToU8('<?xml version="1.0"?>\n<APIBusinessObjects><Project></Project></APIBusinessObjects>')],
    ['scheduleTooLarge', () => Buffer.alloc(IMPORT_LIMITS.scheduleMegabytes * 2 ** 20 + 1, 'ERMHDR\t')],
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
