import { useTheme } from '@hereabouts/design';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import type { Routes } from '../routes';

export const Stack = createNativeStackNavigator<Routes>();

/** Each screen draws its own header. */
export const screenOptions = { headerShown: false };

interface ThemedNavigationProps {
  ref?: Ref<NavigationContainerRef<Routes>>;
  children: ReactNode;
}

export function ThemedNavigation({ ref, children }: ThemedNavigationProps): ReactElement {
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
    <NavigationContainer ref={ref} theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
