import { describe, expect, it } from 'vitest';
import { spanOf } from '../plan/days';
import { NO_FILTER } from '../plan/filters';
import { daysOf } from '../plan/weeks';
import { type Lane, laneBuilder, withLaneFor } from './lanes';
import { electrician, lanesOf, ON_MONDAY, promised, QUERY, setup, waiting, WEEK } from './testing/plan';

const names = ({ lanes }: { lanes: Lane[] }) => lanes.map(({ name }) => name);
const titles = (lane: Lane) => lane.bars.map(({ activity }) => activity.title);

describe('lanes', () => {
  it('gives every live company a lane, a last-planner’s own first', () => {
    expect(names(lanesOf([]))).toEqual(['Concrete', 'Electrical']);
    expect(names(lanesOf([], { me: electrician }))).toEqual(['Electrical', 'Concrete']);
  });

  it('keeps a deleted company’s lane and PPC in a week where it has promises', () => {
    const { lanes, tally } = lanesOf([
      promised('Theirs', 0, 0, {}, { companyId: 'Gone', outcome: 'incomplete' }),
      promised('Ours', 0, 0, {}, { outcome: 'complete' }),
    ]);
    expect(lanes.map((lane) => [lane.name, lane.deleted, lane.tally.ppc])).toEqual([
      ['Concrete', false, 1],
      ['Electrical', false, null],
      ['Gone', true, 0],
    ]);
    expect(tally.ppc).toBe(0.5);
  });

  it('gives a parent location a lane only while it has cards', () => {
    const grouping = 'location';
    expect(names(lanesOf([], { grouping }))).toEqual(['Level 1 › East', 'Roof']);
    const inParent = promised('Sweep', 0, 0, { locationId: 'Level 1' });
    expect(names(lanesOf([inParent], { grouping }))).toEqual(['Level 1', 'Level 1 › East', 'Roof']);
  });

  it('filters lanes, cards and PPC alike', () => {
    const week = lanesOf(
      [
        promised('Both', 0, 0, { locationId: 'East' }, { outcome: 'complete' }),
        promised('Other place', 0, 0, {}, { outcome: 'incomplete' }),
        promised('Other company', 0, 0, { locationId: 'East', companyId: 'Electrical' }),
      ],
      { filter: { ...NO_FILTER, companyIds: ['Concrete'], locationIds: ['Level 1'] } },
    );
    expect(week.lanes.map(titles)).toEqual([['Both']]);
    expect(week.tally).toMatchObject({ committed: 1, completed: 1, open: 0 });
  });

  it('keeps the order that the planner set', () => {
    const moved = (rows, id) => rows.map((row) => (row.id === id ? { ...row, position: -1 } : row));
    const ordered = {
      ...setup,
      companies: moved(setup.companies, 'Electrical'),
      locations: moved(setup.locations, 'Roof'),
    };
    expect(names(lanesOf([], { setup: ordered }))).toEqual(['Electrical', 'Concrete']);
    expect(names(lanesOf([], { setup: ordered, grouping: 'location' }))).toEqual(['Roof', 'Level 1 › East']);
  });

  it('shows under a filter only the empty lanes that it names, and that of the work in the hand', () => {
    const byCode = { ...NO_FILTER, wbsIds: ['code'] };
    const work = [promised('Pour', 0, 0, { wbsId: 'code' })];
    expect(names(lanesOf(work, { filter: byCode }))).toEqual(['Concrete']);
    expect(names(lanesOf(work, { filter: byCode, grouping: 'location' }))).toEqual(['Roof']);
    expect(names(lanesOf(work, { filter: { ...byCode, companyIds: ['Electrical'] } }))).toEqual(['Electrical']);
    const inLevel = { ...NO_FILTER, locationIds: ['Level 1'] };
    expect(names(lanesOf(work, { filter: inLevel, grouping: 'location' }))).toEqual(['Level 1 › East']);
    const wire = waiting('Wire', { companyId: 'Electrical' });
    const lanes = withLaneFor(wire, lanesOf(work, { filter: byCode }).lanes, { ...QUERY, filter: byCode });
    expect(lanes.map(({ name }) => name)).toEqual(['Concrete', 'Electrical']);
  });

  it('shows every location under a filter by company, since its work can go to any', () => {
    const filter = { ...NO_FILTER, companyIds: ['Concrete'] };
    expect(names(lanesOf([promised('Pour', 0)], { filter, grouping: 'location' }))).toEqual(['Level 1 › East', 'Roof']);
  });

  it('leaves a card in its row when it is marked', () => {
    const [a, b] = [promised('A', 0, 1), promised('B', 0, 1)];
    const marked = promised('A', 0, 1, { updatedAt: 9 }, { outcome: 'complete' });
    expect(titles(lanesOf([b, marked]).lanes[0])).toEqual(titles(lanesOf([a, b]).lanes[0]));
  });

  it('keeps a lane that an edit leaves alone, and counts it again when its week ends', () => {
    const build = laneBuilder(QUERY);
    const wire = promised('Wire', 0, 0, { companyId: 'Electrical' });
    const before = build([wire], ON_MONDAY);
    const after = build([wire, promised('Pour', 0)], ON_MONDAY);
    expect(after.lanes[1]).toBe(before.lanes[1]);
    expect(lanesOf([wire], { thisWeek: '2027-W02' }).lanes[1].tally).toMatchObject({ open: 0, unmarked: 1 });
  });

  it('gives a week of ten days ten columns', () => {
    const project = { ...setup.project, weekStartDay: 4, startChanges: [{ through: '2026-W53', day: 1, seq: 1 }] };
    const days = daysOf(WEEK, project);
    const late = promised('Late', 0, 0, { crewSize: 3 }, { days: days.slice(-2), ...spanOf(days.slice(-2)) });
    const { lanes, crew } = lanesOf([late], { setup: { ...setup, project } });
    expect(lanes[0].bars[0]).toMatchObject({ first: 8, last: 9 });
    expect(crew).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 3, 3]);
  });
});
