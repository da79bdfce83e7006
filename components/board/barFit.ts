import { size } from '@/constants/theme';
import { lineCount } from '@/models/board/textFit';

import { type CardFace, joinParts } from './cardFace';
import { frameWidth } from './cardFit';
import { BAR, type BarType, DENSITIES, type Geometry } from './metrics';

/** How the words of a bar in the lookahead lie. */
export interface BarFit {
  /** The room that they take outside a bar that is too short for them, or else 0. */
  beside: number;
  wordsWidth: number;
  titleLines: number;
  detailLines: number;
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

function measure(
  face: CardFace,
  barWidth: number,
  { fontScale, density, barType: type, oneLine, slimRow, namesBeside }: Geometry,
): BarFit {
  const { title, context, note } = face;
  const { widthOf } = type;
  const icon = hasIcon(face) ? BAR.icon + BAR.gap : 0;
  const detail = joinParts([context, noteOf(face)], ' ');
  const detailWidth = note ? widthOf.note : widthOf.detail;
  const [titleRoom, detailRoom] = [icon + widthOf.title(title), detailWidth(detail)];
  const wanted = oneLine ? titleRoom + detailWidth(`  ${detail}`) : Math.max(titleRoom, detailRoom);
  const linesIn = (room: number): [number, number] =>
    oneLine ? [1, 0] : [lineCount(title, widthOf.title, room - icon), lineCount(detail, detailWidth, room)];

  const inside = (barWidth - frameWidth(face)) / fontScale;
  const outside = Math.min(wanted, WIDEST_BESIDE[oneLine ? 'oneLine' : 'twoLines']);
  const wrapsWell = (): boolean =>
    title.split(' ').every((word) => icon + widthOf.title(word) <= inside) &&
    detail.split(' ').every((word) => detailWidth(word) <= inside) &&
    linesIn(inside).reduce((sum, lines) => sum + lines) <= MOST_LINES_INSIDE;
  const isInside = inside >= outside || (!oneLine && wrapsWell());
  const room = isInside ? Math.min(inside, wanted) : outside;
  // The sums above can round against words that fill their room exactly.
  const [titleLines, detailLines] = linesIn(room + 0.01);
  const text = Math.ceil((titleLines * type.title.lineHeight + detailLines * type.detail.lineHeight) * fontScale);
  const lowest = oneLine ? slimRow : density === DENSITIES[0] && !namesBeside ? size.target : 0;
  const wordsWidth = Math.ceil(room * fontScale);
  const height = Math.max(text + 2 * density.padY + (face.faded ? 2 : 0), lowest);
  return { type, titleLines, detailLines, wordsWidth, beside: isInside ? 0 : wordsWidth + 2 * BAR.padX, height };
}

const fits = new WeakMap<CardFace, Map<string, BarFit>>();

/** Title and place are never cut: they wrap inside the bar, or else stand beside it. */
export function barFitOf(face: CardFace, barWidth: number, geometry: Geometry): BarFit {
  const known = fits.get(face) ?? new Map<string, BarFit>();
  const key = `${barWidth} ${geometry.fontScale} ${DENSITIES.indexOf(geometry.density)} ${geometry.namesBeside} ${geometry.barType.title.fontSize} ${geometry.oneLine}`;
  const fit = known.get(key) ?? measure(face, barWidth, geometry);
  fits.set(face, known.set(key, fit));
  return fit;
}
