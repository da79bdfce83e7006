import type { Draft, Instant } from '@/models/types';
import type { ProjectData } from '../projectData';
import type { EditResult, ProjectState, SyncEnvironment } from '../types';
import { prepareEdit } from './prepareEdit';
import type { MadeEdit } from './recentEdits';

export interface EditorParts {
  env: SyncEnvironment;
  data: ProjectData;
  /** The state against which these drafts must be checked. */
  stateFor(drafts: readonly Draft[]): Promise<ProjectState>;
  /** Returns the state with the queue as it now is. */
  onQueued(): ProjectState;
  remember(edit: MadeEdit): void;
}

/** Checks a user's edits and puts them in the queue. */
export class Editor {
  private edits: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: EditorParts) {}

  edit(
    drafts: readonly Draft[],
    at: Instant,
    describe?: () => string,
    joins: readonly Draft[] = [],
  ): Promise<EditResult> {
    // One at a time, so that each is checked against those before it and no later one is stored first.
    return (this.edits = this.edits
      .then(() => this.queue(drafts, at, describe, joins))
      .catch((error: unknown): EditResult => {
        this.parts.data.noteFailure('saving an edit', error);
        return { saved: false, problem: { code: 'not_saved' } };
      }));
  }

  private async queue(
    drafts: readonly Draft[],
    at: Instant,
    describe: (() => string) | undefined,
    joins: readonly Draft[],
  ): Promise<EditResult> {
    const { env, data, stateFor, onQueued, remember } = this.parts;
    const { plan, absence, status } = await stateFor(drafts);
    if (absence || plan?.setup.project.subscribed === false) return { saved: false, problem: { code: 'read_only' } };
    if (!plan || status !== 'ready') return { saved: false, problem: { code: 'not_saved' } };
    const edit = prepareEdit(drafts, plan, { userId: env.userId, at, newId: env.newId });
    if (edit.problem) return { saved: false, problem: edit.problem };

    const before = new Map(drafts.map(({ targetId }) => [targetId, plan.activity(targetId)]));
    await data.enqueue(edit.changes, at);
    const after = onQueued().plan ?? plan;
    const undo = [...edit.undo, ...joins];
    if (drafts.length > 0)
      remember({ ...edit, undo, at, words: describe?.(), before: (id) => before.get(id), after: after.activity });
    return { saved: true, undo };
  }
}
