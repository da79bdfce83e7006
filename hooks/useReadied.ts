import { useEffect } from 'react';

import { usePlan } from './useProject';

const PAUSE_MS = 100;

/** Evaluates the modules that each getter names, one getter at a time, once the plan is read. */
export function useReadied(getters: Record<string, () => unknown>): void {
  const isWhole = usePlan((plan) => plan.isWhole);
  useEffect(() => {
    if (!isWhole) return;
    const timers = Object.values(getters).map((get, index) => setTimeout(get, (index + 1) * PAUSE_MS));
    return () => timers.forEach(clearTimeout);
  }, [getters, isWhole]);
}
