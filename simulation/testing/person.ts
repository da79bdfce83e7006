import { type BacklogGroup, groupBacklog, promisableIn } from '@/models/board/backlogGroups';
import { planImport } from '@/models/import/plan/planImport';
import { readSheet } from '@/models/import/sheet/readSheet';
import { carryAll, commitAll } from '@/models/moves/batches';
import type { Answers, Move, MoveContext, Question } from '@/models/moves/moveTypes';
import { planMoves } from '@/models/moves/planMoves';
import { memberOf } from '@/models/plan/setup';
import { commitmentsIn } from '@/models/plan/promises';
import type { Draft, Week } from '@/models/types';
import type { Tab } from './tab';

/** Somebody at a screen. Each method reads or drafts what that screen would, by the functions that it calls. */
export class Person {
  constructor(
    readonly tab: Tab,
    private readonly answer: (question: Question) => Answers,
  ) {}

  get context(): MoveContext {
    const { plan, today, thisWeek } = this.tab.state!;
    const me = memberOf(plan!.setup, this.tab.userId)!;
    return {
      plan: plan!,
      me,
      today,
      thisWeek,
      now: this.tab.project!.now(),
      newId: () => this.tab.device.world.random.id(),
    };
  }

  cards(week: Week) {
    return commitmentsIn(this.tab.plan.week(week), week, this.context.thisWeek);
  }

  backlog(week: Week) {
    return groupBacklog(this.tab.plan, week, this.context.thisWeek, this.tab.plan.setup.project);
  }

  move(wanted: Move[]): Draft[] {
    const { context } = this;
    let answers: Answers = {};
    for (let asked = 0; asked < 10; asked++) {
      const { question, drafts } = planMoves(wanted, answers, context);
      if (!question) return drafts;
      answers = { ...answers, ...this.answer(question) };
    }
    throw new Error('The questions never end');
  }

  commitAll(week: Week) {
    return this.move(commitAll(this.listed('planned', week), week, this.context));
  }

  carryAll(week: Week) {
    return this.move(carryAll(this.listed('missed', week), week, this.context));
  }

  importSheet(rows: string[][]): Draft[] {
    const { me, today } = this.context;
    const { plan } = this.tab;
    const sheet = readSheet({ name: 'Schedule', rows }, {}, { today, calendar: plan.setup.project });
    return planImport(sheet, plan, { me, today, fallbacks: {}, whole: true, usualSource: 'Schedule' }).drafts ?? [];
  }

  private listed(group: BacklogGroup, week: Week) {
    return promisableIn(this.backlog(week)[group], week, this.tab.plan.setup, this.context.me);
  }
}
