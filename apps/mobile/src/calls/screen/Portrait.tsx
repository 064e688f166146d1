import { Reach, Name, spacing, touchTarget } from '@hereabouts/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { personName } from '../../people/person';
import { PersonAvatar } from '../../people/PersonAvatar';
import { CallStatus } from '../CallStatus';
import type { EndedCall, LiveCall } from '../engine/state';

const REACH_SIZE = { least: 88, most: 280 };
const AVATAR_SHARE = 0.4;

interface PortraitProps {
  state: LiveCall | EndedCall;
  /** Lies over a video, where muted text would be too faint. */
  overVideo?: boolean;
  children?: ReactNode;
}

/** The other person's picture and name, and what the call is doing. */
export function Portrait({ state, overVideo = false, children }: PortraitProps): ReactElement {
  const { phase, call } = state;
  const isOver = phase === 'ended';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.portrait}
    >
      <Picture state={state} />
      <Name role="heading" variant="title" align="center" numberOfLines={2}>
        {personName(call.peer)}
      </Name>
      <CallStatus
        state={state}
        variant={isOver ? 'rowTitle' : 'body'}
        tone={isOver || overVideo ? 'text' : 'muted'}
      />
      {children}
    </ScrollView>
  );
}

/** It gets only the room that the words leave, so that it never pushes them out of view. */
function Picture({ state: { phase, call } }: Pick<PortraitProps, 'state'>): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <View onLayout={event => setSize(event.nativeEvent.layout.height)} style={styles.room}>
      {size >= REACH_SIZE.least && (
        <Reach
          size={size}
          tone={phase === 'ended' ? 'muted' : 'accent'}
          rippling={phase === 'incoming' || phase === 'ringing' || phase === 'reconnecting'}
          style={styles.reach}
        >
          <PersonAvatar person={call.peer} size={Math.round(size * AVATAR_SHARE)} />
        </Reach>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes the focus as the call appears, which is no reason to frame it.
  frame: { flex: 1, marginTop: touchTarget, outlineStyle: 'solid', outlineWidth: 0 },
  portrait: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  room: { flexGrow: 1, maxHeight: REACH_SIZE.most, marginVertical: spacing.lg },
  reach: { position: 'absolute' },
});
