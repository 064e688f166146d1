import { Badge, IconButton, radius, spacing, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnread } from '../engine/summary';
import type { Row } from './rows';

interface JumpToLatestProps {
  rows: Row[];
  /** The newest message that has been on screen, or 0 before that is known. */
  seenSeq: number;
  onPress: () => void;
}

export function JumpToLatest({ rows, seenSeq, onPress }: JumpToLatestProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const unseen = rows.filter(row => row.kind === 'message' && isUnread(row.message, seenSeq));
  const count = seenSeq === 0 ? 0 : unseen.length;
  return (
    <View style={[styles.disc, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <IconButton icon="chevron-down" label={t('jumpToLatest')} onPress={onPress} />
      <Badge count={count} label={t('unread', { count })} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    end: spacing.md,
    bottom: spacing.sm,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  count: { position: 'absolute', top: -spacing.md, pointerEvents: 'none' },
});
