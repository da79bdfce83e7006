import type { Problem } from '@/models/problems';
import type {
  Activity,
  Change,
  Conflict,
  Day,
  Draft,
  Instant,
  Project,
  ProjectListing,
  Setup,
  SetupConflict,
  SetupKind,
  SetupRow,
  Week,
} from '@/models/types';
import type { Api } from '../api/types';
import type { BulkStore } from '../storage/types';

export interface Clock {
  /** The device's own time, which may be wrong. */
  now(): Instant;
  /** Returns a function that cancels the task. */
  after(ms: number, task: () => void): () => void;
}

export interface DeviceClock extends Clock {
  /** Milliseconds by a counter that nobody can set. It may stand still while the device sleeps. */
  elapsed(): number;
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
  storage: BulkStore;
  clock: DeviceClock;
  tabs: Tabs;
  watch: WatchProject;
  newId(): string;
  /** Adds to the device's log of failures. */
  noteFailure(where: string, error: unknown): void;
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

/**
 * `removed`: the server has said outright that the user was removed or the project deleted, and the snapshot is gone.
 * `forgotten`: it just does not know them, as after a restore, and the snapshot stays.
 */
export type Absence = 'removed' | 'forgotten';

/** Why the queue waits. None of these drops a change. Only `offline` means that no answer came. */
export type Pause =
  | Absence
  | 'offline'
  | 'lapsed'
  | 'signedOut'
  | 'updateNeeded'
  | 'serverFault'
  | 'serverBusy'
  | 'rejected'
  | 'badData'
  | 'appFault'
  | 'storageFull'
  | 'storageFault';

export type SetupTarget = SetupRow | Project;

/** A lost change, with its target as that now stands. */
export type Notice =
  | { activity: Activity; conflict: Conflict }
  | { activity?: undefined; kind: SetupKind; row: SetupTarget; conflict: SetupConflict };

/** One action of the user's that can still be undone. A batch is one. */
export interface RecentEdit {
  at: Instant;
  /** What the screen said of it. */
  words?: string;
  first: Change;
  undo: Draft[];
  /** A later one changed the same work, and would hide the effect of this Undo. */
  isCovered: boolean;
}

export interface ProjectState {
  /**
   * `ready` has a plan. `missing`: no snapshot here yet; see `syncing` and `pause`.
   * `unreadable`: storage would not answer; offer `retry`. `needsUpdate`: a newer app wrote this project's data.
   * `appFault`: the app failed to read it.
   */
  status: 'opening' | 'missing' | 'ready' | 'unreadable' | 'needsUpdate' | 'appFault';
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
  /** The lost changes that this user made here in the last 30 days, and has not dismissed. */
  notices: readonly Notice[];
  /** Newest first. */
  recent: readonly RecentEdit[];
  syncing: boolean;
  pause: Pause | null;
  /** Outlasts the signal and a restart. The plan then takes no edits. */
  absence: Absence | null;
  /** When the last attempt heard from the server. Null if it failed, or none has ended since the app started. */
  confirmedAt: Instant | null;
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
  /** Null for a project that the user no longer belongs to, listed because changes or a last copy are on this device. */
  listing: ProjectListing | null;
  pending: number;
  needsAttention: number;
  syncedAt: Instant | null;
  confirmedAt: Instant | null;
  pause: Pause | null;
  absence: Absence | null;
}

export interface WorkspaceState {
  status: 'opening' | 'ready' | 'unreadable';
  /** False until the server has given this device the list once. */
  listed: boolean;
  projects: readonly ProjectSummary[];
  /** Why the last call for the list failed. */
  listFailure: Pause | null;
  /** True from a call that got no answer until one that did. */
  offline: boolean;
}
