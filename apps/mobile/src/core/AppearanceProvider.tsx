import { ThemeProvider, useTheme } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { usePreferences } from './hooks';

interface AppearanceProviderProps {
  children: ReactNode;
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

export function AppearanceProvider({ children }: AppearanceProviderProps): ReactElement {
  return (
    <ThemeProvider scheme={usePreferences().appearance}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}
