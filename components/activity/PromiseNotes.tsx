import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { type Commitment, continues, isCutShort } from '@/models/plan/promises';
import type { Reason } from '@/models/types';

import { restText } from './moveText';

interface Props {
  commitment: Commitment;
  /** Also that it slipped or was added after. */
  tellsSlips?: boolean;
}

/** What befell a promise, in sentences. Most have none. */
export function PromiseNotes({ commitment, tellsSlips }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useFieldText();
  const format = useFormat();
  const { activity, promise } = commitment;
  const { outcome, doneIn, slipped, slippedDays, slipReason, addedAfter, plannedFinish } = promise;
  const cutShort = isCutShort(promise);
  const because = (said: string, reason: Reason | null): string =>
    [said, reason && text.value('reason', reason.category), reason?.note].filter(Boolean).join(' · ');

  const slip = slippedDays > 0 ? t('moves.note.slipped', { count: slippedDays }) : t('moves.note.shortened');
  const notes = [
    commitment.standing === 'done' && doneIn && t('moves.note.done', { week: text.week(doneIn) }),
    cutShort ? t('moves.note.cutShort') : tellsSlips && slipped && because(slip, slipReason),
    cutShort && outcome === 'complete' && t('moves.note.partComplete'),
    tellsSlips && addedAfter && t('moves.note.addedAfter'),
    continues(commitment) &&
      restText(
        t,
        format,
        activity.days.filter((day) => day > plannedFinish),
      ),
  ];
  return (
    <>
      {notes.map(
        (note, index) =>
          note && (
            <Text key={index} variant="small">
              {note}
            </Text>
          ),
      )}
    </>
  );
}
