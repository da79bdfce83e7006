import { type CSSProperties, type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

import type { ScrollerProps } from './types';

/** One element scrolls both ways, so that the browser itself keeps heads and names in place, with no lag. */
export function Scroller({ ref, width, height, sideways, head, children, onScroll }: ScrollerProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollTo: ({ x, y }) => element.current?.scrollTo({ left: x, top: y }) }), []);
  useEffect(() => {
    // The drag's gesture would measure the page at every turn of the wheel.
    const listening = new AbortController();
    const options = { passive: true, signal: listening.signal };
    element.current?.addEventListener('wheel', (event) => event.stopPropagation(), options);
    return () => listening.abort();
  }, []);
  return (
    <div
      ref={element}
      data-testid="board-scroller"
      tabIndex={0}
      style={{ ...SCROLLER, overflowX: sideways ? 'auto' : 'hidden' }}
      onScroll={({ currentTarget }) => onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })}
    >
      <div style={{ ...HEAD, width }}>{head}</div>
      <div style={{ position: 'relative', width, height }}>{children}</div>
    </div>
  );
}

const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  // Adding a card does not lay out the page around it.
  contain: 'strict',
  overflowY: 'auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'none',
  scrollbarWidth: 'thin',
  // A card that takes the keyboard's focus must not end up under the heads.
  scrollPaddingTop: 72,
  // On a layer of its own it scrolls without being painted again.
  willChange: 'scroll-position',
};
const HEAD: CSSProperties = { position: 'sticky', top: 0, zIndex: 3 };
