import { Button, Icon, radius, spacing, Text, useWholeLine, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MessageCardProps } from '../chat/extension';
import { formatTime } from '../core/text/time';
import { useCallPeer } from './useCallPeer';
import { summarizeCall, withDetail } from './wording';

const DISC_SIZE = 36;

export function CallEntry({ message }: MessageCardProps<'call'>): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const wholeLine = useWholeLine();
  const { conversationId, call, mine, createdAt } = message;
  const callPeer = useCallPeer(conversationId);
  const { text, icon = 'phone', alarming } = summarizeCall(message);
  const tone = alarming ? 'danger' : 'muted';
  return (
    <View
      testID="call-entry"
      style={[styles.entry, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      <View style={[styles.facts, wholeLine]}>
        <View style={[styles.disc, { backgroundColor: colors.tint[tone] }]}>
          <Icon name={icon} size={20} tone={tone} />
        </View>
        <View style={styles.words}>
          <Text variant="secondary" weight="bold">
            {text}
          </Text>
          <Text variant="meta" tone="muted">
            {withDetail(t(mine ? 'log.outgoing' : 'log.incoming'), formatTime(createdAt))}
          </Text>
        </View>
      </View>
      {call && callPeer && (
        <Button
          variant="ghost"
          size="small"
          label={t(mine ? 'controls.callAgain' : 'controls.callBack')}
          onPress={() => callPeer(call.media)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 330,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  facts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
});
