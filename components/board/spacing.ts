import type { TFunction } from 'i18next';

import { size } from '@/constants/theme';
import type { Lane } from '@/models/board/lanes';
import type { Spacing } from '@/models/board/layout';
import { lineCount } from '@/models/board/textFit';

import { type CardFace, type CardFit, type FaceOf, fitOf } from './cardFace';
import { DETAIL, type Geometry, LANE, TITLE, widthOf } from './metrics';
import { laneFigures } from './ppcWording';

/** Where the days scroll sideways, a long card's text must still fit when only its last day is in view. */
export function fitOnBoard(face: CardFace, width: number, geometry: Geometry): CardFit | null {
  const { oneLine, fitted, edges, gap, fontScale } = geometry;
  return oneLine ? null : fitOf(face, fitted ? width : edges[1] - gap, fontScale);
}

export interface LaneWords {
  name: string;
  figures: string;
}

export function laneWords(lane: Lane, { fitted, oneLine }: Geometry, t: TFunction): LaneWords {
  return {
    name: lane.deleted ? t('board.deletedLane', { name: lane.name }) : lane.name,
    figures: laneFigures(t, lane.tally).join(fitted && !oneLine ? '\n' : ' · '),
  };
}

export const labelPadding = ({ oneLine }: Geometry): number => (oneLine ? 4 : LANE.padY);

/** The height of a lane's name and figures where they stand beside it. */
export function labelHeight({ name, figures }: LaneWords, geometry: Geometry): number {
  const { edges, fontScale } = geometry;
  const width = (edges[0] - LANE.stripe - LANE.padX) / fontScale;
  const figureLines = figures.split('\n').reduce((sum, line) => sum + lineCount(line, widthOf.detail, width), 0);
  const text = lineCount(name, widthOf.title, width) * TITLE.lineHeight + figureLines * DETAIL.lineHeight;
  return Math.ceil(text * fontScale) + 2 * labelPadding(geometry);
}

/** The lane that quick add is on gets a spare row, so that each of its days can be tapped however full it is. */
export function spacingFor(geometry: Geometry, faceOf: FaceOf, t: TFunction, addingTo: string | null): Spacing {
  const { edges, gap, laneHead, slimRow, fitted, oneLine } = geometry;
  const emptyLane = laneHead + (oneLine ? size.target : 64);
  return {
    edges,
    gap,
    laneHead,
    cardHeight: ({ commitment }, width) => fitOnBoard(faceOf(commitment), width, geometry)?.height ?? slimRow,
    laneHeight: (lane, cardsEnd) =>
      Math.max(
        cardsEnd + (lane.id === addingTo ? slimRow : 0),
        emptyLane,
        fitted ? labelHeight(laneWords(lane, geometry, t), geometry) : 0,
      ),
  };
}
