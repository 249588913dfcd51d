import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DARK_THEME, LIGHT_THEME } from '@/constants/design';
import { ServicesContext } from '@/hooks/use-services';
import { ThemeContext } from '@/hooks/use-theme';
import type { Services } from '@/lib/services/interfaces';
import type { AppStore } from '@/lib/store/create-store';

import { FailureScreen } from './startup/FailureScreen';
import { Startup } from './startup/Startup';

export interface AppProps {
  services: Services;
  /** Created by the entry point, because the background task uses it without any component. */
  store: AppStore;
}

export function App({ services, store }: AppProps) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  // The native root view shows during modal transitions and keyboard animations.
  useEffect(() => void setBackgroundColorAsync(theme.page), [theme]);

  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView role="main">
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="auto" />
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <FailureScreen errorCode="unexpected" onRetry={resetErrorBoundary} />
                )}
              >
                <Startup />
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </ServicesContext>
    </Provider>
  );
}
