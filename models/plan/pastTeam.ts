import type { Instant, Setup, Week } from '../types';
import { weekAt } from './weeks';

/** The people and the companies as they were when a week ended, or as they are if it has not. */
export interface Team {
  setup: Setup;
  /** The ids of those who came later. */
  newcomers: ReadonlySet<string>;
}

function workOut(setup: Setup, week: Week): Team {
  const isLater = (instant: Instant): boolean => weekAt(instant, setup.project) > week;
  const asThen = <Row extends { pastSeats?: readonly { until: Instant }[] }>(row: Row): Row => {
    const seat = row.pastSeats?.find(({ until }) => isLater(until));
    return seat ? { ...row, foremanIds: undefined, ...seat } : row;
  };
  const members = setup.members
    .map(asThen)
    .map((member) => (isLater(Date.parse(member.joinedAt)) ? { ...member, foremanIds: undefined } : member));
  const foremen = (setup.foremen ?? []).map(asThen);
  const companies = setup.companies.map((company) =>
    company.deleted && (!company.reassignment || isLater(company.reassignment.at))
      ? { ...company, deleted: false }
      : company,
  );
  const newcomers = new Set([
    ...members.filter(({ joinedAt }) => isLater(Date.parse(joinedAt))).map(({ userId }) => userId),
    ...foremen.filter(({ createdAt }) => isLater(createdAt)).map(({ id }) => id),
  ]);
  return { setup: { ...setup, members, foremen, companies }, newcomers };
}

const known = new WeakMap<Setup, Map<Week, Team>>();

export function teamIn(setup: Setup, week: Week): Team {
  const teams = known.get(setup) ?? known.set(setup, new Map()).get(setup)!;
  return teams.get(week) ?? teams.set(week, workOut(setup, week)).get(week)!;
}
