import { expect, test } from 'vitest';
import { fieldProblems } from './checkFields';
import * as draftTo from './drafts';
import { during, placed, Story, W01, W53 } from '../testing/story';
import { foldText, initialsOf } from '../text';

const { activity } = new Story().add(
  draftTo.create(
    'a',
    { title: 'Pour deck', companyId: 'c', locationId: 'l' },
    { ...placed(W01), plannedFinish: '2027-01-07' },
  ),
  during(W53),
);

test('a form writes only what changed', () => {
  expect(draftTo.edit(activity, { title: 'Pour deck', crewSize: null })).toBeNull();
  expect(draftTo.edit(activity, { title: 'Pour deck', crewSize: 3 })?.set).toEqual({ crewSize: 3 });
});

test('every bad field is named', () => {
  const values = {
    title: '  ',
    crewSize: -1,
    description: 'x'.repeat(4_001),
    plannedStart: '2027-02-30',
    plannedFinish: '2027-02-01',
  };
  expect(fieldProblems('activity', values)).toEqual([
    { field: 'title', code: 'required' },
    { field: 'description', code: 'too_long' },
    { field: 'crewSize', code: 'out_of_range' },
    { field: 'plannedStart', code: 'invalid' },
    { field: 'plannedFinish', code: 'finish_before_start' },
  ]);
  expect(fieldProblems('activity', { title: ` ${'🧱'.repeat(120)} ` })).toEqual([]);
});

test('names as people type them', () => {
  expect(foldText('  HORMIGÓN   armado ')).toBe(foldText('hormigo\u0301n Armado'));
  expect(['maría del Río', '李 明', ' Cher '].map(initialsOf)).toEqual(['MR', '李明', 'C']);
});
