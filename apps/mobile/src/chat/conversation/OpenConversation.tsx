import { Screen, spacing } from '@hereabouts/design';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../ChatContext';
import { createComposer } from '../composer/composerModel';
import { ConnectionBanner } from '../ConnectionBanner';
import { useChatExtensions, useKindExtension, type ConversationProps } from '../extension';
import { Messages } from '../messages/Messages';
import type { Destination } from '../messages/useJumps';
import { PersonSheets } from '../PersonSheets';
import { usePaced } from '../usePaced';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';

interface OpenConversationProps extends ConversationProps {
  destination: Destination;
}

export function OpenConversation({
  conversation,
  destination,
}: OpenConversationProps): ReactElement {
  // Every message changes the conversation. The rows follow at full speed, the rest need not.
  return <Layout conversation={usePaced(conversation)} destination={destination} />;
}

const Layout = memo(function Layout({
  conversation,
  destination,
}: OpenConversationProps): ReactElement {
  const chat = useChat();
  const { Banner } = useKindExtension(conversation.kind);
  const [composer] = useState(() => createComposer(chat, conversation.id));
  const slot = { conversation, composer };

  const screen = (
    <PersonSheets conversation={conversation}>
      <Screen header={<ConversationHeader {...slot} />}>
        <ConnectionBanner />
        {Banner && (
          <View style={styles.banner}>
            <Banner {...slot} />
          </View>
        )}
        <View style={styles.messages}>
          <Messages {...slot} destination={destination} />
        </View>
        <ConversationFooter {...slot} />
      </Screen>
    </PersonSheets>
  );

  return useChatExtensions().reduceRight(
    (inner, { Provider }) => (Provider ? <Provider {...slot}>{inner}</Provider> : inner),
    screen
  );
});

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  messages: { flex: 1, minHeight: '15%' },
});
