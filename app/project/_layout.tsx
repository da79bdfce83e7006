import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { Activity as Pausable, type ReactElement, type ReactNode } from 'react';

import { ReasonPickerHost } from '@/components/activity/ReasonPicker';
import { ProjectHeader } from '@/components/sync/ProjectHeader';
import { ProjectProvider } from '@/components/sync/ProjectProvider';
import { TabBar } from '@/components/TabBar';
import type { ProjectParams, RootParams, TabParams } from '@/config/routes';
import { useNeedsReasonCount } from '@/hooks/useCommitments';
import { useMe } from '@/hooks/useProject';
import { useReadied } from '@/hooks/useReadied';
import { isPlanner } from '@/models/plan/rights';

import { ActivityScreen } from './activity';
import { BoardScreen } from './board';
import { CommitmentsScreen } from './commitments';
import { InsightsScreen } from './insights';
import { OfflineScreen } from './offline';
import { SetupScreen } from './setup';

/** Asked for through a function, a screen's modules are not evaluated until it is called. */
const LATER = {
  Activity: () => ActivityScreen,
  Commitments: () => CommitmentsScreen,
  Insights: () => InsightsScreen,
  Offline: () => OfflineScreen,
  Setup: () => SetupScreen,
};

const Stack = createNativeStackNavigator<ProjectParams>();
const Tab = createBottomTabNavigator<TabParams>();

/** A tab that is not in front keeps its state but drops its subscriptions, so an edit does not redraw it. */
function PausedBehind({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const inFront = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return <Pausable mode={inFront ? 'visible' : 'hidden'}>{children}</Pausable>;
}

function Readier(): null {
  useReadied(LATER);
  return null;
}

function CountedTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} counts={{ Commitments: useNeedsReasonCount() }} />;
}

function Tabs(): ReactElement {
  const me = useMe();
  return (
    <>
      <ProjectHeader />
      <Tab.Navigator
        tabBar={(props) => <CountedTabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <PausedBehind routeKey={route.key}>{children}</PausedBehind>}
      >
        <Tab.Screen name="Board" component={BoardScreen} />
        <Tab.Screen name="Commitments" getComponent={LATER.Commitments} />
        <Tab.Screen name="Insights" getComponent={LATER.Insights} />
        <Tab.Screen name="Offline" getComponent={LATER.Offline} />
        {isPlanner(me) && <Tab.Screen name="Setup" getComponent={LATER.Setup} />}
      </Tab.Navigator>
    </>
  );
}

export function ProjectLayout({ route }: NativeStackScreenProps<RootParams, 'Project'>): ReactElement {
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* The screen draws a Sheet; its route only gives it an address and a place in the back stack. */}
        <Stack.Screen
          name="Activity"
          getComponent={LATER.Activity}
          options={{ presentation: 'containedTransparentModal', animation: 'none' }}
        />
      </Stack.Navigator>
      <ReasonPickerHost />
      <Readier />
    </ProjectProvider>
  );
}
