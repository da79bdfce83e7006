import { expect } from 'vitest';
import { planner, setup } from '../../board/testing/plan';
import { applyChange, blankActivity } from '../../changes/applyChange';
import { rulesOf } from '../../changes/applySetupChange';
import { checkChange } from '../../changes/checkChange';
import * as moves from '../../changes/drafts';
import type { ActivityDraft, Editable } from '../../changes/drafts';
import { addDays, weekOf } from '../../plan/weeks';
import { commitmentsIn } from '../../ppc/promises';
import type { Activity, Span, Week } from '../../types';
import type { Answers, Move, MoveContext } from '../moveTypes';
import { planMoves } from '../planMoves';

/** A day of January 2027, whose Mondays are the 4th, 11th and 18th. */
export const jan = (date: number) => addDays('2026-12-31', date);
export const span = (first: number, last = first): Span => ({ plannedStart: jan(first), plannedFinish: jan(last) });
export const on = (date: number) => ({ week: weekOf(jan(date), setup.project), plannedStart: jan(date) });

/** A plan in memory, whose drafts are checked and replayed as a device's are. It starts on Wednesday the 6th. */
export class Site {
  private readonly activities = new Map<string, Activity>();
  private made = 0;
  today = jan(6);
  me = planner;

  readonly plan = {
    setup,
    activity: (id: string) => this.activities.get(id),
    week: (week: Week) => this.live.filter(({ promises }) => promises.some((each) => each.week === week)),
    weeks: () => [...new Set(this.live.flatMap(({ promises }) => promises.map(({ week }) => week)))].sort(),
    backlog: () => this.live.filter(({ committedWeek }) => !committedWeek),
    deleted: () => [...this.activities.values()].filter(({ deleted }) => deleted),
  };

  get live() {
    return [...this.activities.values()].filter(({ deleted }) => !deleted);
  }

  get context(): MoveContext {
    const { plan, me, today } = this;
    const now = Date.parse(`${today}T12:00:00Z`);
    return { plan, me, today, now, thisWeek: weekOf(today, setup.project), newId: () => `new${++this.made}` };
  }

  get(id: string) {
    return this.activities.get(id) as Activity;
  }

  cards(week: Week) {
    return commitmentsIn(this.live, week, this.context.thisWeek);
  }

  save(drafts: (ActivityDraft | null)[], day = this.today) {
    const stamp = { at: Date.parse(`${day}T12:00:00Z`), atWeek: weekOf(day, setup.project), by: this.me.userId };
    for (const given of drafts.filter((draft) => draft !== null)) {
      const before = this.activities.get(given.targetId);
      const checked = checkChange(given, { setup, member: this.me, activity: before });
      expect(checked.problem).toBeUndefined();
      const { draft } = checked as { draft: ActivityDraft };
      this.activities.set(
        draft.targetId,
        applyChange(before ?? blankActivity(draft.targetId), { ...draft, ...stamp }, rulesOf(setup)),
      );
    }
  }

  wait(id: string, values: Editable = {}) {
    this.save([moves.create(id, { title: id, companyId: 'Concrete', locationId: 'Roof', ...values })]);
    return this.get(id);
  }

  /** Promised on `day`: by default so long ago that it is firm once its week has begun. */
  promise(id: string, dates: Span, values: Editable = {}, day = jan(-20)) {
    const placement = { week: weekOf(dates.plannedStart, setup.project), ...dates, ownerId: values.ownerId ?? 'Maria' };
    this.save([moves.create(id, { title: id, companyId: 'Concrete', locationId: 'Roof', ...values }, placement)], day);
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
}
