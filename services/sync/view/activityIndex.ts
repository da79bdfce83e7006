import { Usage } from '@/models/plan/usage';
import { lastingStanding, mayNeedPlanning } from '@/models/plan/promises';
import type { Activity, Week } from '@/models/types';

const [BACKLOG, DELETED] = ['backlog', 'deleted'];
const NONE: readonly Activity[] = [];

interface Group {
  members: Map<string, Activity>;
  list: readonly Activity[] | null;
}

/** Activities by id and by week. A change costs the same in any size of plan, and renews only the lists that it is in. */
export class ActivityIndex {
  readonly byId = new Map<string, Activity>();
  readonly withConflicts = new Set<Activity>();
  private readonly groups = new Map<string, Group>();
  private counted: Usage | undefined;
  private weekList: readonly Week[] | null = null;

  /** Few plans ever need it, so it is counted when first asked for. */
  get usage(): Usage {
    return (this.counted ??= Usage.of(this.byId.values()));
  }

  set(id: string, activity: Activity | undefined): void {
    const previous = this.byId.get(id);
    if (previous === activity) return;
    if (previous) this.file(previous, false);
    if (activity) {
      this.byId.set(id, activity);
      this.file(activity, true);
    } else {
      this.byId.delete(id);
    }
  }

  week(week: Week): readonly Activity[] {
    const group = this.groups.get(week);
    return group ? (group.list ??= [...group.members.values()]) : NONE;
  }

  backlog(): readonly Activity[] {
    return this.week(BACKLOG);
  }

  deleted(): readonly Activity[] {
    return this.week(DELETED);
  }

  weeks(): readonly Week[] {
    return (this.weekList ??= [...this.groups.keys()].filter((name) => name !== BACKLOG && name !== DELETED).sort());
  }

  *live(): Iterable<Activity> {
    for (const activity of this.byId.values()) if (!activity.deleted) yield activity;
  }

  private file(activity: Activity, present: boolean): void {
    if (!present) this.withConflicts.delete(activity);
    else if (activity.conflicts.length > 0) this.withConflicts.add(activity);
    this.counted?.add(activity, present ? 1 : -1);
    if (activity.deleted && !activity.creationUndone) this.fileUnder(DELETED, activity, present);
    if (!activity.deleted && mayNeedPlanning(activity)) this.fileUnder(BACKLOG, activity, present);
    // An ended week keeps a withdrawn card, even of work that has been deleted.
    for (const promise of activity.promises)
      if (lastingStanding(promise)) this.fileUnder(promise.week, activity, present);
  }

  private fileUnder(name: string, activity: Activity, present: boolean): void {
    let group = this.groups.get(name);
    if (!group) {
      this.groups.set(name, (group = { members: new Map(), list: null }));
      this.weekList = null;
    }
    if (present) group.members.set(activity.id, activity);
    else group.members.delete(activity.id);
    group.list = null;
  }
}
