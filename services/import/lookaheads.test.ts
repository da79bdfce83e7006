import { describe, expect, test } from 'vitest';

import { layoutOf, type Reading, readSheet } from '@/models/import/sheet/readSheet';
import { recall, withCorrections } from '@/models/import/remembered';
import { daysOfRow, type SheetRow } from '@/models/import/rows';
import { likeliestSheet } from '@/models/import/sheet/sheetChoice';

import { readTables } from './readTables';
import { CONTEXT, lookahead, painted, read, workbook } from './testing/sheets';

const csv = (...rows: string[]): string => `${rows.join('\n')}\n`;
const each = <Field extends keyof SheetRow>({ rows }: Reading, field: Field) => rows.map((row) => row[field]);
const days = ({ rows }: Reading): string[] =>
  rows.map((row) =>
    daysOfRow(row, CONTEXT.calendar)
      .map((day) => Number(day.slice(8)))
      .join(' '),
  );
const skipped = (reading: Reading): string[] => reading.skipped.map(({ row, why }) => `${row} ${why}`);
const january = (...numbers: number[]): string[] => numbers.map((day) => `2027-01-${day}`);

describe('places and companies', () => {
  test.each([
    ['Floor,Area', 'Level 4,North', 'Level 4 › North'],
    ['Zona,Piso', 'Norte,4', 'Piso 4 › Norte'],
    ['Room,Level,Building', 'Lobby,Ground,Tower B', 'Tower B › Ground › Lobby'],
    ['Floor,Location', 'Level 4,Level 4 North', 'Level 4 North'],
    ['Floor,Area', ',North\nSand,Roof,', 'North'],
    ['Floor,Area (m2)', 'Level 4,120', 'Level 4'],
  ])('%s make a path', async (headings, cells, path) => {
    expect((await read(csv(`Task,${headings}`, `Prime,${cells}`))).rows[0].location).toBe(path);
  });

  test('a floor that is written once stands over its areas', async () => {
    const sheet = csv(
      'Floor,Area,Task,Start',
      ...['L1,North', ',South', 'L2,North', ',South'].map((place) => `${place},Prime,2027-01-11`),
    );
    expect(each(await read(sheet), 'location')).toEqual(['L1 › North', 'L1 › South', 'L2 › North', 'L2 › South']);
    expect((await read(sheet, { columns: { sublocation: null } })).rows[1].location).toBe('L1');
  });

  test('the first resource that is no material is the company', async () => {
    const resources = ['Birch[300%]', 'Birch[12,5%];Hoist', 'Grout[4 bags],Birch', 'Birch,Hoist', 'Birch, Inc.'];
    const reading = await read(csv('Task Name\tResource Names', ...resources.map((names) => `Set tile\t${names}`)));
    expect(each(reading, 'company')).toEqual(['Birch', 'Birch', 'Birch', 'Birch', 'Birch, Inc.']);
    expect((await read(csv('Task\tCompany', 'Set tile\tAsh, Birch & Co'))).rows[0].company).toBe('Ash, Birch & Co');
  });

  test('heading rows can be chosen as columns, and the choice is remembered', async () => {
    const work = (title: string): string => `${title},2027-01-11`;
    const sheet = csv(
      'Task,Start',
      'LEVEL 1',
      'BIRCH',
      work('Frame'),
      work('Hang'),
      'VOLT',
      work('Pull'),
      work('Trim'),
    ).concat(csv('LEVEL 2', 'BIRCH', work('Frame'), work('Hang')));
    expect(each(await read(sheet), 'location')).toEqual(Array(6).fill(null));
    const chosen = await read(sheet, { columns: { location: 2, company: 3 } });
    expect(chosen.rows.filter((_, place) => place % 2).map((row) => `${row.location} ${row.company}`)).toEqual([
      'LEVEL 1 BIRCH',
      'LEVEL 1 VOLT',
      'LEVEL 2 BIRCH',
    ]);
    const layout = async (text: string) => layoutOf((await readTables(text))[0], {}, CONTEXT);
    const corrections = withCorrections({ corrections: [], fallbacks: {} }, await layout(sheet), chosen.columns);
    const wider = await layout(sheet.replace('Start', 'Start,Notes'));
    expect(recall({ corrections, fallbacks: {} }, wider)).toEqual({ location: 3, company: 4 });
  });

  test('an outline says which headings a row stands under', async () => {
    const outline = ['1,Shell', '2,Roof', '3,Deck', '2,Glaze', '1,Clean'];
    const reading = await read(csv('Outline Level,Task Name', ...outline));
    expect(each(reading, 'headings')).toEqual([['Shell', 'Roof'], ['Shell'], []]);
  });
});

