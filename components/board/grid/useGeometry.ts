import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Lane } from '@/models/board/lanes';

import { useBoardTools } from '../BoardContext';
import type { FaceOf } from '../cards/cardFace';
import { DENSITIES, type Geometry, geometryFor, type Room, ROOM_SCREEN } from '../metrics';
import { densityToFit } from './spacing';

/** What the header, tool bar and tabs take of a wide window's height. */
const AROUND_LANES = 188;

/** Keeps its identity while the sizes stay, since a new one lays out every lane again. */
export function useGeometry(given: Omit<Room, 'fontScale'>, lanes: readonly Lane[], faceOf: FaceOf): Geometry {
  const { viewWidth, oneLine, span, shown, hasDaysOff, selecting } = given;
  const { t } = useBoardTools();
  const { width, height, fontScale } = useWindowDimensions();
  const pattern = shown.map(Number).join('');
  const room = useMemo(
    () => ({
      viewWidth,
      fontScale,
      oneLine,
      span,
      hasDaysOff,
      selecting,
      shown: [...pattern].map((each) => each === '1'),
    }),
    [viewWidth, fontScale, oneLine, span, hasDaysOff, selecting, pattern],
  );
  const squeezes = width >= ROOM_SCREEN && !oneLine;
  const density = useMemo(
    () => (squeezes ? densityToFit(height - AROUND_LANES, lanes, room, faceOf, t) : DENSITIES[0]),
    [squeezes, height, lanes, room, faceOf, t],
  );
  return useMemo(() => geometryFor(room, density), [room, density]);
}
