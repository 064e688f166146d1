import { MINUTE_MS, type Message } from '@hereabouts/contracts';
import { pinnedTextScale, spacing, Text, Touchable } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { conversationTitle, hasManyVoices } from '../../chat/conversationFacts';
import { ConversationPicture } from '../../chat/ConversationPicture';
import { useConversation } from '../../chat/hooks';
import { senderName } from '../../chat/wording';
import { useNow } from '../../core/services/hooks';
import { formatTimeOrDay } from '../../core/text/time';
import { Highlighted } from '../../core/ui/Highlighted';
import { PersonAvatar } from '../../people/PersonAvatar';

const PICTURE_SIZE = 44;

interface FoundMessageProps {
  message: Message;
  words: string[];
  /** Among results from many conversations, it is headed by its own rather than by its sender. */
  namesConversation: boolean;
}

export function FoundMessage({
  message,
  words,
  namesConversation,
}: FoundMessageProps): ReactElement {
  const { conversationId, seq } = message;
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const conversation = useConversation(conversationId);
  const named = namesConversation ? conversation : undefined;
  const text = message.text ?? '';
  return (
    <Touchable
      feedback="highlight"
      onPress={() => navigation.navigate('Conversation', { conversationId, seq })}
      style={styles.row}
    >
      {named ? (
        <ConversationPicture key={conversationId} conversation={named} size={PICTURE_SIZE} />
      ) : (
        <PersonAvatar person={message.sender} size={PICTURE_SIZE} />
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.words}>
            {named ? conversationTitle(named) : senderName(message)}
          </Text>
          <Text variant="meta" tone="muted" maxFontSizeMultiplier={pinnedTextScale}>
            {formatTimeOrDay(message.createdAt, now)}
          </Text>
        </View>
        {named && (message.mine || hasManyVoices(named.kind)) && (
          <Text variant="secondary" numberOfLines={1}>
            {senderName(message)}
          </Text>
        )}
        <Highlighted
          userText={text}
          words={words}
          variant="secondary"
          tone="muted"
          numberOfLines={2}
        >
          {text}
        </Highlighted>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
