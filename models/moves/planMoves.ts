import type { Activity } from '../types';
import type { Answers, Move, MoveContext, Obstacle, PlannedMoves, Question } from './moveTypes';
import { type MovePlan, planMove } from './planMove';

const REASON_NEEDS = ['miss', 'unmarked', 'slip'] as const;

/** The first question that the batch has no answer to. One answer serves for every card. */
function questionFor(plans: MovePlan[], answers: Answers): Question | undefined {
  const about = (asking: MovePlan[]): Activity[] => asking.map(({ moved }) => moved.activity);

  const finished = plans.filter(({ isFinished }) => isFinished);
  if (finished.length > 0 && !answers.again) return { ask: 'again', about: about(finished) };

  const waiting = plans.filter(({ isWaiting }) => isWaiting);
  if (waiting.length > 0 && !answers.waiting) return { ask: 'waiting', about: about(waiting) };

  const ownerless = plans.filter(({ needsOwner }) => needsOwner);
  if (ownerless.length > 0) return { ask: 'owner', about: about(ownerless) };

  const leaving = plans.filter(({ leaveChoices }) => leaveChoices?.length);
  if (leaving.length > 0 && !answers.leave) {
    const choices = leaving
      .map(({ leaveChoices = [] }) => leaveChoices)
      .reduce((shared, own) => shared.filter((choice) => own.includes(choice)));
    return { ask: 'leave', choices, about: about(leaving) };
  }

  const explaining = plans.filter(({ reasonNeed }) => reasonNeed);
  const need = REASON_NEEDS.find((each) => explaining.some(({ reasonNeed }) => reasonNeed === each));
  const isAnswered = need === 'miss' ? Boolean(answers.reason) : answers.reason !== undefined;
  if (!need || isAnswered) return;
  const misses = explaining.filter(({ reasonNeed }) => reasonNeed === 'miss').length;
  return { ask: 'reason', need, misses, about: about(explaining) };
}

/**
 * Plans a move of one card or many. Call it again with each answer until it asks nothing, then save its drafts as
 * one edit. A card that would not change is left out. No task may be named twice.
 */
export function planMoves(wanted: readonly Move[], answers: Answers, context: MoveContext): PlannedMoves {
  const plans: MovePlan[] = [];
  const obstacles: Obstacle[] = [];
  for (const move of wanted) {
    const planned = planMove(move, answers, context);
    if (typeof planned === 'string') obstacles.push(planned);
    else if (planned.draft) plans.push(planned);
  }
  return {
    drafts: plans.flatMap(({ draft }) => draft ?? []),
    moved: plans.map(({ moved }) => moved),
    obstacles,
    question: questionFor(plans, answers),
  };
}
