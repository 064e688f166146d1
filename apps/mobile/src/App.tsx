import './i18n';
import { ThemeProvider } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './core/ui/AppearanceProvider';
import { ErrorBoundary } from './core/ui/ErrorBoundary';
import { ServicesProvider } from './core/startup/ServicesProvider';
import { Toasts } from './core/ui/Toasts';
import type { Device } from './native/device';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  device: Device;
}

export function App({ device }: AppProps): ReactElement {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider scheme="system">
          <ErrorBoundary>
            <ServicesProvider device={device}>
              <AppearanceProvider>
                <RootNavigator />
                <Toasts />
              </AppearanceProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
