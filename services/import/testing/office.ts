import { planner, setup as named } from '@/models/board/testing/plan';
import { applySetupChange } from '@/models/changes/applySetupChange';
import { draft } from '@/models/changes/drafts';
import { WorkingPlan } from '@/models/changes/workingPlan';
import type { ImportPlan } from '@/models/import/plan/outcome';
import { type ImportOptions, planImport } from '@/models/import/plan/planImport';
import type { WholePlan } from '@/models/import/plan/tasks';
import type { SheetChoices } from '@/models/import/sheet/readSheet';
import { packActivities, unpackActivities } from '@/models/packed/activities';
import { weekOf } from '@/models/plan/weeks';
import type { Activity, Day, Draft, Setup } from '@/models/types';
import { prepareEdit } from '@/services/sync/queue/prepareEdit';
import type { Plan } from '@/services/sync/types';
import { stepOf } from '@/services/sync/view/overlay';

import { read } from './sheets';

type Options = Partial<ImportOptions> & { read?: SheetChoices };

/** A planner's project in memory. Its edits pass the queue's checks, and its tasks are packed as in a download. */
export class Office {
  today: Day = '2027-01-11';
  // Its ids are its names, and an id has no spaces.
  setup: Setup = JSON.parse(JSON.stringify(named).replace(/("(?:id|parentId)":"Level) /g, '$1'));
  private readonly byId = new Map<string, Activity>();

  get tasks(): Activity[] {
    return [...this.byId.values()].filter(({ deleted }) => !deleted);
  }

  get plan(): WholePlan {
    const deleted = (): Activity[] => [...this.byId.values()].filter((each) => each.deleted);
    return { setup: this.setup, activity: (id) => this.byId.get(id), all: () => this.tasks, deleted };
  }

  /** The first with that title. */
  task(title: string): Activity {
    return this.tasks.find((each) => each.title === title) as Activity;
  }

  edit(drafts: readonly Draft[]): void {
    const author = {
      userId: planner.userId,
      at: Date.parse(`${this.today}T12:00:00Z`),
      newId: () => crypto.randomUUID(),
    };
    const prepared = prepareEdit(drafts, this.plan as Plan, author);
    if (prepared.problem) throw new Error(JSON.stringify(prepared.problem));
    const plan = new WorkingPlan(this.setup, (id) => this.byId.get(id));
    const changed: Activity[] = [];
    for (const change of prepared.changes) {
      if (change.kind === 'activity') changed.push(plan.lay(stepOf(change, plan.setup, planner.userId)));
      else plan.setup = applySetupChange(plan.setup, stepOf(change, plan.setup, planner.userId));
    }
    this.setup = plan.setup;
    for (const activity of unpackActivities(packActivities(changed))) this.byId.set(activity.id, activity);
  }

  /** The week of that day, or else of the task's first. */
  promise({ id, days }: Activity, day = days[0]): void {
    this.edit([draft(id, null, { committedWeek: weekOf(day, this.setup.project), ownerId: planner.userId })]);
  }

  async preview(lines: readonly string[], { read: choices, ...options }: Options = {}): Promise<ImportPlan> {
    const usual = { me: planner, today: this.today, fallbacks: {}, whole: true, usualSource: 'Lookahead' };
    return planImport(await read(`${lines.join('\n')}\n`, choices), this.plan, { ...usual, ...options });
  }

  async bringIn(lines: readonly string[], options?: Options): Promise<ImportPlan> {
    const outcome = await this.preview(lines, options);
    this.edit(outcome.drafts as Draft[]);
    return outcome;
  }
}
