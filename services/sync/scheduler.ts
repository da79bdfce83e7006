import type { Clock } from './types';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

export interface Attempt {
  succeeded: boolean;
  /** After a success: when to look again. After a failure: the least wait, as the server asked. Null: do not repeat. */
  againInMs: number | null;
}

/** Runs one attempt at a time, backs off after failures, and never gives up. */
export class Scheduler {
  private running: Promise<boolean> | undefined;
  private next: Promise<boolean> | undefined;
  private cancelTimer: (() => void) | undefined;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly attempt: () => Promise<Attempt>,
  ) {}

  get isRunning(): boolean {
    return this.running !== undefined;
  }

  /** No attempt is running or planned. */
  get isIdle(): boolean {
    return !this.running && !this.cancelTimer;
  }

  /** Resolves with an attempt that began after this call. Calls made during one attempt share the next. */
  run(): Promise<boolean> {
    if (this.stopped) return Promise.resolve(false);
    if (this.running) {
      return (this.next ??= this.running.then(() => {
        this.next = undefined;
        return this.run();
      }));
    }
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    return (this.running = this.attempt().then((attempt) => this.finish(attempt)));
  }

  /** Plans an attempt, in place of any that was planned. */
  runIn(ms: number): void {
    this.cancelTimer?.();
    if (!this.stopped) this.cancelTimer = this.clock.after(ms, () => void this.run());
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private finish({ succeeded, againInMs }: Attempt): boolean {
    this.running = undefined;
    this.failures = succeeded ? 0 : this.failures + 1;
    if (againInMs !== null && !this.stopped) {
      // The spread keeps a crew's phones from all calling at once when the signal returns.
      const spread = 0.75 + (this.clock.now() % 250) / 1_000;
      const backOff = succeeded ? 0 : Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1)) * spread;
      this.runIn(Math.max(againInMs, backOff));
    }
    return succeeded;
  }
}
