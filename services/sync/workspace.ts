import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { sameItems } from '@/models/lists';
import * as validators from '@/models/generated/validators';
import type { ProjectListing } from '@/models/types';
import { NewerFormat, parse, parseStored, serialise, unlessMalformed } from '../storage/format';
import { clockKey, isLastCopy, splitKey, userPrefix } from '../storage/keys';
import { ScopedStorage } from '../storage/scopedStorage';
import type { Workspace } from './contracts';
import { DeviceProject } from './deviceProject';
import { Scheduler, type Attempt } from './scheduler';
import { ServerClock } from './clock/serverClock';
import { pauseFor } from './exchange/pause';
import type { ProjectSummary, SyncEnvironment, WorkspaceState } from './types';
import { UNREAD } from './view/projectView';

interface StoredList {
  projects: ProjectListing[];
  /** The names of projects that the user has left, while changes for them are still here. */
  formerNames?: Record<string, string>;
}

class DeviceWorkspace implements Workspace {
  readonly state = createStore<WorkspaceState>(() => ({
    status: 'opening',
    listed: false,
    projects: [],
    listFailure: null,
    offline: false,
  }));
  private readonly prefix: string;
  private readonly storage: ScopedStorage;
  private readonly clock: ServerClock;
  private readonly lister: Scheduler;
  private readonly projects = new Map<string, DeviceProject>();
  private list: StoredList = { projects: [] };
  private stopHearing: (() => void) | undefined;
  private stopped = false;

  constructor(private readonly env: SyncEnvironment) {
    this.prefix = userPrefix(env.server, env.userId);
    this.storage = new ScopedStorage(env.storage, this.prefix);
    this.clock = new ServerClock(env.clock, this.storage, clockKey(env.server), (redate) =>
      this.projects.forEach((project) => project.redate(redate)),
    );
    this.lister = new Scheduler(env.clock, () => this.fetchList());
  }

  async start(): Promise<void> {
    try {
      const [[text]] = await Promise.all([this.storage.read([this.listKey]), this.clock.load()]);
      const list = this.readList(text);
      this.list = list ?? this.list;
      this.publish({ status: 'ready', listed: Boolean(list) });
    } catch (error) {
      this.env.noteFailure('starting', error);
      return this.publish({ status: 'unreadable' });
    }
    if (this.stopped) return;
    this.stopHearing ??= this.env.tabs.onAnnounce((projectId) => void this.project(projectId).hearFromTab());
  }

  stop(): void {
    this.stopped = true;
    this.stopHearing?.();
    this.lister.stop();
    for (const project of this.projects.values()) project.stop();
  }

  refreshList(): Promise<boolean> {
    return this.lister.run();
  }

  async syncAll(): Promise<boolean> {
    // An open project goes first, with any queue that is known to wait: the signal may not last.
    const first = [...this.projects.values()].filter((project) => project.isOpen || project.hasPending);
    const listing = this.state.getState().listed ? undefined : this.refreshList();
    const syncedFirst = await Promise.all(first.map((project) => project.syncOnNewConnection()));
    const keys = await this.storage.list().catch(() => undefined);
    if (!keys) return false;
    const stored = keys
      .flatMap((key) => splitKey(key) ?? [])
      .filter(({ folder }) => folder !== 'preference' && folder !== 'absence');
    const others = [...new Set(stored.map(({ projectId }) => this.project(projectId)))].filter(
      (project) => !first.includes(project),
    );
    const syncingOthers = others.map(async (project) => {
      if (!project.isOpen) await project.read();
      return project.syncOnNewConnection();
    });
    const synced = await Promise.all([listing ?? this.refreshList(), ...syncedFirst, ...syncingOthers]);
    return synced.every(Boolean);
  }

  async readQueues(): Promise<void> {
    const keys = await this.storage.list().catch(() => []);
    const queued = keys.flatMap((key) => splitKey(key) ?? []).filter(({ folder }) => folder === 'queue');
    await Promise.all([...new Set(queued.map(({ projectId }) => projectId))].map((id) => this.project(id).read()));
  }

