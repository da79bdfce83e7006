import { PASSWORD, type TestUser } from '@/server/testing/client';
import type { Reply } from '@/services/api/transport';
import type { ApiRequest } from '@/services/api/types';
import { Disk } from './disk';
import type { NetworkFault } from './network';
import { Tab } from './tab';
import type { World } from './world';

type Waiter = { tab: Tab; start: () => void };

/** A phone or a browser: what outlives the app's process, and what its tabs share. */
export class Device {
  readonly disk = new Disk();
  tabs: Tab[] = [];
  refreshToken: string | undefined;
  clockError = 0;
  online = true;
  readonly failures: unknown[] = [];
  /** Decides each request's fate while the device is online. */
  faultFor: (request: ApiRequest) => NetworkFault | undefined = () => undefined;
  /** Takes the place of every answer. */
  forcedAnswer: Reply | Error | undefined;
  /** What a proxy answers in the server's place, if anything. */
  refusalFor: (request: ApiRequest) => Reply | undefined = () => undefined;
  alterAnswer = (text: string) => text;
  /** Counts down with each step of a write. At 0 the tab that is writing dies. */
  stepsUntilKill = Infinity;
  private readonly locks = new Map<string, Waiter[]>();

  constructor(
    readonly world: World,
    readonly id: string,
  ) {}

  get tab() {
    return this.tabs[0];
  }

  launch() {
    const tab = new Tab(this);
    this.tabs.push(tab);
    return tab;
  }

  /** Signs in over a good line, and waits for the plan. */
  async signIn(user: TestUser) {
    const { timeline } = this.world;
    const tab = this.tab ?? this.launch();
    await timeline.finish(tab.started);
    await timeline.finish(tab.session.signIn({ email: user.email, password: PASSWORD }));
    await timeline.runUntil(() => tab.state?.plan && !tab.state.syncing);
    return tab;
  }

  async restart() {
    for (const tab of this.tabs) tab.kill();
    const tab = this.launch();
    await this.world.timeline.runUntil(() => tab.state && tab.state.status !== 'opening');
    return tab;
  }

  hear(projectId: string, cursor?: string, live?: unknown) {
    for (const tab of this.online ? this.tabs : []) tab.hear(projectId, cursor, live);
  }

  exclusive<Result>(tab: Tab, name: string, task: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      const run = async () => task();
      const waiter = {
        tab,
        start: () =>
          void run()
            .finally(() => this.release(name, (other) => other === waiter))
            .then(resolve, reject),
      };
      const line = [...(this.locks.get(name) ?? []), waiter];
      this.locks.set(name, line);
      if (line.length === 1) queueMicrotask(waiter.start);
    });
  }

  forget(tab: Tab) {
    this.tabs = this.tabs.filter((other) => other !== tab);
    for (const name of this.locks.keys()) this.release(name, (waiter) => waiter.tab === tab);
  }

  private release(name: string, leaves: (waiter: Waiter) => boolean) {
    const before = this.locks.get(name)!;
    const line = before.filter((waiter) => !leaves(waiter));
    this.locks.set(name, line);
    if (line[0] && line[0] !== before[0]) queueMicrotask(line[0].start);
  }
}
