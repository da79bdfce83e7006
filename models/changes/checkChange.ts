import { LIMITS } from '../../constants/limits';
import { canMake, KINDS, referencesIn } from '../plan/kinds';
import { isPlanner } from '../plan/rights';
import { listOf, rowOf } from '../plan/setup';
import type { Draft, Kind, SetupRow } from '../types';
import { cleanDraft, draftProblems } from './checkFields';
import { activityProblem } from './checks/activity';
import { unknownTarget, type CheckContext, type Found } from './checks/context';
import { companyProblem, constraintProblem, foremanProblem, locationProblem, projectProblem } from './checks/setup';
import type { Problem } from '../problems';
import { spellOut } from './spellOut';

export type { CheckContext };

const CHECKS: { [Each in Kind]?: (draft: Draft<Each>, context: CheckContext) => Found } = {
  activity: activityProblem,
  project: projectProblem,
  company: companyProblem,
  location: locationProblem,
  foreman: foremanProblem,
  constraint: constraintProblem,
};

const kindProblem = <Each extends Kind>(draft: Draft<Each>, context: CheckContext): Found =>
  CHECKS[draft.kind]?.(draft, context);

function newRowProblem(draft: Draft, { setup }: CheckContext): Found {
  if (draft.kind === 'activity' || draft.kind === 'project') return;
  const rows = listOf(setup, draft.kind);
  if (rowOf<SetupRow>(rows, draft.targetId)) return;
  return canMake(draft) ? rows.length >= LIMITS.rowsPerList && { code: 'too_many_rows' } : unknownTarget;
}

function referenceProblem(draft: Draft, { setup }: CheckContext): Found {
  const unknown = referencesIn(draft).find(({ kind, id }) => !rowOf<SetupRow>(listOf(setup, kind), id));
  return unknown && { code: 'unknown_id', field: unknown.field };
}

export type Checked<Given> = { draft: Given; problem?: undefined } | { problem: Problem };

/**
 * Checks rights, fields and what each move needs, and gives the draft in the clean form that is stored.
 * It never asks for the current status, so an offline move is not refused because somebody else moved first.
 */
export function checkChange<Given extends Draft>(given: Given, context: CheckContext): Checked<Given> {
  const { member } = context;
  const isCrew = member?.role === 'lastPlanner' && !member.deleted;
  if (!isPlanner(member) && !(isCrew && KINDS[given.kind].writers === 'crews'))
    return { problem: { code: 'forbidden' } };
  if (given.undoes && Object.keys(given.set).length > 0) return { problem: { code: 'invalid', field: 'set' } };

  const clean: Draft = cleanDraft(given);
  const draft = clean.kind === 'activity' && !clean.undoes ? spellOut(clean, context) : clean;
  const problem =
    draftProblems(draft)[0] ||
    newRowProblem(draft, context) ||
    kindProblem(draft, context) ||
    referenceProblem(draft, context);
  return problem ? { problem } : { draft: draft as Given };
}
