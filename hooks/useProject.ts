import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { canEditWorkOf } from '@/models/plan/rights';
import { memberOf } from '@/models/plan/setup';
import type { Member, Setup } from '@/models/types';
import type { ProjectSync } from '@/services/sync/contracts';
import type { Pause, Plan, ProjectState } from '@/services/sync/types';
import { useWorkspaceState } from './useAccount';

export interface OpenProject {
  sync: ProjectSync;
  userId: string;
}

export const ProjectContext = createContext<OpenProject | null>(null);

export function useOpenProject(): OpenProject {
  const open = useContext(ProjectContext);
  if (!open) throw new Error('This screen must be inside a ProjectContext');
  return open;
}

/** The open project's actions: `edit`, `sync`, `historyOf` and the rest. Never causes a redraw. */
export const useProjectSync = (): ProjectSync => useOpenProject().sync;

/** Redraws only when the selected value changes, so select something that keeps its identity. */
export const useProjectState = <Value>(select: (state: ProjectState) => Value): Value =>
  useStore(useProjectSync().state, select);

/** Why the queue waits. Any call that has just gone unanswered counts, not only this project's. */
export function usePause(): Pause | null {
  const offline = useWorkspaceState((state) => state.offline);
  return useProjectState((state) => state.pause) ?? (offline ? 'offline' : null);
}

/** For screens, which are mounted only once there is a plan. A plan that has been there never goes away. */
export const usePlan = <Value>(select: (plan: Plan) => Value): Value =>
  useProjectState((state) => select(state.plan as Plan));

export const useSetup = (): Setup => usePlan((plan) => plan.setup);

/** The signed-in user as a member of the open project. */
export function useMe(): Member {
  const { userId } = useOpenProject();
  return usePlan((plan) => memberOf(plan.setup, userId) as Member);
}

/** True after a lapse, or while the server has forgotten the project: the plan stays visible and takes no edits. */
export const useReadOnly = (): boolean =>
  useProjectState((state) => !state.plan?.setup.project.subscribed || state.absence !== null);

/** Whether to show edit controls on that company's work. */
export function useCanEditWorkOf(companyId: string): boolean {
  const setup = useSetup();
  const me = useMe();
  return !useReadOnly() && canEditWorkOf(setup, me, companyId);
}
