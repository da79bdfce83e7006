import type { WorkspaceState } from '../sync/types';
import type { Entitlement } from './types';

/**
 * Stops only somebody who, by the server's own word, has neither a subscription nor a project. So members pass after
 * a lapse, to read their plan, and lack of signal never blocks anyone.
 */
export const isStoppedAtGate = (
  entitlement: Entitlement | null,
  { listed, projects }: Pick<WorkspaceState, 'listed' | 'projects'>,
): boolean => entitlement !== null && entitlement.status !== 'active' && listed && projects.length === 0;
