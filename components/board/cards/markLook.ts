import type { TFunction } from 'i18next';

import type { Mark } from '@/models/board/mark';
import type { Reason } from '@/models/types';

export interface MarkLook {
  text: string;
  /** Red: it tells of a miss, or of one in the making. */
  alarming: boolean;
  /** For work that waits: the same in full, with no symbol. Only a card that is drawn needs it. */
  waiting?(): string;
}

const MOST_LETTERS = 24;

/** "RFI 042: sleeve at grid C4" is "RFI 042" on a card. */
function briefly(name = ''): string {
  const letters = Array.from(name.replace(/\s+/g, ' ').replace(/(.): .*/, '$1'));
  return letters.length > MOST_LETTERS
    ? `${letters
        .slice(0, MOST_LETTERS - 1)
        .join('')
        .trim()}…`
    : letters.join('');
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
    case 'constraint':
      return {
        text: `⚑\u00a0${briefly(detail)}`,
        alarming: true,
        waiting: () => t('waiting.mark.constraint', { name: detail }),
      };
    case 'late':
    case 'missed':
    case 'waiting': {
      const words = (name = ''): string => t(`waiting.mark.${kind}`, { name });
      // The selector keeps the sign from being drawn as an emoji.
      return { text: `⚠\ufe0e\u00a0${words(briefly(detail))}`, alarming: true, waiting: () => words(detail) };
    }
    default:
      return { text: t(`board.card.${kind}`), alarming: false };
  }
}
