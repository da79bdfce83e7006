import type { LiveDifference, BatchAnswer } from '@/models/packed/messages';
import type { ProblemCode } from '@/models/changes/problems';
import { ApiError } from '../../api/types';
import type { Entry } from '../../storage/queueStore';
import { requeueAccepted, storeResults, storeWholePlan } from './storeAnswer';
import type { PlanApi } from './planApi';
import type { ProjectData } from '../projectData';
import type { ServerClock } from '../serverClock';
import type { DataEvents, Pause } from '../types';

const MAX_BATCH = 1_000;
/** At three bytes a character this stays under 1 MB, which is all that some proxies take. */
const MAX_BATCH_LENGTH = 330_000;

/** What a refused change lacked may come from another device, when all of them refill a restored server. */
const MAY_PASS_LATER: ProblemCode[] = ['unknown_id', 'no_promise'];

export interface Round {
  /** Whether to download the plan if none is stored. */
  needsPlan: boolean;
  /** Whether the whole plan has yet to be downloaded, though one is stored. */
  afresh: boolean;
  /** What the socket brought. It takes the place of a call, if it is just what the device lacks. */
  live?: LiveDifference;
}

/** What a round has learnt so far: what the server now holds, and whether the subscription has lapsed. */
type Progress = Round & { isCurrent: boolean; lapsed: boolean };

/** Sends one project's queue and takes in what changed. The caller is the project's sender. */
export class Exchange {
  /** Halved after each failure, so that a weak signal still gets something through. */
  private batchSize = MAX_BATCH;

  constructor(
    private readonly data: ProjectData,
    private readonly api: PlanApi,
    private readonly clock: ServerClock,
    private readonly events: DataEvents,
  ) {}

  /** Calls that failed for want of any signal say nothing about the connection that has come. */
  forgetFailures(): void {
    this.batchSize = MAX_BATCH;
  }

  /** Resolves to why the queue still waits, if it does. Rejects when the server or storage failed. */
  async run(asked: Round): Promise<Pause | null> {
    const { snapshot } = this.data;
    const round = { ...asked, isCurrent: await this.data.locked(() => this.catchUp(asked.live)), lapsed: false };
    if ((round.needsPlan && !snapshot.cursor) || this.isReadOnly(round)) await this.download(round);
    // Each step says whether it found work. The queue goes first: the signal may not last, and its answer brings the news.
    while (
      (await this.sendQueue(round)) ||
      (await this.fetchNews(round)) ||
      (await this.askAboutRestore(round)) ||
      (await this.retryRefused())
    );
    if (this.isReadOnly(round)) return 'lapsed';
    return round.needsPlan && !snapshot.stored ? 'storageFull' : null;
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

  private async sendQueue(round: Progress): Promise<boolean> {
    const { snapshot } = this.data;
    const batch = this.isReadOnly(round) ? [] : this.nextBatch();
    if (batch.length === 0) return false;
    const answer = await this.send(batch);
    if (answer === 'lapsed') Object.assign(round, { lapsed: true, isCurrent: false });
    else if (answer.reset && !snapshot.cursor) await this.store(() => requeueAccepted(this.data));
    // A restored server, or too far behind: the whole plan comes first, and the batch goes again.
    else if (snapshot.cursor && !answer.difference) await this.download(round);
    else {
      await this.store(() => storeResults(this.data, batch, answer, this.clock.now()));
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
    const { queue } = this.data;
    const { cursor } = this.data.snapshot;
    const ids = [...queue.refusals]
      .filter(([, refusal]) => cursor && refusal.cursor !== cursor && MAY_PASS_LATER.includes(refusal.problem.code))
      .map(([id]) => id);
    if (ids.length > 0) await this.store(() => queue.clearRefusals(ids));
    return ids.length > 0;
  }

  private isReadOnly({ lapsed }: Progress): boolean {
    const { cursor, replica } = this.data.snapshot;
    return lapsed || Boolean(cursor && !replica.setup?.project.subscribed);
  }

  private nextBatch(): Entry[] {
    const batch: Entry[] = [];
    let length = 0;
    for (const { entry, state } of this.data.items()) {
      if (state !== 'pending') continue;
      length += JSON.stringify(entry.change).length;
      if (batch.length >= this.batchSize || (batch.length > 0 && length > MAX_BATCH_LENGTH)) break;
      batch.push(entry);
    }
    return batch;
  }

  private async since(): Promise<string | undefined> {
    return this.data.snapshot.cursor ?? this.data.accepted.lastCursor();
  }

  private async send(batch: readonly Entry[]): Promise<BatchAnswer | 'lapsed'> {
    try {
      const answer = await this.api.send(batch, await this.since());
      this.batchSize = Math.min(MAX_BATCH, this.batchSize * 4);
      return answer;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'subscription_lapsed') return 'lapsed';
      this.batchSize = Math.max(25, Math.floor(this.batchSize / 2));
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
