import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import type { ImportPlan } from '@/models/import/plan/outcome';
import { editableCompanies, isPlanner } from '@/models/plan/rights';

import { Preview } from './Preview';
import { SourceSheet } from './SourceSheet';
import { useFileDrop } from './useFileDrop';
import { type SourceSteps, useSource } from './useSource';

interface Import extends Pick<SourceSteps, 'start' | 'pick'> {
  /** The sheet of the present step, for the caller to draw. */
  sheet: ReactNode;
}

/** Import, which a file dropped on the caller's screen starts too. Null for someone who may add no work. */
export function useImport(onImported?: (outcome: ImportPlan) => void): Import | null {
  const [setup, me, readOnly] = [useSetup(), useMe(), useReadOnly()];
  const mayImport = !readOnly && (isPlanner(me) || editableCompanies(setup, me).length > 0);
  const source = useSource();
  const { step, start, pick, close, read } = source;
  useFileDrop(useIsFocused() && mayImport ? read : null);
  if (!mayImport) return null;
  const sheet =
    step.at === 'preview' ? (
      <Preview opened={step} onBack={start} onClose={close} onDrop={read} onImported={onImported} />
    ) : (
      step.at !== 'closed' && <SourceSheet {...source} step={step} />
    );
  return { start, pick, sheet };
}
