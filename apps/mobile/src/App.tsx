import './i18n';
import { ThemeProvider } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppearanceProvider } from './core/ui/AppearanceProvider';
import { ErrorBoundary } from './core/ui/ErrorBoundary';
import { ServicesProvider } from './core/startup/ServicesProvider';
import { Toasts } from './core/ui/Toasts';
import { RootNavigator } from './navigation/RootNavigator';
import type { RunningApp } from './startApp';

interface AppProps {
  app: RunningApp;
}

export function App({ app }: AppProps): ReactElement {
  const session = useStore(app.session);
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider scheme="system">
          <ErrorBoundary>
            <ServicesProvider runtime={app}>
              <AppearanceProvider>
                <RootNavigator session={session} />
                <Toasts />
              </AppearanceProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
