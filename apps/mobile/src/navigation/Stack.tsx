import { useTheme } from '@hereabouts/design';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Routes } from '../routes';

export const Stack = createNativeStackNavigator<Routes>();

/** Each screen draws its own header. */
export const screenOptions = { headerShown: false };

interface ThemedNavigationProps {
  children: ReactNode;
}

export function ThemedNavigation({ children }: ThemedNavigationProps): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors]
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
