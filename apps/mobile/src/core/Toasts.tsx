import { spacing, Toast as ToastBody } from '@hereabouts/design';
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

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}
