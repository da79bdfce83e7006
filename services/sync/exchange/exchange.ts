import type { LiveDifference, BatchAnswer } from '@/models/packed/messages';
import { ApiError } from '../../api/types';
import type { QueueEntry } from '../../storage/queueStore';
import { requeueAccepted, storeResults, storeWholePlan } from './storeAnswer';
import type { PlanApi } from './planApi';
import type { ProjectData } from '../projectData';
import type { ServerClock } from '../clock/serverClock';
import { firstBatch } from '../queue/batches';
import { runsOf } from '../queue/queueItems';
import { mayPassNow, refusedAndUndone, withTheirRuns } from '../queue/refusals';
import type { DataEvents, Pause } from '../types';

const MAX_BATCH = 1_000;

export interface Round {
  /** Whether to download the plan if none is stored. */
  needsPlan: boolean;
  /** Whether the whole plan has yet to be downloaded, though one is stored. */
  afresh: boolean;
  /** What the socket brought. It takes the place of a call, if it is just what the device lacks. */
  live?: LiveDifference;
}

interface Progress extends Round {
  /** The round has heard what the server now holds. */
  isCurrent: boolean;
  hasCheckedClock?: boolean;
  lapsed?: boolean;
  /** The size of the last batch that got through in this round. */
  passedSize?: number;
  /** Set once a batch has proved too large, so that the round does not try that size again. */
  sizeLimit?: number;
}

/** A proxy with a limit on bodies answers 413 or 400. Any other failure points to size when a smaller batch has just passed. */
function mayPassInParts(batch: readonly QueueEntry[], error: unknown, { passedSize = Infinity }: Progress): boolean {
  if (!(error instanceof ApiError) || error.retryAfterMs > 0 || [...runsOf(batch)].length < 2) return false;
  return error.code === 'too_large' || error.code === 'invalid_request' || batch.length > passedSize;
}

export interface RoundResult {
  /** Why the queue still waits, if it does. */
  pause: Pause | null;
  /** False for a round that had nothing to ask. */
  heard: boolean;
}

/** Sends one project's queue and takes in what changed. The caller is the project's sender. */
export class Exchange {
  /** Halved after each failure, down to a single change, so that a weak signal or a strict proxy lets something through. */
  private batchSize = MAX_BATCH;

  constructor(
    private readonly data: ProjectData,
    private readonly api: PlanApi,
    private readonly clock: ServerClock,
    private readonly events: DataEvents & { onConfirmed(): void },
  ) {}

  /** Calls that failed for want of any signal say nothing about the connection that has come. */
  forgetFailures(): void {
    this.batchSize = MAX_BATCH;
  }

  /** Rejects when the server or storage failed. */
  async run(asked: Round): Promise<RoundResult> {
    const { snapshot } = this.data;
    const round: Progress = { ...asked, isCurrent: await this.data.locked(() => this.catchUp(asked.live)) };
    if ((round.needsPlan && !snapshot.cursor) || (this.isReadOnly(round) && !round.isCurrent))
      await this.download(round);
    // Each step says whether it found work. The queue goes first: the signal may not last, and its answer brings the news.
    while (
      (await this.checkClock(round)) ||
      (await this.sendQueue(round)) ||
      (await this.fetchNews(round)) ||
      (await this.askAboutRestore(round)) ||
      (await this.retryRefused()) ||
      (await this.dropUndone())
    );
    const pause = this.isReadOnly(round) ? 'lapsed' : round.needsPlan && !snapshot.stored ? 'storageFull' : null;
    return { pause, heard: Boolean(round.isCurrent || round.lapsed) };
  }

  /** Takes in what is stored, and then the socket's difference if it follows from that. True if it did. */
  private async catchUp(live: LiveDifference | undefined): Promise<boolean> {
    const { snapshot } = this.data;
    await this.data.refresh();
    snapshot.distrustUnlessStored();
    // It may include a queued change, which only that change's own answer can settle.
    if (!live || live.after !== snapshot.cursor || this.data.queue.entries.length > 0) return false;
    await snapshot.append(live.difference, []);
    this.events.onChange();
    return true;
  }

  /** The server keeps the time with which a change first arrives, so an empty batch measures a doubtful clock first. */
  private async checkClock(round: Progress): Promise<boolean> {
    if (round.hasCheckedClock || this.isReadOnly(round)) return false;
    if (!this.pending().some(({ change }) => this.clock.doubts(Date.parse(change.at)))) return false;
    round.lapsed = (await this.api.send([], undefined)) === 'lapsed';
    return (round.hasCheckedClock = true);
  }

