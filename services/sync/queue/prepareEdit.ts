import { applySetupChange, setupRowOf } from '@/models/changes/applySetupChange';
import { checkChange } from '@/models/changes/checkChange';
import type { Problem } from '@/models/problems';
import { obstacleTo } from '@/models/changes/steps/obstacles';
import { undoOf } from '@/models/changes/revert';
import { UNDO_WITHIN_MS } from '@/models/changes/undo';
import { canMake } from '@/models/plan/kinds';
import { WorkingPlan } from '@/models/changes/workingPlan';
import { memberOf } from '@/models/plan/setup';
import { deletionProblem, needsUsage, Usage } from '@/models/plan/usage';
import { weekAt } from '@/models/plan/weeks';
import type { Activity, Change, Draft, Instant } from '@/models/types';
import type { Plan } from '../types';
import { stepOf } from '../view/overlay';

export interface Author {
  userId: string;
  at: Instant;
  newId(): string;
}

export type PreparedEdit = { changes: Change[]; undo: Draft[]; problem?: undefined } | { problem: Problem };

/** A version 7 UUID from a random one. A queue's ids then lie together in the server's index, which writes fewer pages. */
function inTimeOrder(uuid: string, at: Instant): string {
  const time = Math.max(0, at).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${uuid.slice(15)}`;
}

/** Checks drafts as the server will, each against the plan as those before it leave it. */
export function prepareEdit(drafts: readonly Draft[], plan: Plan, { userId, at, newId }: Author): PreparedEdit {
  const deletesRows = drafts.some(needsUsage);
  // A part of the plan cannot show that something is unused.
  if (deletesRows && !plan.isWhole) return { problem: { code: 'not_saved' } };
  const working = new WorkingPlan(plan.setup, plan.activity, deletesRows ? Usage.of(plan.all()) : undefined);
  const targetOf = (draft: Draft) =>
    draft.kind === 'activity' ? working.activity(draft.targetId) : setupRowOf(working.setup, draft);
  const changes: Change[] = [];
  const undo: Draft[] = [];

  for (const [index, given] of drafts.entries()) {
    const { setup, usage } = working;
    if (given.reverts && at - given.reverts.at > UNDO_WITHIN_MS) return { problem: { code: 'undo_expired' } };
    const context = {
      ...{ setup, member: memberOf(setup, userId), thisWeek: weekAt(at, setup.project) },
      ...{ activity: working.activity(given.targetId), activityOf: (id: string) => working.activity(id) },
    };
    const checked = checkChange(given, context);
    if (checked.problem) return checked;
    const problem = usage && deletionProblem(checked.draft, setup, usage);
    if (problem) return { problem };

    const target = targetOf(given);
    const before = target && 'creationUndone' in target && target.creationUndone ? undefined : target;
    const id = inTimeOrder(newId(), at);
    // A group is named after its first change, so that the next edit in the queue can never join it.
    const joins = given.together && given.together === drafts[index - 1]?.together;
    const change: Change = {
      ...checked.draft,
      id,
      together: joins ? changes[index - 1].together : given.together && id,
      rev: given.rev ?? target?.rev ?? null,
      at: new Date(at).toISOString(),
      creates: !before && canMake(given),
    };
    if (change.kind === 'activity') {
      const step = stepOf(change, setup, userId);
      const obstacle = context.activity && obstacleTo(context.activity, step, working.rules);
      if (obstacle === 'weekClosed') return { problem: { code: 'week_closed' } };
      working.lay(step);
    } else working.setup = applySetupChange(setup, stepOf(change, setup, userId));
    const after = targetOf(change) as Activity;
    const isDelete = change.kind === 'activity' && change.set.deleted && !change.backlogOnly;
    if (isDelete && !after.deleted) return { problem: { code: 'not_deletable' } };

    changes.push(change);
    if (!change.undoes) undo.push(undoOf(change, before, after));
  }
  return { changes, undo: undo.reverse() };
}
