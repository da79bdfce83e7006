import { findFocusedRoute, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { ProjectContext } from '@/hooks/useProject';
import type { Week } from '@/models/types';
import { isWeek } from '@/models/plan/weeks';

import { ProjectNotReady } from './ProjectNotReady';

/** Opens a project, keeps it current, and shows its children once there is a plan. */
export function ProjectProvider({ projectId, children }: { projectId: string; children: ReactNode }): ReactElement {
  const { workspace, userId } = useAccount();
  const navigation = useNavigation();
  const open = useMemo(() => ({ sync: workspace.project(projectId), userId }), [workspace, projectId, userId]);
  const ready = useStore(open.sync.state, (state) => state.status === 'ready');

  useEffect(() => {
    const state = navigation.getState();
    const { week } = ((state && findFocusedRoute(state)?.params) ?? {}) as { week?: Week };
    return open.sync.open(week && isWeek(week) ? week : undefined);
  }, [open, navigation]);

  return <ProjectContext value={open}>{ready ? children : <ProjectNotReady />}</ProjectContext>;
}
