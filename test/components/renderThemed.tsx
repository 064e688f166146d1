import { ThemeProvider } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { render, type RenderResult } from 'vitest-browser-react';

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider scheme="light">{children}</ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

export function renderThemed(element: ReactElement): Promise<RenderResult> {
  return render(element, { wrapper: Providers });
}
