import { ThemeProvider, useTheme } from '@hereabouts/design';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar } from 'react-native';
import { usePreferences } from '../services/hooks';

interface AppearanceProviderProps {
  children: ReactNode;
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

export function AppearanceProvider({ children }: AppearanceProviderProps): ReactElement {
  const { appearance } = usePreferences();
  // For what the system draws: navigation bar, scroll indicators, text menus and pickers.
  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    [appearance]
  );

  return (
    <ThemeProvider scheme={appearance}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}
