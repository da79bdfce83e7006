import type { TFunction } from 'i18next';

import { backlogOf, type PlanSource, promisesByCompany, type Selection } from '@/models/export/selection';
import type { Cell, Table } from '@/models/export/table';
import { codeOf, companyOf, locationPath, memberOf } from '@/models/plan/setup';
import { firstDayOf, lastDayOf } from '@/models/plan/weeks';
import { countsAsSlip, percentOf, tally, type Tally } from '@/models/ppc/ppc';
import { type Commitment, missReasonOf } from '@/models/plan/promises';
import type { Activity, Reason, Setup, Week } from '@/models/types';

import { dayCell, tableOf } from './columns';

/** Import knows these headings. */
const PLAN_COLUMNS = {
  week: 10,
  title: 40,
  company: 20,
  location: 22,
  code: 10,
  owner: 18,
  start: 12,
  finish: 12,
  crew: 9,
  status: 14,
  reason: 20,
  note: 32,
  slipped: 10,
  slippedDays: 14,
  slipReason: 20,
  slipNote: 24,
  addedAfter: 14,
  description: 32,
  reference: 12,
  id: 38,
};

const PPC_COLUMNS = {
  week: 10,
  firstDay: 12,
  lastDay: 12,
  company: 24,
  ppc: 8,
  completed: 12,
  committed: 12,
  kept: 19,
  open: 10,
  withdrawn: 12,
  unmarked: 12,
  slipped: 10,
  addedAfter: 14,
};

type PlanRow = Partial<Record<keyof typeof PLAN_COLUMNS, Cell>>;
type PpcRow = Record<keyof typeof PPC_COLUMNS, Cell>;

/** Rounded as on the screens, where 249 of 250 is 99%. */
function shareCell(completed: number, committed: number): Cell {
  const percent = percentOf({ completed, committed });
  return percent === null ? null : { share: percent / 100 };
}

type Planned = Pick<Activity, 'companyId' | 'locationId' | 'crewSize' | 'ownerId' | 'days'>;

const workCells = (setup: Setup, activity: Activity, planned: Planned): PlanRow => ({
  title: activity.title,
  company: companyOf(setup, planned.companyId)?.name,
  location: locationPath(setup, planned.locationId),
  code: codeOf(setup, activity.wbsId)?.code,
  owner: memberOf(setup, planned.ownerId)?.displayName,
  start: dayCell(planned.days[0]),
  finish: dayCell(planned.days.at(-1)),
  crew: planned.crewSize,
  description: activity.description,
  reference: activity.reference,
  id: activity.id,
});

function promiseRow(t: TFunction, setup: Setup, { activity, promise, standing }: Commitment): PlanRow {
  const named = (reason?: Reason | null): Cell => (reason ? t(`common.reason.${reason.category}`) : null);
  const missReason = standing === 'incomplete' ? missReasonOf(promise) : null;
  const slip = countsAsSlip({ standing, promise }) && {
    slipped: t('activity.yes'),
    slippedDays: promise.slippedDays,
    slipReason: named(promise.slipReason),
    slipNote: promise.slipReason?.note,
  };
  return {
    ...workCells(setup, activity, promise),
    ...slip,
    week: promise.week,
    status: t(`print.standing.${standing}`),
    reason: named(missReason),
    note: missReason?.note,
    addedAfter: promise.addedAfter ? t('activity.yes') : null,
  };
}

const ppcRow = ({ project }: Setup, week: Week, company: string, figures: Tally): PpcRow => ({
  ...figures,
  week,
  company,
  firstDay: dayCell(firstDayOf(week, project)),
  lastDay: dayCell(lastDayOf(week, project)),
  ppc: shareCell(figures.completed, figures.committed),
  kept: shareCell(figures.kept, figures.keptOf),
});

export interface ExportTables {
  /** A row for each promise, then one for each task's days that nobody has promised, which has no week. */
  plan: Table;
  /** For each week, a row for each company and one for all of them. */
  ppc: Table;
}

export function exportTables(
  t: TFunction,
  source: PlanSource,
  weeks: readonly Week[],
  selection: Selection,
): ExportTables {
  const { setup } = source;
  const byWeek = weeks.map((week) => {
    const companies = promisesByCompany(source, week, selection);
    return { week, companies, all: companies.flatMap(({ commitments }) => commitments) };
  });
  const promises = byWeek.flatMap(({ all }) => all.map((commitment) => promiseRow(t, setup, commitment)));
  const backlog = backlogOf(source, selection).map(({ activity, days }) => ({
    ...workCells(setup, activity, { ...activity, days }),
    status: t('common.status.backlog'),
  }));
  const figures = byWeek.flatMap(({ week, companies, all }) => [
    ...companies.map(({ company, commitments }) => ppcRow(setup, week, company.name, tally(commitments))),
    ...(all.length > 0 ? [ppcRow(setup, week, t('print.export.total'), tally(all))] : []),
  ]);
  return {
    plan: tableOf(t, 'plan', PLAN_COLUMNS, [...promises, ...backlog]),
    ppc: tableOf(t, 'ppc', PPC_COLUMNS, figures),
  };
}
