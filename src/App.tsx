import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { AppContext, type AppDependencies } from './hooks/useAppContext';
import { useTheme } from './hooks/useTheme';
import { RootNavigator } from './routes/RootNavigator';
import { UnexpectedErrorScreen } from './screens/launch/ErrorScreens';

export function App({ wallet, views }: AppDependencies): ReactNode {
  const { isDark } = useTheme();
  const dependencies = useMemo(() => ({ wallet, views }), [wallet, views]);

  return (
    <AppContext value={dependencies}>
      <StoreProvider store={wallet.store}>
        <I18nextProvider i18n={wallet.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary
              FallbackComponent={UnexpectedErrorScreen}
              onError={(error) => wallet.platform.crashReporter.reportError(error)}
            >
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </AppContext>
  );
}
