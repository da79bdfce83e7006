import { type Action, showToast } from '@/components/ui';
import { followOnAfter, stayingText } from '@/components/waiting/followOnOffer';
import { askReason } from '@/hooks/useReasonQuestion';
import { carryAll, commitAll } from '@/models/moves/batches';
import { daysToCarry } from '@/models/moves/moveDays';
import type { Answers, Move, Moved, Obstacle, PlannedMoves, Question } from '@/models/moves/moveTypes';
import { previewMove } from '@/models/moves/planMove';
import { planMoves } from '@/models/moves/planMoves';
import { replanWeek, suggestStart } from '@/models/moves/suggestions';
import { canEditWorkOf } from '@/models/plan/rights';
import { weeksCounting } from '@/models/plan/taskDays';
import type { Activity, Draft, Reason, Week } from '@/models/types';
import { isWaiting } from '@/models/waiting/constraints';
import type { FollowOn } from '@/models/moves/followOn';

import { movedText, reasonWords, sentences, skippedText, type Verb } from '../moveText';
import { askAgain, askLeave, askOwner, askWaiting } from '../questions';
import { refuse, type Tools } from './tools';

export interface MoveActions {
  /** Asks what it must, and saves all as one edit with one Undo. `rev` is that of a form which replaces newer values. */
  move(wanted: Move | readonly Move[], verb?: Verb, rev?: Draft['rev']): Promise<boolean>;
  /** The same for a selection of `chosen` tasks. The toast counts those that no move was for. */
  moveChosen(wanted: readonly Move[], verb: Verb, chosen: number): Promise<boolean>;
  /** What the move would do, before anything is asked. */
  preview(wanted: Move): Moved | Obstacle;
  /** Promises the days that each task has in that week. */
  commitAll(activities: readonly Activity[], week: Week): Promise<boolean>;
  /** Missed work, from the week's first working day that is not past. */
  carryAll(activities: readonly Activity[], week: Week): Promise<boolean>;
  /** "Re-plan next week", where that week's card has left days over and the user may move them. */
  replanAction(activity: Activity, week: Week): Action | undefined;
}

/** `failed`: the device would not store it. `dropped`: the user cancelled, or nothing could move. */
type Ending = 'saved' | 'failed' | 'dropped';

interface RunOptions {
  /** How many cards the user chose, if some have been left out already. */
  chosen?: number;
  /** How many of those were left out because they wait for a constraint. */
  waiting?: number;
  rev?: Draft['rev'];
  /** What is saved before the moves, under the same Undo. */
  first?: { drafts: readonly Draft[]; message: string };
  /** For moves that follow others: the tasks that could not, and the Undo of those others. */
  staying?: readonly Activity[];
  joins?: readonly Draft[];
}

