import fc from 'fast-check';
import { encode } from 'iconv-lite';
import { expect, test } from 'vitest';

import { readTables } from './readTables';
import { read } from './testing/sheets';

const csv = (titles: string[]) => ['Activity,Company', ...titles.map((title) => `${title},Acme`)].join('\r\n');

test('one accent or sign among English rows in Windows-1252 stays what it is', async () => {
  const odd = ['Peña', 'Frame ½ wall', 'Café fit-out', 'Owner’s walk', '90° bends', '12 m²', 'Ø12 rebar', '2×4 studs'];
  const plain = fc.array(fc.constantFrom('Hang drywall', 'Pour slab', 'Ceiling grid'), {
    maxLength: 1_500,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(plain, fc.subarray(odd, { minLength: 1, maxLength: 3 }), fc.nat(), async (titles, some, place) => {
      const all = titles.toSpliced(place % (titles.length + 1), 0, ...some);
      const [{ rows }] = await readTables(encode(csv(all), 'windows-1252'));
      expect(rows.slice(1).map(([title]) => title)).toEqual(all);
    }),
    { seed: 13, numRuns: 100 },
  );
});

test('UTF-8 is known by an accent far down the file, and offers no choice', async () => {
  const [{ rows, spelling }] = await readTables(encode(csv([...Array(15_000).fill('Hang drywall'), 'Peña']), 'utf8'));
  expect(rows.at(-1)[0]).toBe('Peña');
  expect(spelling).toBeUndefined();
});

test.each([
  ['macintosh', 'Albañilería'],
  ['cp850', 'Albañilería'],
  ['windows-1251', 'Опалубка стен'],
  ['windows-1256', 'صب الخرسانة'],
  ['gb18030', '模板安装'],
  ['shift_jis', '型枠工事'],
  ['euc-kr', '거푸집 설치'],
  ['windows-1250', 'Ściany żelbet'],
] as const)('text in %s shows its words in that choice, and comes right with it', async (encoding, title) => {
  const bytes = encode(csv([title]), encoding);
  expect((await readTables(bytes))[0].spelling).toMatchObject({ isGuess: true, samples: { [encoding]: title } });
  expect((await read({ bytes, encoding })).rows).toMatchObject([{ title }]);
});

test.each(['windows-1252', 'utf8', 'utf16'])('a web page in %s keeps its accents and entities', async (encoding) => {
  const page = `<html><body><table><tr><th>Actividad</th><th>Empresa</th></tr>
    <tr><td>Albañilería &frac12; &#8211; &lt;2&nbsp;m</td><td>Pe&ntilde;a &amp; O&#39;Hara</td></tr></table></body></html>`;
  expect((await read(encode(page, encoding))).rows).toMatchObject([
    { title: 'Albañilería ½ – <2 m', company: "Peña & O'Hara" },
  ]);
});
