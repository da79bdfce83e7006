import type { LazyHistory } from '@/models/packed/histories';
import type { PlanApi } from '../exchange/planApi';
import type { ProjectData } from '../projectData';
import type { ProjectView } from '../view/projectView';
import { Scheduler, type Attempt } from '../scheduler';
import type { Clock } from '../types';

/** Compaction waits for a quiet moment, and a failed history download for a better signal. */
const QUIET_MS = 3_000;
const HISTORY_RETRY_MS = 30_000;

/** What a snapshot needs besides syncing, and never at the cost of it: its history, and a short journal. */
export class SnapshotMaintenance {
  private readonly scheduler: Scheduler;
  private cancelTimer: (() => void) | undefined;
  private failing = false;

  constructor(
    private readonly data: ProjectData,
    private readonly view: ProjectView,
    private readonly api: PlanApi,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {
    this.scheduler = new Scheduler(clock, () => this.attempt());
  }

  afterSync(): void {
    if (this.failing || this.scheduler.isRunning || this.cancelTimer) return;
    if (this.wantsHistory || this.data.snapshot.wantsCompaction) {
      this.cancelTimer = this.clock.after(this.wantsHistory ? 0 : QUIET_MS, () => void this.run());
    }
  }

  run(): Promise<boolean> {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    return this.scheduler.run();
  }

  stop(): void {
    this.cancelTimer?.();
    this.scheduler.stop();
  }

  private get wantsHistory(): boolean {
    return this.data.snapshot.history === 'coming';
  }

  private async attempt(): Promise<Attempt> {
    const { data, view } = this;
    const { snapshot } = data;
    const headName = snapshot.stored?.name;
    let histories: Map<string, LazyHistory> | undefined;
    try {
      // Edits keep flowing meanwhile: the sender's lock is taken only to store it.
      if (this.wantsHistory) {
        histories = await this.api.histories(undefined, (downloadedBytes) => view.state.setState({ downloadedBytes }));
      }
      await data.asSender(() =>
        data.locked(async () => {
          await data.refresh();
          // Under another head, chunks may hold changes that are newer than this history.
          if (snapshot.stored?.name !== headName) histories = undefined;
          if (histories || snapshot.wantsCompaction) await snapshot.compact(this.clock.now(), histories);
        }),
      );
      this.failing = false;
    } catch {
      this.failing = true;
    }
    view.state.setState({ downloadedBytes: null });
    this.onChange();
    return { succeeded: !this.failing, againInMs: this.failing ? HISTORY_RETRY_MS : this.wantsHistory ? 0 : null };
  }
}
