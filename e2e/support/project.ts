import { randomUUID } from 'node:crypto';
import type { ActivitySet, Day, Draft, Reason, Role, Week } from '../../models/types';
import { addDays, dayAt, firstDayOf, weekOf, weekdayOf } from '../../models/plan/weeks';
import { signUp, type TestUser } from './user';

export interface ProjectSeed {
  name?: string;
  weekStartDay?: number;
  /** The first five days of the week unless given. */
  workingDays?: number[];
  timeZone?: string;
  companies?: string[];
  /** `Level 1 › East` makes East inside Level 1, which must come earlier in the list. */
  locations?: string[];
  codes?: string[];
}

/** In the backlog, unless it has a `status`, a `week` or a `day`. */
export interface ActivitySeed {
  title: string;
  /** By name. The first company and location unless given. */
  company?: string;
  location?: string;
  code?: string;
  status?: 'committed' | 'complete' | 'incomplete';
  reason?: Reason;
  /** This week unless given. */
  week?: Week;
  /** Today in this week, and the first day of any other, unless given. */
  day?: Day;
  days?: number;
  /** A commitment is the project owner's unless given. */
  owner?: TestUser;
  /** Promised just now, and so not yet firm. Otherwise it was promised before its week began. */
  fresh?: boolean;
  set?: ActivitySet;
}

/** `at` says when it was made, if not just now. */
type TimedDraft = Draft & { at?: string };

const HOUR = 3_600_000;
const COLOURS = ['#64748b', '#f59e0b', '#0ea5e9', '#8b5cf6'];

/** A zone in which it is now around midday, so that no test runs across the project's midnight. */
function middayZone(): string {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

const idsFor = (names: string[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, randomUUID()]));

/** Makes a project through the API. Today is the third day of its week, on whatever weekday the test runs. */
export async function seedProject(owner: TestUser, seed: ProjectSeed = {}) {
  const { name = 'Riverside Clinic', timeZone = middayZone() } = seed;
  const today = dayAt(Date.now(), timeZone);
  const weekStartDay = seed.weekStartDay ?? weekdayOf(addDays(today, -2));
  const thisWeek = weekOf(today, { weekStartDay });
  const { id } = await owner.api('POST', '/projects', { name, weekStartDay, timeZone });
  const companies = idsFor(seed.companies ?? ['Concrete', 'Electrical']);
  const locations = idsFor(seed.locations ?? ['Level 1', 'Level 2']);
  const codes = idsFor(seed.codes ?? ['03-100']);
  const deviceId = randomUUID();

  /** Sends drafts as changes, in this order, and throws unless all are applied. */
  async function send(drafts: TimedDraft[], author = owner): Promise<void> {
    const first = Date.now() - drafts.length;
    for (let start = 0; start < drafts.length; start += 2000) {
      const changes = drafts.slice(start, start + 2000).map((draft, index) => ({
        ...draft,
        id: randomUUID(),
        rev: null,
        at: draft.at ?? new Date(first + start + index).toISOString(),
      }));
      const { results } = await author.api('POST', `/projects/${id}/changes`, { deviceId, changes });
      const failed = results.find(({ outcome }) => outcome !== 'applied');
      if (failed) throw new Error(`A seeded change was not applied: ${JSON.stringify(failed)}`);
    }
  }

  function draftsFor(targetId: string, activity: ActivitySeed): TimedDraft[] {
    const set: ActivitySet = {
      title: activity.title,
      companyId: activity.company ? companies[activity.company] : Object.values(companies)[0],
      locationId: activity.location ? locations[activity.location] : Object.values(locations)[0],
      wbsId: activity.code ? codes[activity.code] : null,
      ownerId: activity.owner?.id ?? null,
      ...activity.set,
    };
    if (!activity.status && !activity.week && !activity.day) return [{ kind: 'activity', targetId, week: null, set }];

    const { status = 'committed', days = 1, reason = { category: 'materials' } } = activity;
    const week = activity.week ?? weekOf(activity.day ?? today, { weekStartDay });
    const plannedStart = activity.day ?? (week === thisWeek ? today : firstDayOf(week, { weekStartDay }));
    const promise = {
      committedWeek: week,
      plannedStart,
      plannedFinish: addDays(plannedStart, days - 1),
      ownerId: set.ownerId ?? owner.id,
    };
    const meeting = Math.min(Date.parse(firstDayOf(week, { weekStartDay })) - 36 * HOUR, Date.now() - 2 * HOUR);
    const commit: TimedDraft = {
      kind: 'activity',
      targetId,
      week: null,
      set: { ...set, status: 'committed', ...promise },
      at: activity.fresh ? undefined : new Date(meeting).toISOString(),
    };
    if (status === 'committed') return [commit];
    return [commit, { kind: 'activity', targetId, week, set: { status }, ...(status === 'incomplete' && { reason }) }];
  }

  const workingDays = seed.workingDays ?? [0, 1, 2, 3, 4].map((day) => (weekStartDay + day) % 7).sort();
  await send([
    { kind: 'project', targetId: id, set: { workingDays } },
    ...Object.entries(companies).map(([name, targetId], index): Draft => ({
      kind: 'company',
      targetId,
      set: { name, colour: COLOURS[index % COLOURS.length] },
    })),
    ...Object.entries(locations).map(([path, targetId]): Draft => {
      const names = path.split(' › ');
      return { kind: 'location', targetId, set: { name: names.pop(), parentId: locations[names.join(' › ')] ?? null } };
    }),
    ...Object.entries(codes).map(([code, targetId]): Draft => ({
      kind: 'workBreakdown',
      targetId,
      set: { code, title: `Work ${code}` },
    })),
  ]);

  const snapshot = () => owner.api('GET', `/projects/${id}/snapshot`);
  const invite = async (role: Role, company?: string): Promise<string> =>
    (await owner.api('POST', `/projects/${id}/invites`, { role, companyId: company && companies[company] })).code;

  return {
    ...{ id: id as string, name, owner, timeZone, weekStartDay, workingDays, today, thisWeek },
    /** Ids by name. */
    ...{ companies, locations, codes },
    send,
    invite,
    /** What the server holds now. */
    snapshot,
    /** `path('commitments')`, `path('board?week=…')`, `path('activities/<id>')` */
    path: (page = 'board') => `/app/projects/${id}/${page}`,
    /** The server's copy of the activity with this title. */
    activity: async (title: string) => (await snapshot()).activities.find((each) => each.title === title),
    /** Resolves to their ids. */
    async addActivities(activities: ActivitySeed[]): Promise<string[]> {
      const ids = activities.map(() => randomUUID());
      await send(activities.flatMap((activity, index) => draftsFor(ids[index], activity)));
      return ids;
    },
    /** A new account, with no subscription of its own, that has joined by an invite. */
    async addMember(displayName: string, role: Role, company?: string): Promise<TestUser> {
      const member = await signUp(owner.serverUrl, displayName);
      await member.api('POST', '/invites/redeem', { code: await invite(role, company) });
      return member;
    },
  };
}

export type TestProject = Awaited<ReturnType<typeof seedProject>>;
