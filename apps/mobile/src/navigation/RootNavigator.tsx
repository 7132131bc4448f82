import { spacing } from '@pare/design-tokens';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { pageStyles } from '../components/Screen';
import { HelpScreen, PrivacyScreen } from '../screens/about/ArticleScreens';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { LogScreen } from '../screens/about/LogScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { CompressSettingsScreen } from '../screens/compress-settings/CompressSettingsScreen';
import { FreeSpaceScreen } from '../screens/free-space/FreeSpaceScreen';
import { GateScreen } from '../screens/gate/GateScreen';
import { AssetViewerScreen } from '../screens/library/AssetViewerScreen';
import { isQueueOpen } from '../screens/queue/is-queue-open';
import { getEngine, useEngineState } from '../stores/engine-store';
import { useTheme } from '../theme/theme';
import { ThemeProvider } from '../theme/ThemeProvider';
import { HomeTabs } from './HomeTabs';
import type { RouteParams, TabName } from './routes';

const Stack = createStackNavigator<RouteParams>();

function getInitialTab(): TabName {
  return getEngine().queues.getQueues().some(isQueueOpen) ? 'queue' : 'library';
}

/** Pictures are judged against a dark surround, whatever the system's colour scheme. */
function renderDarkLayout({ children }: { children: ReactElement }): ReactElement {
  return <ThemeProvider scheme="dark">{children}</ThemeProvider>;
}

export function RootNavigator(): ReactElement {
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const access = useEngineState((engine) => engine.access.getAccess());
  // Someone who launches with limited access has seen the gate's offer before.
  const [isLimitedAccepted, setIsLimitedAccepted] = useState(access === 'limited');
  const isGatePassed = access === 'granted' || (access === 'limited' && isLimitedAccepted);

  return (
    <NavigationContainer
      theme={scheme === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // The default of 50 pt would take the drag of a slider that is at its minimum.
          gestureResponseDistance: spacing.xl,
          cardStyle: pageStyles.fill,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {isGatePassed ? (
          <>
            <Stack.Screen
              name="Home"
              component={HomeTabs}
              initialParams={{ tab: getInitialTab() }}
            />
            <Stack.Screen name="FreeSpace" component={FreeSpaceScreen} />
            <Stack.Screen name="CompressSettings" component={CompressSettingsScreen} />
            <Stack.Screen
              name="AssetViewer"
              component={AssetViewerScreen}
              layout={renderDarkLayout}
            />
            <Stack.Screen
              name="Compare"
              component={CompareScreen}
              layout={renderDarkLayout}
              // The swipe to go back would compete with panning and the wipe.
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="Log" component={LogScreen} />
          </>
        ) : (
          <Stack.Screen name="Gate">
            {() => <GateScreen access={access} onContinue={() => setIsLimitedAccepted(true)} />}
          </Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
