import { limits } from '@hereabouts/contracts';
import { Button, Card, Icon, ListRow, spacing, useRoom } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConversations } from '../../chat/hooks';
import { useAiOffered } from '../switches';
import { CatchUpSheet } from './CatchUpSheet';

/** The card above Chats, and the sheet that it opens. */
export function CatchUpPrompt(): ReactElement {
  const { t } = useTranslation('ai');
  const offered = useAiOffered('catchup');
  const { narrow, cramped } = useRoom();
  const unread = useConversations().filter(conversation => conversation.unreadCount > 0);
  const total = unread.reduce((sum, conversation) => sum + conversation.unreadCount, 0);
  const [backlog, setBacklog] = useState<string[]>([]);
  const [visible, setVisible] = useState(false);

  function open(): void {
    const latest = unread.slice(0, limits.ai.catchUpConversations);
    const current = latest.map(({ id, epoch, lastMessage }) =>
      [id, epoch, lastMessage?.seq].join()
    );
    // After I have read one of them, the summaries of the others still hold.
    if (!current.every(entry => backlog.includes(entry))) setBacklog(current);
    setVisible(true);
  }

  return (
    <>
      {offered && total >= limits.ai.catchUpFromUnread && (
        <Card padding="none" style={cramped && styles.stacked}>
          <ListRow
            strong
            leading={!narrow && <Icon name="creation" size={26} tone="accent" />}
            title={t('catchUp.unread', { count: total })}
            subtitle={t('catchUp.spread', { count: unread.length })}
            trailing={<Button size="small" label={t('catchUp.title')} onPress={open} />}
          />
        </Card>
      )}
      <CatchUpSheet backlog={backlog} visible={visible} onClose={() => setVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  stacked: { paddingBottom: spacing.md },
});
