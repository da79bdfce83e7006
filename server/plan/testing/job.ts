import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { createProject, manualClock, ok, startTestServer, type TestServer } from '../../testing/server';

export const NOW = Date.parse('2027-01-06T12:00:00Z');
export const THIS_WEEK = { committedWeek: '2027-W01', plannedStart: '2027-01-05', plannedFinish: '2027-01-06' };
export const NEXT_WEEK = { committedWeek: '2027-W02', plannedStart: '2027-01-12', plannedFinish: '2027-01-12' };

/** One server for the file, and a function that sets up a project on it as a script would. */
export function jobsOnOneServer() {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ clock: manualClock(NOW) })));
  afterAll(() => server.close());

  return async function newJob() {
    const owner = await server.signUp();
    const project = await createProject(owner);
    const path = `/projects/${project.id}`;
    const change = (targetId: string, set: object, rest: object = {}) => ({
      ...{ id: randomUUID(), kind: 'activity', targetId, rev: null, at: new Date(NOW - 60_000).toISOString(), set },
      ...rest,
    });
    const send = async (changes: unknown[], { user = owner, deviceId = 'desk' } = {}) =>
      (await ok(user.call('POST', `${path}/changes`, { deviceId, changes }))).results;
    const create = (id: string, set: object = {}, rest?: object) =>
      change(id, { title: 'Pour deck', companyId: 'concrete', locationId: 'level', ...set }, rest);
    await send([
      change('concrete', { name: 'Concrete', colour: '#112233' }, { kind: 'company' }),
      change('steel', { name: 'Steel' }, { kind: 'company' }),
      change('level', { name: 'Level 1' }, { kind: 'location' }),
      change('code', { code: '03-300', title: 'Concrete' }, { kind: 'workBreakdown' }),
    ]);
    return {
      ...{ server, owner, project, path, change, send, create },
      commit: (week = THIS_WEEK) => ({ status: 'committed', ownerId: owner.id, ...week }),
      snapshot: (query = '') => ok(owner.call('GET', `${path}/snapshot${query}`)),
      insights: (query = '') => ok(owner.call('GET', `${path}/insights${query}`)),
    };
  };
}

export const minutesAgo = (minutes: number) => new Date(NOW - minutes * 60_000).toISOString();
