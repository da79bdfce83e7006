import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import { canEditConstraint } from '@/models/plan/rights';
import type { Constraint } from '@/models/types';

export function useCanEditConstraint(constraint: Constraint): boolean {
  const setup = useSetup();
  const me = useMe();
  return !useReadOnly() && canEditConstraint(setup, me, constraint);
}
