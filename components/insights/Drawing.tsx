import type { ElementType, ReactElement } from 'react';
import Svg, { Circle, Line, Polygon, Text } from 'react-native-svg';

import type { Shape } from './chartShapes';

export interface DrawingProps {
  shapes: Shape[];
  width: number;
  height: number;
}

const ELEMENTS: Record<Shape['tag'], ElementType> = {
  line: Line,
  polygon: Polygon,
  circle: Circle,
  text: Text,
};

export const Drawing = ({ shapes, ...size }: DrawingProps): ReactElement => (
  <Svg aria-hidden {...size}>
    {shapes.map(({ tag, props, text, testID }, index) => {
      const Element = ELEMENTS[tag];
      return (
        <Element key={index} testID={testID} {...props}>
          {text}
        </Element>
      );
    })}
  </Svg>
);
