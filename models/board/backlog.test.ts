import { describe, expect, it } from 'vitest';
import * as draftTo from '../changes/drafts';
import { jans, on, Site, span } from '../moves/testing/site';
import { NO_FILTER } from '../plan/filters';
import { searchBacklog, searchPlan, statusNow } from './backlog';
import { groupBacklog, type GroupedBacklog, promisableIn, weekToDismiss, weekToOpen } from './backlogGroups';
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
    site.save([draftTo.remove(site.wait('Gone'))]);
    const rest = { undated: ['Undated'], deleted: ['Gone'] };
    expect(titles(groupsOf(site))).toEqual({ planned: ['Friday'], earlier: ['Stale'], later: ['Next'], ...rest });
    expect(titles(groupsOf(site, NEXT))).toEqual({ planned: ['Next'], earlier: ['Stale', 'Friday'], ...rest });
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
      site.save([draftTo.incomplete(activity, activity.committedWeek as string, reason)]);
    }
    site.save([draftTo.edit(site.get('Dismissed'), { dismissedMiss: LAST })]);
    site.move([{ kind: 'place', activity: site.get('Replanned'), week: null, to: on(7) }]);
    expect(titles(groupsOf(site))).toEqual({ missed: ['Unmarked', 'Marked'], dismissed: ['Dismissed'] });
    expect(titles(groupsOf(site, NEXT)).missed).toEqual(['Unmarked', 'Marked', 'Today']);
    expect(site.cards(LAST).map(({ standing }) => standing)).toEqual(['incomplete', 'incomplete', 'incomplete']);
  });

  it('keep a miss that went to the backlog among the misses, for a later week', () => {
    const site = new Site();
    site.move([{ kind: 'toBacklog', activity: site.promise('Pour', span(6)), week: WEEK }], {
      leave: 'missed',
      reason,
    });
    const { missed } = groupsOf(site);
    expect(promisableIn(missed, WEEK, setup, planner)).toEqual([]);
    expect(promisableIn(missed, NEXT, setup, planner)).toEqual([site.get('Pour')]);
    expect(promisableIn(missed, NEXT, setup, electrician)).toEqual([]);
  });

  it('list what a push took out of the week as planned, and not as a miss too', () => {
    const site = new Site();
    const cards = [site.promise('Cut', span(7, 8)), site.promise('Whole', span(8))];
    site.move(
      cards.map((activity) => ({ kind: 'push', activity, week: WEEK, day: site.today })),
      { reason },
    );
    expect(titles(groupsOf(site, NEXT))).toEqual({ planned: ['Cut', 'Whole'] });
  });

  it('list the rest of a promised task as the same task, which opens at the week of those days', () => {
    const site = new Site();
    site.wait('Pour', { ...span(7, 12), ownerId: 'Maria' });
    site.move([{ kind: 'commit', activity: site.get('Pour'), week: null, into: WEEK }]);
    const [row] = groupsOf(site).later;
    expect(row).toMatchObject({ activity: site.get('Pour'), days: jans(11, 12), continues: true });
    expect(weekToOpen(row, setup.project)).toBe(NEXT);
  });

  it('put earlier work aside when it is dismissed', () => {
    const site = new Site();
    const stale = site.wait('Stale', span(-10));
    site.save([draftTo.edit(stale, { dismissedMiss: weekToDismiss(groupsOf(site).earlier[0], setup.project) })]);
    expect(titles(groupsOf(site))).toEqual({ dismissed: ['Stale'] });
  });
});

describe('the search', () => {
  const site = new Site();
  site.wait('slab', { title: 'Hormigón de losa', wbsId: 'code' });
  site.wait('feeders', { title: 'Pull feeders', companyId: 'Electrical', locationId: 'East' });
  site.promise('Set anchors', span(5), { description: 'Use the new template', reference: 'A1040' });
  site.save([draftTo.complete(site.get('Set anchors'), WEEK)]);
  const found = (search: string, filter = NO_FILTER, group = 'undated') =>
    titles(searchBacklog(groupsOf(site), site.plan, filter, search, searchPlan(site.plan, search)))[group] ?? [];

  it('finds words in any order, case and accent, in the title, place, company and code', () => {
    expect(found('  LOSA   hormigon ')).toEqual(['Hormigón de losa']);
    expect(found('03-100 formwork')).toEqual(['Hormigón de losa']);
    expect(found('level electrical')).toEqual(['Pull feeders']);
    expect(found('losa east')).toEqual([]);
  });

  it('finds finished work by its note or reference, and work that the filter hides, apart from the backlog', () => {
    for (const words of ['TEMPLATE', 'a1040']) expect(found(words, NO_FILTER, 'elsewhere')).toEqual(['Set anchors']);
    expect(found('losa', { ...NO_FILTER, companyIds: ['Electrical'] }, 'elsewhere')).toEqual(['Hormigón de losa']);
    expect(found('losa', NO_FILTER, 'elsewhere')).toEqual([]);
  });

  it('finds work by what it waits for', () => {
    site.setUp({ kind: 'constraint', targetId: 'rfi', set: { name: 'RFI 042', category: 'materials' } });
    site.save([draftTo.draft('feeders', null, { attach: ['rfi'] })]);
    expect(found('rfi 042')).toEqual(['Pull feeders']);
  });

  it('obeys the board’s filter', () => {
    expect(found('', { ...NO_FILTER, locationIds: ['Level 1'] })).toEqual(['Pull feeders']);
  });
});

it('a task that the search finds elsewhere has the status of all its weeks', () => {
  const site = new Site();
  const status = (id: string, week = WEEK) => statusNow(site.get(id), week);
  const complete = (id: string) => site.save([draftTo.complete(site.get(id), WEEK)]);
  site.promise('long', jans(7, 8, 11));
  site.promise('short', span(7));
  expect([status('short'), status('short', '2027-W02')]).toEqual(['committed', 'incomplete']);
  for (const id of ['long', 'short']) complete(id);
  expect([status('long'), status('short')]).toEqual(['backlog', 'complete']);
});
