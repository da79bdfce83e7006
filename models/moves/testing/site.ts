import { expect } from 'vitest';
import { planner, setup } from '../../board/testing/plan';
import { applySetupChange, rulesOf } from '../../changes/applySetupChange';
import { checkChange } from '../../changes/checkChange';
import * as draftTo from '../../changes/drafts';
import type { ActivityDraft, NewValues } from '../../changes/drafts';
import { replay } from '../../changes/replay';
import { groupBy } from '../../lists';
import { addDays, weekOf } from '../../plan/weeks';
import { commitmentsIn, lastingStanding, mayNeedPlanning } from '../../plan/promises';
import type { Activity, Draft, LoggedChange, SetupKind, Span, Week } from '../../types';
import { withHeldDays } from '../../waiting/constraints';
import type { Answers, Move, MoveContext } from '../moveTypes';
import { planMoves } from '../planMoves';

/** A day of January 2027, whose Mondays are the 4th, 11th and 18th. */
export const jan = (date: number) => addDays('2026-12-31', date);
export const jans = (...dates: number[]) => dates.map(jan);
export const span = (first: number, last = first): Span => ({ plannedStart: jan(first), plannedFinish: jan(last) });
export const on = (date: number, length?: number) => ({ start: jan(date), length });

/** A plan in memory, whose drafts are checked and replayed as the server's are. It starts on Wednesday the 6th. */
export class Site {
  private activities = new Map<string, Activity>();
  private log: LoggedChange<'activity'>[] = [];
  private seenSeq = Infinity;
  private made = 0;
  today = jan(6);
  hour = 12;
  me = planner;
  deviceId = 'office';

  readonly plan = {
    setup,
    activity: (id: string) => this.activities.get(id),
    week: (week: Week) =>
      this.live.filter(({ promises }) => promises.some((p) => p.week === week && lastingStanding(p))),
    weeks: () => [...new Set(this.live.flatMap(({ promises }) => promises.map(({ week }) => week)))].sort(),
    all: () => this.live,
    backlog: () => this.live.filter(mayNeedPlanning),
    deleted: () => [...this.activities.values()].filter(({ deleted }) => deleted),
  };

  get live() {
    return [...this.activities.values()].filter(({ deleted }) => !deleted);
  }

  get context(): MoveContext {
    const { plan, me, today } = this;
    const now = Date.parse(today) + this.hour * 3_600_000;
    return { plan, me, today, now, thisWeek: weekOf(today, setup.project), newId: () => `new${++this.made}` };
  }

  get(id: string) {
    return this.activities.get(id) as Activity;
  }

  cards(week: Week) {
    return commitmentsIn(this.live, week, this.context.thisWeek);
  }

  at(date: number, hour = 12) {
    return Object.assign(this, { today: jan(date), hour });
  }

  /** Another device, which has this plan and then loses its signal. */
  offline() {
    const copy = Object.assign(new Site(), { log: [...this.log], seenSeq: this.log.length, deviceId: 'phone' });
    return copy.at(Number(this.today.slice(-2)), this.hour).replayed();
  }

  sync(other: Site) {
    const arriving = other.log.filter((change) => !this.log.includes(change));
    for (const change of arriving) this.log.push({ ...change, seq: this.log.length + 1, receivedAt: 8e15 });
    return this.replayed();
  }

  check(draft: Draft) {
    const { plan, me: member, thisWeek } = this.context;
    const activity = this.get(draft.targetId);
    return checkChange(draft, { setup: plan.setup, member, thisWeek, activity, activityOf: plan.activity });
  }

  setUp(draft: Draft<SetupKind>) {
    expect(this.check(draft).problem).toBeUndefined();
    const { now: at, thisWeek: atWeek, me } = this.context;
    const step = {
      ...draft,
      id: `setup${++this.made}`,
      at,
      atWeek,
      by: me.userId,
      forCompany: me.companyId ?? undefined,
    };
    this.plan.setup = applySetupChange(this.plan.setup, step);
    this.replayed();
  }

  save(given: (ActivityDraft | null)[], day = this.today) {
    for (const draft of given.filter((each) => each !== null)) {
      const checked = this.check(draft);
      expect(checked.problem).toBeUndefined();
      const seq = this.log.length + 1;
      const at = Date.parse(day) + this.hour * 3_600_000 + seq;
      this.log.push({
        ...(checked as { draft: ActivityDraft }).draft,
        ...{ id: `${this.deviceId}${seq}`, seq, seenSeq: Math.min(this.seenSeq, seq - 1), deviceId: this.deviceId },
        ...{ at, receivedAt: 8e15, atDay: day, atWeek: weekOf(day, setup.project), by: this.me.userId },
      });
      this.replayed();
    }
  }

  undo() {
    const { targetId, id } = this.log.findLast(({ deviceId }) => deviceId === this.deviceId)!;
    this.save([{ kind: 'activity', targetId, set: {}, undoes: id }]);
  }

  wait(id: string, values: NewValues = {}) {
    this.save([draftTo.create(id, { title: id, companyId: 'Concrete', locationId: 'Roof', ...values })]);
    return this.get(id);
  }

  /** Promised for its first week on `day`: by default so long ago that it is firm once that has begun. */
  promise(id: string, dates: Span | string[], values: NewValues = {}, day = jan(-20)) {
    const days = Array.isArray(dates) ? { days: dates } : dates;
    const week = weekOf(Array.isArray(dates) ? dates[0] : dates.plannedStart, setup.project);
    const placement = { week, ...days, ownerId: values.ownerId ?? 'Maria' };
    this.save(
      [draftTo.create(id, { title: id, companyId: 'Concrete', locationId: 'Roof', ...values }, placement)],
      day,
    );
    return this.get(id);
  }

  ask(wanted: Move[], answers: Answers = {}) {
    return planMoves(wanted, answers, this.context).question;
  }

  /** Fails if the answers leave anything to ask. */
  move(wanted: Move[], answers: Answers = {}) {
    const planned = planMoves(wanted, answers, this.context);
    expect(planned.question).toBeUndefined();
    this.save(planned.drafts);
    return planned;
  }

  private replayed() {
    const logs = groupBy(this.log, ({ targetId }) => targetId);
    this.activities = new Map(
      [...logs].map(([id, log]) => [id, withHeldDays(this.plan.setup, replay(log, rulesOf(setup)).activity)]),
    );
    return this;
  }
}
