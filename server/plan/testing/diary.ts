import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { unpackActivities } from '@/models/packed/activities';
import { PACKED_FORM } from '@/models/packed/messages';
import {
  createProject,
  join,
  manualClock,
  ok,
  PASSWORD,
  startTestServer,
  withToken,
  type TestServer,
} from '../../testing/server';

/** A day of January 2027, in UTC. The 4th is the Monday of W01. */
export const jan = (day: number, time = '12:00') => Date.parse(`2027-01-${String(day).padStart(2, '0')}T${time}:00Z`);
const dayText = (day: number) => new Date(jan(day)).toISOString().slice(0, 10);
export const dates = (first: number, last = first) => ({ plannedStart: dayText(first), plannedFinish: dayText(last) });
export const [W01, W02, W03] = ['2027-W01', '2027-W02', '2027-W03'];
export const RAIN = { category: 'weather' };

/** One server for the file, and projects on it where a planner and a foreman act at chosen times, online or not. */
export function diariesOnOneServer() {
  const clock = manualClock(jan(1));
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ clock })));
  afterAll(() => server.close());

  return async function newDiary(weekStartDay = 1) {
    clock.time = jan(1);
    const [owner, other] = [await server.signUp('Maria'), await server.signUp('Fran')];
    const project = await createProject(owner, { weekStartDay });
    const path = `/projects/${project.id}`;

    function person(user: typeof owner) {
      let order = 0;
      const revs = new Map<string, string>();
      async function call(method, url, body?) {
        let answer = await user.call(method, path + url, body);
        if (answer.status === 401) {
          const { accessToken } = await ok(
            server.call('POST', '/auth/sign-in', { email: user.email, password: PASSWORD }),
          );
          user.call = withToken(server.call, accessToken);
          answer = await user.call(method, path + url, body);
        }
        return ok(Promise.resolve(answer));
      }
      /** A change as the app queues it, a second later than the last thing that happened. */
      const make = (targetId: string, set: object, rest: object = {}): any => ({
        ...{ id: randomUUID(), kind: 'activity', targetId, set, rev: revs.get(targetId) ?? null, order: ++order },
        ...{ at: new Date((clock.time += 1_000)).toISOString(), ...rest },
      });
      async function look() {
        const snapshot = await call('GET', '/snapshot');
        for (const { id, rev } of [...snapshot.activities, ...snapshot.companies]) revs.set(id, rev);
        return snapshot;
      }
      async function send(...changes) {
        const { results } = await call('POST', '/changes', { deviceId: user.id, changes });
        await look();
        return results;
      }
      return {
        ...{ id: user.id, user, call, make, look, send },
        /** Makes a change, sends it, and fails unless it is applied. */
        async does(targetId: string, set: object, rest?: object) {
          const change = make(targetId, set, rest);
          const [result] = await send(change);
          if (result.outcome !== 'applied') throw new Error(JSON.stringify(result));
          return change;
        },
        undo: ({ id, kind, targetId, together }: any) => make(targetId, {}, { kind, undoes: id, together }),
      };
    }

    const [maria, fran] = [person(owner), person(other)];
    await maria.does('concrete', { name: 'Concrete' }, { kind: 'company' });
    await maria.does('steel', { name: 'Steel' }, { kind: 'company' });
    await maria.does('level', { name: 'Level 1' }, { kind: 'location' });
    await join(other, owner, project.id, 'lastPlanner', 'concrete');

    const details = { title: 'Pour deck', companyId: 'concrete', locationId: 'level' };
    const commit = (committedWeek: string, first: number, last = first) => ({
      ...{ status: 'committed', committedWeek, ownerId: fran.id, ...dates(first, last) },
    });
    const packed = (url: string) => maria.call('GET', `${url}form=${PACKED_FORM}`);
    return {
      ...{ server, project, maria, fran, details, commit, packed },
      at: (time: number) => void (clock.time = time),
      /** New work that both have seen. */
      async promise(id: string, week: string, first: number, last = first) {
        const change = await maria.does(id, { ...details, ...commit(week, first, last) });
        await fran.look();
        return change;
      },
      activity: async (id: string) => (await maria.call('GET', '/snapshot')).activities.find((each) => each.id === id),
      week: async (week: string) => (await maria.call('GET', `/insights?week=${week}`)).weeks.at(-1),
      /** The activity as a device gets it, deleted or not. */
      async onDevice(id: string) {
        const [, ...chunks] = (await packed('/snapshot?')).trimEnd().split('\n');
        return chunks.flatMap((chunk) => unpackActivities(JSON.parse(chunk))).find((each) => each.id === id);
      },
      setupOnDevice: async () => JSON.parse((await packed('/snapshot?')).split('\n')[0]).whole.setup,
    };
  };
}
