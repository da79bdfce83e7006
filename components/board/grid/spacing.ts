import type { TFunction } from 'i18next';

import { size } from '@/constants/theme';
import type { Lane } from '@/models/board/lanes';
import { layOutWith, type Spacing } from '@/models/board/layout';
import { lineCount } from '@/models/board/textFit';

import { barFitOf } from '../cards/barFit';
import type { FaceOf } from '../cards/cardFace';
import { fitOf } from '../cards/cardFit';
import {
  DENSITIES,
  type Density,
  DETAIL,
  type Geometry,
  geometryFor,
  LANE,
  type Room,
  SELECTION_BAR,
  TITLE,
  widthOf,
} from '../metrics';
import { laneFigures } from '@/components/insights/ppcWording';

export interface LaneWords {
  name: string;
  figures: string;
}

/** A PPC is one week's, so a lane has none in the lookahead. */
export const laneWords = (lane: Lane, { isLookahead }: Geometry, t: TFunction): LaneWords => ({
  name: lane.deleted ? t('board.deletedLane', { name: lane.name }) : lane.name,
  figures: isLookahead ? '' : laneFigures(t, lane.tally).join(' · '),
});

export const labelPadding = ({ density }: Geometry): number => density.gap + density.padY - 2;

/** The height of a lane's name and figures where they stand beside it. */
export function labelHeight({ name, figures }: LaneWords, geometry: Geometry): number {
  const { edges, fontScale, isLookahead } = geometry;
  const width = (edges[0] - LANE.stripe - LANE.padX) / fontScale;
  const text =
    lineCount(name, widthOf.title, width) * TITLE.lineHeight +
    (isLookahead ? 0 : lineCount(figures, widthOf.detail, width) * DETAIL.lineHeight);
  return Math.ceil(text * fontScale) + 2 * labelPadding(geometry);
}

/** The lane that quick add is on gets a spare row, so that each of its days can be tapped however full it is. */
export function spacingFor(geometry: Geometry, faceOf: FaceOf, t: TFunction, addingTo: string | null): Spacing {
  const { edges, density, laneHead, slimRow, namesBeside, oneLine } = geometry;
  const emptyLane = laneHead + size.target + (oneLine && namesBeside ? 0 : 2 * density.gap);
  return {
    edges,
    gap: density.gap,
    laneHead,
    fitOf: (bar, width) =>
      geometry.isLookahead
        ? barFitOf(faceOf(bar), width, geometry)
        : { height: fitOf(faceOf(bar), width, geometry)?.height ?? slimRow, beside: 0 },
    laneHeight: (lane, cardsEnd) =>
      Math.max(
        cardsEnd + (lane.id === addingTo ? slimRow : 0),
        lane.bars.length === 0 ? emptyLane : 0,
        namesBeside ? labelHeight(laneWords(lane, geometry, t), geometry) : 0,
      ),
  };
}

const LOWEST_ROW = { week: TITLE.lineHeight + DETAIL.lineHeight, lookahead: 28 };

/**
 * The loosest density at which the whole week is `height` high at most. A week far too long for that is not squeezed, but
 * the lookahead is, since it is there to show much at once.
 */
export function densityToFit(
  height: number,
  lanes: readonly Lane[],
  room: Room,
  faceOf: FaceOf,
  t: TFunction,
): Density {
  const rows = lanes.reduce((sum, lane) => sum + Math.max(...lane.work, 1), 0);
  if (rows * LOWEST_ROW[room.span > 1 ? 'lookahead' : 'week'] > height) return DENSITIES[room.span > 1 ? 2 : 0];
  // A week that is nearly too long is squeezed one step, which leaves room for the selection's bar.
  const fits = (density: Density, step: number): boolean => {
    const geometry = geometryFor(room, density);
    const needed = geometry.dayHead + layOutWith(spacingFor(geometry, faceOf, t, null))(lanes).height;
    return needed + (step === 0 ? SELECTION_BAR : 0) <= height;
  };
  const tightest = room.span > 1 ? 3 : 2;
  return DENSITIES.slice(0, tightest).find(fits) ?? DENSITIES[tightest];
}
