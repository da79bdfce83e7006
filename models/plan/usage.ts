import type { Problem } from '../problems';
import type { Activity, Draft, Reassignment, Setup } from '../types';

export type Placed = Pick<Activity, 'companyId' | 'locationId' | 'wbsId' | 'deleted'>;

/** How many live activities each company, location and code has. No two rows of a project share an id. */
export class Usage {
  private readonly counts = new Map<string | null, number>();

  static of(activities: Iterable<Placed>): Usage {
    const usage = new Usage();
    for (const activity of activities) usage.add(activity, 1);
    return usage;
  }

  count(id: string): number {
    return this.counts.get(id) ?? 0;
  }

  add(activity: Placed | undefined, amount: number): void {
    if (!activity || activity.deleted) return;
    for (const id of [activity.companyId, activity.locationId, activity.wbsId]) {
      this.counts.set(id, (this.counts.get(id) ?? 0) + amount);
    }
  }

  replace(before: Placed | undefined, after: Placed | undefined): void {
    this.add(before, -1);
    this.add(after, 1);
  }

  reassign({ from, to }: Reassignment): void {
    this.counts.set(to, this.count(to) + this.count(from)).delete(from);
  }

  /** By a live activity, or by a live location inside it. */
  isUsed(id: string, setup: Setup): boolean {
    return this.count(id) > 0 || setup.locations.some(({ parentId, deleted }) => parentId === id && !deleted);
  }
}

export const needsUsage = (draft: Draft): boolean =>
  (draft.kind === 'location' || draft.kind === 'company') && draft.set.deleted === true;

export function deletionProblem(draft: Draft, setup: Setup, usage: Usage): Problem | undefined {
  if (!needsUsage(draft) || !usage.isUsed(draft.targetId, setup)) return undefined;
  if (draft.kind === 'location') return { code: 'location_in_use' };
  return 'reassignTo' in draft.set && draft.set.reassignTo ? undefined : { code: 'required', field: 'reassignTo' };
}
