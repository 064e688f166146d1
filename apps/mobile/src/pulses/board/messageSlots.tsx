import { contentTraits, type Message } from '@hereabouts/contracts';
import { Icon, spacing, Text, Touchable } from '@hereabouts/design';
import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MessageActionProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { t } from '../../i18n';
import { useAnswerTip } from '../tips/queries';
import { BoardContext } from './BoardProvider';

export function TipMenuItem({ message }: MessageActionProps): ReactElement | null {
  const board = useContext(BoardContext);
  const { mutate } = useAnswerTip();
  if (!board || !contentTraits[message.type].canBeTip) return null;
  const isTip = board.tips.some(tip => tip.message.seq === message.seq);
  if (isTip && message.mine) return null;
  return (
    <MenuItem
      icon={isTip ? 'check' : 'lightbulb-outline'}
      label={t(isTip ? 'board:tip.stillTrue' : 'board:tip.make')}
      onPress={() => mutate({ message, stillTrue: true })}
    />
  );
}

/** Marks a message that is a tip. For one not yet in the strip, this is how others come to confirm it. */
export function TipNote({ message }: { message: Message }): ReactElement | null {
  const board = useContext(BoardContext);
  const count = board?.tips.find(tip => tip.message.seq === message.seq)?.confirmations;
  if (!board || count === undefined) return null;
  const tone = count > 0 ? 'success' : 'muted';
  return (
    <Touchable onPress={board.open} style={styles.note}>
      <Icon name="lightbulb-outline" size={14} tone={tone} />
      <Text variant="meta" weight="semiBold" tone={tone}>
        {t('board:tip.note', { standing: t('board:tip.confirmed', { count }) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
