import { IconButton, radius, spacing, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCalls } from '../CallContext';
import type { MediaSession } from '../engine/mediaSession';

interface ControlsProps {
  session: MediaSession;
}

export function Controls({ session }: ControlsProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const { machine } = useCalls();
  const { muted, speaker, cameraOn } = useStore(session.state);
  const look = {
    variant: 'filled',
    size: 'large',
    showLabel: true,
    style: styles.control,
  } as const;
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <IconButton
        {...look}
        icon="volume-high"
        label={t('controls.speaker')}
        selected={speaker}
        onPress={() => session.setSpeaker(!speaker)}
      />
      <IconButton
        {...look}
        icon={cameraOn ? 'video' : 'video-off'}
        label={t('controls.camera')}
        selected={cameraOn}
        onPress={() => session.setCameraOn(!cameraOn)}
      />
      <IconButton
        {...look}
        icon={muted ? 'microphone-off' : 'microphone'}
        label={t('controls.mute')}
        selected={muted}
        onPress={() => session.setMuted(!muted)}
      />
      <IconButton
        {...look}
        icon="phone-hangup"
        tone="danger"
        label={t('controls.hangUp')}
        onPress={() => machine.hangUp()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  control: { flex: 1 },
});
