import { describe, expect, test } from 'vitest';

import type { Reading } from '@/models/import/sheet/readSheet';

import { dateCell, read, workbook } from './testing/sheets';

const lines = (...rows: string[]): string => `${rows.join('\n')}\n`;
const spans = ({ rows }: Reading): string[] => rows.map(({ title, start, finish }) => `${title} ${start} ${finish}`);
const skipped = (reading: Reading): string[] => reading.skipped.map(({ row, why }) => `${row} ${why}`);
const titles = ({ rows }: Reading): string[] => rows.map(({ title }) => title);

describe('exports', () => {
  test('P6: headings in the column of ids, and marks on dates', async () => {
    const reading = await read(
      lines(
        'Activity ID,Activity Name,Original Duration,Start,Finish',
        'Harbour School,,9,11-Jan-27 A,21-Jan-27',
        '  Level 2,,9,11-Jan-27 A,21-Jan-27',
        '    C1000,Set forms,3,11-Jan-27 A,13-Jan-27',
        '    C1010,Pour deck,1,18-Jan-27*,18-Jan-27 17:00',
        '    C1020,Topped out,0,,21-Jan-27',
      ),
    );
    expect(spans(reading)).toEqual([
      'Set forms 2027-01-11 2027-01-13',
      'Pour deck 2027-01-18 2027-01-18',
      'Topped out 2027-01-21 2027-01-21',
    ]);
    expect(reading.rows.map(({ reference }) => reference)).toEqual(['C1000', 'C1010', 'C1020']);
    expect(skipped(reading)).toEqual(['2 heading', '3 heading']);
  });

  test.each([false, true])('P6 workbook: two headers, actual dates first, late hours (1904: %s)', async (date1904) => {
    const at = (day: string, time: number): object => dateCell(day, time, date1904);
    const rows = [
      ['task_code', 'task_name', 'act_start_date', 'target_start_date', 'target_end_date'],
      ['Activity ID', 'Activity Name', 'Actual Start', '(*)Planned Start', '(*)Planned Finish'],
      ['A10', 'Set forms', at('2027-01-04', 0), at('2027-01-11', 0.02), at('2027-01-13', 0.98)],
    ];
    expect(spans(await read(workbook({ TASK: rows }, { date1904 })))).toEqual(['Set forms 2027-01-11 2027-01-13']);
  });

  test.each([
    ['Outline Number', ['1', '1.1', '1.2']],
    ['EDT', ['4', '4.1', '4.2']],
    ['Outline Level', ['1', '2', '2']],
    ['Summary', ['Yes', 'No', 'No']],
  ])('MS Project: a summary row known by its %s; its ID is a row number', async (heading, [top, first, second]) => {
    const reading = await read(
      lines(
        `ID\t${heading}\tTask Name\tStart\tFinish`,
        `1\t${top}\tStructure\tMon 2/1/27\tWed 2/3/27`,
        `2\t${first}\tSet forms\tMon 2/1/27\tTue 2/2/27`,
        `3\t${second}\tPour deck\tWed 2/3/27\tWed 2/3/27`,
      ),
    );
    expect(spans(reading)).toEqual(['Set forms 2027-02-01 2027-02-02', 'Pour deck 2027-02-03 2027-02-03']);
    expect(skipped(reading)).toEqual(['2 summary']);
    expect(reading.rows[0]).toMatchObject({ reference: null, code: null });
  });

  test('WBS paths that are too long are not codes', async () => {
    const { rows } = await read(lines('WBS Code,Activity Name', 'HS.1.3.1.2.2.1.2.2.4.15,Set forms'));
    expect(rows).toMatchObject([{ title: 'Set forms', code: null }]);
  });

  test('a header on two rows takes the planned dates, not the actual ones', async () => {
    const reading = await read(
      lines(
        'Activity,Actual,,Planned,',
        ',Start,Finish,Start,Finish',
        'Set forms,2027-01-04,2027-01-05,2027-01-11,2027-01-12',
      ),
    );
    expect(spans(reading)).toEqual(['Set forms 2027-01-11 2027-01-12']);
  });

  test('a start and a duration count working days', async () => {
    const durations = ['3', '3 días?', '1 wk', '16h', '3 edays', '0', 'soon'];
    const reading = await read(
      lines('Tarea;Inicio;Duración', ...durations.map((each) => `Tarea de ${each};2027-01-14;${each}`)),
    );
    expect(reading.rows.map(({ finish }) => finish?.slice(8))).toEqual(['18', '18', '20', '15', '16', '14']);
    expect(skipped(reading)).toEqual(['8 badDuration']);
  });

  test('"Responsable" is the owner beside a company, and else the company', async () => {
    const both = await read(lines('Actividad,Responsable,Empresa', 'Losa,Ana Ruiz,Hormigones'));
    expect(both.rows[0]).toMatchObject({ company: 'Hormigones', owner: 'Ana Ruiz' });
    const misspelt = await read(lines('Work Description,Responsibilty', 'Slab,Baker'));
    expect(misspelt.rows[0]).toMatchObject({ company: 'Baker', owner: null });
  });
});

