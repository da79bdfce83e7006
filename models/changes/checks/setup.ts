// What is particular to each kind of the setup. `checkChange` has seen to its fields, its writer and its making.
import { LIMITS } from '../../../constants/limits';
import { canEditConstraint, canEditWorkOf, canTakeOver, heirOf } from '../../plan/rights';
import { companyOf, constraintOf, listOf, locationOf, rowOf } from '../../plan/setup';
import { weekOf } from '../../plan/weeks';
import type { Draft } from '../../types';
import { unknownTarget, type CheckContext, type Found } from './context';

export function projectProblem(
  { targetId, set, resent }: Draft<'project'> & { resent?: boolean },
  { setup: { project }, thisWeek = '' }: CheckContext,
): Found {
  if (targetId !== project.id) return unknownTarget;
  const field = (['closeDays', 'openDays'] as const).find((each) =>
    set[each]?.some((day) => weekOf(day, project) < thisWeek),
  );
  // A restored server may have a later start day or zone than the one under which it first took the change.
  if (field && !resent) return { code: 'week_closed', field };
  const count = (project.daysOff?.length ?? 0) + (set.closeDays?.length ?? 0);
  return Boolean(set.closeDays) && count > LIMITS.daysOff && { code: 'out_of_range', field: 'closeDays' };
}

export const foremanProblem = ({ targetId, set }: Draft<'foreman'>, { setup }: CheckContext): Found =>
  !set.companyId && !rowOf(listOf(setup, 'foreman'), targetId) && { code: 'required', field: 'companyId' };

export function companyProblem({ targetId, set }: Draft<'company'>, { setup }: CheckContext): Found {
  const { deleted, reassignTo } = set;
  if (!companyOf(setup, targetId) && deleted) return unknownTarget;
  if (!reassignTo) return;
  if (!deleted || reassignTo === targetId) return { code: 'invalid', field: 'reassignTo' };
  return !canTakeOver(setup, targetId, reassignTo) && { code: 'unknown_id', field: 'reassignTo' };
}

export function locationProblem({ targetId, set: { parentId } }: Draft<'location'>, { setup }: CheckContext): Found {
  const existing = locationOf(setup, targetId);
  if (existing)
    return parentId !== undefined && parentId !== existing.parentId && { code: 'invalid', field: 'parentId' };
  return (locationOf(setup, parentId)?.depth ?? 0) >= LIMITS.locationDepth && { code: 'too_deep', field: 'parentId' };
}

export function constraintProblem(draft: Draft<'constraint'> & { creates?: boolean }, context: CheckContext): Found {
  const { setup, member, named } = context;
  const constraint = constraintOf(setup, draft.targetId);
  // A second making changes nothing, and whoever could edit it when they did may take that back.
  const wasTheirs = (id: string): boolean => canEditWorkOf(setup, member, heirOf(setup, id));
  if (!constraint || constraint.creationUndone || draft.creates || draft.undoes || named?.companyIds.some(wasTheirs))
    return;
  return !canEditConstraint(setup, member, constraint) && { code: 'forbidden' };
}
