import type { TFunction } from 'i18next';

import type { PlanSource, Selection } from '@/models/export/selection';
import type { Table } from '@/models/export/table';
import { codeOf, locationPath } from '@/models/plan/setup';
import { lookaheadOf } from '@/models/print/lookahead';
import type { Week } from '@/models/types';
import { constraintRows, openConstraintsOf } from '@/models/waiting/constraints';
import { type ActivityOf, tasksFollowedBy } from '@/models/waiting/links';
import { clearerOf, isUnderFilter } from '@/models/waiting/log';

import { dayCell, tableOf } from './columns';

const LOOKAHEAD_COLUMNS = {
  title: 36,
  company: 18,
  location: 20,
  code: 10,
  crew: 7,
  start: 11,
  finish: 11,
  constraints: 26,
  after: 26,
  id: 12,
};
const CONSTRAINT_COLUMNS = {
  constraint: 40,
  kind: 20,
  responsible: 20,
  neededBy: 12,
  status: 10,
  clearedOn: 12,
  tasks: 60,
  note: 40,
};

const DAY_WIDTH = 11;
const [PROMISED, PLANNED] = ['X', 'o'];

/** A row for each task, with a column for each day. Its start and finish are the whole task's. */
export function lookaheadTable(
  t: TFunction,
  plan: PlanSource & { activity: ActivityOf },
  weeks: readonly Week[],
  selection: Selection,
): Table {
  const { setup } = plan;
  const { days, companies } = lookaheadOf(plan, weeks, selection);
  const lines = companies.flatMap(({ company, lines: own }) => own.map((line) => ({ ...line, company })));
  const facts = lines.map(({ activity, company, locationId }) => ({
    title: activity.title,
    company: company.name,
    location: locationPath(setup, locationId),
    code: codeOf(setup, activity.wbsId)?.code,
    crew: activity.crewSize,
    start: dayCell(activity.days[0]),
    finish: dayCell(activity.days.at(-1)),
    constraints:
      openConstraintsOf(activity, setup)
        .map(({ name }) => name)
        .join('; ') || null,
    after:
      tasksFollowedBy(activity, plan.activity)
        .map(({ title }) => title)
        .join('; ') || null,
    id: activity.id,
  }));
  const { name, columns, rows } = tableOf(t, 'lookahead', LOOKAHEAD_COLUMNS, facts);
  const markOf = (work: { isPromised: boolean } | undefined): string | null =>
    work ? (work.isPromised ? PROMISED : PLANNED) : null;
  return {
    name,
    columns: [...columns, ...days.map((heading) => ({ heading, width: DAY_WIDTH }))],
    rows: rows.map((row, index) => [...row, ...days.map((day) => markOf(lines[index].days.get(day)))]),
  };
}

/** Cleared ones too. */
export function constraintTable(t: TFunction, plan: PlanSource, { thisWeek, filter }: Selection): Table {
  const { setup } = plan;
  const rows = constraintRows(plan, thisWeek)
    .filter((row) => isUnderFilter(row, filter, setup))
    .map(({ constraint, neededBy, tasks }) => ({
      constraint: constraint.name,
      kind: t(`common.reason.${constraint.category}`),
      responsible: clearerOf(constraint, setup)?.name,
      neededBy: dayCell(neededBy),
      status: t(constraint.cleared ? 'print.constraints.cleared' : 'print.constraints.open'),
      clearedOn: dayCell(constraint.clearedOn),
      tasks: tasks.map(({ title, locationId }) => `${title} (${locationPath(setup, locationId)})`).join('; ') || null,
      note: constraint.note,
    }));
  return tableOf(t, 'constraints', CONSTRAINT_COLUMNS, rows);
}
