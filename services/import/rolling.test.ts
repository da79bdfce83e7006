// A made-up scheduler rolls a lookahead on for eight weeks, while the site promises, completes and edits its tasks.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { complete, draft } from '@/models/changes/drafts';
import { runFrom } from '@/models/moves/layDays';
import { daysIn } from '@/models/plan/days';
import { companyOf, locationPath } from '@/models/plan/setup';
import { addDays, weekOf } from '@/models/plan/weeks';
import { addWorkingDays } from '@/models/plan/workingDays';

import { Office } from './testing/office';

const CALENDAR = { weekStartDay: 1 };
const VERBS = ['Frame', 'Paint', 'Install', 'Inspect', 'Seal', 'Test'];
const THINGS = ['walls', 'ceilings', 'ducts', 'doors', 'stairs', 'windows', 'panels', 'risers'];
const WEEKLY = ['Pour deck', 'Safety walk'];

interface Work {
  title: string;
  /** As the sheet spells it. */
  written: string;
  company: string;
  isTbd: boolean;
  place: string;
  days: readonly string[];
  crew: number;
  number: number;
  taskId?: string;
}

class Scheduler {
  work: Work[] = [];
  private made = 0;

  constructor(private readonly roll: (sides: number) => number) {}

  planWeek(monday: string) {
    const { roll } = this;
    const add = (title: string, company: string, place: string, weekday: number, length: number, isRough = false) =>
      this.work.push({
        ...{ title, company, place, crew: 2 + roll(5), number: ++this.made, isTbd: isRough && roll(5) === 0 },
        written: isRough && roll(5) === 0 ? title.slice(0, -2) + title.slice(-1) : title,
        days: runFrom(addDays(monday, weekday), length, CALENDAR),
      });
    WEEKLY.forEach((title, place) => add(title, 'Concrete', 'Roof', 1 + place, 1));
    for (let count = 0; count < 3; count++) {
      const title = `${VERBS[this.made % VERBS.length]} ${THINGS[Math.floor(this.made / VERBS.length) % THINGS.length]}`;
      add(
        title,
        ['Concrete', 'Electrical'][roll(2)],
        `Level ${2 + Math.floor(this.made / 48)}`,
        roll(5),
        1 + roll(7),
        true,
      );
    }
  }

  /** One thing changes in a row from one week to the next, beside its number. */
  revise(monday: string) {
    const { roll } = this;
    this.work = this.work.filter(({ days }) => days.at(-1)! >= monday && roll(25) > 0);
    for (const each of this.work) {
      const [change, isWeekly] = [roll(8), WEEKLY.includes(each.title)];
      const slip = isWeekly ? (each.days[0] < addDays(monday, 7) ? 1 : 0) : 1 + roll(8);
      if (change < 2 && each.days[0] >= monday)
        each.days = runFrom(addWorkingDays(each.days[0], slip, CALENDAR), each.days.length, CALENDAR);
      if (change === 2 && !isWeekly) each.days = runFrom(each.days[0], each.days.length + 1, CALENDAR);
      if (change === 3) each.crew++;
      if (change === 4) each.written = each.title;
      if (change === 5) each.isTbd = false;
    }
    this.planWeek(addDays(monday, 14));
    if (roll(3) > 0) return;
    this.work.sort((a, b) => a.days[0].localeCompare(b.days[0]));
    this.work.forEach((each, place) => (each.number = place + 1));
  }

  sheet(form: 'ids' | 'noIds' | 'grid', monday: string): string[] {
    const shown = runFrom(monday, 60, CALENDAR);
    const dates = ({ days }: Work) =>
      form === 'grid' ? shown.map((day) => (days.includes(day) ? 'X' : '')) : [days[0], days.at(-1)];
    return [
      ['Ref', 'Activity', 'Company', 'Location', 'Crew', ...(form === 'grid' ? shown : ['Start', 'Finish'])],
      ...this.work.map((each) => [
        `E-${each.number}`,
        each.written,
        each.isTbd ? 'TBD' : each.company,
        each.place,
        each.crew,
        ...dates(each),
      ]),
    ].map((cells) => cells.slice(form === 'ids' ? 0 : 1).join(','));
  }
}