describe('grids of days', () => {
  const tasks = ['Set forms,Baker,,3,5,,,,', 'Pour deck,Baker,,,,0,x,X,', 'Order steel,Acme,,,,,,,'];
  const expected = ['Set forms 2027-02-02 2027-02-03', 'Pour deck 2027-02-05 2027-02-08', 'Order steel null null'];

  test.each([
    ['dates', ['Activity,Sub,2/1/27,2/2/27,2/3/27,2/4/27,2/5/27,2/8/27,2/9/27']],
    ['dates with the day first and no year', ['Activity,Sub,01/02,02/02,03/02,04/02,05/02,08/02,09/02']],
    ['dates under the header', ['Activity,Sub,M,T,W,T,F,M,T', ',,1-Feb,2-Feb,3-Feb,4-Feb,5-Feb,8-Feb,9-Feb']],
    ['days under a month', [',,February 2027,,,,,,', 'Activity,Sub,1,2,3,4,5,8,9', ',,M,T,W,T,F,M,T']],
    ['weekdays under a week', [',,Week of 1 Feb 2027,,,,,Week of 8 Feb 2027,', 'Activity,Sub,L,M,X,J,V,L,M']],
    ['weekdays on a weekly form', ['Week of:,2/1/2027', 'Assignment,Responsible Party,Mon,Tue,Wed,Thu,Fri,Mon,Tue']],
    ['weekdays and the end of their week', ['Week ending 7 Feb 2027', 'Activity,Sub,M,T,W,R,F,M,T']],
    ['initials and dates', ['Activity,Sub,M 2/1,T 2/2,W 2/3,Th 2/4,F 2/5,M 2/8,T 2/9']],
  ])('headed by %s', async (_, header) => {
    const reading = await read(lines('Three-week lookahead', ...header, ...tasks, 'Total crew,,0,3,5,0,0,0,0'));
    expect(spans(reading)).toEqual(expected);
    expect(reading.rows.map(({ crew }) => crew)).toEqual([5, null, null]);
    expect(reading.skipped.map(({ why }) => why)).toEqual(['total']);
  });

  test('merged companies and bars, on the sheet after the notes', async () => {
    const days = ['11', '12', '13', '14', '15'].map((day) => dateCell(`2027-01-${day}`));
    const rows = [
      ['Description', 'Responsible', ...days],
      ['INTERIORS'],
      ['Frame', 'Peña', 4],
      ['Hang', null, null, 'X'],
    ];
    const reading = await read(
      workbook({ Notes: [['Issued on Thursdays']], Plan: rows }, { merges: ['B3:B4', 'D4:F4'] }),
    );
    expect(spans(reading)).toEqual(['Frame 2027-01-11 2027-01-11', 'Hang 2027-01-12 2027-01-14']);
    expect(reading.rows.map(({ company }) => company)).toEqual(['Peña', 'Peña']);
    expect(skipped(reading)).toEqual(['2 heading']);
  });

  test('counted days are not dates', async () => {
    const reading = await read(lines('Partida,Día Ini,1,2,3,4,5', 'Demolición,1,x,x,,,'));
    expect(spans(reading)).toEqual(['Demolición null null']);
    expect(reading.hasUnreadDays).toBe(true);
  });
});

