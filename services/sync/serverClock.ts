import type { Instant } from '@/models/types';
import type { ScopedStorage } from '../storage/scopedStorage';
import type { Clock } from './types';

/** A smaller drift is not worth a write. */
const STORE_AFTER_MS = 500;

/** The device's clock, corrected by the error measured at the last sync. */
export class ServerClock {
  private offset = 0;
  private storedOffset = 0;

  constructor(
    private readonly device: Clock,
    private readonly storage: ScopedStorage,
    private readonly key: string,
  ) {}

  now(): Instant {
    return Math.round(this.device.now() + this.offset);
  }

  async load(): Promise<void> {
    const [text] = await this.storage.read([this.key]);
    this.offset = this.storedOffset = Number(text) || 0;
  }

  /**
   * The server read its clock at some moment between the request and the answer. The offset moves only as far as that
   * proves it wrong, so a reply that took a minute does not spoil what a quick one measured.
   */
  async measure<Answer extends { now: string }>(call: () => Promise<Answer>): Promise<Answer> {
    const sentAt = this.device.now();
    const answer = await call();
    const serverNow = Date.parse(answer.now);
    if (Number.isNaN(serverNow)) return answer;
    const [least, most] = [serverNow - this.device.now(), serverNow - sentAt];
    const nearest = Math.min(Math.max(this.offset, least), most);
    // When the old offset is far out it tells nothing. Requests are short and downloads long, so the start is the better guess.
    this.offset = Math.abs(nearest - this.offset) > most - least ? most : nearest;
    const { offset } = this;
    if (
      Math.abs(offset - this.storedOffset) > STORE_AFTER_MS &&
      (await this.storage.writeIfRoom(this.key, String(offset)))
    ) {
      this.storedOffset = offset;
    }
    return answer;
  }
}
