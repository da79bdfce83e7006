import { applyChange, blankActivity } from '@/models/changes/applyChange';
import {
  applySetupChange,
  deletionProblem,
  needsUsage,
  reassignmentsOf,
  setupRowOf,
} from '@/models/changes/applySetupChange';
import { checkChange } from '@/models/changes/checkChange';
import type { Problem } from '@/models/changes/problems';
import { memberOf } from '@/models/plan/setup';
import type { Activity, Change, Draft, Instant, Setup } from '@/models/types';
import { undoDrafts } from '@/models/changes/undo';
import { stepOf } from '../view/overlay';
import type { Plan } from '../types';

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

function usageProblem(draft: Draft, setup: Setup, plan: Plan): Problem | undefined {
  if (!needsUsage(draft)) return;
  // A part of the plan cannot show that something is unused.
  if (!plan.isWhole) return { code: 'not_saved' };
  const activities = [...plan.all()];
  return deletionProblem(draft, setup, {
    companyIds: new Set(activities.map(({ companyId }) => companyId)),
    locationIds: new Set(activities.map(({ locationId }) => locationId)),
  });
}

/** Checks drafts as the server will, each against the plan as those before it leave it. */
export function prepareEdit(drafts: readonly Draft[], plan: Plan, { userId, at, newId }: Author): PreparedEdit {
  let { setup } = plan;
  const edited = new Map<string, Activity>();
  const changes: Change[] = [];
  for (const given of drafts) {
    const activity = edited.get(given.targetId) ?? plan.activity(given.targetId);
    const checked = checkChange(given, { setup, member: memberOf(setup, userId), activity });
    if (checked.problem) return checked;
    const { draft } = checked;
    const problem = usageProblem(draft, setup, plan);
    if (problem) return { problem };

    const target = draft.kind === 'activity' ? activity : setupRowOf(setup, draft);
    const change: Change = {
      ...draft,
      id: inTimeOrder(newId(), at),
      rev: target?.rev ?? null,
      at: new Date(at).toISOString(),
      creates: !target,
    };
    changes.push(change);
    if (change.kind === 'activity') {
      const before = activity ?? blankActivity(change.targetId);
      const after = applyChange(before, stepOf(change, setup, userId), reassignmentsOf(setup));
      if (change.set.deleted && !after.deleted) return { problem: { code: 'not_deletable' } };
      edited.set(change.targetId, after);
    } else {
      setup = applySetupChange(setup, stepOf(change, setup, userId), change.rev ?? null);
    }
  }
  const undo = [...edited.values()].reverse().flatMap((after) => undoDrafts(plan.activity(after.id), after));
  return { changes, undo };
}
