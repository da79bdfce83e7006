import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { Activity as Pausable, type ReactElement, type ReactNode, useEffect } from 'react';

import { ReasonPickerHost } from '@/components/activity/ReasonPicker';
import { BreakdownBoundary } from '@/components/BreakdownBoundary';
import { ProjectHeader } from '@/components/sync/ProjectHeader';
import { ProjectProvider } from '@/components/sync/ProjectProvider';
import { UndoKey } from '@/components/sync/UndoKey';
import { TabBar } from '@/components/TabBar';
import { ToastPlace, useOwnToastPlaces } from '@/components/ui';
import type { ProjectParams, RootParams, TabParams } from '@/config/routes';
import { useNeedsReasonCount } from '@/hooks/useCommitments';
import { useMe, usePlan } from '@/hooks/useProject';
import { isPlanner } from '@/models/plan/rights';

import { ActivityScreen } from './activity';
import { BoardScreen } from './board';
import { CommitmentsScreen } from './commitments';
import { InsightsScreen } from './insights';
import { OfflineScreen } from './offline';
import { SetupScreen } from './setup';

const PRELOAD_AFTER_MS = 100;

const Stack = createNativeStackNavigator<ProjectParams>();
const Tab = createBottomTabNavigator<TabParams>();

/** A tab that is not in front keeps its state but drops its subscriptions, so an edit does not redraw it. */
function PausedBehind({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const inFront = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return <Pausable mode={inFront ? 'visible' : 'hidden'}>{children}</Pausable>;
}

/** Evaluates the activity sheet's modules once the plan is read, which takes a quarter off the first tap on a card. */
function ActivityPreloader(): null {
  const isWhole = usePlan((plan) => plan.isWhole);
  useEffect(() => {
    if (!isWhole) return;
    const timer = setTimeout(() => ActivityScreen, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isWhole]);
  return null;
}

function CountedTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ToastPlace at="foot" />
      <TabBar {...props} counts={{ Commitments: useNeedsReasonCount() }} />
    </>
  );
}

/** Stands outside the project's stack, so that opening an activity does not take the focus from it. */
function OwnToastPlaces(): null {
  useOwnToastPlaces(useIsFocused());
  return null;
}

/** A screen that is asked for through a function is not evaluated until it is first shown. */
function Tabs(): ReactElement {
  const me = useMe();
  return (
    <>
      <ProjectHeader />
      <Tab.Navigator
        tabBar={(props) => <CountedTabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <PausedBehind routeKey={route.key}>
            <BreakdownBoundary name={route.name}>{children}</BreakdownBoundary>
          </PausedBehind>
        )}
      >
        <Tab.Screen name="Board" component={BoardScreen} />
        <Tab.Screen name="Commitments" getComponent={() => CommitmentsScreen} />
        <Tab.Screen name="Insights" getComponent={() => InsightsScreen} />
        <Tab.Screen name="Offline" getComponent={() => OfflineScreen} />
        {isPlanner(me) && <Tab.Screen name="Setup" getComponent={() => SetupScreen} />}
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
          getComponent={() => ActivityScreen}
          options={{ presentation: 'containedTransparentModal', animation: 'none' }}
        />
      </Stack.Navigator>
      <ReasonPickerHost />
      <OwnToastPlaces />
      <UndoKey />
      <ActivityPreloader />
    </ProjectProvider>
  );
}
