import { lineCount, rowCount } from '@/models/board/textFit';

import { type CardFace } from './cardFace';
import { joinParts } from '@/models/text';
import { CARD, DETAIL, type Geometry, TITLE, widthOf } from '../metrics';

/** How a card's words lie in its width. */
export interface CardFit {
  titleLines: number;
  /** Beside the title, unless the title needs that room: then on the last line. */
  ownerOnTop: boolean;
  /** The place and the code, together where a line holds both. */
  details: string[];
  /** All that is below the title shares one line. Otherwise it wraps. */
  oneRow: boolean;
  height: number;
}

const pillWidth = (text: string): number => widthOf.pill(text) + 2 * CARD.pillPad;

/** What a card's border and padding take of its width. */
export const frameWidth = ({ padX, stripe, faded }: CardFace): number =>
  2 * padX + (stripe?.width ?? 0) + (faded ? 2 : 0);

function measure(face: CardFace, width: number, { fontScale, density }: Geometry, ownerOnTop: boolean): CardFit {
  const room = (width - frameWidth(face)) / fontScale;
  const owner = face.initials ? pillWidth(face.initials) + CARD.gap : 0;
  const titleLines = lineCount(face.title, widthOf.title, room - CARD.icon - CARD.gap - (ownerOnTop ? owner : 0));

  const crew = face.crew === null ? 0 : CARD.smallIcon + widthOf.detail(` ${face.crew}`) + CARD.gap;
  const end = crew + (ownerOnTop ? 0 : owner);
  const notes = face.note ? [face.note.text] : [];
  const marks = notes.map(pillWidth);
  const joined = joinParts([face.context, face.code]);
  const left = room - end - marks.reduce((sum, each) => sum + each + CARD.gap, 0);
  const oneRow = widthOf.detail(joined) <= left || (density.cutsDetails && left >= widthOf.detail(`${face.context} …`));
  const details = oneRow || widthOf.detail(joined) <= room ? [joined] : [face.context, face.code].filter(Boolean);

  // The mark of an unsent edit has its room at all times, so that a sync moves nothing.
  const pieces = [...details.map(widthOf.detail), ...marks, end + CARD.smallIcon];
  const rows = oneRow ? 1 : rowCount(pieces, CARD.gap, room);
  const wrapped = [
    ...(oneRow ? [] : details.map((text) => lineCount(text, widthOf.detail, room))),
    ...notes.map((text) => lineCount(text, widthOf.pill, room - 2 * CARD.pillPad)),
  ].reduce((sum, lines) => sum + lines - 1, 0);
  const text = titleLines * TITLE.lineHeight + (rows + wrapped) * DETAIL.lineHeight;
  const frame = (rows - 1) * CARD.rowGap + 2 * density.padY + (face.faded ? 2 : 0);
  return { titleLines, ownerOnTop, details, oneRow, height: Math.ceil(text * fontScale) + frame };
}

function lowest(face: CardFace, width: number, geometry: Geometry): CardFit {
  const onTop = measure(face, width, geometry, true);
  if (onTop.titleLines === 1) return onTop;
  const below = measure(face, width, geometry, false);
  return below.height <= onTop.height && below.titleLines < onTop.titleLines ? below : onTop;
}

const fits = new WeakMap<CardFace, Map<string, CardFit>>();

/**
 * Null for a one-line card. Where the days scroll sideways, a long card's words must still fit when only one of its
 * days is in view.
 */
export function fitOf(face: CardFace, cardWidth: number, geometry: Geometry): CardFit | null {
  const { oneLine, sideways, dayWidth, density, fontScale } = geometry;
  if (oneLine) return null;
  const width = sideways ? dayWidth - density.gap : cardWidth;
  const known = fits.get(face) ?? new Map<string, CardFit>();
  const key = `${width} ${fontScale} ${density.padY}`;
  const fit = known.get(key) ?? lowest(face, width, geometry);
  fits.set(face, known.set(key, fit));
  return fit;
}
