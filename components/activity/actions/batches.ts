import { askReason } from '@/hooks/useReasonQuestion';
import * as draftTo from '@/models/changes/drafts';
import { type BatchAction, cardsFor, copyToNextWeek, ownerDrafts } from '@/models/moves/batches';
import type { Move } from '@/models/moves/moveTypes';
import { type Commitment, staysMissed } from '@/models/plan/promises';
import type { Draft } from '@/models/types';

import { nameOf, sentences, skippedText, type Verb } from '../moveText';
import { askOwner } from '../questions';
import { runMoves } from './moving';
import { refuse, type Tools } from './tools';

type OnCards = (cards: readonly Commitment[]) => Promise<boolean>;

/** For one card or many. Each asks once for all of them, skips those that it is not for, and has one Undo. */
export interface BatchActions {
  completeAll: OnCards;
  incompleteAll: OnCards;
  copyToNextWeek: OnCards;
  toBacklog: OnCards;
  changeOwner: OnCards;
}

export function batchActions(tools: Tools): BatchActions {
  const { t, save, context } = tools;

  /** `act` may call `current` again after a question, since somebody may have marked a card meanwhile. */
  const batch =
    (action: BatchAction, act: (current: () => Commitment[], chosen: number) => Promise<boolean>): OnCards =>
    async (chosen) => {
      const current = (): Commitment[] => cardsFor(action, chosen, context());
      if (current().length > 0) return act(current, chosen.length);
      refuse(t(`moves.nothingTo.${action}`));
      return false;
    };

  const moving = (action: BatchAction, verb: Verb, moveOf: (card: Commitment) => Move): OnCards =>
    batch(action, (current, chosen) => runMoves(tools, verb, current().map(moveOf), { chosen }));

  const saveEach = (drafts: Draft[], chosen: number, said: string): Promise<boolean> =>
    save(drafts, { message: sentences([said, skippedText(t, chosen - drafts.length)]) });

  const activitiesOf = (cards: Commitment[]): Commitment['activity'][] => cards.map(({ activity }) => activity);

  return {
    copyToNextWeek: moving('copy', 'copied', (card) => copyToNextWeek(card, context())),
    toBacklog: moving('toBacklog', 'toBacklog', ({ activity, promise }) => ({
      kind: 'toBacklog',
      activity,
      week: promise.week,
    })),
    completeAll: batch('complete', (current, chosen) => {
      const cards = current();
      const drafts = cards.map(({ activity, promise }) => draftTo.complete(activity, promise.week));
      const kept = cards.filter(({ promise }) => !staysMissed(promise));
      const count = cards.length - kept.length;
      const said = [
        kept.length > 0 && t('activity.done.complete', { title: nameOf(t, activitiesOf(kept)) }),
        count > 0 && t('moves.many.doneButMissed', { count }),
      ];
      return saveEach(drafts, chosen, sentences(said));
    }),
    incompleteAll: batch('incomplete', (current, chosen) =>
      askReason({
        title: nameOf(t, activitiesOf(current())),
        about: activitiesOf(current()),
        given: null,
        accept(reason) {
          const drafts = current().map(({ activity, promise }) => draftTo.incomplete(activity, promise.week, reason));
          if (drafts.length === 0) refuse(t('moves.markedMeanwhile'));
          const words = { count: drafts.length, reason: t(`common.reason.${reason.category}`) };
          return saveEach(drafts, chosen, t('moves.many.incomplete', words));
        },
      }),
    ),
    changeOwner: batch('owner', async (current, chosen) => {
      const owner = await askOwner(t, context(), activitiesOf(current()), t('moves.owner.change'));
      if (!owner) return false;
      const drafts = ownerDrafts(current(), owner, context());
      return saveEach(drafts, chosen, t('moves.many.owner', { count: drafts.length }));
    }),
  };
}
