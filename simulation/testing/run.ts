import type { Draft } from '@/models/types';
import { batchOf, ok, PASSWORD, type TestUser } from '@/server/testing/client';
import type { Device } from './device';
import { NETWORK_FAULTS } from './network';
import { byWeight, someEdit, ZONES } from './people';
import { checkLengths } from './superintendent';
import type { Tab } from './tab';
import { DAY, HOUR, MINUTE, SECOND } from './timeline';
import type { Site, World } from './world';

const STEPS = 70;

export interface SavedEdit {
  id: string;
  device: Device;
  userId: string;
  /** By the true clock. */
  madeAt: number;
  undoes?: string;
}

/** Three companies and three locations, a second planner, and two foremen of one company. */
export async function setUpProject(site: Site, seed: number) {
  const world = await site.newWorld(seed, { weekStartDay: seed % 7, timeZone: ZONES[seed % ZONES.length] });
  const { random } = world;
  const rows = (kind, name: string) =>
    [1, 2, 3].map((number): Draft => ({ kind, targetId: random.id(), set: { name: `${name} ${number}` } }));
  const drafts = [...rows('company', 'Company'), ...rows('location', 'Level')];
  await ok((await world.owner()).call('POST', `${world.path}/changes`, batchOf(drafts, world.timeline.time)));
  await world.invite(site.users[1], 'planner');
  for (const user of site.users.slice(2)) await world.invite(user, 'lastPlanner', drafts[0].targetId);
  return world;
}

/** One seed: people edit while faults are drawn at random, then the faults stop. */
export class Run {
  readonly saved: SavedEdit[] = [];
  /** The changes that somebody tried to undo. A kill may have kept them from hearing that the Undo was saved. */
  readonly undone = new Set<string | undefined>();
  readonly faults = new Set<string>();
  readonly usersOf = new Map<Device, TestUser[]>();
  /** Those whose edits may be dated wrongly: a kill can come between a clock's change and the next measurement. */
  readonly misledDevices = new Set<Device>();
  private isPlaying = true;
  private restore: (() => Promise<void>) | undefined;

  constructor(
    readonly world: World,
    private readonly clocksGoWrong: boolean,
  ) {}

  static async start(site: Site, seed: number) {
    const run = new Run(await setUpProject(site, seed), seed % 3 === 0);
    await run.setUp();
    return run;
  }

  async play() {
    const { random, timeline, devices } = this.world;
    for (let step = 0; step < STEPS; step++) {
      const device = random.pick(devices);
      if (random.chance(0.35)) await this.fault(device);
      else this.use(device);
      await timeline.runFor(random.pick([0, 5, 40, 300, SECOND, 3 * SECOND]));
    }
  }

  /** Ends every fault, and makes no further edit. */
  async calm() {
    const { world } = this;
    this.isPlaying = false;
    await world.setSubscribed(true);
    const { members } = await world.snapshot();
    for (const user of world.site.users)
      if (!members.some(({ userId }) => userId === user.id)) await world.invite(user, 'planner');
    for (const device of world.devices) {
      Object.assign(device, { online: true, faultFor: () => undefined, stepsUntilKill: Infinity });
      device.disk.capacity = Infinity;
    }
  }

  private async setUp() {
    const { world } = this;
    const { random, site } = world;
    for (let count = random.between(3, 5), index = 0; index < count; index++) {
      const device = world.addDevice();
      device.clockError = random.pick([0, 0, 365 * DAY, -HOUR, 7 * MINUTE]);
      this.usersOf.set(device, [site.users[index % site.users.length]]);
      await device.signIn(this.usersOf.get(device)![0]);
    }
    this.restore = await site.database.backUp();
  }

