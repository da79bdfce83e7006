import type { Project, Role } from '@/models/types';
import { createTestDatabase } from '@/server/testing/database';
import { createProject, join, ok, PASSWORD, startTestServer, withToken, type TestUser } from '@/server/testing/server';
import { Random } from '@/services/sample/random';
import { Device } from './device';
import { DAY, Timeline } from './timeline';

/** A Wednesday in 2026-W53, so that a run crosses the longest year's end. */
const START = Date.parse('2026-12-30T09:00:00Z');

/** One server and database for many runs, since starting them takes longer than a run. */
export async function startSite() {
  const clock = {
    world: undefined as World | undefined,
    now: () => (clock.world ? clock.world.timeline.time + clock.world.serverClockError : START),
  };
  const database = await createTestDatabase();
  async function start() {
    const server = await startTestServer({ clock, database });
    server.app.live.announce = (...message) => clock.world?.announce(...message);
    return server;
  }
  const site = {
    database,
    server: await start(),
    users: [] as TestUser[],
    async restart() {
      await site.server.close();
      site.server = await start();
    },
    async newWorld(seed: number, settings: Partial<Project> = {}) {
      await backToStart();
      const world = (clock.world = new World(site, seed));
      world.project = await createProject(await world.as(site.users[0]), settings);
      return world;
    },
    async close() {
      await site.server.close();
      await database.destroy();
    },
  };
  for (const name of ['Olive Owner', 'Pat Planner', 'Fran Foreman', 'Finn Foreman'])
    site.users.push(await site.server.signUp(name));
  const backToStart = await database.backUp();
  return site;
}

export type Site = Awaited<ReturnType<typeof startSite>>;

/** One project, its server and its devices. */
export class World {
  readonly timeline = new Timeline(START);
  readonly random: Random;
  readonly devices: Device[] = [];
  project!: Project;
  serverClockError = 0;

  constructor(
    readonly site: Site,
    seed: number,
  ) {
    this.random = new Random(seed);
  }

  get path() {
    return `/projects/${this.project.id}`;
  }

  addDevice() {
    const device = new Device(this, `device-${this.devices.length}`);
    this.devices.push(device);
    return device;
  }

  /** The user at a desk, outside the simulated network. */
  async as(user: TestUser): Promise<TestUser> {
    const { call } = this.site.server;
    const { accessToken } = await ok(call('POST', '/auth/sign-in', { email: user.email, password: PASSWORD }));
    return { ...user, call: withToken(call, accessToken) };
  }

  owner() {
    return this.as(this.site.users[0]);
  }

  async invite(user: TestUser, role: Role, companyId?: string) {
    await join(await this.as(user), await this.owner(), this.project.id, role, companyId);
  }

  async setSubscribed(subscribed: boolean) {
    const until = this.timeline.time + (subscribed ? 365 * DAY : -1);
    await this.site.database.db.updateTable('users').set({ subscribed_until: until }).execute();
    this.announce(this.project.id);
  }

  /** The server's own record, read without the code that is on trial. */
  async log() {
    const rows = await this.site.database.db.selectFrom('changes').select('body').orderBy('seq').execute();
    return rows.map(({ body }) => JSON.parse(body));
  }

  async snapshot(query = '') {
    return ok((await this.owner()).call('GET', `${this.path}/snapshot${query}`));
  }

  announce(projectId: string, cursor?: string, live?: unknown) {
    const text = JSON.stringify(live);
    for (const device of this.devices) device.hear(projectId, cursor, text && JSON.parse(text));
  }
}
