import {
  cleanLine,
  deletesAt,
  shownAsReadSeq,
  UNCAPTIONED_TEXT,
  type Conversation,
} from '@hereabouts/contracts';
import { Icon, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../core/text/time';
import {
  useChatExtensions,
  useKindExtension,
  type ConversationProps,
  type MessageSummary,
} from '../extension';
import { useChatState } from '../hooks';
import { STATUS_ICONS, statusOfSent, type Status } from '../messages/status';
import { describeTyping, previewOf } from '../wording';

interface Preview extends MessageSummary {
  iconLabel?: string;
  isTyping?: boolean;
  isDraft?: boolean;
}

/** The most pressing thing to say about a conversation. */
function usePreview(conversation: Conversation, now: number): Preview {
  const { t } = useTranslation('chat');
  const extensions = useChatExtensions();
  const { id, kind, lifetime, lastMessage, lastMessageAt, unreadCount } = conversation;
  const typists = useChatState(state => state.typing[id]);
  const written = useChatState(state => state.drafts[id]);
  const draft = cleanLine(written?.text ?? '') || (written?.photos?.length ? UNCAPTIONED_TEXT : '');
  const unsent = useChatState(state => state.outbox.findLast(item => item.conversationId === id));
  const markOf = (status: Status): Partial<Preview> => ({
    icon: STATUS_ICONS[status],
    iconLabel: t(`message.${status}`),
  });

  if (kind === 'unknown') return { text: t('unknown.title') };
  if (lifetime && lifetime.state !== 'active') {
    const duration = formatDuration(deletesAt(Date.parse(lifetime.fadesAt)) - now);
    return { text: t(`list.${lifetime.state}`, { duration }) };
  }
  if (typists) return { text: describeTyping(kind, typists), isTyping: true };
  if (draft && unreadCount === 0) return { text: draft, isDraft: true };
  if (unsent && !unsent.failure) return { text: cleanLine(unsent.text), ...markOf('queued') };
  if (unsent && unsent.queuedAt >= Date.parse(lastMessageAt)) {
    return { text: t('list.notSent', { text: cleanLine(unsent.text) }) };
  }
  if (!lastMessage) return { text: t('list.noMessages') };
  const preview = previewOf(conversation, lastMessage, extensions);
  const status =
    lastMessage.type === 'text' && statusOfSent(lastMessage, shownAsReadSeq(conversation));
  return status ? { ...preview, ...markOf(status) } : preview;
}

interface RowPreviewProps extends ConversationProps {
  now: number;
}

export function RowPreview({ conversation, now }: RowPreviewProps): ReactElement {
  const { t } = useTranslation('chat');
  const { text, icon, iconLabel, alarming, isTyping, isDraft } = usePreview(conversation, now);
  const { EndedPreview } = useKindExtension(conversation.kind);
  const hasEnded = conversation.lifetime?.state === 'ended';
  return (
    <View style={styles.preview}>
      {icon && (
        <Icon name={icon} size={15} tone={alarming ? 'danger' : 'muted'} label={iconLabel} />
      )}
      {isDraft && (
        <Text variant="secondary" tone="accent" weight="semiBold">
          {t('list.draft')}
        </Text>
      )}
      <Text
        variant="secondary"
        tone={isTyping ? 'accent' : 'muted'}
        numberOfLines={1}
        style={styles.text}
      >
        {hasEnded && EndedPreview ? <EndedPreview conversation={conversation} text={text} /> : text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
