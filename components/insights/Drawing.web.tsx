import { createElement, type ReactElement } from 'react';

import type { DrawingProps } from './Drawing';

export const Drawing = ({ shapes, ...size }: DrawingProps): ReactElement => (
  <svg aria-hidden className="text" {...size}>
    {shapes.map(({ tag, props, text, testID }, key) =>
      createElement(tag, { key, 'data-testid': testID, ...props }, text),
    )}
  </svg>
);
