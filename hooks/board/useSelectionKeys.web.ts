import { useEffect, useRef } from 'react';

import type * as Native from './useSelectionKeys';

export const useSelectionKeys: typeof Native.useSelectionKeys = (onEscape) => {
  const shift = useRef(false);
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('click', ({ shiftKey }) => (shift.current = shiftKey), options);
    // An open sheet takes Escape for itself.
    const escape = ({ key }: KeyboardEvent): unknown =>
      key === 'Escape' && !document.querySelector('[aria-modal]') && onEscape();
    window.addEventListener('keydown', escape, options);
    return () => listening.abort();
  }, [onEscape]);
  return { isShiftClick: () => shift.current };
};
