import { nameOf, sentences, skippedText } from '@/components/activity/moveText';
import { useActivityActions } from '@/components/activity/useActivityActions';
import type { IconName } from '@/components/ui';
import { useDayOffAction } from '@/components/board/selection/useDayOffAction';
import { useTranslation } from '@/hooks/useTranslation';
import type { Chosen } from '@/models/board/selection';
import { canCommit, canDelete, canPush, commitMoves, pushMoves } from '@/models/board/selectionMoves';
import { remove } from '@/models/changes/drafts';
import type { Day, Week } from '@/models/types';

export interface SelectionAction {
  label: string;
  icon: IconName;
  /** True once it is done, which ends the selection. */
  run(): Promise<boolean> | void;
}

export interface Selected {
  chosen: readonly Chosen[];
  /** The days whose heads were tapped. */
  days: readonly Day[];
  /** The first week that is shown. */
  week: Week;
}

/** The actions that open a sheet of their own. */
export type SelectionQuestion = 'shift' | 'waitsFor';

const ON_CARDS = {
  completeAll: 'checkmark-circle-outline',
  incompleteAll: 'close-circle-outline',
  copyToNextWeek: 'copy-outline',
  toBacklog: 'file-tray-outline',
  changeOwner: 'person-outline',
} as const;

/** The buttons that apply to some of what is selected. The first is the main one. */
export function useSelectionActions(
  { chosen, days, week }: Selected,
  ask: (question: SelectionQuestion) => void,
): SelectionAction[] {
  const { t } = useTranslation();
  const actions = useActivityActions();
  const { moveChosen, context, save } = actions;
  const dayOff = useDayOffAction(days);
  const cards = chosen.flatMap(({ card }) => card ?? []);
  const deletable = chosen.filter(canDelete).map(({ activity }) => activity);

  const push: SelectionAction | false = chosen.some(canPush) && {
    label: t('board.select.push'),
    icon: 'arrow-forward',
    run: () => moveChosen(pushMoves(chosen, context()), 'pushed', chosen.length),
  };
  const commit: SelectionAction | false = chosen.some(canCommit) && {
    label: t('board.select.commit'),
    icon: 'time-outline',
    run: () => moveChosen(commitMoves(chosen, week, context()), 'committed', chosen.length),
  };
  const all: (SelectionAction | false)[] = [
    ...(cards.length > 0 || days.length > 0 ? [push, dayOff, commit] : [commit, push]),
    chosen.length > 0 && { label: t('board.select.shift'), icon: 'swap-horizontal', run: () => ask('shift') },
    chosen.some(({ activity }) => !activity.finished) && {
      label: t('waiting.title'),
      icon: 'flag-outline',
      run: () => ask('waitsFor'),
    },
    ...(Object.keys(ON_CARDS) as (keyof typeof ON_CARDS)[]).map(
      (name) =>
        cards.length > 0 && { label: t(`board.select.${name}`), icon: ON_CARDS[name], run: () => actions[name](cards) },
    ),
    deletable.length > 0 && {
      label: t('board.select.delete'),
      icon: 'trash-outline',
      run() {
        const said = t('board.select.deleted', { title: nameOf(t, deletable) });
        return save(deletable.map(remove), {
          message: sentences([said, skippedText(t, chosen.length - deletable.length)]),
        });
      },
    },
  ];
  return all.filter((action) => action !== false);
}
