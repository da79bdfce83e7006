import { DefaultTheme, NavigationContainer, type Theme, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionBoundary } from '@/components/account/SessionBoundary';
import { BreakdownBoundary } from '@/components/BreakdownBoundary';
import { Startup } from '@/components/Startup';
import { DialogHost, ToastHost } from '@/components/ui';
import { linking, type RootParams } from '@/config/routes';
import { colors } from '@/constants/theme';
import { useAccount, useIsStoppedAtGate } from '@/hooks/useAccount';
import { startDevice } from '@/hooks/useDevice';
import { keepInStep } from '@/services/platform/account';

import { GateScreen } from './gate';
import { JoinScreen } from './join';
import { ProjectLayout } from './project/_layout';
import { ProjectsScreen } from './projects';
import { SettingsScreen } from './settings';
import { SignInScreen } from './sign-in';

const Stack = createNativeStackNavigator<RootParams>();

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

function ProjectsOrGate(): ReactElement | null {
  const stoppedAtGate = useIsStoppedAtGate();
  // Behind an open project it would be redrawn on every edit. A phone keeps it, since a swipe back shows it.
  if (!useIsFocused() && Platform.OS === 'web') return null;
  return stoppedAtGate ? <GateScreen /> : <ProjectsScreen />;
}

function Screens(): ReactElement {
  const account = useAccount();
  // After the screens' own effects, so that the project in the address is open by now, and is shown before any call.
  useEffect(() => keepInStep(account), [account]);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <BreakdownBoundary name={route.name}>{children}</BreakdownBoundary>}
    >
      <Stack.Screen name="Projects" component={ProjectsOrGate} />
      <Stack.Screen name="Project" component={ProjectLayout} getId={({ params }) => params.projectId} />
      <Stack.Screen name="Join" getComponent={() => JoinScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Gate" getComponent={() => GateScreen} />
    </Stack.Navigator>
  );
}

export function Weekboard(): ReactElement {
  // Storage opens while the font loads.
  useEffect(() => void startDevice(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <Startup>
          <BreakdownBoundary name="the app">
            <SessionBoundary signIn={(device) => <SignInScreen device={device} />}>
              <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
                <Screens />
              </NavigationContainer>
            </SessionBoundary>
            <DialogHost />
          </BreakdownBoundary>
          <ToastHost />
        </Startup>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
