import type { ReactElement } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui';
import { colors, statusLook } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { FormValues } from '@/models/moves/activityForm';
import type { Move, Moved } from '@/models/moves/moveTypes';
import { commitMove } from '@/models/moves/suggestions';
import type { Activity, Week } from '@/models/types';

import type { RunAction } from './MarkButtons';
import { restText, sentences } from './moveText';
import { StatusPanel } from './StatusPanel';
import { useActivityActions } from './useActivityActions';

interface Props {
  activity: Activity;
  shownWeek: Week;
  control: Control<FormValues>;
  /** Left out for someone who may not edit. */
  run?: RunAction;
  onShowWeek: (week: Week) => void;
}

/** For days that nobody has promised. Says which of them Commit would promise. */
export function BacklogPanel({ activity, shownWeek, control, run, onShowWeek }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActivityActions();
  const { dirtyFields } = useFormState({ control });

  function planCommit(): { move: Move; moved?: Moved } {
    const task = actions.task(activity, null);
    const move = commitMove(task.activity, shownWeek, task.calendar, task);
    const preview = actions.preview(move);
    return { move, moved: typeof preview === 'string' ? undefined : preview };
  }

  async function commit(): Promise<void> {
    const { move, moved } = planCommit();
    if ((await actions.move(move)) && moved?.week) onShowWeek(moved.week);
  }

  function hint(): string | undefined {
    if (dirtyFields.plannedStart || dirtyFields.plannedFinish) return t('activity.action.commitTyped');
    const { moved } = planCommit();
    const dates = moved && format.days(moved.promised);
    return moved && sentences([t('activity.action.commitHint', { dates }), restText(t, format, moved.rest)]);
  }

  const look = { ...statusLook.backlog, fill: colors.page, label: t('common.status.backlog') };
  return (
    <StatusPanel testID="backlog-status" look={look} detail={run && hint()}>
      {run && <Button icon="time-outline" label={t('activity.action.commit')} onPress={() => run(commit)} />}
    </StatusPanel>
  );
}
