import { weekToDismiss } from '@/models/board/backlogGroups';
import { putBack } from '@/models/changes/conflicts';
import * as draftTo from '@/models/changes/drafts';
import { cardsFor, copyToNextWeek } from '@/models/moves/batches';
import { runFrom } from '@/models/moves/layDays';
import type { Answers, Move, Question } from '@/models/moves/moveTypes';
import { commitMove } from '@/models/moves/suggestions';
import { defaultOwnerId, ownersFor } from '@/models/plan/owners';
import { canEditWorkOf, editableCompanies } from '@/models/plan/rights';
import { companyOf, live } from '@/models/plan/setup';
import { addDays, addWeeks, weekOf } from '@/models/plan/weeks';
import { REASON_CATEGORIES, type Draft } from '@/models/types';
import { Person } from './person';
import type { Tab } from './tab';

export const ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];

/** What one person's screen shows, and the choices that they might make there. Any pick may find nothing. */
function sceneOn(tab: Tab) {
  const { random } = tab.device.world;
  const reason = () => ({ category: random.pick(REASON_CATEGORIES) });
  const given: Answers = {};
  const answer = (question: Question): Answers => {
    if (question.ask === 'owner') return { owner: 'foremen' };
    if (question.ask === 'leave') return Object.assign(given, { leave: random.pick(question.choices) });
    if (question.ask === 'reason') return { reason: question.need === 'miss' || random.chance(0.5) ? reason() : null };
    return Object.assign(given, { [question.ask]: true });
  };
  const person = new Person(tab, answer);
  const { context } = person;
  const { me, today, thisWeek } = context;
  const { setup } = tab.plan;
  const calendar = setup.project;
  const isMine = ({ activity }) => canEditWorkOf(setup, me, activity.companyId);
  // Few of them, so that devices often meet on one.
  const oneOf = <Item extends { activity }>(items: Item[]): Item | undefined =>
    random.pick(items.sort((a, b) => a.activity.id.localeCompare(b.activity.id)).slice(0, 3));
  const week = addWeeks(thisWeek, random.pick([-1, 0, 0, 0, 0, 1]));
  const cards = person.cards(week);
  const someId = (rows) => random.pick<any>(live(rows))?.id;
  const card = oneOf(cards.filter(isMine));
  const row = oneOf(
    Object.entries(person.backlog(week)).flatMap(([group, rows]) => (group === 'deleted' ? [] : rows.filter(isMine))),
  );
  return {
    ...{ tab, person, context, setup, calendar, random, reason, someId, given, card, row, cards },
    /** Also a card of work that has since been handed over. */
    anyCard: oneOf(cards.filter(({ promise }) => canEditWorkOf(setup, me, promise.companyId))),
    activity: (card ?? row)?.activity,
    /** The week of a planning meeting. */
    meeting: addWeeks(thisWeek, random.pick([0, 0, 1])),
    day: addDays(today, random.between(-3, 10)),
    companyId: someId(editableCompanies(setup, me)),
    name: `Name ${random.between(0, 1e6)}`,
    moveCard: (move) => card && person.move([{ activity: card.activity, week, ...move }]),
    moveRow: (move) => row && person.move([{ activity: row.activity, week: null, ...move }]),
    set: (kind: Draft['kind'], targetId: string, set: object) => targetId && [{ kind, targetId, set } as Draft],
  };
}

type Scene = ReturnType<typeof sceneOn>;
type Act = (scene: Scene) => Draft | Draft[] | null | undefined | false | '';

function newWork({ random, setup, calendar, context, companyId, someId, name, day }: Scene) {
  const details = { title: name, companyId, locationId: someId(setup.locations), wbsId: someId(setup.workBreakdowns) };
  const days = runFrom(day, random.pick([1, 2, 3, 5, 8]), calendar);
  if (random.chance(0.3)) return draftTo.create(random.id(), { ...details, ...(random.chance(0.7) && { days }) });
  const ownerId = defaultOwnerId(setup, companyId, context.me.userId);
  return draftTo.create(random.id(), details, { week: weekOf(day, calendar), days, ownerId });
}

/** Everybody has a version of one schedule, so devices make and update the same tasks. */
function importSchedule({ person, setup, random, companyId, day }: Scene) {
  const names = [companyOf(setup, companyId)?.name ?? 'Trade', live(setup.locations)[0]?.name ?? 'Yard'];
  const rows = [1, 2].map((id) => [`A${id}00`, `Task ${id}`, ...names, day, addDays(day, random.between(0, 9))]);
  return person.importSheet([['ID', 'Activity', 'Company', 'Location', 'Start', 'Finish'], ...rows]);
}

function putMineBack({ tab, context, setup }: Scene) {
  const lost = tab.state!.notices.at(-1);
  return lost?.activity && putBack(lost.activity, lost.conflict, { ...context, setup });
}

function waitForSomething({ activity, setup, cards, someId, set }: Scene) {
  const id = someId([...(setup.constraints ?? []), ...cards.map((card) => card.activity)]);
  return activity && id && set('activity', activity.id, { attach: [id] });
}

const pushAll = ({ person, cards, context }: Scene) =>
  person.move(
    cardsFor('push', cards, context).map(({ activity, promise }): Move => ({
      kind: 'push',
      activity,
      week: promise.week,
      day: context.today,
    })),
  );

