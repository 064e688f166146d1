import { Icon, pinnedTextScale, spacing, Text, Touchable, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { personName } from '../people/person';
import { CallStatus } from './CallStatus';
import type { MediaSession } from './engine/mediaSession';
import { isActive, type EndedCall, type LiveCall } from './engine/state';

interface CallBarProps {
  state: LiveCall | EndedCall;
  onPress: () => void;
}

export function CallBar({ state, onPress }: CallBarProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const name = personName(state.call.peer);
  const tone = isActive(state) ? 'success' : 'muted';
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.tint[tone] }}>
      <Touchable aria-label={t('controls.back', { name })} onPress={onPress} style={styles.bar}>
        {isActive(state) ? (
          <Sending session={state.session} />
        ) : (
          <Icon name="phone-hangup" size={20} tone={tone} />
        )}
        <Text
          variant="secondary"
          weight="bold"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={pinnedTextScale}
          style={styles.name}
        >
          {name}
        </Text>
        <CallStatus state={state} variant="secondary" tone={tone} />
        <Icon name="arrow-expand" size={18} tone={tone} />
      </Touchable>
    </View>
  );
}

interface SendingProps {
  session: MediaSession;
}

/** Keeps it in sight that the camera is still on, or the microphone off. */
function Sending({ session }: SendingProps): ReactElement {
  const { cameraOn, muted } = useStore(session.state);
  return (
    <>
      <Icon name={cameraOn ? 'video' : 'phone-in-talk'} size={20} tone="success" />
      {muted && <Icon name="microphone-off" size={20} tone="success" />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flexShrink: 1, marginEnd: 'auto', writingDirection: 'ltr' },
});
