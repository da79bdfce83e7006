import { seqOf } from '@/models/changes/cursor';
import type { LiveDifference } from '@/models/packed/messages';
import { ApiError } from '../../api/types';
import { NewerFormat, StorageFull, Unreadable } from '../../storage/format';
import { Exchange } from './exchange';
import type { PlanApi } from './planApi';
import type { ProjectData } from '../projectData';
import type { ProjectView } from '../view/projectView';
import { Scheduler, type Attempt } from '../scheduler';
import type { ServerClock } from '../serverClock';
import type { Clock, DataEvents, LiveListener, Pause } from '../types';

const POLL_MS = 5_000;
/** With a socket, a rare poll still covers a message that got lost. It also notices a renewed subscription. */
const SLOW_POLL_MS = 60_000;

export function pauseFor(error: unknown): Pause {
  if (error instanceof StorageFull || error instanceof Unreadable) return 'storageFull';
  if (error instanceof ApiError && error.code === 'unauthorized') return 'signedOut';
  return error instanceof ApiError && error.code === 'not_found' ? 'removed' : 'offline';
}

export interface SyncLoopParts extends DataEvents {
  data: ProjectData;
  view: ProjectView;
  api: PlanApi;
  clock: ServerClock;
  timers: Clock;
  /** After each attempt, with why the queue waits. */
  onDone(pause: Pause | null): void;
}

/** Decides when a project syncs, and shows how it went. */
export class SyncLoop implements LiveListener {
  private readonly scheduler: Scheduler;
  private readonly exchange: Exchange;
  private listening = false;
  private afresh = false;
  /** The highest change that the socket has told of during the present attempt. */
  private announcedSeq = 0;
  /** For the attempt that is about to start. */
  private live: LiveDifference | undefined;
  /** By the device's own clock: when the last attempt began that asked the server and succeeded. */
  private askedAt = -Infinity;
  private quietUntil = 0;

  constructor(private readonly parts: SyncLoopParts) {
    this.exchange = new Exchange(parts.data, parts.api, parts.clock, parts);
    this.scheduler = new Scheduler(parts.timers, () => this.attempt());
  }

  get isIdle(): boolean {
    return this.scheduler.isIdle;
  }

  run(afresh = false): Promise<boolean> {
    this.afresh ||= afresh;
    return this.scheduler.run();
  }

  /** A sync that nobody asked for in person, which therefore respects the server's Retry-After. */
  nudge(): void {
    const wait = this.quietUntil - this.parts.timers.now();
    if (wait > 0) this.scheduler.runIn(wait);
    else void this.run();
  }

  forgetFailures(): void {
    this.exchange.forgetFailures();
  }

  stop(): void {
    this.scheduler.stop();
  }

  onChanged(cursor?: string, live?: unknown): void {
    if (cursor && this.scheduler.isRunning) {
      // This device's own batch is announced before its answer arrives, and needs no second call.
      this.announcedSeq = Math.max(this.announcedSeq, seqOf(cursor));
    } else if (!cursor || cursor !== this.parts.data.snapshot.cursor) {
      // Only a call measures the clock's error, so even a steady stream of differences has one now and then.
      const askedLately = Math.abs(this.parts.timers.now() - this.askedAt) < SLOW_POLL_MS;
      this.live = live && askedLately ? this.parts.api.readLiveDifference(live) : undefined;
      this.nudge();
      this.live = undefined;
    }
  }

  onListening(listening: boolean): void {
    const changed = listening || this.listening;
    this.listening = listening;
    if (changed && this.parts.view.isOpen) this.nudge();
  }

  private async attempt(): Promise<Attempt> {
    const { data, view, clock, timers, onDone } = this.parts;
    const { afresh, live } = this;
    const startedAt = timers.now();
    const round = { needsPlan: view.isOpen || afresh, afresh, live };
    this.afresh = false;
    this.announcedSeq = 0;
    view.show({ syncing: true });
    let pause: Pause | null;
    let retryAfterMs = 0;
    try {
      pause = await data.asSender(() => this.exchange.run(round));
      await data.locked(() => data.snapshot.noteSynced(clock.now(), data.listing));
    } catch (error) {
      if (error instanceof NewerFormat) view.noteRead('needsUpdate');
      pause = pauseFor(error);
      if (error instanceof ApiError) retryAfterMs = error.retryAfterMs;
    }
    if (pause || !live) this.askedAt = pause ? -Infinity : startedAt;
    this.quietUntil = retryAfterMs && timers.now() + retryAfterMs;
    view.publish({ syncing: false, downloadedBytes: null, pause });
    onDone(pause);

    const wanted = (view.isOpen || view.hasPending) && view.state.getState().status !== 'needsUpdate';
    if (!wanted) return { succeeded: !pause, againInMs: null };
    const waitsForPeople = pause === 'lapsed' || pause === 'removed';
    if (pause) return { succeeded: false, againInMs: waitsForPeople ? SLOW_POLL_MS / 4 : retryAfterMs };
    if (this.announcedSeq > seqOf(data.snapshot.cursor)) this.nudge();
    return { succeeded: true, againInMs: this.listening ? SLOW_POLL_MS : POLL_MS };
  }
}