  private use(device: Device) {
    const { random, timeline } = this.world;
    const tab = random.pick(device.tabs);
    if (!tab) return void device.launch();
    if (!tab.userId) {
      const { email } = this.usersOf.get(device)!.at(-1)!;
      return void tab.started.then(() => tab.session.signIn({ email, password: PASSWORD })).catch(() => {});
    }
    if (!tab.state?.plan) return;
    const { userId, project } = tab;
    const save = async (drafts: Draft[]) => {
      const madeAt = timeline.time;
      for (const { undoes } of drafts) this.undone.add(undoes);
      const result = await project!.edit(drafts);
      const isNew = (id: string) => tab.hasMade(id) && !this.saved.some((edit) => edit.id === id);
      const changes = project!.state
        .getState()
        .queue.map(({ change }) => change)
        .filter(({ id }) => isNew(id));
      if (result.saved && changes.length !== drafts.length)
        throw new Error('An edit was shown as saved but is not queued');
      if (result.saved) this.saved.push(...changes.map(({ id, undoes }) => ({ id, undoes, device, userId, madeAt })));
      return result;
    };
    const undoAfter = random.chance(0.2) ? random.pick([0, 300, 5 * SECOND]) : undefined;
    const edit = someEdit(tab);
    if (!edit) return;
    checkLengths(edit, tab.plan);
    void save(edit.drafts).then((result) => {
      if (undoAfter !== undefined && result.saved)
        timeline.after(undoAfter, () => void (tab.alive && this.isPlaying && save(result.undo)));
    });
  }

  private async fault(device: Device) {
    const { world } = this;
    const { random, site, timeline } = world;
    const tab = random.pick(device.tabs) as Tab | undefined;
    const member = random.pick(site.users.slice(1));
    const faults: Record<string, [weight: number, () => unknown]> = {
      'no signal': [6, () => (device.online = false)],
      'good signal': [8, () => Object.assign(device, { online: true, faultFor: () => undefined })],
      'weak signal': [
        8,
        () =>
          Object.assign(device, {
            online: true,
            faultFor: () => (random.chance(0.5) ? random.pick(NETWORK_FAULTS) : undefined),
          }),
      ],
      'no socket': [1, () => tab && (tab.hasSocket = false)],
      'kill at a write': [8, () => (device.stepsUntilKill = random.between(0, 16))],
      kill: [2, () => tab?.kill()],
      'second tab': [4, () => device.tabs.length < 2 && (device.launch().opensProject = random.chance(0.8))],
      'full storage': [2, () => (device.disk.capacity = device.disk.used + random.between(0, 3_000))],
      'room again': [3, () => (device.disk.capacity = Infinity)],
      'damaged snapshot': [
        1,
        () =>
          device.disk
            .keys('/snapshot/')
            .slice(-2, -1)
            .forEach((key) => device.disk.set(key, '{"form')),
      ],
      'download afresh': [2, () => void tab?.project?.download()],
      'days pass': [
        3,
        () =>
          timeline
            .runFor(SECOND)
            .then(
              () => timeline.time < this.saved[0]?.madeAt + 20 * DAY && timeline.skip(random.between(1, 96) * HOUR),
            ),
      ],
      lapse: [1, () => world.setSubscribed(false)],
      renewal: [3, () => world.setSubscribed(true)],
      removal: [1, async () => (await world.owner()).call('DELETE', `${world.path}/members/${member.id}`)],
      'another user': [2, () => tab && this.usersOf.get(device)!.push(member) && void tab.signOut().catch(() => {})],
      backup: [2, async () => (this.restore = await site.database.backUp())],
      restore: [2, () => this.restore!()],
      'server restart': [0.2, () => site.restart()],
      ...(this.clocksGoWrong && this.clockFaults(device)),
    };
    const [name, [, cause]] = byWeight(random, faults);
    this.faults.add(name);
    await cause();
  }

  private clockFaults(device: Device): Record<string, [weight: number, () => unknown]> {
    const { world, misledDevices } = this;
    const { random, timeline } = world;
    const setClock = (by: number) => misledDevices.add(device) && (device.clockError += by);
    const startAhead = async () => {
      for (const tab of device.tabs) tab.kill();
      setClock(40 * DAY);
      Object.assign(device, { online: false }).launch();
      await timeline.runFor(SECOND);
    };
    const runAhead = async () => {
      for (const each of world.devices) misledDevices.add(each);
      world.serverClockError = random.pick([HOUR, DAY, 8 * DAY]);
      this.use(device);
      await timeline.runFor(2 * SECOND);
      world.serverClockError = 0;
    };
    return {
      "the device's clock is set": [5, () => setClock(random.pick([-DAY, -HOUR, HOUR, 40 * DAY]))],
      'an offline start 40 days ahead': [3, startAhead],
      "the server's clock runs ahead": [2, runAhead],
    };
  }
}
