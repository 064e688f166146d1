import { alertLevelOf, MINUTE_MS } from '@hereabouts/contracts';
import { Badge, Icon, pinnedTextScale, spacing, Tag, Text, useRoom } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { formatTimeOrDay } from '../../core/text/time';
import { conversationTitle, isClosed } from '../conversationFacts';
import { ConversationPicture } from '../ConversationPicture';
import { ownText } from '../engine/drafts';
import { useKindExtension, type ConversationProps } from '../extension';
import { useChatState } from '../hooks';
import { PressOrHold } from './PressOrHold';
import { RowPreview } from './RowPreview';

export const PICTURE_SIZE = 52;

interface ChatRowProps extends ConversationProps {
  activeAt: number;
  onOptions: (conversationId: string) => void;
}

export const ChatRow = memo(function ChatRow({
  conversation,
  activeAt,
  onOptions,
}: ChatRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'everyday']);
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { id, kind, muted, pinned, markedUnread, unreadCount, mentionCount } = conversation;
  const { rowTag } = useKindExtension(kind);
  const hasUndeliverable = useChatState(
    ({ outbox, drafts }) =>
      outbox.some(item => item.conversationId === id && item.failure) ||
      (isClosed(conversation) && ownText(drafts[id]) !== '')
  );
  // Where the tag would leave little of the title, it goes on the second line.
  const { narrow } = useRoom();
  const tag = rowTag && <Tag label={rowTag()} tone={isClosed(conversation) ? 'muted' : 'accent'} />;

  return (
    <PressOrHold
      onOptions={() => onOptions(id)}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <ConversationPicture key={id} conversation={conversation} size={PICTURE_SIZE} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
            {conversationTitle(conversation)}
          </Text>
          {!narrow && tag}
          {muted && <Icon name="bell-off" size={15} tone="muted" label={t('list.muted')} />}
          <Text
            variant="meta"
            tone="muted"
            maxFontSizeMultiplier={pinnedTextScale}
            style={styles.time}
          >
            {formatTimeOrDay(activeAt, now)}
          </Text>
        </View>
        <View style={styles.line}>
          {narrow && tag}
          <RowPreview conversation={conversation} now={now} />
          {hasUndeliverable && (
            <Icon name="alert-circle" size={22} tone="danger" label={t('failure.notSent')} />
          )}
          {pinned && (
            <Icon name="pin" size={17} tone="muted" label={t('everyday:arrange.pinned')} />
          )}
          {markedUnread && unreadCount === 0 && (
            <Icon
              name="circle"
              size={17}
              tone="accent"
              label={t('everyday:arrange.markedUnread')}
            />
          )}
          <Badge
            prefix="@"
            count={mentionCount}
            label={t('mentions.count', { count: mentionCount })}
          />
          <Badge
            count={unreadCount}
            tone={alertLevelOf(conversation) === 'all' ? 'accent' : 'muted'}
            label={t('list.unread', { count: unreadCount })}
          />
        </View>
      </View>
    </PressOrHold>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, marginStart: 'auto' },
});
