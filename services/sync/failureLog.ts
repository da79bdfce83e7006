import { ApiError } from '../api/types';
import type { KeyValueStore } from '../storage/types';
import { pauseFor } from './exchange/pause';
import type { Clock, Pause } from './types';

const KEY = 'device/failures';
const MAX_FAILURES = 50;
const MAX_LENGTH = 1_500;

export interface Failure {
  /** What the app was doing. */
  where: string;
  kind: Pause;
  message: string;
  /** Only for a fault of the app's own. */
  stack?: string;
  times: number;
  /** By the device's own clock. */
  firstAt: string;
  lastAt: string;
}

function messageOf(error: unknown): string {
  if (error instanceof ApiError) return `${error.status} ${error.code}: ${error.message}`;
  return error instanceof Error && error.cause ? `${error}: ${error.cause}` : String(error);
}

/** The last few failures on this device, for whoever is asked to help. It holds nothing of any plan. */
export class FailureLog {
  /** Also in memory, since storage may be what has failed. */
  private latest: Promise<Failure[]> | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly clock: Clock,
  ) {}

  /** Oldest first. */
  read(): Promise<Failure[]> {
    return (this.latest ??= this.storage
      .getMany([KEY])
      .then((values): Failure[] => JSON.parse(values[KEY] ?? '[]').filter(Boolean))
      .catch(() => []));
  }

  /** A failure that repeats is counted, so that an outage does not push out what came before. No signal is not a failure. */
  note(where: string, error: unknown): void {
    const kind = pauseFor(error);
    if (kind === 'offline') return;
    const at = new Date(this.clock.now()).toISOString();
    const message = messageOf(error).slice(0, MAX_LENGTH);
    const stack = kind === 'appFault' && error instanceof Error ? error.stack?.slice(0, MAX_LENGTH) : undefined;
    this.latest = this.read().then(async (known) => {
      const same = known.find((failure) => failure.where === where && failure.message === message);
      const { times = 0, firstAt = at } = same ?? {};
      const failure = { where, kind, message, stack, times: times + 1, firstAt, lastAt: at };
      const failures = [...known.filter((other) => other !== same), failure].slice(-MAX_FAILURES);
      await this.storage.setItem(KEY, JSON.stringify(failures)).catch(() => undefined);
      return failures;
    });
  }
}
