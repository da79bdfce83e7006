import { describe, expect, it } from 'vitest';
import * as moves from '../changes/drafts';
import { on, Site, span } from '../moves/testing/site';
import { NO_FILTER } from '../plan/filters';
import { searchBacklog } from './backlog';
import { groupBacklog, type GroupedBacklog, promisableIn } from './backlogGroups';
import { electrician, planner, setup, WEEK } from './testing/plan';

const [LAST, NEXT] = ['2026-W53', '2027-W02'];
const reason = { category: 'weather' } as const;

const groupsOf = (site: Site, week = WEEK) => groupBacklog(site.plan, week, site.context.thisWeek, setup.project);
const titles = (groups: GroupedBacklog) =>
  Object.fromEntries(
    Object.entries(groups)
      .filter(([, entries]) => entries.length > 0)
      .map(([group, entries]) => [group, entries.map(({ activity }) => activity.title)]),
  );

describe('the groups', () => {
  it('follow the week shown, earliest first', () => {
    const site = new Site();
    site.wait('Friday', span(8));
    site.wait('Stale', span(-10));
    site.wait('Next', span(12));
    site.wait('Undated');
    site.save([moves.remove(site.wait('Gone'))]);
    const rest = { undated: ['Undated'], deleted: ['Gone'] };
    expect(titles(groupsOf(site))).toEqual({ planned: ['Stale', 'Friday'], later: ['Next'], ...rest });
    expect(titles(groupsOf(site, NEXT))).toEqual({ planned: ['Stale', 'Friday', 'Next'], ...rest });
  });

  it('list misses of every earlier week, until they are re-planned or dismissed', () => {
    const site = new Site();
    site.promise('Unmarked', span(-9));
    for (const [id, date] of [
      ['Marked', -2],
      ['Replanned', -2],
      ['Dismissed', -2],
      ['Today', 6],
    ] as const) {
      const activity = site.promise(id, span(date));
      site.save([moves.incomplete(activity, activity.committedWeek as string, reason)]);
    }
    site.save([moves.edit(site.get('Dismissed'), { dismissedMiss: LAST })]);
    site.move([{ kind: 'place', activity: site.get('Replanned'), to: on(7) }]);
    expect(titles(groupsOf(site))).toEqual({ missed: ['Unmarked', 'Marked'], dismissed: ['Dismissed'] });
    expect(titles(groupsOf(site, NEXT)).missed).toEqual(['Unmarked', 'Marked', 'Today']);
    expect(site.cards(LAST).map(({ standing }) => standing)).toEqual(['incomplete', 'incomplete', 'incomplete']);
  });

  it('keep a miss that went to the backlog among the misses, for a later week', () => {
    const site = new Site();
    site.move([{ kind: 'place', activity: site.promise('Pour', span(6)), to: null }], { leave: 'missed', reason });
    const { missed } = groupsOf(site);
    expect(promisableIn(missed, WEEK, setup, planner)).toEqual([]);
    expect(promisableIn(missed, NEXT, setup, planner)).toEqual([site.get('Pour')]);
    expect(promisableIn(missed, NEXT, setup, electrician)).toEqual([]);
  });

  it('list what a push took out of the week as planned, and not as a miss too', () => {
    const site = new Site();
    const cards = [site.promise('Cut', span(7, 8)), site.promise('Whole', span(8))];
    site.move(
      cards.map((activity) => ({ kind: 'push', activity })),
      { reason },
    );
    expect(titles(groupsOf(site, NEXT))).toEqual({ planned: ['Cut', 'Whole'] });
  });

  it('do not offer to restore a remainder whose days went back to its card', () => {
    const site = new Site();
    site.promise('Pour', span(11, 13));
    for (const date of [15, 11]) site.move([{ kind: 'place', activity: site.get('Pour'), to: on(date) }]);
    expect(titles(groupsOf(site))).toEqual({});
  });
});

describe('the search', () => {
  const site = new Site();
  site.wait('slab', { title: 'Hormigón de losa', wbsId: 'code' });
  site.wait('feeders', { title: 'Pull feeders', companyId: 'Electrical', locationId: 'East' });
  const found = (search: string, filter = NO_FILTER) =>
    titles(searchBacklog(groupsOf(site), setup, filter, search)).undated ?? [];

  it('finds words in any order, case and accent, in the title, place, company and code', () => {
    expect(found('  LOSA   hormigon ')).toEqual(['Hormigón de losa']);
    expect(found('03-100 formwork')).toEqual(['Hormigón de losa']);
    expect(found('level electrical')).toEqual(['Pull feeders']);
    expect(found('losa east')).toEqual([]);
  });

  it('obeys the board’s filter', () => {
    expect(found('', { ...NO_FILTER, locationIds: ['Level 1'] })).toEqual(['Pull feeders']);
  });
});
