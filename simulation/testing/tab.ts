import type { Draft } from '@/models/types';
import type { Transport } from '@/services/api/transport';
import { createSession } from '@/services/session/session';
import type { BulkStore } from '@/services/storage/types';
import type { Workspace } from '@/services/sync/contracts';
import type { DeviceClock, LiveListener, Tabs } from '@/services/sync/types';
import { createWorkspace } from '@/services/sync/workspace';
import type { Device } from './device';
import { carry } from './network';

const SERVER = 'https://site.example';

/** The part that a change's id keeps of the random one. */
const randomEndOf = (id: string) => id.slice(-17);

/** One process of the app, with the real session and sync. Once killed, nothing that it waits for ever answers. */
export class Tab {
  alive = true;
  readonly session;
  readonly started: Promise<void>;
  workspace: Workspace | undefined;
  userId: string | undefined;
  /** False for a user who stays on the list of projects. */
  opensProject = true;
  hasSocket = true;
  private readonly madeIds = new Set<string>();
  private readonly listeners = new Set<{ channel: string; listener: (topic: string) => void }>();
  private readonly watchers = new Map<string, LiveListener>();

  constructor(readonly device: Device) {
    const tokens = {
      present: async () => (device.refreshToken ? { refreshToken: device.refreshToken } : null),
      keep: async (token?: string) => void (device.refreshToken = token),
      forget: async () => void (device.refreshToken = undefined),
    };
    const { transport, storage, clock } = this;
    this.session = createSession({ server: SERVER, transport, tokens, storage, clock, tabs: this.tabs('session') });
    this.session.state.subscribe(({ user }) => this.serve(user?.id));
    this.started = this.session.start();
  }

  get project() {
    return this.workspace?.project(this.device.world.project.id);
  }

  get state() {
    return this.project?.state.getState();
  }

  get plan() {
    return this.state!.plan!;
  }

  hasMade(id: string) {
    return this.madeIds.has(randomEndOf(id));
  }

  edit(...drafts: (Draft | null)[]) {
    return this.device.world.timeline.finish(this.project!.edit(drafts as Draft[]));
  }

  sync() {
    return this.device.world.timeline.finish(this.project!.sync());
  }

  async signOut() {
    await this.workspace?.forgetSnapshots();
    await this.session.signOut();
  }

  kill() {
    this.alive = false;
    this.device.forget(this);
  }

  /** Messages overtake each other and the replies to calls, and a few come very late. */
  hear(projectId: string, cursor?: string, live?: unknown) {
    const { random } = this.device.world;
    const delay = live ? random.between(5, random.chance(0.1) ? 5_000 : 200) : 20;
    if (this.hasSocket) this.clock.after(delay, () => this.watchers.get(projectId)?.onChanged(cursor, live));
  }

  private serve(userId: string | undefined) {
    if (userId === this.userId) return;
    this.workspace?.stop();
    this.userId = userId;
    const workspace = (this.workspace = userId ? this.createWorkspace(userId) : undefined);
    void workspace?.start().then(() => {
      if (workspace !== this.workspace) return;
      if (this.opensProject) this.project!.open();
      if (workspace.state.getState().status === 'ready') void workspace.syncAll();
    });
  }

  private createWorkspace(userId: string) {
    return createWorkspace({
      server: SERVER,
      userId,
      deviceId: this.device.id,
      api: this.session.accessFor(userId).api,
      storage: this.storage,
      clock: this.clock,
      tabs: this.tabs(userId),
      newId: () => {
        const id = this.device.world.random.id();
        this.madeIds.add(randomEndOf(id));
        return id;
      },
      noteFailure: (_, error) => void this.device.failures.push(error),
      watch: (projectId, listener) => {
        this.watchers.set(projectId, listener);
        this.clock.after(50, () => this.hasSocket && listener.onListening(true));
        return () => this.watchers.delete(projectId);
      },
    });
  }

  private readonly clock: DeviceClock = {
    now: () => this.device.world.timeline.time + this.device.clockError,
    elapsed: () => this.device.world.timeline.awake,
    after: (ms, task) => this.device.world.timeline.after(ms, () => void (this.alive && task())),
  };

  private readonly transport: Transport = (request, token) =>
    new Promise((resolve, reject) => {
      if (!this.alive) return;
      const { device } = this;
      const forced = device.forcedAnswer ?? device.refusalFor(request);
      if (forced) return void this.clock.after(20, () => (forced instanceof Error ? reject(forced) : resolve(forced)));
      const fault = device.online ? device.faultFor(request) : 'lost request';
      carry(
        device.world,
        request,
        token,
        fault,
        (reply) =>
          this.alive &&
          (reply ? resolve({ ...reply, text: device.alterAnswer(reply.text) }) : reject(new Error('Timed out'))),
      );
    });

  /** Calls take differing times, so those made together finish in any order. */
  private onDisk<Result>(work: () => Result) {
    return new Promise<Result>((resolve, reject) =>
      this.clock.after(this.device.world.random.between(1, 9), () => {
        try {
          const result = work();
          if (this.alive) resolve(result);
        } catch (error) {
          if (this.alive) reject(error);
        }
      }),
    );
  }

  /** The kill comes just before a key is written or removed, or just after. */
  private changeKey(change: () => void) {
    const survives = () => {
      if (this.alive && this.device.stepsUntilKill-- === 0) this.kill();
      return this.alive;
    };
    if (survives()) change();
    survives();
  }

  private readonly storage: BulkStore = {
    getAllKeys: () => this.onDisk(() => this.disk.read(() => this.disk.keys())),
    getMany: (keys) =>
      this.onDisk(() => this.disk.read(() => Object.fromEntries(keys.map((key) => [key, this.disk.get(key)])))),
    setItem: (key, value) => this.onDisk(() => this.changeKey(() => this.disk.set(key, value))),
    setMany: (values) =>
      this.onDisk(() =>
        Object.entries(values).forEach(([key, value]) => this.changeKey(() => this.disk.set(key, value))),
      ),
    removeMany: (keys) => this.onDisk(() => keys.forEach((key) => this.changeKey(() => this.disk.values.delete(key)))),
  };

  private get disk() {
    return this.device.disk;
  }

  private tabs(channel: string): Tabs {
    return {
      exclusive: (name, task) => (this.alive ? this.device.exclusive(this, name, task) : new Promise(() => {})),
      announce: (topic) => {
        for (const tab of this.device.tabs.filter((other) => other !== this)) {
          tab.clock.after(2, () => tab.listeners.forEach((each) => each.channel === channel && each.listener(topic)));
        }
      },
      onAnnounce: (listener) => {
        const each = { channel, listener };
        this.listeners.add(each);
        return () => this.listeners.delete(each);
      },
    };
  }
}
