import { type ReactElement, useState } from 'react';

import { Banner, Button, Segmented, Select, Sheet } from '@/components/ui';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useFormat } from '@/hooks/useFormat';
import { usePlan, useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { type Destination, type LaneChange, wholeFrom } from '@/models/moves/relocation';
import { shiftedTo, splitAtWeekEnd, suggestStart } from '@/models/moves/spans';
import type { Activity, Span, Week } from '@/models/types';

import { restText, spanText } from './moveText';
import { SpanPicker } from './SpanPicker';
import { useOptions } from './useOptions';

export type PlaceMode = 'move' | 'duplicate';

interface Props {
  mode: PlaceMode;
  activity: Activity;
  /** The week to offer first. */
  week: Week;
  onClose: () => void;
  onMoved: (destination: Destination) => void;
}

/** The board's drag as a form: moves the activity, or a copy of it, to any week, day and lane. */
export function PlaceSheet({ mode, activity, week, onClose, onMoved }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActivityActions();
  const calendar = useSetup().project;
  const today = useProjectState((state) => state.today);
  const moving = mode === 'move';
  const plan = usePlan((whole) => whole);
  const [span, setSpan] = useState((): Span => {
    const start = suggestStart(activity, week, calendar, today);
    return moving ? wholeFrom(start, activity, plan) : shiftedTo(start, activity, calendar);
  });
  const split = splitAtWeekEnd(span, calendar);
  const [where, setWhere] = useState<'week' | 'backlog'>(moving || activity.committedWeek ? 'week' : 'backlog');
  const [lane, setLane] = useState<LaneChange>({});
  const [busy, setBusy] = useState(false);
  const options = useOptions(activity.companyId, null);

  async function submit(): Promise<void> {
    const destination = where === 'week' ? { week: split.week, ...span } : null;
    setBusy(true);
    const saved = await (moving ? actions.moveTo : actions.duplicateTo)(activity, destination, lane);
    setBusy(false);
    if (saved && moving) onMoved(destination);
    if (saved) onClose();
  }

  const verb = moving ? 'moveTo' : 'copyTo';
  const label =
    where === 'week'
      ? t(`activity.place.${verb}`, { dates: spanText(format, split.promised) })
      : t(`activity.place.${verb}Backlog`);

  return (
    <Sheet
      title={t(`activity.place.${mode}Title`)}
      onClose={onClose}
      footer={<Button label={label} busy={busy} onPress={submit} />}
    >
      <Segmented
        label={t('activity.place.where')}
        value={where}
        options={[
          { value: 'week', label: t('activity.place.aWeek') },
          { value: 'backlog', label: t('common.status.backlog') },
        ]}
        onChange={setWhere}
      />
      {where === 'week' && <SpanPicker value={span} onChange={setSpan} />}
      {where === 'week' && split.rest && (
        <Banner tone="info" icon="arrow-forward-outline" message={restText(t, format, split.rest)} />
      )}
      {(['locationId', 'companyId'] as const).map(
        (field) =>
          options[field].length > 1 && (
            <Select
              key={field}
              label={t(`activity.field.${field}`)}
              value={lane[field] ?? activity[field]}
              options={options[field]}
              onChange={(id) => setLane({ ...lane, [field]: id })}
            />
          ),
      )}
    </Sheet>
  );
}
