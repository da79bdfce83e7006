import { revertInDays } from './revertInDays';
import type { Usage } from '../plan/usage';
import type { Activity, Draft, Setup } from '../types';
import { applyChange, applyReassignment, blankActivity } from './applyChange';
import { reassignmentsOf, rulesOf } from './applySetupChange';
import type { Rules, Step } from './steps/step';
import { revertActivity } from './revert';
import { canMake } from '../plan/kinds';

export type ActivityStep = Step & Draft<'activity'>;

/** A change laid on top of an activity, where the replay would give it its place in time. */
export function applyOnTop(activity: Activity | undefined, step: ActivityStep, rules: Rules): Activity {
  const { calendar } = rules;
  if (activity && step.undoes) {
    const revert = step.reverts && revertInDays(activity, step.reverts, calendar);
    return revert ? revertActivity(activity, revert, step, calendar) : activity;
  }
  if (activity && !activity.creationUndone) return applyChange(activity, step, rules);
  if (activity && !canMake(step)) return activity;
  return applyChange({ ...blankActivity(step.targetId), rev: activity?.rev ?? null }, step, rules);
}

/** A plan with some changes laid on it, so that each can be checked against those before it. */
export class WorkingPlan {
  private readonly changed = new Map<string, Activity | undefined>();
  private present: { setup: Setup; rules: Rules };

  constructor(
    setup: Setup,
    private readonly stored: (id: string) => Activity | undefined,
    /** Needed only to delete a row of the setup. */
    readonly usage?: Usage,
  ) {
    this.present = { setup, rules: rulesOf(setup) };
  }

  get setup(): Setup {
    return this.present.setup;
  }

  get rules(): Rules {
    return this.present.rules;
  }

  set setup(setup: Setup) {
    const { reassignments } = this.rules;
    const added = reassignmentsOf(setup).filter(({ from }) => !reassignments.some((event) => event.from === from));
    for (const event of added) this.usage?.reassign(event);
    this.present = { setup, rules: rulesOf(setup) };
  }

  activity(id: string): Activity | undefined {
    const { rules } = this;
    const activity = this.changed.has(id) ? this.changed.get(id) : this.stored(id);
    return activity && rules.reassignments.reduce((each, event) => applyReassignment(each, event, rules), activity);
  }

  put(id: string, activity: Activity | undefined): void {
    this.usage?.replace(this.activity(id), activity);
    this.changed.set(id, activity);
  }

  lay(step: ActivityStep): Activity {
    const activity = applyOnTop(this.activity(step.targetId), step, this.rules);
    this.put(step.targetId, activity);
    return activity;
  }
}
