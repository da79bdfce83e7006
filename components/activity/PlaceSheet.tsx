import { type ReactElement, useState } from 'react';

import { Banner, Button, Segmented, Select, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Editable } from '@/models/changes/drafts';
import { daysToCarry, type Task } from '@/models/moves/moveDays';
import type { Move } from '@/models/moves/moveTypes';
import { firstOffer, type PlaceMode } from '@/models/moves/placeForm';
import type { Week } from '@/models/types';

import { DestinationPicker } from './DestinationPicker';
import { restText } from './moveText';
import { useActivityActions } from './useActivityActions';
import { useOptions } from './useOptions';

interface Props {
  mode: PlaceMode;
  task: Task;
  /** The week to offer for work that has no card. */
  shownWeek: Week;
  onClose: () => void;
  onMoved: (week: Week) => void;
}

/** The board's drag as a form: moves the activity, or a copy of it, to any week, day and lane. */
export function PlaceSheet({ mode, task, shownWeek, onClose, onMoved }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useActivityActions();
  const copying = mode === 'duplicate';
  // The move is of the task as it was shown, so it stops if somebody has moved or marked it since.
  const [seen] = useState(task);
  const { activity, week } = seen;
  const [to, setTo] = useState(() => firstOffer(mode, seen, shownWeek));
  const [where, setWhere] = useState<'week' | 'backlog'>(!copying || week ? 'week' : 'backlog');
  const [edits, setEdits] = useState<Editable>({});
  const [busy, setBusy] = useState(false);
  const options = useOptions(activity.companyId, null);

  const card = { activity, week, edits };
  const move: Move = copying
    ? { ...card, kind: 'copy', to: where === 'week' ? to : null }
    : where === 'week'
      ? { ...card, kind: 'place', to }
      : { ...card, kind: 'toBacklog' };
  const preview = actions.preview(move);
  const moved = typeof preview === 'string' ? undefined : preview;

  async function submit(): Promise<void> {
    setBusy(true);
    const saved = await actions.move(move);
    setBusy(false);
    if (saved && !copying && moved?.week) onMoved(moved.week);
    if (saved) onClose();
  }

  const verb = copying ? 'copyTo' : 'moveTo';
  const dates = format.days(moved?.promised.length ? moved.promised : [to.start]);
  const label = where === 'week' ? t(`activity.place.${verb}`, { dates }) : t(`activity.place.${verb}Backlog`);
  const isMiss = !copying && daysToCarry(seen).length > 0;

  return (
    <Sheet
      title={t(`activity.place.${mode}Title`)}
      onClose={onClose}
      footer={
        <>
          {typeof preview === 'string' && !busy && <Banner message={t(`moves.obstacle.${preview}`)} lines={4} />}
          <Button label={label} busy={busy} disabled={!moved} onPress={submit} />
        </>
      }
    >
      {mode !== 'carry' && (
        <Segmented
          label={t('activity.place.where')}
          value={where}
          options={[
            { value: 'week', label: t('activity.place.aWeek') },
            { value: 'backlog', label: t('common.status.backlog') },
          ]}
          onChange={setWhere}
        />
      )}
      {where === 'week' && (
        <DestinationPicker value={to} onChange={setTo} lengthLabel={t(isMiss ? 'moves.daysLeft' : 'moves.length')} />
      )}
      {where === 'week' && moved?.rest[0] && (
        <Banner tone="info" icon="arrow-forward-outline" message={restText(t, format, moved.rest)} />
      )}
      {(['locationId', 'companyId'] as const).map(
        (field) =>
          options[field].length > 1 && (
            <Select
              key={field}
              label={t(`activity.field.${field}`)}
              value={edits[field] ?? task.activity[field]}
              options={options[field]}
              onChange={(id) => setEdits({ ...edits, [field]: id })}
            />
          ),
      )}
    </Sheet>
  );
}
