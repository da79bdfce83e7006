import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui';
import { statusLook, tones } from '@/constants/theme';
import { type Commitment, isOverdue, type Standing } from '@/models/plan/promises';
import type { Day } from '@/models/types';

/** How a promise looks, alike on its card, its row and its panel. */
export interface StandingLook {
  fill: string;
  mark: string;
  icon: IconName;
  label: string;
  /** Set when the promise is late, and nobody has said how it went. */
  warning?: string;
}

const LOOKS = {
  open: { ...statusLook.committed, label: 'common.status.committed' },
  unmarked: { ...statusLook.committed, label: 'common.status.committed' },
  complete: { ...statusLook.complete, label: 'common.status.complete' },
  incomplete: { ...statusLook.incomplete, label: 'common.status.incomplete' },
  withdrawn: { ...tones.neutral, icon: 'remove-circle-outline', label: 'board.card.withdrawn' },
  done: { ...tones.neutral, icon: 'checkmark-done', label: 'board.card.done' },
} as const satisfies Record<Standing, object>;

export function standingLook(t: TFunction, commitment: Commitment, today: Day): StandingLook {
  const { fill, mark, icon, label } = LOOKS[commitment.standing];
  const look = { fill, mark, icon, label: t(label) };
  if (!isOverdue(commitment, today)) return look;
  const warning = t(commitment.standing === 'unmarked' ? 'board.card.needsReason' : 'board.card.overdue');
  return { ...look, mark: tones.danger.mark, icon: 'alert-circle', warning };
}
