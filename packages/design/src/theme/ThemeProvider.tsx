import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { drainedPalettes, palettes, type Colors, type Scheme } from '../tokens/colors';

type SchemePreference = Scheme | 'system';

export interface Theme {
  scheme: Scheme;
  drained: boolean;
  colors: Colors;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  /** Left out, it follows the provider above, or else the system. */
  scheme?: SchemePreference;
  /** Turns everything inside grey, as in a faded conversation. */
  drained?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  scheme: preference,
  drained = false,
  children,
}: ThemeProviderProps): ReactElement {
  const parent = useContext(ThemeContext);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? system : (preference ?? parent?.scheme ?? system);
  const theme = useMemo<Theme>(
    () => ({ scheme, drained, colors: (drained ? drainedPalettes : palettes)[scheme] }),
    [scheme, drained]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}
