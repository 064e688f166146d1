import { spacing, Touchable } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../core/services';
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
  const { VideoView } = useServices().device.calls.media;
  const { phase, call, session } = state;
  const media = useStore(session.state);
  const { cameraOn, theirs } = media;
  const [prefersBare, setPrefersBare] = useState(false);

  const hasConnected = 'since' in state;
  const theirVideo = hasConnected && theirs?.cameraOn ? media.theirVideo : undefined;
  const isMirror = cameraOn && !hasConnected;
  const isBare = prefersBare && theirVideo !== undefined && phase === 'connected';
  const missesTheirVideo = theirs?.cameraOn === false && (call.media === 'video' || cameraOn);
  const mutedNotice = theirs?.muted && <PeerNotice icon="microphone-off" text={t('peer.muted')} />;

  return (
    <>
      {isMirror && <MyVideo media={media} />}
      {theirVideo ? (
        <>
          <View testID="their-video" style={StyleSheet.absoluteFill}>
            <VideoView track={theirVideo} />
          </View>
          <View style={styles.overVideo}>
            <Touchable
              feedback="none"
              aria-label={t(isBare ? 'controls.show' : 'controls.hide')}
              onPress={() => setPrefersBare(!isBare)}
              style={StyleSheet.absoluteFill}
            />
            {mutedNotice}
          </View>
        </>
      ) : (
        <Portrait state={state} overVideo={isMirror}>
          {mutedNotice}
          {missesTheirVideo && <PeerNotice icon="video-off" text={t('peer.cameraOff')} />}
        </Portrait>
      )}
      {!isBare && <TopBar state={state} titled={theirVideo !== undefined} canFlip={cameraOn} />}
      <View style={styles.foot}>
        {cameraOn && hasConnected && <MyVideo media={media} inset />}
        {media.cameraUnavailable && <NoCameraNotice onClose={() => session.setCameraOn(false)} />}
        {!isBare && <Controls session={session} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overVideo: { flex: 1, paddingTop: 2 * spacing.xxl },
  foot: { gap: spacing.sm, padding: spacing.md },
});