async function rollOn(form: 'ids' | 'noIds' | 'grid', dice: Iterator<number>, seen: Record<string, number>) {
  const roll = (sides: number) => dice.next().value % sides;
  const [office, scheduler] = [new Office(), new Scheduler(roll)];
  const edits = new Map<string, object>();
  const editOnSite = (id: string, values: object) => {
    office.edit([draft(id, null, values)]);
    edits.set(id, { ...edits.get(id), ...values });
  };
  const taskOf = (id?: string) => office.plan.activity(id ?? '')!;
  for (const offset of [0, 7, 14]) scheduler.planWeek(addDays(office.today, offset));

  for (let count = 0; count < 8; count++) {
    const monday = office.today;
    const week = weekOf(monday, CALENDAR);
    const lines = scheduler.sheet(form, monday);
    const workAt = (row: number) => scheduler.work[row - 2];
    const usual = { fallbacks: { company: 'Unassigned' }, read: { fillDown: false } };
    const { questions, missing } = await office.preview(lines, usual);
    const sameTasks = new Set(
      questions.filter(({ entry, activity }) => workAt(entry.row.row).taskId === activity.id).map(({ key }) => key),
    );
    const before = new Map(office.tasks.map((task) => [task.id, task]));
    const outcome = await office.bringIn(lines, { ...usual, sameTasks });
    const rows = [...outcome.added, ...outcome.changed, ...outcome.differing, ...outcome.same];
    for (const [name, { length }] of Object.entries({ questions, missing, rows, differing: outcome.differing }))
      seen[name] = (seen[name] ?? 0) + length;

    expect([outcome.source, rows.length]).toEqual(['Lookahead', scheduler.work.length]);
    for (const { row, entry, differences } of rows) {
      const work = workAt(row);
      const tasks = office.tasks.filter(
        ({ sources: [said] }) => !said.gone && said.title === work.written && said.finish === work.days.at(-1),
      );
      const story = `${lines[row - 1]} on ${monday}`;
      // Nothing is doubled, and no new work is taken for old.
      expect(
        tasks.map(({ id }) => (before.has(id) ? id : undefined)),
        story,
      ).toEqual([work.taskId]);
      const [task] = tasks;
      work.taskId = task.id;
      const listed = differences.find(({ field }) => field === 'days') as
        { cause: string; becomes: string[] } | undefined;
      const toCome = (days: readonly string[]) => days.filter((day) => form !== 'grid' || day >= monday);
      if (!listed) expect(toCome(task.days), story).toEqual(entry!.days);
      else if (listed.cause === 'file') expect(task.days, story).toEqual(listed.becomes);
      // Only a promise or an edit keeps a task off its row's days.
      if (task.promises.length === 0 && !edits.has(task.id)) {
        const names = [companyOf(office.setup, task.companyId)!.name, locationPath(office.setup, task.locationId)];
        expect([task.title, toCome(task.days), task.crewSize, ...names], story).toEqual([
          ...[work.written, toCome(work.days), work.crew, work.isTbd ? 'Unassigned' : work.company, work.place],
        ]);
      }
    }
    expect(office.tasks).toHaveLength(before.size + outcome.added.length);
    for (const [id, values] of edits) expect(taskOf(id)).toMatchObject(values);
    const cardsOf = (id: string, from = taskOf(id)) => from.promises.map(({ firm, firmAt, ...card }) => card);
    for (const [id, task] of before) expect(cardsOf(id)).toEqual(cardsOf(id, task));
    expect(await office.preview(lines, usual)).toMatchObject({ drafts: [], questions: [] });

    for (const task of office.tasks.filter(({ finished, days }) => !finished && days.at(-1)! >= monday)) {
      const action = roll(12);
      if (action === 0) editOnSite(task.id, { title: `${task.title} (ours)` });
      if (action === 1) editOnSite(task.id, { crewSize: 20 + count });
      if (action === 2 && task.promises.length === 0)
        editOnSite(task.id, {
          days: runFrom(addWorkingDays(task.days[0], 1, CALENDAR), task.days.length + 3, CALENDAR),
        });
      if (daysIn(taskOf(task.id).days, week, CALENDAR).length === 0 || roll(5) === 0) continue;
      office.promise(task, monday);
      if (roll(4) > 0) office.edit([complete(taskOf(task.id), week)]);
    }
    office.today = addDays(monday, 7);
    scheduler.revise(office.today);
  }
}

test.each(['ids', 'noIds', 'grid'] as const)(
  'eight weeks of a lookahead (%s) lose and double nothing',
  async (form) => {
    const seen: Record<string, number> = {};
    const dice = fc.noShrink(fc.noBias(fc.infiniteStream(fc.nat(), { noHistory: true })));
    await fc.assert(
      fc.asyncProperty(dice, (stream) => rollOn(form, stream, seen)),
      { seed: 21, numRuns: 15 },
    );
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
    expect(seen.questions).toBeLessThan(seen.rows / 10);
  },
);
