// A browser gives each positioned element a layer, and works through them all in every frame and at every touch.
// So the grip is the card's background, and the ends, which only set the cursor, exist only under the mouse.
import './cardEnds.css';

import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { END_GRIP } from '@/models/board/drop';

import { GRIP } from '../metrics';

export const { withEnds } = StyleSheet.create({
  withEnds: {
    backgroundImage: `linear-gradient(${GRIP.colour}, ${GRIP.colour})`,
    backgroundSize: `${GRIP.width}px ${GRIP.height}px`,
    backgroundPosition: `right ${GRIP.inset}px center`,
    backgroundRepeat: 'no-repeat',
  } as ViewStyle,
});

const WIDTHS = { '--start': `${END_GRIP.start}px`, '--finish': `${END_GRIP.finish}px` } as CSSProperties;

export const CardEnds = (): ReactElement => <div className="card-ends" style={WIDTHS} />;