export function runMoves(
  tools: Tools,
  verb: Verb,
  wanted: readonly Move[],
  options: RunOptions = {},
): Promise<boolean> {
  const { t, save, context, text } = tools;
  const { chosen = wanted.length, waiting = 0, rev, first, staying, joins } = options;
  const leftOut = waiting > 0 && t('waiting.leftOut', { count: waiting });

  async function finish({ drafts, moved, obstacles: [obstacle] }: PlannedMoves, answers: Answers): Promise<Ending> {
    if (!first && drafts.length === 0 && (obstacle || wanted.length === 0)) {
      refuse((!obstacle && leftOut) || t(`moves.obstacle.${obstacle ?? 'noDays'}`));
      return 'dropped';
    }
    // Its later days are where they were asked to be, so there is nothing to save.
    if (drafts.length === 0 && answers.leave === 'continue') showToast({ message: t('moves.done.stays') });
    const skipped = skippedText(t, chosen - waiting - moved.length);
    const said = [
      first?.message,
      (!first || moved.length > 0) && movedText(tools, verb, moved, answers),
      leftOut,
      skipped,
    ];
    const following = (): FollowOn => (staying ? { moves: [], left: [...staying] } : followOnAfter(tools, moved));
    function message(): string {
      const { moves, left } = following();
      // While there is an offer, its own toast will name them.
      return sentences([...said, moves.length === 0 && stayingText(tools, left)]);
    }
    function moveFollowing(undo: readonly Draft[]): Promise<boolean> {
      const { moves, left } = following();
      return runMoves(tools, 'moved', moves, { staying: left, joins: undo });
    }
    const offer = (undo: readonly Draft[]): Action | undefined =>
      following().moves.length > 0
        ? { label: t('waiting.followOn.offer'), onPress: () => moveFollowing(undo) }
        : undefined;
    const own = rev ? drafts.map((draft) => ({ ...draft, rev })) : drafts;
    const saved = await save([...(first?.drafts ?? []), ...own], { message, offer, joins });
    return saved ? 'saved' : 'failed';
  }

  /** The picker stays open until the edit is stored, so that a failure does not lose the note. */
  async function explain(question: Question & { ask: 'reason' }, answers: Answers): Promise<Ending> {
    let ending: Ending = 'dropped';
    const accept = async (reason: Reason | null): Promise<boolean> =>
      (ending = await proceed({ ...answers, reason })) !== 'failed';
    const skip = question.need === 'miss' ? undefined : () => accept(null);
    await askReason({
      ...reasonWords(t, question, answers.leave === 'missed'),
      about: question.about,
      given: null,
      accept,
      skip,
    });
    return ending;
  }

  async function proceed(answers: Answers): Promise<Ending> {
    const planned = planMoves(wanted, answers, context());
    const { question } = planned;
    if (!question) return finish(planned, answers);
    if (question.ask === 'reason') return explain(question, answers);
    if (question.ask === 'again') {
      const isAgreed = await askAgain(t, question.about, wanted[0].kind === 'toBacklog');
      return isAgreed ? proceed({ ...answers, again: true }) : 'dropped';
    }
    if (question.ask === 'waiting') {
      const isAgreed = await askWaiting(t, question.about, context().plan.setup);
      return isAgreed ? proceed({ ...answers, waiting: true }) : 'dropped';
    }
    if (question.ask === 'owner') {
      const about = question.about.map((activity) => ({ ...activity, ...wanted[0].edits }));
      const owner = await askOwner(t, context(), about, t('activity.problem.owner_required'));
      return owner ? proceed({ ...answers, owner }) : 'dropped';
    }
    const leave = await askLeave(t, question.choices, question.about, text().week(context().thisWeek));
    return leave ? proceed({ ...answers, leave }) : 'dropped';
  }

  return proceed({}).then((ending) => ending === 'saved');
}

export function moveActions(tools: Tools): MoveActions {
  const { t, context, latest, task } = tools;
  const move: MoveActions['move'] = (wanted, verb = 'moved', rev) => runMoves(tools, verb, [wanted].flat(), { rev });

  const countsOf = (chosen: readonly Activity[]): RunOptions => ({
    chosen: chosen.length,
    waiting: chosen.filter((activity) => isWaiting(activity, context().plan.setup)).length,
  });

  return {
    move,
    moveChosen: (wanted, verb, chosen) => runMoves(tools, verb, wanted, { chosen }),
    preview: (wanted) => previewMove(wanted, context()),
    commitAll: (activities, week) =>
      runMoves(tools, 'committed', commitAll(activities, week, context()), countsOf(activities)),
    carryAll: (activities, week) =>
      runMoves(tools, 'carried', carryAll(activities, week, context()), countsOf(activities)),
    replanAction(activity, week) {
      const { plan, me, thisWeek } = context();
      const missed = task(activity, week);
      const weeks = weeksCounting(missed.activity, daysToCarry(missed), missed.calendar);
      if (!weeks.includes(week) || !canEditWorkOf(plan.setup, me, missed.activity.companyId)) return undefined;
      const target = replanWeek(missed.activity, weeks[weeks.length - 1], missed.calendar, missed);
      const onPress = (): Promise<boolean> =>
        move({
          kind: 'place',
          activity: latest(activity),
          week,
          to: { start: suggestStart(task(activity, week), target) },
        });
      return { label: t(target === thisWeek ? 'activity.action.replanThis' : 'activity.action.replanNext'), onPress };
    },
  };
}
