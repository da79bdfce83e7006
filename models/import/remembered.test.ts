import { expect, test } from 'vitest';

import { derivedId } from './ids';
import { layoutOf } from './sheet/readSheet';
import { readRemembered, recall, withCorrections } from './remembered';

const layout = (header: string, row: string) =>
  layoutOf(
    { name: '', rows: [header.split(','), row.split(',')] },
    {},
    { today: '2027-01-06', calendar: { weekStartDay: 1 } },
  );

test('a corrected column is found again where it has moved, and only in a sheet that has it', () => {
  const first = layout('Task,Start,Late Start,Crew', 'Pour,2027-01-11,2027-01-12,3');
  const remembered = readRemembered({
    corrections: withCorrections(readRemembered(null), first, { title: 0, start: 2 }),
  });
  expect(recall(remembered, layout('Notes,LATE START,Task,Start,Crew', 'x,2027-01-12,Pour,2027-01-11,3'))).toEqual({
    start: 1,
    crew: null,
  });
  expect(recall(remembered, layout('Task,Start,Men', 'Pour,2027-01-11,3'))).toEqual({});
  expect(withCorrections(remembered, first, first.columns)).toEqual([]);
});

test('a stored preference of any shape reads as no choices', () => {
  for (const stored of [undefined, 7, { corrections: [null, 3], fallbacks: { company: 1 } }]) {
    expect(readRemembered(stored)).toEqual({ corrections: [], fallbacks: {} });
  }
});

test('derived ids never change, and keys that differ little do not collide', () => {
  expect(derivedId('project', 'id a100', 0)).toBe('aa5d8ac2-dd81-4842-acb6-2fc59ecf25cd');
  const ids = Array.from({ length: 50_000 }, (_, index) => derivedId('project', `id a${index >> 2}`, index % 4));
  expect(new Set(ids).size).toBe(ids.length);
});
