import type { Problem } from '@/models/changes/problems';
import type { Activity, Change, Conflict, Day, Draft, Instant, ProjectListing, Setup, Week } from '@/models/types';
import type { Api } from '../api/types';
import type { KeyValueStore } from '../storage/types';

export interface Clock {
  /** The device's own time, which may be wrong. */
  now(): Instant;
  /** Returns a function that cancels the task. */
  after(ms: number, task: () => void): () => void;
}

/** What the tabs of one browser share. A phone has one "tab". */
export interface Tabs {
  /** Runs the task while no other with this name runs, in this tab or another. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Tells the other tabs, not this one, that a project's stored data has changed. */
  announce(projectId: string): void;
  onAnnounce(listener: (projectId: string) => void): () => void;
}

export interface LiveListener {
  /** With a cursor the plan has reached that change; without one, members or the subscription changed. `live` is unchecked. */
  onChanged(cursor?: string, live?: unknown): void;
  /** True each time the server has begun to report this project, false when it no longer does. */
  onListening(listening: boolean): void;
}

/** Returns a function that stops watching. */
export type WatchProject = (projectId: string, listener: LiveListener) => () => void;

export interface SyncEnvironment {
  server: string;
  userId: string;
  /** The same for every tab and every start of the app on this device. */
  deviceId: string;
  api: Api;
  storage: KeyValueStore;
  clock: Clock;
  tabs: Tabs;
  watch: WatchProject;
  newId(): string;
}

/** How the parts that write a project's data tell the rest. */
export interface DataEvents {
  /** Stored data has changed. */
  onChange(): void;
  /** The bytes of a long download so far, and null when it is over. */
  onProgress(bytes: number | null): void;
}

/** The last snapshot with the queued changes applied on top. Lists keep their identity until something in them changes. */
export interface Plan {
  setup: Setup;
  /** Finds deleted activities too. The lists below leave them out. */
  activity(id: string): Activity | undefined;
  /** Every activity with a promise for that week, in no particular order. */
  week(week: Week): readonly Activity[];
  backlog(): readonly Activity[];
  /** Those that somebody deleted, and that can be restored. */
  deleted(): readonly Activity[];
  /** Every week that has a promise, oldest first. */
  weeks(): readonly Week[];
  all(): Iterable<Activity>;
  /** A cold start reads the shown week first. Until `isWhole`, nothing may be counted for which `hasWeek` is false. */
  isWhole: boolean;
  hasWeek(week: Week): boolean;
}

export interface QueueItem {
  change: Change;
  /** `refused` and `held` (it depends on a refused one) need attention, and are not part of the plan. */
  state: 'pending' | 'refused' | 'held';
  problem?: Problem;
}

/** Why the queue waits. None of these drops a change. */
export type Pause = 'offline' | 'storageFull' | 'lapsed' | 'signedOut' | 'removed';

export interface ProjectState {
  /**
   * `ready` has a plan. `missing`: no snapshot here yet; see `syncing` and `pause`.
   * `unreadable`: storage would not answer; offer `retry`. `needsUpdate`: a newer app wrote this project's data.
   */
  status: 'opening' | 'missing' | 'ready' | 'unreadable' | 'needsUpdate';
  plan: Plan | null;
  /** In the project's zone, by the corrected clock. Empty while there is no plan. */
  today: Day;
  thisWeek: Week;
  /** Oldest first. */
  queue: readonly QueueItem[];
  /** Queue entries that storage has damaged. They are kept, and `exportQueue` includes their text. */
  damagedEntries: number;
  /** The targets of pending changes. */
  pendingIds: ReadonlySet<string>;
  /** This user's lost changes of the last 30 days that they have not dismissed. */
  notices: readonly { activity: Activity; conflict: Conflict }[];
  syncing: boolean;
  pause: Pause | null;
  /** The last successful sync. Null without a stored snapshot. */
  syncedAt: Instant | null;
  /** Bytes received, while a whole plan or its history is being downloaded. */
  downloadedBytes: number | null;
  /** `partial`: the device has no room for old history, which stays on the server. */
  history: 'complete' | 'partial' | 'coming';
  /** Choices kept per project on this device, such as the filter. Check a value's shape when reading it. */
  preferences: Readonly<Record<string, unknown>>;
}

export type EditResult = { saved: true; undo: Draft[] } | { saved: false; problem: Problem };

export interface ProjectSummary {
  id: string;
  name: string;
  /** Null for a project that the user no longer belongs to, listed because changes for it are still on this device. */
  listing: ProjectListing | null;
  pending: number;
  needsAttention: number;
  syncedAt: Instant | null;
  pause: Pause | null;
}

export interface WorkspaceState {
  status: 'opening' | 'ready' | 'unreadable';
  /** False until the server has given this device the list once. */
  listed: boolean;
  projects: readonly ProjectSummary[];
  /** True from a call that got no answer until one that did. */
  offline: boolean;
}
