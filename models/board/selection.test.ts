import { describe, expect, it } from 'vitest';
import { jan, jans, Site, span } from '../moves/testing/site';
import { NO_FILTER } from '../plan/filters';
import { chosenOf, type Picked, picksIn, toggled } from './selection';
import { canDelete, commitMoves, pushMoves, shiftMoves } from './selectionMoves';
import { boardOf } from './testing/board';
import { electrician, WEEK } from './testing/plan';

const NEXT = '2027-W02';

function busySite() {
  const site = new Site();
  site.promise('Card', span(5, 7));
  site.wait('Outline', { ...span(11, 12), companyId: 'Electrical', ownerId: 'Amir' });
  site.wait('Begun', { ...span(4, 8), ownerId: 'Maria' });
  site.wait('Row', { ownerId: 'Maria' });
  return site;
}

const picks = (site: Site, picked: Picked) => picksIn(boardOf(site, 3).lanes, picked, () => true);
const chosen = (site: Site, picked: object, days = []) =>
  chosenOf(new Map(Object.entries(picked)), days, boardOf(site, 3).lanes, site.plan, NO_FILTER);
const daysOf = (site: Site) => Object.fromEntries(site.live.map(({ id, days }) => [id, days]));
const ALL = { Card: WEEK, Outline: null, Begun: null, Row: null };

describe('selecting', () => {
  it('takes a card, a lane, or all that is worked on a day, outlines too', () => {
    const site = busySite();
    const named = (picked: Picked) => Object.fromEntries(picks(site, picked));
    expect(named({ barKey: `Card/${WEEK}` })).toEqual({ Card: WEEK });
    expect(named({ laneId: 'Electrical' })).toEqual({ Outline: null });
    expect(named({ day: jan(7) })).toEqual({ Card: WEEK, Begun: null });
    expect(named({ day: jan(9) })).toEqual({});
  });

  it('completes a group that is partly selected, and then takes it out', () => {
    const of = (...ids: string[]) => new Map(ids.map((id) => [id, WEEK]));
    expect(toggled(of('A', 'C'), of('A', 'B'))).toEqual(of('A', 'B', 'C'));
    expect(toggled(of('A', 'B', 'C'), of('A', 'B'))).toEqual(of('C'));
  });

  it('leaves alone a row that the filter hides', () => {
    const site = busySite();
    const filter = { ...NO_FILTER, companyIds: ['Electrical'] };
    const { lanes } = boardOf(site, 3, { filter });
    const found = chosenOf(new Map(Object.entries(ALL)), [], lanes, site.plan, filter);
    expect(found.map(({ activity }) => activity.id)).toEqual(['Outline']);
  });
});

describe('the selection', () => {
  it('is pushed on the day that was tapped, and otherwise today', () => {
    const site = busySite();
    site.move(pushMoves(chosen(site, { Card: WEEK, Outline: null }, [jan(12)]), site.context), { reason: null });
    expect(daysOf(site)).toMatchObject({ Card: jans(5, 7, 8), Outline: jans(11, 13) });
  });

  it('moves by working days, promises nothing new, and plans no past day', () => {
    const site = busySite();
    site.move(shiftMoves(chosen(site, ALL), 1, site.context), { reason: null });
    expect(daysOf(site)).toEqual({ Card: jans(6, 7, 8), Outline: jans(12, 13), Begun: jans(4, 5, 7, 8, 11), Row: [] });
    site.move(shiftMoves(chosen(site, { Outline: null }), -2, site.context));
    expect(site.get('Outline')).toMatchObject({ days: jans(8, 11), promises: [] });
    expect(site.move(shiftMoves(chosen(site, { Outline: null }), -5, site.context)).obstacles).toEqual(['past']);
  });

  it('is promised where it lies, and an undated row on the first day that is not past', () => {
    const site = busySite();
    site.move(commitMoves(chosen(site, ALL), WEEK, site.context));
    expect(site.cards(NEXT).map(({ activity }) => activity.id)).toEqual(['Outline']);
    expect(site.cards(WEEK).map(({ promise }) => promise.plannedStart)).toEqual(jans(5, 4, 6));
  });

  it('moves only the tasks that are still the foreman’s', () => {
    const site = Object.assign(busySite(), { me: electrician });
    const moves = [shiftMoves(chosen(site, ALL), 1, site.context), commitMoves(chosen(site, ALL), WEEK, site.context)];
    expect(moves.map((each) => each.map(({ activity }) => activity.id))).toEqual([['Outline'], ['Outline']]);
  });

  it('offers to delete only what has never counted in a week', () => {
    const site = busySite();
    site.move([{ kind: 'toBacklog', activity: site.get('Card'), week: WEEK }], {
      leave: 'missed',
      reason: { category: 'weather' },
    });
    const deletable = chosen(site, { ...ALL, Card: null }).filter(canDelete);
    expect(deletable.map(({ activity }) => activity.id).sort()).toEqual(['Begun', 'Outline', 'Row']);
  });
});