describe('work that has ended', () => {
  test.each([
    ['Status', ['Completed', 'DONE 1/5', '4 Terminada', 'TK_Complete'], ['Incomplete', 'Not done', '90% complete', '']],
    ['% Complete', ['100%'], ['99%', '1%', '']],
    ['% Complete', ['1'], ['0.5', '0']],
    ['Avance', ['100'], ['1', '40']],
    ['Done?', ['Y', 'x', 'TRUE'], ['N', '']],
    ['Actual Finish', ['2027-01-05'], ['2027-03-01', '']],
    ['Schedule % Complete', [], ['100%']],
  ])('by its %s', async (heading, finished, open) => {
    const rows = [...finished, ...open].map((cell) => `Set tile,2027-01-04,2027-01-05,${cell}`);
    expect(each(await read(csv(`Task,Start,Finish,${heading}`, ...rows)), 'ended')).toEqual([
      ...finished.map(() => 'finished'),
      ...open.map(() => null),
    ]);
  });

  test('cancelled and inactive rows; a status outweighs a percentage', async () => {
    const rows = ['Canceled,0%,Yes', 'Anulada,0%,Yes', ',0%,No', 'In progress,100%,Yes'].map(
      (row) => `Set tile,${row}`,
    );
    const reading = await read(csv('Task,Status,% Complete,Active', ...rows));
    expect(each(reading, 'ended')).toEqual(['cancelled', 'cancelled', 'cancelled', null]);
  });

  test('the user can say which column tells, or that none does', async () => {
    const sheet = csv('Task,% Complete,Signed off', 'Set tile,100,N', 'Grout,40,Y');
    expect((await read(sheet)).columns.status).toBe(1);
    expect(each(await read(sheet, { columns: { status: 2 } }), 'ended')).toEqual([null, 'finished']);
    expect(each(await read(sheet, { columns: { status: null } }), 'ended')).toEqual([null, null]);
  });

  test('hidden rows are read, and known as hidden', async () => {
    const book = workbook({ Plan: lookahead(3, '2027-01-11', 1) }, { hiddenRows: [2] });
    expect(each(await read(book), 'hidden')).toEqual([false, true, false]);
  });
});

describe('predecessors', () => {
  const links = ({ rows }: Reading): string[] =>
    rows.map(({ follows }) => follows.map(({ name, row }) => `${name}:${row}`).join(' '));

  test('by row number, where only finish-to-start links count', async () => {
    const rows = ['1\t71\tForm\t', '2\t1\tTie\t1FS+2 days', '3\t2\tPour\t1SS,2', '4\t3\tStrip\t3FC+1,5 días;2CC;9'];
    const reading = await read(csv('ID\tUnique ID\tTask Name\tPredecessors', ...rows));
    expect(links(reading)).toEqual(['', '1:2', '2:3', '3:4 9:null']);
  });

  test('row numbers are never taken for unique IDs', async () => {
    expect(links(await read(csv('Unique ID,Task Name,Predecessors', '1,Form,', '2,Tie,1')))).toEqual(['', '1:null']);
  });

  test('by ID or by title, and not to a row that is left out', async () => {
    const rows = ['S-1|Cut, then core||', 'S-2|Patch|soon|', 'S-3|Seal||s-1: FS 2; S-2', 'S-4|Test||Cut, then core'];
    const reading = await read(csv('ID|Task|Start|Depends on', ...rows, 'S-5|Clean|2027-01-11|S-3 S-4'));
    expect(links(reading)).toEqual(['', 's-1:2 S-2:null', 'Cut, then core:2', 'S-3:4 S-4:5']);
  });
});

