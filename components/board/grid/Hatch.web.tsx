import { colors } from '@/constants/theme';

import type * as Native from './Hatch';
import { HATCH } from '../metrics';

const background = `repeating-linear-gradient(135deg, ${colors.border} 0 ${HATCH}px, ${colors.surfaceAlt} 0 ${2 * HATCH}px)`;

export const Hatch: typeof Native.Hatch = (box) => (
  <div data-testid="hatch" style={{ position: 'absolute', top: 0, bottom: 0, background, ...box }} />
);
