import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { Point } from '@/models/board/layout';

import type { FollowerProps } from './Follower';

export function Follower({ point, children }: FollowerProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const place = ({ x, y }: Point): void =>
      element.current?.style.setProperty('transform', `translate(${x}px, ${y}px)`);
    place(point.getState());
    return point.subscribe(place);
  }, [point]);
  return (
    <div ref={element} style={{ position: 'absolute', top: 0, left: 0, willChange: 'transform' }}>
      {children}
    </div>
  );
}
