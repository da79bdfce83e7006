import type { LazyHistory } from '@/models/packed/histories';
import type { PlanApi } from '../exchange/planApi';
import type { ProjectData } from '../projectData';
import { Scheduler, type Attempt } from '../scheduler';
import type { Clock, DataEvents } from '../types';

/** Compaction waits for a quiet moment, and a failed history download for a better signal. */
const QUIET_MS = 3_000;
const HISTORY_RETRY_MS = 30_000;

/** What a snapshot needs besides syncing, and never at the cost of it: its history, and a short journal. */
export class SnapshotMaintenance {
  private readonly scheduler: Scheduler;

  constructor(
    private readonly data: ProjectData,
    private readonly api: PlanApi,
    private readonly clock: Clock,
    private readonly events: DataEvents,
  ) {
    this.scheduler = new Scheduler(clock, () => this.attempt());
  }

  afterSync(): void {
    const isDue = this.wantsHistory || this.data.snapshot.wantsCompaction;
    if (isDue && this.scheduler.isIdle) this.scheduler.runIn(this.wantsHistory ? 0 : QUIET_MS);
  }

  run(): Promise<boolean> {
    return this.scheduler.run();
  }

  stop(): void {
    this.scheduler.stop();
  }

  private get wantsHistory(): boolean {
    return this.data.snapshot.history === 'coming';
  }

  private async attempt(): Promise<Attempt> {
    const { data, events } = this;
    const { snapshot } = data;
    const headName = snapshot.stored?.name;
    let histories: Map<string, LazyHistory> | undefined;
    try {
      // Edits keep flowing meanwhile: the sender's lock is taken only to store it.
      if (this.wantsHistory) histories = await this.api.histories(undefined, events.onProgress);
      await data.asSender(() =>
        data.locked(async () => {
          await data.refresh();
          // Under another head, chunks may hold changes that are newer than this history.
          if (snapshot.stored?.name !== headName) histories = undefined;
          if (histories || snapshot.wantsCompaction) await snapshot.compact(this.clock.now(), histories);
        }),
      );
      return { succeeded: true, againInMs: this.wantsHistory ? 0 : null };
    } catch (error) {
      data.noteFailure('storing history', error);
      return { succeeded: false, againInMs: HISTORY_RETRY_MS };
    } finally {
      events.onProgress(null);
      events.onChange();
    }
  }
}
