import type { Services } from '@pare/contracts';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { useEngineStore } from './stores/engine-store';
import { launchApp } from './stores/launch';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isLaunched = useEngineStore((state) => state.runtime?.services === services);

  useEffect(() => {
    void launchApp(services);
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider scheme={scheme}>
          {isLaunched ? (
            <RootNavigator />
          ) : (
            <LaunchScreen onRetry={() => void launchApp(services)} />
          )}
          <Toast />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
