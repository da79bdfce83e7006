import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui';
import { statusLook, tones } from '@/constants/theme';
import { type Commitment, isOverdue } from '@/models/ppc/promises';
import type { Day } from '@/models/types';

export interface StandingLook {
  fill: string;
  mark: string;
  icon: IconName;
  label: string;
  /** Set when the promise is late, and nobody has said how it went. */
  warning?: string;
}

export function standingLook(t: TFunction, commitment: Commitment, today: Day): StandingLook {
  const { standing, promise } = commitment;
  if (standing === 'withdrawn') {
    return { ...tones.neutral, icon: 'remove-circle-outline', label: t('board.card.withdrawn') };
  }
  const status = promise.outcome ?? 'committed';
  const late = t(standing === 'unmarked' ? 'board.card.needsReason' : 'activity.detail.overdue');
  const warning = isOverdue(commitment, today) ? late : undefined;
  return { ...statusLook[status], label: t(`common.status.${status}`), warning };
}
