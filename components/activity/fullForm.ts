import { useEffect, useState } from 'react';

import type { ActivitySet } from '@/models/types';

export interface HandedEntry {
  values: ActivitySet;
  /** Until then the entry stays where it was typed, so closing the form loses nothing. */
  onSaved?: () => void;
}

let handed: HandedEntry | undefined;

/** Fills the next form that opens for a new activity. */
export function handToFullForm(entry: HandedEntry): void {
  handed = entry;
}

export function useHandedEntry(): HandedEntry | undefined {
  const [entry] = useState(handed);
  useEffect(() => void (handed = undefined), []);
  return entry;
}
