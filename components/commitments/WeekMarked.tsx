import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useFieldText } from '@/hooks/useFieldText';
import { useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { type Commitment, standingOf } from '@/models/ppc/promises';

/** Says which week a row's buttons mark, where that is not this week or the task has an unmarked one besides. */
export function WeekMarked({ commitment: { activity, promise } }: { commitment: Commitment }): ReactElement | null {
  const { t } = useTranslation();
  const text = useFieldText();
  const thisWeek = useProjectState((state) => state.thisWeek);
  const other = activity.promises.find((each) => each !== promise && standingOf(each, thisWeek) === 'unmarked');
  if (promise.week === thisWeek && !other) return null;
  const own =
    promise.week === thisWeek
      ? t('commitments.forThisWeek')
      : t('commitments.forWeek', { week: text.week(promise.week) });
  return (
    <Text variant="small" bold>
      {own} {other && t('commitments.otherWeek', { week: text.week(other.week) })}
    </Text>
  );
}
