import { weekWritten } from '@/models/changes/steps/step';
import { UNDO_WITHIN_MS } from '@/models/changes/undone';
import { groupBy } from '@/models/lists';
import { promiseFor } from '@/models/ppc/promises';
import type { Activity, Change, Draft, Instant, Week, WeekPromise } from '@/models/types';

/** A little short of what the server allows, so that an Undo which is offered is also taken. */
const OFFERED_MS = UNDO_WITHIN_MS - 15_000;

interface Marking {
  at: Instant;
  before: WeekPromise | undefined;
  after: WeekPromise | undefined;
  undo: Draft[];
}

type ActivityOf = (id: string) => Activity | undefined;

const resultOf = (promise: WeekPromise | undefined): string =>
  JSON.stringify([promise?.outcome, promise?.reason?.category, promise?.reason?.note ?? null]);

/** Remembers, while the app runs, how to take back each result that its user has just given. */
export class RecentResults {
  /** By activity and week, oldest first. */
  private readonly markings = new Map<string, Marking[]>();

  /** `undo` takes back all of `changes`. A result's own Undo is the part for its activity, and what is tied to that. */
  note(changes: readonly Change[], undo: readonly Draft[], before: ActivityOf, after: ActivityOf, at: Instant): void {
    this.forget(changes, at);
    const undoFor = new Map(undo.map((draft) => [draft.undoes, draft]));
    const byTarget = groupBy(changes, ({ targetId }) => targetId);
    const byTie = groupBy(changes, ({ together }) => together);
    for (const change of changes) {
      const week = change.kind === 'activity' && weekWritten(change);
      if (!week) continue;
      const [was, is] = [before, after].map((activityOf) => {
        const activity = activityOf(change.targetId);
        return activity && promiseFor(activity, week);
      });
      const key = `${change.targetId}/${week}`;
      const known = this.markings.get(key) ?? [];
      if (resultOf(was) === resultOf(is) || known.at(-1)?.after === is) continue;
      const own = byTarget.get(change.targetId) ?? [];
      const tied = new Set(own.flatMap((each) => (each.together ? (byTie.get(each.together) ?? []) : each)));
      const drafts = [...tied].reverse().flatMap(({ id }) => undoFor.get(id) ?? []);
      this.markings.set(key, [...known, { at, before: was, after: is, undo: drafts }]);
    }
  }

  /** Reaches back past edits of the reason alone. Undefined when the result that stands is not one of these. */
  undoOf(activity: Activity, week: Week, now: Instant): Draft[] | undefined {
    const markings = this.markings.get(`${activity.id}/${week}`) ?? [];
    const standing = promiseFor(activity, week);
    if (!standing?.outcome || resultOf(markings.at(-1)?.after) !== resultOf(standing)) return undefined;
    const drafts: Draft[] = [];
    for (const { at, before, undo } of [...markings].reverse()) {
      if (now - at > OFFERED_MS || undo.length === 0) break;
      drafts.push(...undo);
      if (before?.outcome !== standing.outcome) return drafts;
    }
    return undefined;
  }

  /** What is too old, and what these changes take back. */
  private forget(changes: readonly Change[], now: Instant): void {
    const undone = new Set(changes.flatMap(({ undoes }) => undoes ?? []));
    const stands = ({ at, undo }: Marking): boolean =>
      now - at <= OFFERED_MS && !undo.some(({ undoes }) => undoes && undone.has(undoes));
    for (const [key, markings] of this.markings) {
      if (markings.some(stands)) this.markings.set(key, markings.filter(stands));
      else this.markings.delete(key);
    }
  }
}
