import * as moves from '@/models/changes/drafts';
import { splitFrom } from '@/models/moves/spans';
import { editableCompanies } from '@/models/plan/rights';
import { live, memberOf } from '@/models/plan/setup';
import { REASON_CATEGORIES, type Draft } from '@/models/types';
import { putBack } from '@/models/changes/conflicts';
import { addWeeks, daysOf } from '@/models/plan/weeks';
import type { Tab } from './tab';

/** Something that this tab's user might do, given what their screen shows. */
export function someEdit(tab: Tab): (Draft | null | undefined)[] {
  const { random } = tab.device.world;
  const { plan, thisWeek, notices } = tab.state!;
  const { setup } = plan!;
  const name = () => `Name ${random.between(0, 1e6)}`;
  const someId = (rows) => random.pick<any>(live(rows))?.id;
  const companies = editableCompanies(setup, memberOf(setup, tab.userId));
  const placement = (week = addWeeks(thisWeek, random.pick([-1, 0, 0, 0, 1]))) => {
    const start = random.pick(daysOf(week, setup.project));
    const span = splitFrom(start, random.between(1, 3), setup.project).promised;
    return { week, ownerId: random.pick(setup.members).userId, ...span };
  };

  if (random.chance(0.1)) {
    const newRow = random.id();
    return [
      random.pick<Draft>([
        { kind: 'company', targetId: random.pick([newRow, someId(setup.companies)]), set: { name: name() } },
        {
          kind: 'company',
          targetId: someId(setup.companies),
          set: { deleted: true, reassignTo: someId(setup.companies) },
        },
        {
          kind: 'location',
          targetId: newRow,
          set: { name: name(), parentId: random.pick([null, someId(setup.locations)]) },
        },
        { kind: 'location', targetId: someId(setup.locations), set: { deleted: true } },
        { kind: 'workBreakdown', targetId: newRow, set: { code: name() } },
        { kind: 'workBreakdown', targetId: someId(setup.workBreakdowns) ?? newRow, set: { deleted: true } },
        { kind: 'project', targetId: setup.project.id, set: { name: name() } },
      ]),
    ];
  }
  const mine = [...plan!.all()].filter(({ companyId }) => companies.some(({ id }) => id === companyId));
  // Few activities, so that devices often meet on one.
  const activity = random.pick(mine.sort((a, b) => a.id.localeCompare(b.id)).slice(0, 4));
  if (!activity || random.chance(0.15)) {
    const details = {
      title: name(),
      companyId: someId(companies),
      locationId: someId(setup.locations),
      wbsId: someId(setup.workBreakdowns),
    };
    return [moves.create(random.id(), details, random.chance(0.7) ? placement() : undefined)];
  }
  const week = random.pick(activity.promises)?.week;
  const reason = { category: random.pick(REASON_CATEGORIES) };
  const lost = notices.at(0);
  const slip = () => {
    const move = moves.place(activity, placement(activity.committedWeek ?? undefined));
    return move && activity.committedWeek ? { ...move, reason } : move;
  };
  const split = () => {
    const { title, companyId, locationId, id, committedWeek } = activity;
    const cut: Draft = { kind: 'activity', targetId: id, week: committedWeek, set: { cutShort: true }, reason };
    const together = random.id();
    const rest = moves.create(random.id(), { title, companyId, locationId, continues: id });
    return committedWeek ? [cut, rest].map((draft) => ({ ...draft, together })) : [];
  };
  return random.pick<() => (Draft | null)[]>([
    () => [slip()],
    split,
    () => [moves.edit(activity, { title: name() })],
    () => [moves.edit(activity, { title: name(), crewSize: random.between(0, 9) })],
    () => [moves.edit(activity, { companyId: someId(companies), locationId: someId(setup.locations) })],
    () => [moves.place(activity, placement())],
    () => [moves.place(activity, placement(activity.committedWeek ?? undefined))],
    () => [moves.complete(activity, week)],
    () => [moves.complete(activity, week)],
    () => [moves.incomplete(activity, week, reason)],
    () => [moves.incomplete(activity, week, reason), moves.place(activity, placement())],
    () => [moves.reopen(activity, week)],
    () => [moves.toBacklog(activity)],
    () => [moves.remove(activity)],
    () => [lost?.activity && !lost.conflict.isUndo ? putBack(lost.activity, lost.conflict) : null],
  ])();
}
