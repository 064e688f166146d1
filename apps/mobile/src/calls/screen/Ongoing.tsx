import { spacing, Touchable, useTheme } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../core/services/services';
import type { ActiveCall } from '../engine/state';
import { Controls } from './Controls';
import { MyVideo } from './MyVideo';
import { NoCameraNotice, PeerNotice } from './Notices';
import { Portrait } from './Portrait';
import { TopBar } from './TopBar';

interface OngoingProps {
  state: ActiveCall;
}

export function Ongoing({ state }: OngoingProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const { VideoView } = useServices().device.calls.media;
  const { phase, call, session } = state;
  const media = useStore(session.state);
  const { cameraOn, theirs } = media;
  const [prefersBare, setPrefersBare] = useState(false);

  const hasConnected = 'since' in state;
  const theirVideo = hasConnected && theirs?.cameraOn ? media.theirVideo : undefined;
  const isMirror = cameraOn && !hasConnected;
  // While reconnecting, their last frame stands still and must not pass for live.
  const isWatching = theirVideo !== undefined && phase === 'connected';
  const isDimmed = isMirror || (theirVideo !== undefined && !isWatching);
  const isBare = prefersBare && isWatching;
  const missesTheirVideo = theirs?.cameraOn === false && (call.media === 'video' || cameraOn);
  const mutedNotice = theirs?.muted && <PeerNotice icon="microphone-off" text={t('peer.muted')} />;

  return (
    <>
      {isMirror && <MyVideo media={media} />}
      {theirVideo && (
        <View testID="their-video" style={StyleSheet.absoluteFill}>
          <VideoView track={theirVideo} />
        </View>
      )}
      {isDimmed && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />}
      {isWatching ? (
        <>
          <Touchable
            feedback="none"
            aria-label={t(isBare ? 'controls.show' : 'controls.hide')}
            onPress={() => setPrefersBare(!isBare)}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.overVideo}>{mutedNotice}</View>
        </>
      ) : (
        <Portrait state={state} overVideo={isDimmed}>
          {mutedNotice}
          {missesTheirVideo && <PeerNotice icon="video-off" text={t('peer.cameraOff')} />}
        </Portrait>
      )}
      {!isBare && <TopBar state={state} titled={isWatching} canFlip={cameraOn} />}
      <View style={styles.foot}>
        {cameraOn && hasConnected && <MyVideo media={media} inset />}
        {media.cameraUnavailable && !isBare && (
          <NoCameraNotice onClose={() => session.setCameraOn(false)} />
        )}
        {!isBare && <Controls session={session} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overVideo: { flex: 1, paddingTop: 2 * spacing.xxl, pointerEvents: 'none' },
  foot: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
});
