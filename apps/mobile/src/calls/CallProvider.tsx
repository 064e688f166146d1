import { touchTarget } from '@hereabouts/design';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CoveredContext } from '../core/ui/covered';
import { Toasts } from '../core/ui/Toasts';
import { CallBar } from './CallBar';
import { CallContext, type Calls } from './CallContext';
import { callInBar } from './engine/callScreen';
import { isActive } from './engine/state';
import { CallScreen } from './screen/CallScreen';
import type { CallServices } from './start';

/** Shows a call over the whole app or, once minimised, as a bar above it. */
export function CallProvider({
  services,
  children,
}: PropsWithChildren<{ services: CallServices }>): ReactElement {
  const machine = services.callMachine;
  const insets = useSafeAreaInsets();
  const state = useStore(machine.store);
  const inBar = callInBar(state, useStore(machine.minimisedId));
  const onScreen = inBar || state.phase === 'idle' ? undefined : state;

  const calls = useMemo<Calls>(
    () => ({
      machine,
      dial(whom) {
        machine.minimisedId.setState(null);
        machine.dial(whom);
      },
      minimise() {
        const now = machine.store.getState();
        if (isActive(now)) machine.minimisedId.setState(now.call.callId);
        else machine.dismiss();
      },
    }),
    [machine]
  );
  // The bar takes the status bar's room, so the screens beneath it must not leave that again.
  const insetsBeneath = useMemo(() => (inBar ? { ...insets, top: 0 } : insets), [inBar, insets]);

  return (
    <CallContext value={calls}>
      {/* Never flattened, or hiding it would move every screen to a new native parent. */}
      <View collapsable={false} aria-hidden={onScreen !== undefined} style={styles.fill}>
        {inBar && <CallBar state={inBar} onPress={() => machine.minimisedId.setState(null)} />}
        <SafeAreaInsetsContext value={insetsBeneath}>
          <CoveredContext value={onScreen !== undefined}>{children}</CoveredContext>
        </SafeAreaInsetsContext>
        {inBar && <Toasts barHeight={touchTarget} />}
      </View>
      <CallScreen state={onScreen} />
    </CallContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
