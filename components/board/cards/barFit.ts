import { size } from '@/constants/theme';
import { lineCount, type Measure } from '@/models/board/textFit';

import type { CardFace } from './cardFace';
import { frameWidth } from './cardFit';
import { BAR, type BarType, DENSITIES, type Geometry } from '../metrics';

/** How the words of a bar in the lookahead lie. */
export interface BarFit {
  /** The room that they take outside a bar that is too short for them, or else 0. */
  beside: number;
  wordsWidth: number;
  titleLines: number;
  detailLines: number;
  /** The mark has a line of its own, where it may be cut, so that a long one does not push the words out of the bar. */
  markBelow: boolean;
  height: number;
  type: BarType;
}

const MOST_LINES_INSIDE = 3;
const WIDEST_BESIDE = { twoLines: 168, oneLine: 260 };

/** An open promise and an outline are told apart by their edge, so only a result or a warning takes room for an icon. */
export const hasIcon = ({ bar: { lead }, warning }: CardFace): boolean =>
  Boolean(lead.card && (lead.card.standing !== 'open' || warning));

/** A bar that runs off the board needs only the arrow. */
export const noteOf = ({ bar, note }: CardFace): string | undefined =>
  bar.mark?.kind === 'continues' ? '→' : note?.text;

/** The lines that a text takes in that room, or Infinity if a word of it would have to be broken. */
const wholeLines = (text: string, widthOf: Measure, room: number): number =>
  text.split(' ').some((word) => widthOf(word) > room) ? Infinity : lineCount(text, widthOf, room);

function measure(face: CardFace, barWidth: number, geometry: Geometry): BarFit {
  const { fontScale, density, barType: type, oneLine, slimRow, namesBeside } = geometry;
  const { title, context } = face;
  const note = noteOf(face);
  const icon = hasIcon(face) ? BAR.icon + BAR.gap : 0;
  const titleWidth = type.widthOf.title;
  const inside = (barWidth - frameWidth(face)) / fontScale;

  function roomFor(detail: string, detailWidth: Measure) {
    const wanted = oneLine
      ? icon + titleWidth(title) + detailWidth(`  ${detail}`)
      : Math.max(icon + titleWidth(title), detailWidth(detail));
    const outside = Math.min(wanted, oneLine ? WIDEST_BESIDE.oneLine : WIDEST_BESIDE.twoLines);
    const mayWrap = !oneLine && 2 * inside >= wanted;
    const isInside =
      inside >= outside ||
      (mayWrap &&
        wholeLines(title, titleWidth, inside - icon) + wholeLines(detail, detailWidth, inside) <= MOST_LINES_INSIDE);
    return { detail, detailWidth, wanted, isInside, room: isInside ? Math.min(inside, wanted) : outside };
  }

  const together = note ? roomFor(`${context} ${note}`, type.widthOf.note) : roomFor(context, type.widthOf.detail);
  const apart = note && !oneLine && inside < together.wanted ? roomFor(context, type.widthOf.detail) : undefined;
  const markBelow = Boolean(apart?.isInside);
  const { detail, detailWidth, wanted, isInside, room } = apart?.isInside ? { ...apart, room: inside } : together;
  const wraps = !oneLine && room < wanted;
  const titleLines = wraps ? lineCount(title, titleWidth, room - icon) : 1;
  const detailLines = wraps ? lineCount(detail, detailWidth, room) : Number(!oneLine);

  const text = Math.ceil(
    (titleLines * type.title.lineHeight + (detailLines + Number(markBelow)) * type.detail.lineHeight) * fontScale,
  );
  const lowest = oneLine ? slimRow : density === DENSITIES[0] && !namesBeside ? size.target : 0;
  const wordsWidth = Math.ceil(room * fontScale);
  const height = Math.max(text + 2 * density.padY + (face.faded ? 2 : 0), lowest);
  return {
    type,
    titleLines,
    detailLines,
    markBelow,
    wordsWidth,
    beside: isInside ? 0 : wordsWidth + 2 * BAR.padX,
    height,
  };
}

const fits = new WeakMap<CardFace, { barWidth: number; geometry: Geometry; fit: BarFit }[]>();

const isAlike = (a: Geometry, b: Geometry): boolean =>
  a === b ||
  (['fontScale', 'density', 'barType', 'oneLine', 'namesBeside'] as const).every((size) => a[size] === b[size]);

/** Title and place are never cut: they wrap inside the bar, or else stand beside it. */
export function barFitOf(face: CardFace, barWidth: number, geometry: Geometry): BarFit {
  const known = fits.get(face) ?? [];
  const found = known.find((each) => each.barWidth === barWidth && isAlike(each.geometry, geometry));
  if (found) return found.fit;
  const fit = measure(face, barWidth, geometry);
  // One for each density that the board may try.
  fits.set(face, [{ barWidth, geometry, fit }, ...known.slice(0, DENSITIES.length)]);
  return fit;
}
