import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import { batchOf, ok } from '@/server/testing/client';
import { jan, RAIN, startCrew, W1, W2, W3 } from './testing/crew';
import { Person } from './testing/person';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

describe.each(['office', 'foreman'])('when the %s syncs first', (first) => {
  /** By default Thursday and Friday, which are promised, then Monday to Wednesday. */
  async function withTask(days = [7, 8, 11, 12, 13], week: string | null = W1) {
    const crew = await startCrew(site, first);
    await crew.plan(days, week);
    return crew;
  }

  test('1. a week is marked Complete after Carry all', async () => {
    const { at, office, foreman, shown } = await withTask();
    await at(11, 7);
    await office.carryAll();
    await at(11, 15);
    await foreman.complete();
    expect(await shown()).toEqual(['7 8 11 12 13', 'complete: 7 8', 'open: 11 12 13']);
  });

  test('2. it was completed on Friday, and Carry all gave a reason', async () => {
    const { at, office, foreman, shown } = await withTask();
    await at(8);
    await foreman.complete();
    await at(11);
    await office.carryAll(W2, { reason: RAIN });
    expect(await shown()).toEqual(['7 8 11 12 13', 'complete: 7 8', 'open: 11 12 13']);
  });

  test.each([
    ['commitAll', 'carryAll', 'foreman'],
    ['carryAll', 'commitAll', 'foreman'],
    ['commitAll', 'carryAll', 'office'],
    ['carryAll', 'commitAll', 'office'],
  ])('3. a miss meets %s, then %s by the %s', async (one, other, who) => {
    const crew = await withTask();
    await crew.at(8);
    await crew.foreman.miss();
    await crew.sync();
    await crew.at(11, 7);
    await crew.office[one]();
    await crew.at(11, 9);
    await crew[who][other]();
    expect(await crew.shown()).toEqual(['11 12 13 14 15', 'incomplete: 7 8', 'open: 11 12 13 14 15']);
  });

  test.each([
    ['4. a push meets a promise of the next week', false, ['8 11 12 13 14', 'incomplete: 8', 'open: 11 12 13 14']],
    ['5. that push is undone', true, ['7 8 11 12 13', 'open: 7 8', 'open: 11 12 13']],
  ])('%s', async (_, isUndone, expected) => {
    const { at, office, foreman, shown } = await withTask();
    await at(7);
    await office.commitAll();
    await foreman.push();
    if (isUndone) await foreman.undo();
    expect(await shown()).toEqual(expected);
    expect(office.task().promises[0].cutShort?.category).toBe(isUndone ? undefined : 'weather');
  });

  test('6. a note and a crew stay when the days come into one week', async () => {
    const { at, office, foreman, shown } = await withTask();
    await at(4, 6);
    await foreman.save([draftTo.edit(foreman.task(), { description: 'Gate 2', crewSize: 4 })]);
    await office.drag(4);
    expect(await shown()).toEqual(['4 5 6 7 8', 'open: 4 5 6 7 8']);
    expect(office.task()).toMatchObject({ description: 'Gate 2', crewSize: 4, promises: [{ crewSize: 4 }] });
  });

  test('7. the office pushes what was completed that morning', async () => {
    const { at, office, foreman, shown } = await withTask([6, 7, 8]);
    await at(7, 9);
    await foreman.complete();
    await at(7);
    await office.push();
    expect(await shown()).toEqual(['6 7 8', 'complete: 6 7 8']);
    expect([office.notices(), foreman.notices()]).toEqual([1, 0]);
  });

  test('8. a push leaves a gap, and the next Commit all promises the Monday alone', async () => {
    const { at, office, foreman, shown } = await withTask([4, 5, 6, 7, 8]);
    await at(6);
    await foreman.push();
    expect(await shown()).toEqual(['4 5 7 8 11', 'incomplete: 4 5 7 8']);
    await at(11, 7);
    await office.commitAll();
    expect(await shown()).toEqual(['4 5 7 8 11', 'incomplete: 4 5 7 8', 'open: 11']);
  });

  test('9. a push keeps a Saturday', async () => {
    const { at, foreman, shown } = await withTask([7, 8, 9]);
    await at(7);
    await foreman.push();
    expect(await shown()).toEqual(['8 9 11', 'incomplete: 8 9']);
  });

  test('10. a carried day is completed in both weeks, and counts once', async () => {
    const { at, office, foreman, shown } = await withTask([8]);
    await at(11, 7);
    await office.carryAll();
    await office.complete(W2);
    await at(12);
    await foreman.complete();
    expect(await shown()).toEqual(['8', 'complete: 8', 'done: 11']);
  });

  test('11. a stale Commit all leaves finished work alone', async () => {
    const { at, office, foreman, shown } = await withTask([4, 5], null);
    await at(4, 7);
    await office.commitAll(W1);
    await at(5);
    await office.complete();
    await at(8);
    await foreman.commitAll(W1);
    expect(await shown()).toEqual(['4 5', 'complete: 4 5']);
  });

  test('12. work that is imported halfway through is promised from today', async () => {
    const { at, office, foreman, shown } = await startCrew(site, first);
    await at(11, 7);
    const sheet = [
      ['Activity', 'Company', 'Location', 'Start', 'Finish'],
      ['Frame', 'Concrete', 'Level 1', jan(6), jan(11)],
    ];
    for (const each of [office, foreman]) await each.importSheet(sheet);
    await office.commitAll();
    expect(await shown()).toEqual(['6 7 8 11', 'open: 11']);
  });

  test('13. carried misses keep their order', async () => {
    const { at, plan, office, foreman, shown } = await startCrew(site, first);
    for (const date of [7, 5, 6]) await plan([date], W1, `T${date}`);
    await at(11, 7);
    for (const each of [office, foreman]) await each.carryAll();
    expect((await shown()).filter((line) => line.startsWith('open'))).toEqual(['open: 11', 'open: 12', 'open: 13']);
  });

  test('14. a new start day promises every week that receives promised days', async () => {
    const { world, office, foreman, shown } = await startCrew(site, first, 0);
    const details = { title: 'T', companyId: 'concrete', locationId: 'level' };
    const placement = { week: W2, days: [10, 11, 12, 13, 14].map(jan), ownerId: site.users[2].id };
    await foreman.save([draftTo.create('T', details, placement)]);
    await office.set('project', world.project.id, { weekStartDay: 1 });
    expect(await shown()).toEqual(['10 11 12 13 14', 'open: 10', 'open: 11 12 13 14']);
  });

  test('15. a push that is dragged back is no miss', async () => {
    const { at, sync, office, foreman, shown } = await withTask();
    await at(7, 7);
    await office.push();
    await sync();
    await foreman.drag(7);
    await at(8);
    await foreman.complete();
    expect(await shown()).toEqual(['7 8 11 12 13', 'complete: 7 8']);
  });

  test('16. two pushes for the same rain are one', async () => {
    const { at, office, foreman, shown } = await withTask();
    await at(7);
    for (const each of [office, foreman]) await each.push();
    expect(await shown()).toEqual(['8 11 12 13 14', 'incomplete: 8']);
    expect([office.notices(), foreman.notices()]).toEqual([0, 0]);
  });

  test('17. a late Complete takes back only what was carried', async () => {
    const { at, office, foreman, shown } = await withTask();
    await at(11, 7);
    await office.drag(11, 1);
    await foreman.complete();
    expect(await shown()).toEqual(['7 8 11 12 13', 'complete: 7 8', 'open: 11 12 13']);
  });

  test('18. days that a Complete did not see are left over', async () => {
    const { at, office, foreman, shown } = await withTask();
    await at(4, 6);
    await office.drag(4);
    await at(8);
    await foreman.complete();
    expect(await shown()).toEqual(['4 5 6 7 8', 'complete: 7 8']);
    expect(office.backlog(W2)).toEqual(['missed: 4 5 6']);
  });

  test('19. two missed weeks are listed once, and carried together', async () => {
    const { at, sync, office, foreman, shown } = await withTask();
    await foreman.commitAll();
    await sync();
    await at(18, 7);
    expect(office.backlog(W3)).toEqual(['missed: 7 8 11 12 13']);
    await office.carryAll(W3);
    expect(await shown()).toEqual(['18 19 20 21 22', 'unmarked: 7 8', 'unmarked: 11 12 13', 'open: 18 19 20 21 22']);
  });

  test('20. a miss is carried with the days that are left', async () => {
    const { at, foreman, shown } = await withTask([4, 5, 6, 7, 8]);
    await at(6);
    await foreman.miss();
    await foreman.drag(11, 3);
    expect(await shown()).toEqual(['4 5 11 12 13', 'incomplete: 4 5 6 7 8', 'open: 11 12 13']);
  });

  describe('a restore changes no figure', () => {
    const sheet = (start: number) => [
      ['ID', 'Activity', 'Company', 'Location', 'Start', 'Finish'],
      ['A100', 'Frame', 'Concrete', 'Level 1', jan(start), jan(start + 1)],
    ];
    const endings = {
      'a hand-over': ({ office }) => office.set('activity', 'T', { companyId: 'steel' }),
      'a merge': ({ office }) => office.set('company', 'concrete', { deleted: true, reassignTo: 'steel' }),
      'a new start day': ({ office, world }) => office.set('project', world.project.id, { weekStartDay: 3 }),
      'a new time zone': ({ office, world }) =>
        office.set('project', world.project.id, { timeZone: 'Pacific/Auckland' }),
      'a second import': ({ office }) => office.importSheet(sheet(14)),
    };

    test('when an edit comes back before the first of two makings', async () => {
      const { world, at, sync, office, foreman, restore, shown } = await startCrew(site, first);
      await at(4, 6);
      await office.importSheet(sheet(5));
      await sync();
      await foreman.commitAll(W1);
      await restore();
      await at(12);
      const desk = await world.addDevice().signIn(site.users[0]);
      await desk.edit(...new Person(desk, () => ({})).importSheet(sheet(12)));
      await desk.sync();
      world.devices.pop();
      expect(await shown()).toEqual(['5 6', 'unmarked: 5 6']);
    });

    test('when a merge that was undone comes back after the opposite one', async () => {
      const { world, at, sync, office, restore } = await withTask();
      await office.set('company', 'concrete', { deleted: true, reassignTo: 'steel' });
      await office.undo();
      await sync();
      await restore();
      await at(5);
      const set = { deleted: true, reassignTo: 'concrete' };
      const merge = batchOf([{ kind: 'company', targetId: 'steel', set }], world.timeline.time);
      await ok((await world.owner()).call('POST', `${world.path}/changes`, merge));
      await sync();
      expect(office.device.tab.state.queue).toEqual([]);
      expect((await world.snapshot()).companies).toMatchObject([{ id: 'concrete' }]);
    });

    test.each(Object.keys(endings))('after a push and %s', async (ending) => {
      const crew = await withTask();
      const { world, at, sync, office, foreman, shown } = crew;
      await at(4, 6);
      await foreman.importSheet(sheet(5));
      await foreman.commitAll(W1);
      await at(7);
      await foreman.push();
      await foreman.commitAll();
      await office.importSheet(sheet(12));
      await sync();
      await endings[ending](crew);
      await sync();
      await at(13);
      await office.complete(W2);
      await at(26);
      const before = await shown();
      expect(before.slice(0, 2)).toEqual(['5 6', 'unmarked: 5 6']);
      expect(before).toContain('incomplete: 8');
      const { project } = await world.snapshot();

      await crew.restore();
      expect(await shown()).toEqual(before);
      expect((await world.snapshot()).project.startChanges).toEqual(project.startChanges);
    });
  });
});
