import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { View } from '@/components/ui/base/plain';
import { colors, radius } from '@/constants/theme';
import { type Edges, spanBox } from '@/models/board/layout';

import { CardEnds, withEnds } from './CardEnds';
import type { CardFace, Stretch } from './cardFace';
import { Hatch } from '../grid/Hatch';

const OUTLINE = `inset 0 0 0 1px ${colors.controlBorder}`;

/** Fading the fill alone keeps the text readable. */
const fillOf = (fill: string, faded: boolean): string => (faded ? `${fill}59` : fill);

const fadedEdge = ({ faded, mark }: CardFace): ViewStyle | false =>
  faded && { borderColor: `${mark}80`, borderWidth: 1, borderStyle: 'dashed' };

/** For a card that is all one colour, which then needs no element of its own. */
export function plainSurface(face: CardFace): ViewStyle {
  const { fill, mark, stripe, faded, warning, isOutline } = face;
  return {
    backgroundColor: fillOf(fill, faded),
    ...fadedEdge(face),
    ...(isOutline && { boxShadow: OUTLINE }),
    ...(warning && !faded && { boxShadow: `inset 0 0 0 2px ${mark}` }),
    ...(stripe && { borderLeftColor: stripe.colour, borderLeftWidth: stripe.width }),
  };
}

/** A gap on days that are hidden is none. */
export const stretchesShown = ({ stretches }: CardFace, edges: Edges): Stretch[] =>
  stretches().filter(({ first, last }) => edges[last + 1] > edges[first]);

interface Props {
  face: CardFace;
  edges: Edges;
  /** Within the card. */
  left: number;
  width: number;
  selected?: boolean;
  stretches?: boolean;
}

/** Lies behind the words of a card that has several fills or a gap, or beside those of a short bar. */
export function CardSurface({ face, edges, left, width, selected, stretches }: Props): ReactElement {
  const { bar, stripe, faded, warning, mark } = face;
  const whole = spanBox(edges, bar);
  const origin = whole.left + (whole.width - width) / 2;
  const shown = stretchesShown(face, edges);
  const isOneFill = shown.length === 1;
  const ring = selected ? colors.primary : warning && !faded && mark;
  const shadows = [
    ...(shown.some(({ fill }) => fill === 'outline') ? [OUTLINE] : []),
    ...(ring ? [`0 0 0 2px ${ring}`] : []),
  ];
  return (
    <View
      style={[
        styles.surface,
        isOneFill && { backgroundColor: fillOf(face.fill, faded) },
        fadedEdge(face),
        { boxShadow: shadows.join() || undefined },
        stretches && withEnds,
        { left, width },
      ]}
    >
      {!isOneFill &&
        shown.map((stretch) => {
          const { first, last, fill } = stretch;
          const box = { left: edges[first] - origin, width: edges[last + 1] - edges[first] };
          if (fill === 'gap') return <Hatch key={first} {...box} />;
          return (
            fill !== 'outline' && (
              <View key={first} style={[styles.fill, { backgroundColor: fillOf(fill, faded) }, box]} />
            )
          );
        })}
      {stripe && <View style={[styles.fill, { backgroundColor: stripe.colour }, { left: 0, width: stripe.width }]} />}
      {stretches && <CardEnds />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    zIndex: -1,
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  fill: { position: 'absolute', top: 0, bottom: 0 },
});
