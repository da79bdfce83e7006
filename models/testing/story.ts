import { setup } from '../board/testing/plan';
import { spellOut } from '../changes/spellOut';
import { replay } from '../changes/replay';
import { draft, type ActivityDraft, type Placement } from '../changes/drafts';
import type { Activity, LoggedChange } from '../types';
import { daysOf, weekAt } from '../plan/weeks';

const CALENDAR = { weekStartDay: 1, timeZone: 'UTC' };
export const RULES = { calendar: CALENDAR, reassignments: [] };
export const [W52, W53, W01, W02] = ['2026-W52', '2026-W53', '2027-W01', '2027-W02'];

export const SETUP = {
  ...setup,
  members: ['fran', 'finn', 'maria'].map((userId) => ({ ...setup.members[0], userId })),
};

export const placed = (week: string, column = 1, ownerId = 'fran'): Placement => {
  const day = daysOf(week, { weekStartDay: 1 })[column];
  return { week, plannedStart: day, plannedFinish: day, ownerId };
};

/** A move to that day, and one to the backlog, as a script writes them. */
export const place = ({ id, committedWeek }: Activity, { week, ...dates }: Placement) =>
  draft(id, committedWeek, week === committedWeek ? dates : { ...dates, status: 'committed', committedWeek: week });
export const toBacklog = ({ id, committedWeek }: Activity) => draft(id, committedWeek, { status: 'backlog' });

export const during = (week: string, column = 2) =>
  Date.parse(`${daysOf(week, { weekStartDay: 1 })[column]}T12:00:00Z`);

/** One activity's log, written a change at a time. A change has seen all before it unless `seenSeq` says otherwise. */
export class Story {
  readonly log: LoggedChange<'activity'>[] = [];

  get activity() {
    return replay(this.log, RULES).activity;
  }

  /** An Undo of that change, by its author. */
  undo(change = this.log.at(-1)!, time = change.at + 60_000) {
    const { kind, targetId, id: undoes, by, deviceId, seenSeq } = change;
    return this.add({ kind, targetId, set: {}, undoes }, time, { by, deviceId, seenSeq });
  }

  add(draft: ActivityDraft | null, time: number, rest: Partial<LoggedChange> = {}) {
    const seq = this.log.length + 1;
    const at = time + seq;
    const stamp = { id: `c${1000 + seq}`, seq, seenSeq: seq - 1, at, atWeek: weekAt(at, CALENDAR) };
    const receivedAt = Math.max(at, this.log.at(-1)?.receivedAt ?? 0);
    if (draft)
      this.log.push({
        ...(draft.undoes ? draft : spellOut(draft, { setup: SETUP, activity: seq > 1 ? this.activity : undefined })),
        ...stamp,
        receivedAt,
        by: 'fran',
        deviceId: `d${seq}`,
        ...rest,
      } as LoggedChange<'activity'>);
    return this;
  }
}