describe('constraints', () => {
  test('of a task: one to a line, and "None" is none', async () => {
    const reading = await read(
      csv(
        'Task,Start,Finish,Constraints,Need by,Constraint type,Constraint owner,Constraint status',
        'Glaze,2027-01-18,2027-01-19,"Glass delivery\nLift booked\nfor two days",2027-01-15,Material,Vidrio,Open',
        'Caulk,2027-01-20,2027-01-20,None,,,,',
        'Test,2027-01-21,2027-01-21,Water supply,ASAP,,,Cleared',
      ),
    );
    const glass = { kind: 'materials', who: 'Vidrio', neededBy: '2027-01-15', cleared: false };
    expect(each(reading, 'constraints')).toEqual([
      [
        { text: 'Glass delivery', ...glass },
        { text: 'Lift booked for two days', ...glass },
      ],
      [],
      [{ text: 'Water supply', kind: null, who: null, neededBy: null, cleared: true }],
    ]);
    expect(each(reading, 'ended')).toEqual([null, null, null]);
    expect(reading.badValues).toMatchObject([{ row: 4, why: 'badNeedBy', value: 'ASAP' }]);
  });

  test("a scheduler's date rules are none", async () => {
    const sheet = csv('Task,Start,Constraint,Constraint Date', 'Glaze,2027-01-18,Start No Earlier Than,2027-01-18');
    expect(await read(sheet)).toMatchObject({ rows: [{ constraints: [] }], unused: [2, 3] });
  });

  test('a log has no tasks, its due date is not its completion date, and a list beneath it is not part of it', async () => {
    const sheet = csv(
      '#,Description,Date raised,Responsible,Completion date,Due',
      'PERMITS',
      '1,Lane closure,2026-12-01,City,,2027-01-20',
      '2,Hot work permit,2026-12-02,Birch,2027-01-04,2027-01-12',
      '3',
      '',
      'Change,Title,Status,Comments',
      'C-1,Extra door,Open,Priced',
    );
    const reading = await read(sheet);
    expect(reading).toMatchObject({ isLog: true, rows: [], fault: null });
    expect(reading.constraints).toMatchObject([
      { text: 'Lane closure', who: 'City', neededBy: '2027-01-20', cleared: false, task: null },
      { text: 'Hot work permit', who: 'Birch', neededBy: '2027-01-12', cleared: true, task: null },
    ]);
    expect(skipped(reading)).toEqual(['2 heading', '8 otherTable']);
    expect((await read(sheet, { isLog: false })).rows).toHaveLength(2);
  });

  test('a log names the tasks that wait', async () => {
    const reading = await read(
      csv(
        'ID actividad;Actividad;Restricción;Tipo;Fecha requerida;Responsable;Estado',
        'M10;Izar vigas;Falta la grúa;Equipos;21/01/2027;Logística;Pendiente',
        ';Soldar vigas;Falta el detalle;Diseño;02/02/2027;Oficina técnica;Liberada',
        'M30, M40;;Acceso cerrado;;;;',
      ),
    );
    expect(reading.constraints).toMatchObject([
      { kind: 'equipment', who: 'Logística', cleared: false, task: { reference: 'M10', title: 'Izar vigas' } },
      { kind: 'informationDesign', neededBy: '2027-02-02', cleared: true, task: { title: 'Soldar vigas' } },
      { text: 'Acceso cerrado', task: { reference: 'M30' } },
      { text: 'Acceso cerrado', task: { reference: 'M40' } },
    ]);
  });

  test('an undated list of tasks, some with a constraint, is no log', async () => {
    const sheet = csv('Task,Sub,Constraint,Need by', 'Glaze,Vidrio,Glass,2027-01-15', 'Caulk,Vidrio,,');
    expect(each(await read(sheet), 'title')).toEqual(['Glaze', 'Caulk']);
  });
});

