import { seqOf } from '@/models/changes/cursor';
import type { LiveDifference } from '@/models/packed/messages';
import { ApiError } from '../../api/types';
import { NewerFormat } from '../../storage/format';
import { Exchange, type Round, type RoundResult } from './exchange';
import { pauseFor } from './pause';
import type { PlanApi } from './planApi';
import type { ProjectData } from '../projectData';
import type { ProjectView } from '../view/projectView';
import { Scheduler, type Attempt } from '../scheduler';
import type { ServerClock } from '../clock/serverClock';
import type { DataEvents, DeviceClock, LiveListener, Pause } from '../types';

const POLL_MS = 5_000;
/** With a socket, a rare poll still covers a message that got lost. It also notices a renewed subscription. */
const SLOW_POLL_MS = 60_000;

/** Trying again soon is of no use while these last. */
const WAITS_FOR_PEOPLE: Pause[] = ['lapsed', 'removed', 'forgotten', 'updateNeeded'];

export interface SyncLoopParts extends DataEvents {
  data: ProjectData;
  view: ProjectView;
  api: PlanApi;
  clock: ServerClock;
  timers: DeviceClock;
  /** After each attempt. */
  onDone(result: RoundResult): void;
}

type Outcome = RoundResult & { retryAfterMs?: number };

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
  private quietUntil = -Infinity;

  constructor(private readonly parts: SyncLoopParts) {
    const onConfirmed = (): void => parts.view.publish({ pause: null, confirmedAt: parts.clock.now() });
    this.exchange = new Exchange(parts.data, parts.api, parts.clock, { ...parts, onConfirmed });
    this.scheduler = new Scheduler(parts.timers, () => this.attempt());
  }

  get isIdle(): boolean {
    return this.scheduler.isIdle;
  }

  /** `live` is used only if the attempt can start at once, and so cannot have grown stale. */
  run({ afresh = false, live }: Partial<Round> = {}): Promise<boolean> {
    this.afresh ||= afresh;
    this.live = live;
    const attempt = this.scheduler.run();
    this.live = undefined;
    return attempt;
  }

  /** A sync that nobody asked for in person, which therefore respects the server's Retry-After. */
  nudge(live?: LiveDifference): void {
    const wait = this.quietUntil - this.parts.timers.elapsed();
    if (wait > 0) this.scheduler.runIn(wait);
    else void this.run({ live });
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
      this.nudge(live && askedLately ? this.parts.api.readLiveDifference(live) : undefined);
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
    const {
      pause,
      heard,
      retryAfterMs = 0,
    } = await data.asSender(() => this.exchangeOnce(round)).catch((error: unknown) => this.outcomeOf(error));
    if (pause || !live) this.askedAt = pause ? -Infinity : startedAt;
    this.quietUntil = timers.elapsed() + retryAfterMs;
    view.publish({ syncing: false, downloadedBytes: null, pause, confirmedAt: heard ? clock.now() : null });
    onDone({ pause, heard });

    const wanted = (view.isOpen || view.hasPending) && view.state.getState().status !== 'needsUpdate';
    if (!wanted) return { succeeded: !pause, againInMs: null };
    if (pause)
      return { succeeded: false, againInMs: WAITS_FOR_PEOPLE.includes(pause) ? SLOW_POLL_MS / 4 : retryAfterMs };
    if (this.announcedSeq > seqOf(data.snapshot.cursor)) this.nudge();
    return { succeeded: true, againInMs: this.listening ? SLOW_POLL_MS : POLL_MS };
  }

  private async exchangeOnce(round: Round): Promise<Outcome> {
    const { data, clock } = this.parts;
    const result = await this.exchange.run(round).catch((error: unknown) => this.outcomeOf(error));
    const absence = result.pause === 'removed' || result.pause === 'forgotten' ? result.pause : null;
    if (!result.heard && !absence) return result;
    const isNews = absence !== data.absence;
    await data.locked(async () => {
      await data.noteAbsence(absence);
      if (!absence) await data.snapshot.noteSynced(clock.now(), data.listing);
    });
    if (isNews) this.parts.onChange();
    return result;
  }

  private outcomeOf(error: unknown): Outcome {
    if (error instanceof NewerFormat) this.parts.view.noteRead('needsUpdate');
    this.parts.data.noteFailure('syncing', error);
    return { pause: pauseFor(error), heard: false, retryAfterMs: error instanceof ApiError ? error.retryAfterMs : 0 };
  }
}
