import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './design-system/theme';
import { Root } from './navigation/Root';
import type { Services } from './services/services';
import { AccessContext, ServicesContext } from './shared/context/contexts';
import { createAccess, type Access } from './shared/services/access';
import { watchConnectivity } from './shared/services/connectivity';
import {
  restorePreferences,
  usePreferences,
} from './shared/services/preferences';
import { CrashScreen } from './view/screens/Crash/CrashScreen';

/** Restores what the phone has stored, behind the splash screen. Null until that is done. */
function useLaunch(services: Services): Access | null {
  const [restored, setRestored] = useState<Access | null>(null);
  useEffect(() => {
    const access = createAccess(services);
    const stopWatching = watchConnectivity();
    // What cannot be restored leaves the defaults and the sign-in screen.
    Promise.allSettled([restorePreferences(), access.restore()]).then(() => {
      setRestored(access);
      services.hideSplash();
    });
    return () => {
      stopWatching();
      access.store.getState().session?.close();
    };
  }, [services]);
  return restored;
}

function useIsDark({ applyTheme }: Services): boolean {
  const theme = usePreferences(preferences => preferences.theme);
  const systemTheme = useColorScheme();
  useEffect(() => applyTheme(theme), [applyTheme, theme]);
  return (theme === 'system' ? systemTheme : theme) === 'dark';
}

export function App({ services }: { services: Services }): ReactNode {
  const access = useLaunch(services);
  const isDark = useIsDark(services);
  return (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ThemeProvider isDark={isDark} Gradient={services.Gradient}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ServicesContext value={services}>
                <AccessContext value={access}>
                  {access && <Root />}
                </AccessContext>
              </ServicesContext>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
