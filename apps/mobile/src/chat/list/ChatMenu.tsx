import type { Conversation } from '@hereabouts/contracts';
import { ListRow } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/feedback/toast';
import { useChat } from '../ChatContext';
import { conversationTitle, isClosed } from '../conversationFacts';
import { ConversationPicture } from '../ConversationPicture';
import type { ConversationProps } from '../extension';
import { MenuItem, MenuSheet } from '../MenuItem';
import { comesBackWithNews, isArchived, seqToArchiveAt } from './arrangement';

interface ChatMenuProps {
  /** Without one the menu is closed. */
  conversation: Conversation | undefined;
  onClose: () => void;
}

export function ChatMenu({ conversation, onClose }: ChatMenuProps): ReactElement {
  const { t } = useTranslation('everyday');
  return (
    <MenuSheet visible={!!conversation} title={t('arrange.options')} onClose={onClose}>
      {conversation && <Choices conversation={conversation} />}
    </MenuSheet>
  );
}

function Choices({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation('everyday');
  const chat = useChat();
  const { id: conversationId, pinned, markedUnread, unreadCount, lastMessage } = conversation;
  const place = (pinned: boolean, archivedSeq: number | null = null): void =>
    chat.changes.add({ kind: 'place', conversationId, pinned, archivedSeq });
  const mark = (markedUnread: boolean): void =>
    chat.changes.add({ kind: 'unreadMark', conversationId, markedUnread });

  function archive(): void {
    place(false, seqToArchiveAt(conversation));
    const comesBack = comesBackWithNews(conversation) && !isClosed(conversation);
    showToast(t(comesBack ? 'archive.untilNews' : 'archive.forGood'));
  }

  function markRead(): void {
    chat.markRead(conversationId, lastMessage?.seq ?? 0);
    if (markedUnread) mark(false);
  }

  return (
    <>
      <ListRow
        strong
        title={conversationTitle(conversation)}
        leading={<ConversationPicture conversation={conversation} size={40} />}
      />
      <MenuItem
        icon={pinned ? 'pin-off-outline' : 'pin-outline'}
        label={t(pinned ? 'arrange.unpin' : 'arrange.pin')}
        onPress={() => place(!pinned)}
      />
      {unreadCount > 0 || markedUnread ? (
        <MenuItem icon="message-check-outline" label={t('arrange.markRead')} onPress={markRead} />
      ) : (
        <MenuItem
          icon="message-badge-outline"
          label={t('arrange.markUnread')}
          onPress={() => mark(true)}
        />
      )}
      {isArchived(conversation) ? (
        <MenuItem
          icon="archive-arrow-up-outline"
          label={t('arrange.unarchive')}
          onPress={() => place(false)}
        />
      ) : (
        <MenuItem
          icon="archive-arrow-down-outline"
          label={t('arrange.archive')}
          onPress={archive}
        />
      )}
    </>
  );
}
