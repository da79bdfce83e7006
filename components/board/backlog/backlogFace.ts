import type { TFunction } from 'i18next';

import { size, space } from '@/constants/theme';
import type { Format } from '@/hooks/useFormat';
import type { BacklogEntry } from '@/models/board/backlogGroups';
import { lineCount } from '@/models/board/textFit';
import { companyOf, locationPath } from '@/models/plan/setup';
import { missReasonOf } from '@/models/ppc/promises';
import type { Setup } from '@/models/types';

import { joinParts, rangeOf } from '../cardFace';
import { DETAIL, TITLE, widthOf } from '../metrics';

export const BACKLOG_CARD = { stripe: 5, padX: space.sm, padY: 5, gap: 6 } as const;

/** All that a card in the backlog shows, as plain values, so that an edit redraws only its own card. */
export interface BacklogFace {
  title: string;
  dates: string;
  place: string;
  /** Why it was missed, or that it continues earlier work. */
  note: string;
  missed: boolean;
  colour: string | undefined;
}

export function backlogFace(entry: BacklogEntry, setup: Setup, t: TFunction, format: Format): BacklogFace {
  const { activity, days, miss, continues } = entry;
  const company = companyOf(setup, activity.companyId);
  const dates = rangeOf(format, days);
  const face = {
    title: activity.title.replace(/\s+/g, ' '),
    place: joinParts([company?.name, locationPath(setup, activity.locationId)]),
    colour: company?.colour,
    missed: Boolean(miss),
  };
  if (!miss) return { ...face, dates, note: continues ? t('moves.backlog.continued') : '' };
  const reason = missReasonOf(miss.promise);
  return {
    ...face,
    dates: t('moves.backlog.was', { dates }),
    note: reason ? t(`common.reason.${reason.category}`) : t('board.card.needsReason'),
  };
}

/** Worked out rather than measured, so that the drag knows where every card lies. */
export function backlogFit(face: BacklogFace, width: number, fontScale: number): { lines: number; height: number } {
  const { stripe, padX, padY, gap } = BACKLOG_CARD;
  const textWidth = (width - stripe - 2 * padX - 2) / fontScale;
  const titleWidth = textWidth - (face.dates ? widthOf.detail(face.dates) + gap : 0);
  const lines = lineCount(face.title, widthOf.title, Math.max(titleWidth, size.target));
  const text = (lines * TITLE.lineHeight + DETAIL.lineHeight) * fontScale;
  return { lines, height: Math.ceil(text + 2 * padY + 2) };
}
