import type { TFunction } from 'i18next';

import { size, space } from '@/constants/theme';
import type { Format } from '@/hooks/useFormat';
import type { BacklogEntry } from '@/models/board/backlogGroups';
import { statusNow } from '@/models/board/backlog';
import { lineCount } from '@/models/board/textFit';
import type { Mark } from '@/models/board/mark';
import { companyOf, locationPath } from '@/models/plan/setup';
import type { Setup, Week } from '@/models/types';

import { joinParts } from '@/models/text';
import { markLook } from '../cards/markLook';
import { CARD, DETAIL, TITLE, widthOf } from '../metrics';

export const BACKLOG_CARD = { stripe: 5, padX: space.sm, padY: 5, gap: 6 } as const;

/** All that a card in the backlog shows, as plain values, so that an edit redraws only its own card. */
export interface BacklogFace {
  title: string;
  dates: string;
  place: string;
  status: string;
  /** Its one mark. */
  note: string;
  alarming: boolean;
  colour: string | undefined;
}

export function backlogFace(
  entry: BacklogEntry,
  mark: Mark | null,
  thisWeek: Week,
  setup: Setup,
  t: TFunction,
  format: Format,
): BacklogFace {
  const { group, activity, days, miss } = entry;
  const company = companyOf(setup, activity.companyId);
  const dates = days.length > 0 ? format.range(days[0], days[days.length - 1]) : '';
  const status = t(`common.status.${group === 'elsewhere' ? statusNow(activity, thisWeek) : 'backlog'}`);
  const look =
    mark?.kind === 'continues' ? { text: t('moves.backlog.continued'), alarming: false } : mark && markLook(mark, t);
  return {
    title: activity.title.replace(/\s+/g, ' '),
    dates: miss ? t('moves.backlog.was', { dates }) : dates,
    place: joinParts([company?.name, locationPath(setup, activity.locationId)]),
    status: miss ? t('moves.backlog.group.missed') : status,
    note: look?.text ?? (group === 'elsewhere' ? status : ''),
    alarming: look?.alarming ?? false,
    colour: company?.colour,
  };
}

export interface BacklogFit {
  titleLines: number;
  /** Of the place and the mark together. */
  detailLines: number;
  height: number;
}

/** Worked out rather than measured, so that the drag knows where every card lies. */
export function backlogFit(face: BacklogFace, width: number, fontScale: number): BacklogFit {
  const { stripe, padX, padY, gap } = BACKLOG_CARD;
  const textWidth = (width - stripe - 2 * padX - 2) / fontScale;
  const titleWidth = textWidth - (face.dates ? widthOf.detail(face.dates) + gap : 0);
  const titleLines = lineCount(face.title, widthOf.title, Math.max(titleWidth, size.target));
  // A mark is bold, which is a tenth wider at most.
  const detailWidth = textWidth - CARD.smallIcon - widthOf.detail(face.note) / 10;
  const detailLines = lineCount(joinParts([face.place, face.note]), widthOf.detail, detailWidth);
  const text = (titleLines * TITLE.lineHeight + detailLines * DETAIL.lineHeight) * fontScale;
  return { titleLines, detailLines, height: Math.ceil(text + 2 * padY + 2) };
}
