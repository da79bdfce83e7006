import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity, for memoised children, and always calls the newest `handler`. */
export function useLatestCallback<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
