import { radius, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../core/services/services';
import type { MediaState } from '../engine/mediaSession';

interface MyVideoProps {
  media: MediaState;
  /** Otherwise it fills the screen. */
  inset?: boolean;
}

export function MyVideo({ media, inset = false }: MyVideoProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const { VideoView } = useServices().device.calls.media;
  const height = useWindowDimensions().height / 6;
  const frame = [
    styles.inset,
    { height, backgroundColor: colors.raised, borderColor: colors.line },
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={t('myVideo')}
      style={inset ? frame : StyleSheet.absoluteFill}
    >
      {media.myVideo && (
        <VideoView track={media.myVideo} mirrored={media.facing === 'user'} inset={inset} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {
    alignSelf: 'flex-end',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
