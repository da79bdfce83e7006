import type { Instant } from '@/models/types';
import type { ScopedStorage } from '../../storage/scopedStorage';
import type { DeviceClock } from '../types';
import { jumpsBehindError, errorAt, type Jump, SLACK_MS } from './jumps';

/** A smaller drift is not worth a write. */
const STORE_AFTER_MS = 500;
/** A smaller step is the clock's own upkeep, and moves no edit. */
const LEAST_JUMP_MS = 2_000;

/** Gives the true time of an edit. `isOwn`: this run of the app dated it. */
export type Redate = (at: Instant, isOwn: boolean) => Instant;

/**
 * The device's clock, corrected by the error measured at the last sync, and watched against a counter that nobody can
 * set. A step back is made up for at once. A step forward may have been a sleep, so the next measurement judges it.
 */
export class ServerClock {
  private offset = 0;
  private storedOffset = 0;
  /** The device's clock less the counter. It changes only when the clock is set, or the device sleeps. */
  private skew: number;
  private steps = 0;
  private lastRead = -Infinity;
  private measuredAt = -Infinity;
  /** Since the last measurement. The app's start is one of any size. */
  private jumps: Jump[] = [{ from: -Infinity, size: Infinity }];
  private hasMissedCall = false;

  constructor(
    private readonly device: DeviceClock,
    private readonly storage: ScopedStorage,
    private readonly key: string,
    private readonly onWrong: (redate: Redate) => void,
  ) {
    this.skew = device.now() - device.elapsed();
  }

  now(): Instant {
    this.watchForStep();
    return (this.lastRead = Math.round(this.device.now() + this.offset));
  }

  /** Whether an edit with this time should wait for a measurement before it is sent. */
  doubts(at: Instant): boolean {
    return at > this.measuredAt && (this.hasMissedCall || this.jumps.length > 0);
  }

  async load(): Promise<void> {
    const [text] = await this.storage.read([this.key]);
    this.offset = this.storedOffset = Number(text) || 0;
  }

  async measure<Answer extends { now: string }>(call: () => Promise<Answer>): Promise<Answer> {
    this.watchForStep();
    const [sentAt, steps] = [this.device.now(), this.steps];
    const answer = await call().catch((error: unknown) => {
      this.hasMissedCall = true;
      throw error;
    });
    this.watchForStep();
    const serverNow = Date.parse(answer.now);
    if (Number.isNaN(serverNow) || steps !== this.steps) return answer;
    this.correct(sentAt, serverNow);
    const { offset } = this;
    const isWorthStoring = Math.abs(offset - this.storedOffset) > STORE_AFTER_MS;
    if (isWorthStoring && (await this.storage.writeIfRoom(this.key, String(offset)))) this.storedOffset = offset;
    return answer;
  }

  /**
   * The server read its clock at some moment between the request and the answer. The offset moves only as far as that
   * proves it wrong, so a reply that took a minute does not spoil what a quick one measured.
   */
  private correct(sentAt: Instant, serverNow: Instant): void {
    const before = this.offset;
    const [least, most] = [serverNow - this.device.now(), serverNow - sentAt];
    const nearest = Math.min(Math.max(before, least), most);
    // When the old offset is far out it tells nothing. Requests are short and downloads long, so the start is the better guess.
    this.offset = Math.abs(nearest - before) > most - least ? most : nearest;
    const error = before - this.offset;
    const falseJumps = jumpsBehindError(this.jumps, error, this.measuredAt + 1);
    const now = (this.measuredAt = this.now());
    this.jumps = [];
    this.hasMissedCall = false;
    if (Math.abs(error) < LEAST_JUMP_MS) return;
    this.onWrong((at, isOwn) => {
      const byJumps = isOwn ? at - errorAt(falseJumps, at) : at;
      // Whoever dated an edit that lies in the future was ahead too.
      return byJumps === at && at > now + SLACK_MS && error > 0 ? at - error : byJumps;
    });
  }

  private watchForStep(): void {
    const size = this.device.now() - this.device.elapsed() - this.skew;
    if (Math.abs(size) < LEAST_JUMP_MS) return;
    this.skew += size;
    this.steps += 1;
    if (size > 0) return void this.jumps.push({ from: this.lastRead + 1, size });
    this.offset -= size;
    const last = this.jumps.at(-1);
    if (!last || Math.abs(last.size + size) > SLACK_MS) return;
    // The clock has been set back by as much as it jumped, so that was no sleep.
    this.jumps.pop();
    this.offset -= last.size;
    this.onWrong((at, isOwn) => (isOwn ? at - errorAt([last], at) : at));
  }
}
