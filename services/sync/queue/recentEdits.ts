import { weekWritten, writesOutcome } from '@/models/changes/steps/step';
import { UNDO_WITHIN_MS } from '@/models/changes/undo';
import { promiseFor, resultOf } from '@/models/plan/promises';
import type { Activity, Change, Draft, Instant, Week } from '@/models/types';
import type { RecentStore, StoredEdit } from '../../storage/recentStore';
import type { RecentEdit } from '../types';

/** A little short of what the server allows, so that an Undo which is offered is also taken. */
const OFFERED_MS = UNDO_WITHIN_MS - 15_000;

type ActivityOf = (id: string) => Activity | undefined;

/** An edit that has just been queued. */
export interface MadeEdit {
  at: Instant;
  changes: readonly Change[];
  undo: Draft[];
  words: string | undefined;
  before: ActivityOf;
  after: ActivityOf;
}

const resultKey = (activityId: string, week: Week): string => `${activityId}/${week}`;

function resultsOf({ changes, before, after }: MadeEdit): StoredEdit['results'] {
  const results: StoredEdit['results'] = {};
  for (const change of changes) {
    const week = change.kind === 'activity' && !change.undoes && weekWritten(change);
    if (!week) continue;
    const [was, is] = [before(change.targetId), after(change.targetId)].map((each) => each && promiseFor(each, week));
    // "All of it is done" repeats a Complete, and would stand in its place if only that were undone.
    if (resultOf(was) === resultOf(is) && !(change.kind === 'activity' && writesOutcome(change.set))) continue;
    results[resultKey(change.targetId, week)] = { result: resultOf(is), keptOutcome: was?.outcome === is?.outcome };
  }
  return results;
}

/** The user's own actions of the last ten minutes on this device, and how to take each back. */
export class RecentEdits {
  constructor(private readonly store: RecentStore) {}

  note(edit: MadeEdit): void {
    const { at, changes, undo, words } = edit;
    const takesBack = changes.flatMap(({ undoes }) => undoes ?? []);
    this.store.add(changes[0].id, { at, words, first: changes[0], undo, takesBack, results: resultsOf(edit) });
  }

  /** For changes that have left the queue unsent. */
  noteDiscarded(changeIds: string[], at: Instant): void {
    if (changeIds.length > 0)
      this.store.add(`${changeIds[0]}-gone`, { at, undo: [], takesBack: changeIds, results: {} });
  }

  /** Newest first, without what has been taken back or is `refused`. */
  list(now: Instant, refused: readonly string[]): RecentEdit[] {
    const touchedLater = new Set<string>();
    return this.standing(now, refused).map(({ at, words, first, undo }) => {
      const isCovered = undo.some(({ targetId }) => touchedLater.has(targetId));
      for (const { targetId } of undo) touchedLater.add(targetId);
      return { at, words, first: first as Change, undo, isCovered };
    });
  }

  /** Reaches back past edits that kept the outcome. Undefined when the result that stands is not the user's own. */
  undoOf(activity: Activity, week: Week, now: Instant): Draft[] | undefined {
    const promise = promiseFor(activity, week);
    if (!promise?.outcome) return undefined;
    const drafts: Draft[] = [];
    for (const { results, undo } of this.standing(now, [])) {
      const marking = results[resultKey(activity.id, week)];
      const own = marking ? undo.filter(({ targetId }) => targetId === activity.id) : [];
      if (own.length === 0) continue;
      if (drafts.length === 0 && marking.result !== resultOf(promise)) break;
      drafts.push(...own);
      if (!marking.keptOutcome) return drafts;
    }
    return undefined;
  }

  private standing(now: Instant, refused: readonly string[]): StoredEdit[] {
    const edits = this.store.since(now - OFFERED_MS);
    const gone = new Set<unknown>([...refused, ...edits.flatMap(({ takesBack }) => takesBack)]);
    return edits
      .map((edit) => ({ ...edit, undo: edit.undo.filter(({ undoes }) => !gone.has(undoes)) }))
      .filter(({ undo }) => undo.length > 0)
      .reverse();
  }
}