/** All that people do, and how often. One that only `moves` work must leave a task as many days as it had. */
const ACTIONS: Record<string, [weight: number, act: Act, effect?: 'moves']> = {
  'Commit all': [6, (s) => s.person.commitAll(s.meeting), 'moves'],
  'Carry all': [6, (s) => s.person.carryAll(s.meeting), 'moves'],
  commit: [3, (s) => s.row && s.person.move([commitMove(s.row.activity, s.meeting, s.calendar, s.context)]), 'moves'],
  push: [4, (s) => s.moveCard({ kind: 'push', day: s.context.today }), 'moves'],
  'push all': [2, pushAll, 'moves'],
  drag: [7, (s) => s.moveCard({ kind: 'place', to: { start: s.day } }), 'moves'],
  'drag from the backlog': [3, (s) => s.moveRow({ kind: 'place', to: { start: s.day } }), 'moves'],
  schedule: [1, (s) => s.moveRow({ kind: 'schedule', to: { start: s.day } }), 'moves'],
  'to backlog': [2, (s) => s.moveCard({ kind: 'toBacklog' }), 'moves'],
  'copy to next week': [2, (s) => s.card && s.person.move([copyToNextWeek(s.card, s.context)]), 'moves'],
  'days left': [2, (s) => s.moveCard({ kind: 'place', to: { start: s.day, length: s.random.between(1, 4) } })],
  stretch: [1, (s) => s.moveCard({ kind: 'stretch', span: { plannedStart: s.day, plannedFinish: addDays(s.day, 2) } })],
  complete: [9, ({ anyCard: card }) => card && draftTo.complete(card.activity, card.promise.week)],
  'all of it is done': [2, ({ card }) => card && draftTo.complete(card.activity, card.promise.week, { allDone: true })],
  incomplete: [
    5,
    ({ anyCard: card, reason }) => card && draftTo.incomplete(card.activity, card.promise.week, reason()),
  ],
  'clear a result': [
    2,
    ({ anyCard: card }) => card?.promise.outcome && draftTo.reopen(card.activity, card.promise.week),
  ],
  dismiss: [
    1,
    ({ row, calendar }) => row?.miss && draftTo.edit(row.activity, { dismissedMiss: weekToDismiss(row, calendar) }),
  ],
  add: [5, newWork],
  import: [3, importSchedule],
  rename: [3, (s) => s.activity && draftTo.edit(s.activity, { title: s.name, crewSize: s.random.between(0, 9) })],
  'hand over': [
    2,
    (s) => s.activity && draftTo.edit(s.activity, { companyId: s.companyId, locationId: s.someId(s.setup.locations) }),
  ],
  'new owner': [
    1,
    ({ card, random, setup }) =>
      card &&
      draftTo.handTo(card.activity, card.promise.week, random.pick(ownersFor(setup, card.activity.companyId)).userId),
  ],
  delete: [1, (s) => s.row && draftTo.remove(s.row.activity)],
  'put mine back': [2, putMineBack],
  'name a company': [1, (s) => s.set('company', s.random.pick([s.random.id(), s.companyId]), { name: s.name })],
  'merge companies': [
    1,
    (s) => s.set('company', s.companyId, { deleted: true, reassignTo: s.someId(s.setup.companies) }),
  ],
  'add a location': [
    1,
    (s) =>
      s.set('location', s.random.id(), { name: s.name, parentId: s.random.pick([null, s.someId(s.setup.locations)]) }),
  ],
  'delete a location': [1, (s) => s.set('location', s.someId(s.setup.locations), { deleted: true })],
  'add a code': [0.5, (s) => s.set('workBreakdown', s.random.id(), { code: s.name })],
  'delete a code': [0.5, (s) => s.set('workBreakdown', s.someId(s.setup.workBreakdowns), { deleted: true })],
  'close a day': [0.6, (s) => s.set('project', s.calendar.id, { closeDays: [s.day] })],
  'raise a constraint': [1, (s) => s.set('constraint', s.random.id(), { name: s.name, companyId: s.companyId })],
  'clear a constraint': [1, (s) => s.set('constraint', s.someId(s.setup.constraints ?? []), { cleared: true })],
  'wait for something': [1, waitForSomething],
  'rename the project': [0.5, (s) => s.set('project', s.calendar.id, { name: s.name })],
  'working days': [
    1,
    (s) =>
      s.set('project', s.calendar.id, {
        workingDays: s.random.pick([
          [1, 2, 3, 4, 5, 6],
          [0, 1, 2, 3, 4],
          [1, 3, 4],
        ]),
      }),
  ],
  'week start': [0.6, (s) => s.set('project', s.calendar.id, { weekStartDay: s.random.between(0, 6) })],
  'time zone': [0.6, (s) => s.set('project', s.calendar.id, { timeZone: s.random.pick(ZONES) })],
};

export interface Edit {
  action: string;
  drafts: Draft[];
  /** Nobody asked for more work or less. */
  keepsLengths: boolean;
}

/** Something that this tab's user might do, given what their screen shows. */
export function someEdit(tab: Tab): Edit | undefined {
  for (let tries = 0; tries < 5; tries++) {
    const scene = sceneOn(tab);
    const [action, [, act, effect]] = byWeight(scene.random, ACTIONS);
    const made = [act(scene) || []].flat();
    const keepsLengths = effect === 'moves' && !scene.given.again && scene.given.leave !== 'continue';
    if (made.length > 0) return { action, drafts: made, keepsLengths };
  }
}

/** One entry of a table whose rows begin with their weights. */
export function byWeight<Row extends [number, ...unknown[]]>(random: { next(): number }, table: Record<string, Row>) {
  let ticket = random.next() * Object.values(table).reduce((sum, [weight]) => sum + weight, 0);
  return Object.entries(table).find(([, [weight]]) => (ticket -= weight) <= 0)!;
}
