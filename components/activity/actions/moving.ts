import type { Action } from '@/components/ui';
import { askReason } from '@/hooks/useReasonQuestion';
import { intoWeek } from '@/models/moves/batches';
import { slipsTo } from '@/models/moves/leaving';
import type { Answers, Move, PlannedMoves, Question } from '@/models/moves/moveTypes';
import { planMoves } from '@/models/moves/planMoves';
import { type Destination, type LaneChange, replanWeek, suggestDestination } from '@/models/moves/relocation';
import type { Activity, Day, Reason, Span, Week } from '@/models/types';

import { movedText, reasonWords, type Verb } from '../moveText';
import { askLeave, askOwner } from '../questions';
import { refuse, type Tools } from './tools';

export interface MoveActions {
  /** A null destination is the backlog. Asks for an owner, a reason, and what becomes of a promise, where it must. */
  moveTo(activity: Activity, destination: Destination, lane?: LaneChange): Promise<boolean>;
  duplicateTo(activity: Activity, destination: Destination, lane?: LaneChange): Promise<boolean>;
  /** New days inside its week. */
  stretch(activity: Activity, span: Span): Promise<boolean>;
  /** Backlog work, on its own dates where they lie in that week. */
  commitAll(activities: readonly Activity[], week: Week): Promise<boolean>;
  /** Missed work, to the week's first working day that is not past. */
  carryAll(activities: readonly Activity[], week: Week): Promise<boolean>;
  /** "Re-plan next week", for work that was missed in `week`. */
  replanAction(activity: Activity, week: Week): Action;
  /** For a form that writes new dates itself. Asks only when a firm promise slips; null when the user cancels. */
  askSlipReason(activity: Activity, finish: Day): Promise<{ reason: Reason | null } | null>;
}

/** `failed`: the device would not store it. `dropped`: the user cancelled, or nothing could move. */
type Ending = 'saved' | 'failed' | 'dropped';

/** Asks what the moves need, and saves them as one edit with one Undo. `skipped` counts cards already left out. */
export function runMoves(tools: Tools, verb: Verb, wanted: readonly Move[], skipped = 0): Promise<boolean> {
  const { t, save, context, text } = tools;

  async function finish(planned: PlannedMoves): Promise<Ending> {
    const [obstacle] = planned.obstacles;
    if (planned.drafts.length === 0 && obstacle) {
      refuse(t(`moves.obstacle.${obstacle}`));
      return 'dropped';
    }
    const message = (): string => movedText(tools, verb, planned.moved, skipped + planned.obstacles.length);
    return (await save(planned.drafts, { message })) ? 'saved' : 'failed';
  }

  /** The picker stays open until the edit is stored, so that a failure does not lose the note. */
  async function explain(question: Question & { ask: 'reason' }, answers: Answers): Promise<Ending> {
    let ending: Ending = 'dropped';
    const accept = async (reason: Reason | null): Promise<boolean> =>
      (ending = await proceed({ ...answers, reason })) !== 'failed';
    const skip = question.need === 'miss' ? undefined : () => accept(null);
    await askReason({ ...reasonWords(t, question, Boolean(answers.leave)), given: null, accept, skip });
    return ending;
  }

  async function proceed(answers: Answers): Promise<Ending> {
    const planned = planMoves(wanted, answers, context());
    const { question } = planned;
    if (!question) return finish(planned);
    if (question.ask === 'reason') return explain(question, answers);
    if (question.ask === 'owner') {
      const lane = wanted[0].lane;
      const about = question.about.map((activity) => ({ ...activity, ...lane }));
      const owner = await askOwner(t, context(), about, t('activity.problem.owner_required'));
      return owner ? proceed({ ...answers, owner }) : 'dropped';
    }
    const leave = await askLeave(t, question.choices, question.about, text().week);
    return leave ? proceed({ ...answers, leave }) : 'dropped';
  }

  return proceed({}).then((ending) => ending === 'saved');
}

export function moveActions(tools: Tools): MoveActions {
  const { t, context, latest } = tools;
  const moveTo: MoveActions['moveTo'] = (activity, to, lane) =>
    runMoves(tools, 'moved', [{ kind: 'place', activity: latest(activity), to, lane }]);

  return {
    moveTo,
    duplicateTo: (activity, to, lane) => runMoves(tools, 'copied', [{ kind: 'copy', activity, to, lane }]),
    stretch: (activity, span) => runMoves(tools, 'moved', [{ kind: 'stretch', activity: latest(activity), span }]),
    commitAll: (activities, week) => runMoves(tools, 'committed', intoWeek('place', activities, week, context())),
    carryAll: (activities, week) => runMoves(tools, 'carried', intoWeek('carry', activities, week, context())),
    replanAction(activity, week) {
      const { thisWeek } = context();
      const target = replanWeek(week, thisWeek);
      const onPress = (): Promise<boolean> => {
        const { plan, today } = context();
        return moveTo(activity, suggestDestination(latest(activity), target, plan.setup.project, today));
      };
      return { label: t(target === thisWeek ? 'activity.action.replanThis' : 'activity.action.replanNext'), onPress };
    },
    async askSlipReason(activity, finish) {
      let reason: Reason | null = null;
      if (!slipsTo(latest(activity), finish, context())) return { reason };
      const accept = async (given: Reason | null): Promise<boolean> => {
        reason = given;
        return true;
      };
      const words = reasonWords(t, { need: 'slip', misses: 0, about: [activity] }, false);
      return (await askReason({ ...words, given: null, accept, skip: () => accept(null) })) ? { reason } : null;
    },
  };
}
