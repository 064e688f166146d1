import { Overlay, TapGuard, ThemeProvider, useTheme } from '@hereabouts/design';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCalls } from '../CallContext';
import { isActive, type EndedCall, type LiveCall } from '../engine/state';
import { Ended } from './Ended';
import { Incoming } from './Incoming';
import { Ongoing } from './Ongoing';

interface CallScreenProps {
  state?: LiveCall | EndedCall;
}

/** Not a route, since a call must also cover an open sheet or dialog. */
export function CallScreen({ state }: CallScreenProps): ReactElement {
  const { t } = useTranslation('calls');
  const { minimise } = useCalls();
  return (
    <ThemeProvider scheme="dark">
      <Overlay visible={state !== undefined} label={t('screen')} onClose={minimise}>
        {state && <Ground state={state} />}
      </Overlay>
    </ThemeProvider>
  );
}

function Ground({ state }: Required<CallScreenProps>): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={[styles.ground, { backgroundColor, paddingTop, paddingBottom }]}>
      <StatusBar barStyle="light-content" />
      {state.phase === 'incoming' && <Incoming state={state} />}
      {isActive(state) && <Ongoing state={state} />}
      {state.phase === 'ended' && <Ended state={state} />}
      <TapGuard key={isActive(state) ? 'active' : state.phase} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
});