describe('grids', () => {
  const header = `Task,Sub,${january(11, 12, 13, 14, 15).join()}`;

  test.each([
    ['a holiday', ['Holiday', 'Holiday', 'Holiday', 'Holiday', 'Holiday', 'Holiday', 'Holiday']],
    ['a holiday, once', ['Feriado', '', '', '', '', '', '']],
    ['an unknown name', Array(7).fill('Reyes')],
    ['letters down the column', [...'HOLIDAY']],
  ])('gaps are kept, and %s is no work', async (_, labels) => {
    const reading = await read(csv(header, ...labels.map((label) => `Sweep,Birch,X,,X,,${label}`)));
    expect(days(reading)).toEqual(Array(7).fill('11 13'));
  });

  test('marks give the gaps between dates that they agree with', async () => {
    const sheet = csv(
      header.replace('Sub', 'Start,Finish'),
      'Sweep,2027-01-11,2027-01-15,X,,,,X',
      'Cure,2027-01-08,2027-01-12,X,X,,,',
    );
    expect(days(await read(sheet))).toEqual(['11 15', '8 11 12']);
  });

  test('columns of weeks keep their gaps, and days may stand in any order', async () => {
    const weeks = await read(csv(`Task,${january(11, 18, 25).join()}`, 'Sweep,X,,X'));
    expect(days(weeks)).toEqual(['11 12 13 14 15 25 26 27 28 29']);
    expect(days(await read(csv(`${january(14, 11, 12).join()},Task`, 'X,X,,Sweep')))).toEqual(['11 14']);
  });

  test('a header that is repeated for the next week brings its own days', async () => {
    const next = `Task,Sub,${january(18, 19, 20, 21, 22).join()}`;
    expect(days(await read(csv(header, 'Frame,Birch,X,X', '', next, 'Hang,Birch,X,X')))).toEqual(['11 12', '18 19']);
    const form = (monday: string): string[] => [`Week of ${monday}`, 'Task,Sub,M,T,W,T,F', 'Frame,Birch,,X', ''];
    expect(days(await read(csv(...form('11 Jan 2027'), ...form('18 Jan 2027'))))).toEqual(['12', '19']);
  });

  test('quantities are no crews, and a heading that adds them up is no task', async () => {
    const measured = await read(
      csv(header.replace('Sub', 'Unit'), 'Floors,,40,40', 'Screed,m2,40,40', 'Tile,m2,,,33.333333333333,"1,200.50"'),
    );
    expect([days(measured), each(measured, 'crew')]).toEqual([
      ['11 12', '13 14'],
      [null, null],
    ]);
    expect(skipped(measured)).toEqual(['2 summary']);
    expect(each(await read(csv(header, 'Screed,Birch,12.5,12.5', 'Tile,Birch,,,8')), 'crew')).toEqual([null, null]);
    expect(each(await read(csv(header.replace('Sub', 'Unit'), 'Tile,Flat 12,4,3')), 'crew')).toEqual([4]);
  });

  describe('bars that are only a fill', () => {
    const [bar, other, grey, _] = ['#00B050', '#FFC000', '#D9D9D9', null];
    const heading = ['Task', 'Sub', ...january(14, 15, 16, 17, 18, 19, 20)];
    const daysIn = async (...rows: unknown[][]): Promise<string[]> =>
      days(await read(painted([heading, ...rows.map((cells) => ['Sweep', 'Birch', ...cells])])));

    test.each([grey, bar])('a weekend shaded in %s is none, also where a bar crosses it', async (shade) => {
      expect(
        await daysIn([bar, _, shade, shade, _, _, bar], [_, bar, bar, bar, bar, _, _], [_, _, shade, shade, _, _, _]),
      ).toEqual(['14 20', '15 18', '']);
    });

    test('a bar that ends on a Saturday works it', async () => {
      const rest = [_, _, grey, grey, bar, _, _];
      expect(await daysIn([_, bar, bar, grey, _, _, _], rest, rest)).toEqual(['15 16', '18', '18']);
    });

    test('a shaded weekday is none, but a day that all tasks share is work', async () => {
      expect(
        await daysIn([bar, bar, _, _, grey, _, _], [_, bar, _, _, grey, bar, _], [_, bar, _, _, grey, _, _]),
      ).toEqual(['14 15', '15 19', '15']);
      expect(await daysIn([bar, bar], [other, other, _, _, other])).toEqual(['14 15', '14 15 18']);
    });

    test('a tint behind all the days is none, and equal bars beside a shaded weekend are work', async () => {
      const [tinted, weekend] = [
        [other, other, grey, grey, other, other, other],
        [_, _, grey, grey],
      ];
      expect(await daysIn(weekend, ['X', ...tinted.slice(1)], tinted, tinted, tinted, tinted)).toEqual([
        '',
        '14',
        '',
        '',
        '',
        '',
      ]);
      const equal = [bar, bar, grey, grey];
      expect(await daysIn(equal, equal, equal)).toEqual(['14 15', '14 15', '14 15']);
    });

    test('a crew that is written once labels its bar, and a stripe across the sheet is no bar', () => {
      const paint = (colour: string, ...columns: number[]) => new Map(columns.map((column) => [column, colour]));
      const rows = [heading, ['Frame', 'Birch', 4], ['Hang', 'Birch']];
      const stripe = new Map([...paint(grey, 0, 1, 2, 3, 4, 5, 6, 7, 8), ...paint(bar, 7)]);
      const fills = new Map([
        [1, paint(bar, 2, 3)],
        [2, stripe],
      ]);
      const reading = readSheet({ name: '', rows, fills }, {}, CONTEXT);
      expect([days(reading), each(reading, 'crew')]).toEqual([
        ['14 15', '19'],
        [4, null],
      ]);
    });

    test('colour is read in rows without marks, and adds nothing to the others', async () => {
      expect(await daysIn([4, _, _, _, _, _, _], [_, _, _, _, bar, bar, _])).toEqual(['14', '18 19']);
      expect(await daysIn(['X', 'X', _, _, other, _, _], [_, _, _, _, _, 'X', 'X'])).toEqual(['14 15', '19 20']);
    });
  });
});

