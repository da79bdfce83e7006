import type { TFunction } from 'i18next';

import type { Mark } from '@/models/board/mark';
import type { Reason } from '@/models/types';

export interface MarkLook {
  text: string;
  /** Red: it tells of a miss, or of one in the making. */
  alarming: boolean;
}

export function markLook({ kind, detail }: Mark, t: TFunction): MarkLook {
  switch (kind) {
    case 'miss':
      return {
        text: t(detail ? `common.reason.${detail as Reason['category']}` : 'board.card.needsReason'),
        alarming: true,
      };
    case 'overdue':
      return { text: t('board.card.overdue'), alarming: true };
    default:
      return { text: t(`board.card.${kind}`), alarming: false };
  }
}