  private async sendQueue(round: Progress): Promise<boolean> {
    const { snapshot } = this.data;
    const size = Math.min(this.batchSize, round.sizeLimit ?? MAX_BATCH);
    const batch = this.isReadOnly(round) ? [] : firstBatch(this.pending(), size);
    if (batch.length === 0) return false;
    const answer = await this.send(batch).catch((error: unknown) =>
      mayPassInParts(batch, error, round) ? ('halved' as const) : Promise.reject(error),
    );
    if (answer === 'halved') {
      round.sizeLimit = this.batchSize;
      return true;
    }
    round.passedSize = batch.length;
    if (answer === 'lapsed') Object.assign(round, { lapsed: true, isCurrent: false });
    else if (answer.reset && !snapshot.cursor) await this.store(() => requeueAccepted(this.data));
    // A restored server, or too far behind: the whole plan comes first, and the batch goes again.
    else if (snapshot.cursor && !answer.difference) await this.download(round);
    else {
      await this.store(() => storeResults(this.data, batch, answer, this.clock.now(), this.events.onConfirmed));
      round.isCurrent = true;
    }
    return true;
  }

  private async fetchNews(round: Progress): Promise<boolean> {
    if (!round.afresh && (round.isCurrent || !(this.data.snapshot.cursor || round.needsPlan))) return false;
    await this.download(round, round.afresh);
    round.afresh = false;
    return true;
  }

  /** With no snapshot and nothing to send, an empty batch asks whether the server still has what it accepted. */
  private async askAboutRestore(round: Progress): Promise<boolean> {
    if (round.isCurrent || round.lapsed || !(await this.data.accepted.lastCursor())) return false;
    const answer = await this.send([]);
    if (answer !== 'lapsed' && answer.reset) await this.store(() => requeueAccepted(this.data));
    return (round.isCurrent = true);
  }

  private async retryRefused(): Promise<boolean> {
    const { queue, snapshot, env } = this.data;
    const ids = queue.entries.flatMap((entry) => {
      const refusal = queue.refusals.get(entry.change.id);
      return refusal && mayPassNow(entry, refusal, snapshot.replica, env.userId) ? entry.change.id : [];
    });
    const items = ids.length > 0 ? withTheirRuns(this.data.items(), ids) : [];
    if (items.length > 0) await this.store(() => queue.clearRefusals(items.map(({ change }) => change.id)));
    return items.length > 0;
  }

  /** The server may have taken the change since it refused it. Only `retryRefused` finds that out, and it needs the plan. */
  private async dropUndone(): Promise<boolean> {
    const entries = this.data.snapshot.cursor ? refusedAndUndone(this.data.items()) : [];
    if (entries.length > 0) await this.store(() => this.data.queue.remove(entries));
    return entries.length > 0;
  }

  private isReadOnly({ lapsed }: Progress): boolean {
    const { cursor, replica } = this.data.snapshot;
    return lapsed || Boolean(cursor && !replica.setup?.project.subscribed);
  }

  private pending(): QueueEntry[] {
    return this.data.items().flatMap(({ entry, state }) => (state === 'pending' ? entry : []));
  }

  private async since(): Promise<string | undefined> {
    return this.data.snapshot.cursor ?? this.data.accepted.lastCursor();
  }

  private async send(batch: readonly QueueEntry[]): Promise<BatchAnswer | 'lapsed'> {
    try {
      const answer = await this.api.send(batch, await this.since());
      this.batchSize = Math.min(MAX_BATCH, this.batchSize * 4);
      return answer;
    } catch (error) {
      if (batch.length > 1) this.batchSize = Math.ceil(batch.length / 2);
      throw error;
    }
  }

  private async download(round: Progress, afresh: boolean = false): Promise<void> {
    const isWhole = afresh || !this.data.snapshot.cursor;
    const news = await this.api.download(await this.since(), isWhole, isWhole ? this.events.onProgress : undefined);
    await this.store(() =>
      news.whole ? storeWholePlan(this.data, news.whole, news.reset) : this.data.snapshot.append(news.difference, []),
    );
    round.isCurrent = true;
  }

  private async store(task: () => Promise<void>): Promise<void> {
    try {
      await this.data.locked(task);
    } finally {
      this.events.onChange();
    }
  }
}
