import { useEffect } from 'react';

import { USUAL_PAPER } from '@/config/region';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePlan, useProjectState, useProjectSync } from '@/hooks/useProject';
import type { Paper, Printout } from '@/models/print/printout';
import { answerSystemPrint, print } from '@/services/platform/print';

export interface Printer {
  /** False until the whole plan has been read: a part of it would print wrong figures. */
  ready: boolean;
  /** Kept per project on this device. */
  paper: Paper;
  setPaper(paper: Paper): void;
  print(): Promise<void>;
}

/** Prints what `printoutNow` gives, when asked and also when the browser's own Print is used on the calling screen. */
export function usePrinter(printoutNow: () => Printout): Printer {
  const sync = useProjectSync();
  const ready = usePlan((plan) => plan.isWhole);
  const stored = useProjectState(({ preferences }) => preferences.paper);
  const paper = stored === 'letter' || stored === 'a4' ? stored : USUAL_PAPER;
  const latest = useLatestCallback(printoutNow);
  useEffect(() => (ready ? answerSystemPrint(latest) : undefined), [ready, latest]);
  return { ready, paper, setPaper: (next) => sync.setPreference('paper', next), print: () => print(latest(), paper) };
}
