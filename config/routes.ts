import { getStateFromPath, type LinkingOptions, type NavigatorScreenParams } from '@react-navigation/native';

import type { Week } from '@/models/types';
import { askedLink } from '@/services/platform/links';

export type TabParams = {
  Board: { week?: Week } | undefined;
  Commitments: undefined;
  Insights: undefined;
  Offline: undefined;
  Setup: undefined;
};

export type ProjectParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `activityId` is `NEW_ACTIVITY` to make one. `week` is the week in which the user saw it. */
  Activity: { activityId: string; week?: Week };
};

export type RootParams = {
  Gate: undefined;
  Projects: undefined;
  /** On the web the code is in the address's fragment, which the navigator does not read. */
  Join: { code?: string } | undefined;
  Settings: undefined;
  Project: NavigatorScreenParams<ProjectParams> & { projectId: string };
};

export const NEW_ACTIVITY = 'new';

declare global {
  namespace ReactNavigation {
    /** `navigate` bubbles up, so a tab reaches all of these by name; Activity reaches a tab through `Tabs`. */
    interface RootParamList extends RootParams, ProjectParams, TabParams {}
  }
}

/** A card that is opened by its address closes onto the board of its own week. */
function withBoardBehindCard(state: ReturnType<typeof getStateFromPath>): typeof state {
  const [tabs, card] = state?.routes.at(-1)?.state?.routes ?? [];
  const { week } = (card?.params ?? {}) as { week?: Week };
  if (card?.name === 'Activity' && week)
    Object.assign(tabs, { state: { routes: [{ name: 'Board', params: { week } }] } });
  return state;
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['weekboard://'],
  getInitialURL: askedLink,
  // A phone hands over the whole link, fragment and all.
  getStateFromPath: (path, options) =>
    withBoardBehindCard(getStateFromPath(path.replace(/\/join\/?#/, '/join/'), options)),
  config: {
    path: 'app',
    initialRouteName: 'Projects',
    screens: {
      Gate: 'subscription',
      Projects: 'projects',
      Join: 'join/:code?',
      Settings: 'settings',
      Project: {
        path: 'projects/:projectId',
        initialRouteName: 'Tabs',
        screens: {
          Tabs: {
            screens: {
              Board: 'board',
              Commitments: 'commitments',
              Insights: 'insights',
              Offline: 'offline',
              Setup: 'setup',
            },
          },
          Activity: 'activities/:activityId',
        },
      },
    },
  },
};

/** The params that open a project on one of its tabs: `navigate('Project', projectTab(id))`. */
export function projectTab(projectId: string, tab: keyof TabParams = 'Board'): RootParams['Project'] {
  return { projectId, screen: 'Tabs', params: { screen: tab } };
}
