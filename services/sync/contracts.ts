import type { StoreApi } from 'zustand/vanilla';
import type { Draft, HistoryEvent, Instant, Week } from '@/models/types';
import type { EditResult, ProjectState, WorkspaceState } from './types';

/** One project on this device. No method rejects: a failure shows in the result or in `state`. */
export interface ProjectSync {
  readonly id: string;
  readonly state: StoreApi<ProjectState>;
  /** Loads the plan, `week` first, downloads it if need be, and keeps it current until the returned function is called. */
  open(week?: Week): () => void;
  /**
   * Checks the drafts and queues all or none, even if the app is killed. Resolves once they are stored and part of the
   * plan. `describe` is called then, for the list of recent edits. `joins` is the Undo of an earlier edit, which this
   * one's then includes.
   */
  edit(drafts: readonly Draft[], describe?: () => string, joins?: readonly Draft[]): Promise<EditResult>;
  /** The exact Undo of the user's own recent edit that gave that week's result. */
  undoOf(activityId: string, week: Week): Draft[] | undefined;
  newId(): string;
  /** The device's time, corrected by the error measured at the last sync. */
  now(): Instant;
  /** "Sync now", and the retry after `unreadable`. True when the server was reached and the queue is not paused. */
  sync(): Promise<boolean>;
  /** "Download snapshot": fetches the whole plan afresh. */
  download(): Promise<boolean>;
  /** Oldest first, queued changes included. `whole` is false when older events are on a server that is out of reach. */
  historyOf(activityId: string): Promise<{ events: HistoryEvent[]; whole: boolean }>;
  /** This and `discardChanges` also take the changes that stand or fall with these. */
  retryChanges(changeIds: readonly string[]): Promise<void>;
  /** For refused and held changes only, and for all of them during an `absence`. Edits of what they made go too. */
  discardChanges(changeIds: readonly string[]): Promise<void>;
  /** The queue as JSON text, to save to a file. */
  exportQueue(): string;
  /** For a user who has no more need of a copy that the server has forgotten. */
  removeSnapshot(): Promise<void>;
  /** For the user who has just deleted the project: removes its snapshot and its queue. */
  forget(): Promise<void>;
  dismissNotice(changeId: string): void;
  setPreference(name: string, value: unknown): void;
}

/** One user's projects from one server. */
export interface Workspace {
  readonly state: StoreApi<WorkspaceState>;
  /** Reads storage, and makes no call. Call it again to retry after `unreadable`. */
  start(): Promise<void>;
  stop(): void;
  /** Fetches the project list; false if that failed. Call it after creating, joining, leaving or subscribing. */
  refreshList(): Promise<boolean>;
  /** The list, and every project with a snapshot or a queue. Call it on reconnect and on return to the foreground. */
  syncAll(): Promise<boolean>;
  /** Reads every stored queue, with no call, so that `state` counts all that is unsent. */
  readQueues(): Promise<void>;
  project(id: string): ProjectSync;
  /** For sign-out: stops, and removes this user's snapshots. Queued changes and last copies stay. */
  forgetSnapshots(): Promise<void>;
}
