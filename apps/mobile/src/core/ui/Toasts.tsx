import { headerHeight, spacing, Toast as ToastBody } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

const TONES = { success: 'success', info: 'accent', error: 'danger' } as const;

const config: ToastConfig = Object.fromEntries(
  Object.entries(TONES).map(([type, tone]): [string, ToastConfig[string]] => [
    type,
    ({ text1, isVisible, hide }) =>
      isVisible && text1 ? <ToastBody tone={tone} title={text1} onPress={() => hide()} /> : null,
  ])
);

interface ToastsProps {
  /** The height of a bar that pushes the header down. */
  barHeight?: number;
}

/** Shows toasts beneath the header, so that Back stays in reach. The one mounted last is used. */
export function Toasts({ barHeight = 0 }: ToastsProps): ReactElement {
  const headerEnd = useSafeAreaInsets().top + barHeight + headerHeight;
  return <Toast config={config} topOffset={headerEnd + spacing.xs} />;
}
