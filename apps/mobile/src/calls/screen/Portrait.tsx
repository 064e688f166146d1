import { Reach, spacing, Text, touchTarget } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { personName } from '../../people/person';
import { PersonAvatar } from '../../people/PersonAvatar';
import { CallStatus } from '../CallStatus';
import type { EndedCall, LiveCall } from '../engine/state';

const REACH_SIZE = 280;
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
  const size = Math.min(REACH_SIZE, useWindowDimensions().height / 3);
  const isOver = phase === 'ended';
  return (
    <ScrollView tabIndex={0} style={styles.frame} contentContainerStyle={styles.portrait}>
      <Reach
        size={size}
        tone={isOver ? 'muted' : 'accent'}
        rippling={phase === 'incoming' || phase === 'ringing'}
        style={styles.reach}
      >
        <PersonAvatar person={call.peer} size={Math.round(size * AVATAR_SHARE)} />
      </Reach>
      <Text role="heading" variant="title" align="center" numberOfLines={2}>
        {personName(call.peer)}
      </Text>
      <CallStatus
        state={state}
        variant={isOver ? 'rowTitle' : 'body'}
        tone={isOver || overVideo ? 'text' : 'muted'}
      />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It takes the focus as the call appears, which is no reason to frame it.
  frame: { flex: 1, marginTop: touchTarget, outlineStyle: 'solid', outlineWidth: 0 },
  portrait: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  reach: { marginVertical: spacing.lg },
});
