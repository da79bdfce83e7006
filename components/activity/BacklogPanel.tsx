import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui';
import { colors, statusLook } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { FormValues } from '@/models/moves/activityForm';
import { commitWeek, type Destination, suggestDestination } from '@/models/moves/relocation';
import { shiftedTo, splitAtWeekEnd } from '@/models/moves/spans';
import type { Activity, Week } from '@/models/types';
import { isDay } from '@/models/plan/weeks';

import { restText, sentences, spanText } from './moveText';
import { StatusPanel } from './StatusPanel';
import { useActivityActions } from './useActivityActions';

interface Props {
  activity: Activity;
  shownWeek: Week;
  control: Control<FormValues>;
  /** Left out for someone who may not edit. */
  onCommit?: (destination: NonNullable<Destination>) => unknown;
}

/** Says on which days Commit would promise the work, going by the dates in the form. */
export function BacklogPanel({ activity, shownWeek, control, onCommit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const { takeBack } = useActivityActions();
  const calendar = useSetup().project;
  const today = useProjectState((state) => state.today);
  const thisWeek = useProjectState((state) => state.thisWeek);
  const [start, finish] = useWatch({ control, name: ['plannedStart', 'plannedFinish'] });

  const typed = {
    ...activity,
    plannedStart: isDay(start) ? start : null,
    plannedFinish: isDay(finish) && finish >= start ? finish : null,
  };
  const week = commitWeek(typed, shownWeek, thisWeek, calendar);
  const destination = suggestDestination(typed, week, calendar, today);
  const { promised, rest } = splitAtWeekEnd(shiftedTo(destination.plannedStart, typed, calendar), calendar);
  const hint = sentences([
    t('activity.action.commitHint', { dates: spanText(format, promised) }),
    rest && restText(t, format, rest),
  ]);

  const look = { ...statusLook.backlog, fill: colors.page, label: t('common.status.backlog') };

  if (activity.doneIn) {
    return (
      <StatusPanel
        testID="backlog-status"
        look={look}
        detail={t('moves.note.done', { week: text.week(activity.doneIn) })}
      >
        {onCommit && (
          <Button icon="arrow-undo-outline" label={t('moves.action.takeBack')} onPress={() => takeBack(activity)} />
        )}
      </StatusPanel>
    );
  }
  return (
    <StatusPanel testID="backlog-status" look={look} detail={onCommit && hint}>
      {onCommit && (
        <Button icon="time-outline" label={t('activity.action.commit')} onPress={() => onCommit(destination)} />
      )}
    </StatusPanel>
  );
}