describe('rows', () => {
  test('day and month: asked when either fits, and not when any date tells', async () => {
    const either = ['Activity,Start', 'Set forms,02/03/2027', 'Pour,03/03/2027'];
    expect(await read(lines(...either))).toMatchObject({ rows: [], doubt: { row: 2, text: '02/03/2027' } });
    expect((await read(lines(...either), { dateOrder: 'monthFirst' })).rows[0].start).toBe('2027-02-03');
    const told = await read(lines(...either, 'Strip,15/03/2027'));
    expect([told.doubt, told.rows[0].start]).toEqual([null, '2027-03-02']);
  });

  test('a bad row is named by its number and holds up no other', async () => {
    const reading = await read(
      lines(
        'ID,Activity,Start,Finish,Crew',
        'A1,Good,2027-01-11,2027-01-12,3',
        'A2,No such day,2027-02-30,2027-03-01,3',
        'A3,Backwards,2027-01-12,2027-01-11,3',
        'A4,,2027-01-11,2027-01-12,3',
        'A5,"Stray quote,2027-01-11,2027-01-12,lots',
        'A6,Total station survey,TBD,,2.0',
        'ID,Activity,Start,Finish,Crew',
        'Total,,,,14',
      ),
    );
    expect(titles(reading)).toEqual(['Good', '"Stray quote', 'Total station survey']);
    expect(skipped(reading)).toEqual(['3 badDate', '4 finishBeforeStart', '5 noTitle', '9 total']);
    expect(reading.badValues).toMatchObject([{ row: 6, value: 'lots' }]);
  });

  test('a company that is written once stands for its group, unless others are repeated', async () => {
    const companies = async (names: string[], fillDown?: boolean): Promise<string> => {
      const rows = names.map((name, index) => `Job ${index},${name},2027-01-11`);
      return (await read(lines('Task,Company,Start', ...rows), { fillDown })).rows.map(({ company }) => company).join();
    };
    expect(await companies(['A', '', 'B', ''])).toBe('A,A,B,B');
    expect(await companies(['A', '', 'B', ''], false)).toBe('A,,B,');
    expect(await companies(['A', 'A', '', 'B', ''])).toBe('A,A,,B,');
  });

  test('a company on a row of its own heads its work, and a legend is no work', async () => {
    const reading = await read(
      lines(
        'Sub,Task,Start',
        'Acme,,',
        ',Frame,2027-01-11',
        ',Hang,2027-01-12',
        'Volt,,',
        ',Pull,2027-01-11',
        ',Trim,2027-01-12',
      ),
    );
    expect(reading.rows.map(({ company }) => company)).toEqual(['Acme', 'Acme', 'Volt', 'Volt']);
    expect(skipped(await read(lines('Task,Sub', 'Frame,Acme', '', 'Prepared by Ana', 'X = at work')))).toEqual([
      '4 footnote',
      '5 footnote',
    ]);
  });

  test('an undated task among dated ones is no heading', async () => {
    const reading = await read(
      lines('Task,Start', 'Frame,2027-01-11', 'Order doors', 'Hang,2027-01-12', 'FINISHES', 'Tape,2027-01-13'),
    );
    expect(titles(reading)).toEqual(['Frame', 'Order doors', 'Hang', 'Tape']);
  });

  test.each([
    [['Hang board, one side', 'Tape, float, sand']],
    [['"A" wing walls', 'Core 4" sleeves', 'Start framing', 'Work area clean-up']],
    [['Clean up', 'Work', 'Level 2']],
  ])('plain lines are titles: %j', async (list) => {
    expect(titles(await read(list.join('\n')))).toEqual(list);
  });

  test('cells without a header, and a column that the user chooses', async () => {
    const pasted =
      'A100\tSet deck forms\tBaker\t2027-01-11\t2027-01-12\nA110\tPour the deck\tBaker\t2027-01-13\t2027-01-13';
    expect((await read(pasted, { columns: { company: 2 } })).rows[0]).toMatchObject({
      reference: 'A100',
      title: 'Set deck forms',
      company: 'Baker',
      start: '2027-01-11',
      finish: '2027-01-12',
    });
  });
});
