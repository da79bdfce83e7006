import type { LiveDifference, BatchAnswer } from '@/models/packed/messages';
import type { ProblemCode } from '@/models/changes/problems';
import { ApiError } from '../../api/types';
import type { Entry } from '../../storage/queueStore';
import { requeueAccepted, settle, takeWhole } from './storeAnswer';
import type { Download, PlanApi } from './planApi';
import type { ProjectData } from '../projectData';
import type { ServerClock } from '../serverClock';
import type { Pause } from '../types';

const MAX_BATCH = 1_000;
/** At three bytes a character this stays under 1 MB, which is all that some proxies take. */
const MAX_BATCH_LENGTH = 330_000;

/** What a refused change lacked may come from another device, when all of them refill a restored server. */
const MAY_PASS_LATER: ProblemCode[] = ['unknown_id', 'no_promise'];

/** A call for the difference that was made before the locks were taken. */
interface EarlyCall {
  since: string;
  download: Promise<Download>;
}

export interface Round {
  /** Whether to download the plan if none is stored. */
  needsPlan: boolean;
  /** Whether to download the whole plan in any case. */
  afresh: boolean;
  early?: EarlyCall;
  /** What the socket brought. It takes the place of a call, if it is just what the device lacks. */
  live?: LiveDifference;
}

export interface ExchangeEvents {
  /** Stored data has changed. */
  onChange(): void;
  onProgress(bytes: number): void;
}

/** Sends one project's queue and takes in what changed. The caller is the project's sender. */
export class Exchange {
  /** Halved after each failure, so that a weak signal still gets something through. */
  private batchSize = MAX_BATCH;

  constructor(
    private readonly data: ProjectData,
    private readonly api: PlanApi,
    private readonly clock: ServerClock,
    private readonly events: ExchangeEvents,
  ) {}

  /** Calls that failed for want of any signal say nothing about the connection that has come. */
  forgetFailures(): void {
    this.batchSize = MAX_BATCH;
  }

  /** With nothing to send, the network can work while the locks are taken and storage is listed. */
  askEarly(): EarlyCall | undefined {
    const { stored, replica } = this.data.snapshot;
    if (!stored || !replica.cursor || this.data.queue.entries.length > 0) return undefined;
    const download = this.api.download(replica.cursor, false, undefined);
    // If it is not used, its failure is of no interest.
    download.catch(() => {});
    return { since: replica.cursor, download };
  }

  /** Resolves to why the queue still waits, if it does. Rejects when the server or storage failed. */
  async run({ needsPlan, afresh, early, live }: Round): Promise<Pause | null> {
    const { snapshot } = this.data;
    const { replica } = snapshot;
    // Whether this round has heard what the server now holds, and whether it was told that the subscription has lapsed.
    let current = await this.data.locked(() => this.refresh(live));
    let lapsed = false;
    const isReadOnly = (): boolean => lapsed || Boolean(replica.cursor && !replica.setup?.project.subscribed);
    const pull = async (whole: boolean): Promise<void> => {
      await this.pull(whole || !replica.cursor);
      current = true;
    };
    if (early && early.since === replica.cursor && this.data.queue.entries.length === 0) {
      await this.take(await early.download);
      current = true;
    } else if ((needsPlan && !replica.cursor) || isReadOnly()) {
      await pull(false);
    }

    // Otherwise the queue goes first, since the signal may not last, and its answer brings the difference.
    for (;;) {
      const batch = isReadOnly() ? [] : this.nextBatch();
      if (batch.length > 0) {
        const answer = await this.send(batch);
        if (answer === 'lapsed') {
          lapsed = true;
          current = false;
        } else if (answer.reset && !replica.cursor) {
          await this.store(() => requeueAccepted(this.data));
        } else if (replica.cursor && !answer.difference) {
          // A restored server, or too far behind: the whole plan comes first, and the batch goes again.
          await pull(false);
        } else {
          await this.store(() => settle(this.data, batch, answer, this.clock.now()));
          current = true;
        }
      } else if (afresh || (!current && (replica.cursor || needsPlan))) {
        await pull(afresh);
        afresh = false;
      } else if (!current && !lapsed && (await this.data.accepted.lastCursor())) {
        // With no snapshot and nothing to send, an empty batch asks whether the server still has what it accepted.
        const answer = await this.send([]);
        if (answer !== 'lapsed' && answer.reset) await this.store(() => requeueAccepted(this.data));
        current = true;
      } else if (!(await this.retryWhatMayPass())) {
        break;
      }
    }
    if (isReadOnly()) return 'lapsed';
    return needsPlan && !snapshot.stored ? 'storageFull' : null;
  }

  /** Takes in what is stored, and then the live if it follows from that. True if it did. */
  private async refresh(live: LiveDifference | undefined): Promise<boolean> {
    const { snapshot } = this.data;
    await this.data.refresh();
    // Without a stored snapshot another tab may have settled changes that this one never saw.
    if (!snapshot.stored) snapshot.replica.cursor = undefined;
    // It may include a queued change, which only that change's own answer can settle.
    if (!live || live.after !== snapshot.replica.cursor || this.data.queue.entries.length > 0) return false;
    await snapshot.append(live.difference, []);
    this.events.onChange();
    return true;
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
    return this.data.snapshot.replica.cursor ?? this.data.accepted.lastCursor();
  }

  private async send(batch: readonly Entry[]): Promise<BatchAnswer | 'lapsed'> {
    try {
      const answer = await this.api.send(
        batch.map(({ change }) => change),
        await this.since(),
      );
      this.batchSize = Math.min(MAX_BATCH, this.batchSize * 4);
      return answer;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'subscription_lapsed') return 'lapsed';
      this.batchSize = Math.max(25, Math.floor(this.batchSize / 2));
      throw error;
    }
  }

  private async pull(whole: boolean): Promise<void> {
    const download = await this.api.download(await this.since(), whole, (bytes) => {
      if (whole) this.events.onProgress(bytes);
    });
    await this.take(download);
  }

  private take(download: Download): Promise<void> {
    return this.store(async () => {
      if (download.whole) await takeWhole(this.data, download.whole, download.reset);
      else await this.data.snapshot.append(download.difference, []);
    });
  }

  private async retryWhatMayPass(): Promise<boolean> {
    const { queue, snapshot } = this.data;
    const { cursor } = snapshot.replica;
    const ids = [...queue.refusals]
      .filter(([, refusal]) => cursor && refusal.cursor !== cursor && MAY_PASS_LATER.includes(refusal.problem.code))
      .map(([id]) => id);
    if (ids.length > 0) await this.store(() => queue.clearRefusals(ids));
    return ids.length > 0;
  }

  private async store(task: () => Promise<void>): Promise<void> {
    try {
      await this.data.locked(task);
    } finally {
      this.events.onChange();
    }
  }
}