describe('what is no task', () => {
  test('a chapter and its subtotal', async () => {
    const sheet = csv('Código,Partida', '03.00,Capítulo 3: Muros', '03.01,Asentar ladrillo', '03.99,Muros (subtotal)');
    expect(each(await read(sheet), 'title')).toEqual(['Asentar ladrillo']);
  });

  test('a row that only a merged cell reaches', async () => {
    const rows = [['Task', 'Start', 'Sub'], ['Set tile', '2027-01-11', 7], [], ['Grout', '2027-01-12']];
    expect(each(await read(workbook({ Plan: rows }, { merges: ['C2:C4'] })), 'title')).toEqual(['Set tile', 'Grout']);
  });

  test('a code is never a title', async () => {
    expect(await read(csv('Activity,Start', 'K100,2027-01-11', 'K110,2027-01-12'))).toMatchObject({
      fault: 'noTitles',
    });
    const beside = await read(csv('Activity,Job,Start', 'K100,Set tile,2027-01-11'));
    expect(beside.rows).toMatchObject([{ title: 'Set tile', reference: 'K100' }]);
  });

  test('of two tables on a sheet, the one with dates is read and the other is listed', async () => {
    const budget = ['Code,Description,Start,Finish', '01,Groundwork,0,12'];
    const reading = await read(csv(...budget, '', 'Task,Start,Finish,Phase', 'Dig pits,2027-01-11,2027-01-12,01.02'));
    expect([each(reading, 'title'), skipped(reading), reading.unused]).toEqual([['Dig pits'], ['2 otherTable'], [3]]);
  });
});

describe('the sheet that opens', () => {
  const opened = async (sheets: Record<string, unknown[][]>, preferred?: string): Promise<string> => {
    const tables = await readTables(workbook(sheets));
    return tables[likeliestSheet(tables, CONTEXT, preferred)].name;
  };
  const tab = (monday: string): unknown[][] => lookahead(18, monday, 3);
  const tabs = { W51: tab('2026-12-21'), W52: tab('2026-12-28'), W1: tab('2027-01-04'), W3: tab('2027-01-18') };
  const log = [
    ['Constraint', 'Need by'],
    ['Lane closure', '2027-01-20'],
  ];

  test('holds the coming weeks, even where last week’s tab was chosen then', async () => {
    expect([await opened(tabs), await opened(tabs, 'W52')]).toEqual(['W1', 'W1']);
  });

  test('is the one that was chosen, where it is as timely', async () => {
    expect(await opened({ Birch: tabs.W1, Volt: tabs.W1 }, 'Volt')).toBe('Volt');
  });

  test('is a plan before a log, and a log before any other list', async () => {
    expect(await opened({ Log: log, Plan: tabs.W1 })).toBe('Plan');
    expect(
      await opened({
        People: [
          ['Name', 'Company'],
          ['Ana', 'Birch'],
        ],
        Log: log,
      }),
    ).toBe('Log');
  });
});