  project(id: string): DeviceProject {
    const known = this.projects.get(id);
    if (known) return known;
    const project: DeviceProject = new DeviceProject(this.env, this.clock, id, ({ pause, heard }) => {
      if (pause || heard) this.publish({ offline: pause === 'offline' });
      const isAbsent = pause === 'removed' || pause === 'forgotten';
      if (isAbsent && this.isListed(id)) void this.refreshList();
    });
    this.projects.set(id, project);
    project.state.subscribe(() => this.publish());
    if (this.stopped) project.stop();
    return project;
  }

  async forgetSnapshots(): Promise<void> {
    this.stop();
    const keys = await this.storage.list().catch(() => []);
    const stored = keys.flatMap((key) => splitKey(key) ?? []).filter(({ folder }) => folder === 'snapshot');
    const lastCopies = new Set(stored.filter(({ root }) => isLastCopy(root, keys)).map(({ projectId }) => projectId));
    const ids = new Set([...stored.map(({ projectId }) => projectId), ...this.projects.keys()]);
    await Promise.all([...ids].filter((id) => !lastCopies.has(id)).map((id) => this.project(id).removeSnapshot()));
  }

  private isListed(projectId: string): boolean {
    return this.list.projects.some(({ id }) => id === projectId);
  }

  private get listKey(): string {
    return `${this.prefix}projects`;
  }

  /** The list is only a copy of the server's, so one that this app cannot read is fetched again. */
  private readList(text: string | null): StoredList | undefined {
    try {
      return unlessMalformed(() => parseStored(text, validators.projectList));
    } catch (error) {
      if (!(error instanceof NewerFormat)) throw error;
    }
  }

  private async fetchList(): Promise<Attempt> {
    try {
      const text = await this.env.api({ method: 'GET', path: '/projects' });
      const { projects } = parse(text, validators.projectList);
      const names = this.list.projects.map(({ id, name }) => [id, name]);
      const formerNames = Object.fromEntries(
        [...Object.entries(this.list.formerNames ?? {}), ...names].filter(
          ([id]) => this.projects.has(id) && !projects.some((listing) => listing.id === id),
        ),
      );
      const listedBefore = this.list.projects;
      this.list = { projects, formerNames };
      this.publish({ listed: true, listFailure: null, offline: false });
      // Only the project's own answer says whether its copy must go or stay.
      for (const { id } of listedBefore) if (!this.isListed(id)) void this.projects.get(id)?.sync();
      await this.storage.writeIfRoom(this.listKey, serialise(this.list));
      return { succeeded: true, againInMs: null };
    } catch (error) {
      this.env.noteFailure('listing projects', error);
      this.publish({ listFailure: pauseFor(error), offline: pauseFor(error) === 'offline' });
      return { succeeded: false, againInMs: 0 };
    }
  }

  private summaryOf(id: string, listing: ProjectListing | null): ProjectSummary {
    const project = this.projects.get(id);
    const { plan, queue, damagedEntries, syncedAt, confirmedAt, pause, absence } = project?.state.getState() ?? UNREAD;
    const pending = queue.filter(({ state }) => state === 'pending').length;
    const needsAttention = queue.length - pending + damagedEntries;
    const name = plan?.setup.project.name ?? listing?.name ?? project?.storedName ?? this.list.formerNames?.[id] ?? '';
    return { id, name, listing, pending, needsAttention, syncedAt, confirmedAt, pause, absence };
  }

  private publish(extra?: Partial<WorkspaceState>): void {
    const listed = this.list.projects.map((listing) => this.summaryOf(listing.id, listing));
    const left = [...this.projects.keys()]
      .filter((id) => !this.isListed(id))
      .map((id) => this.summaryOf(id, null))
      .filter(
        ({ id, pending, needsAttention, absence }) =>
          pending + needsAttention > 0 || (absence && this.project(id).storedName),
      );
    const old = this.state.getState().projects;
    const projects = [...listed, ...left];
    const same = sameItems(projects, old, shallow);
    if (extra || !same) this.state.setState({ projects: same ? old : projects, ...extra });
  }
}

export const createWorkspace = (env: SyncEnvironment): Workspace => new DeviceWorkspace(env);
