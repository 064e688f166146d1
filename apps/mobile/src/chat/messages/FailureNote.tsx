import { captionOf } from '@hereabouts/contracts';
import { Button, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../ChatContext';
import type { Outgoing } from '../engine/state';
import { useChatState } from '../hooks';
import { useCopy } from '../useCopy';
import { useRowSetting } from './RowContext';

/** Those that another try may overcome. */
const CAN_PASS: Outgoing['failure'][] = [
  'expired',
  'repeated',
  'appearance',
  'edit',
  'photosOff',
  'photoLimit',
  'photoTooLarge',
  'photoUnreadable',
];

interface FailureNoteProps {
  outgoing: Outgoing;
}

export function FailureNote({ outgoing }: FailureNoteProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { outbox } = useChat();
  const { closed } = useRowSetting();
  const copy = useCopy();
  const { failure } = outgoing;
  const text = captionOf(outgoing);
  const myName = useChatState(state => state.conversations[outgoing.conversationId]?.me.name ?? '');
  if (!failure) return null;

  const retry =
    failure === 'appearance'
      ? t('failure.sendAs', { name: myName })
      : t(failure === 'edit' ? 'failure.sendAsNew' : 'failure.retry');
  const remedies = [
    CAN_PASS.includes(failure) && !closed
      ? { label: retry, onPress: () => void outbox.retry(outgoing) }
      : text && { label: t('copy'), onPress: () => copy(text) },
    { label: t('menu.delete'), onPress: () => outbox.discard(outgoing) },
  ].filter(remedy => remedy !== '');
  return (
    <View style={styles.note}>
      <Text role="alert" variant="meta" tone="danger" weight="semiBold" align="right">
        {t(`failure.${failure}`)}
      </Text>
      <View style={styles.remedies}>
        {remedies.map(remedy => (
          <Button key={remedy.label} variant="secondary" size="small" {...remedy} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-end', gap: 2, paddingVertical: spacing.xs },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
