import { setImmediate as nextTurn } from 'node:timers/promises';

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

type Event = { at: number; task: () => unknown };

/** Simulated time. Every write, packet and timer is an event here, run one at a time, so a seed fixes their order. */
export class Timeline {
  private events: Event[] = [];
  private slept = 0;

  constructor(public time: number) {}

  /** As a device's counter has it, which stands still in sleep. */
  get awake() {
    return this.time - this.slept;
  }

  after(ms: number, task: () => unknown) {
    const event = { at: this.time + Math.round(ms), task };
    this.events.splice(this.events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => void (this.events = this.events.filter((other) => other !== event));
  }

  /** Time passes with every device asleep. */
  skip(ms: number) {
    this.time += ms;
    this.slept += ms;
  }

  async runFor(ms: number) {
    const end = this.time + ms;
    await nextTurn();
    while (this.events[0]?.at <= end) await this.step();
    this.time = end;
  }

  async runUntil(done: () => unknown, limit = 10 * MINUTE) {
    const end = this.time + limit;
    await nextTurn();
    while (!done() && this.events[0]?.at <= end) await this.step();
    return Boolean(done());
  }

  async finish<Result>(promise: Promise<Result>) {
    let settled = false;
    const note = () => (settled = true);
    promise.then(note, note);
    if (!(await this.runUntil(() => settled))) throw new Error('It never finished');
    return promise;
  }

  private async step() {
    const { at, task } = this.events.shift()!;
    this.time = Math.max(this.time, at);
    await task();
    await nextTurn();
  }
}
