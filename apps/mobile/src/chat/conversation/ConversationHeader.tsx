import { kindPolicies } from '@hereabouts/contracts';
import { IconButton, pinnedTextScale, Text, useRoom } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../core/ui/ScreenHeader';
import { conversationTitle, isClosed } from '../conversationFacts';
import { ConversationPicture } from '../ConversationPicture';
import { useKindExtension, type SlotProps } from '../extension';
import { useChatState } from '../hooks';
import { Slot } from '../Slot';
import { describeTyping } from '../wording';

export function ConversationHeader(slot: SlotProps): ReactElement {
  const { conversation } = slot;
  const { id: conversationId, kind, peer, participantCount } = conversation;
  const { t } = useTranslation(['chat', 'requests']);
  const navigation = useNavigation();
  const { Subtitle, InfoButton } = useKindExtension(kind);
  const typists = useChatState(state => state.typing[conversationId]);
  const { hasPeer, usesPersonas, allowsCalls } = kindPolicies[kind];
  const userId = peer?.userId;
  const hasInfo = !usesPersonas && (!hasPeer || userId !== undefined);
  // Beside two more buttons, a small phone has room for the name or the picture.
  const crowded = useRoom().narrow && allowsCalls;

  function openInfo(): void {
    if (userId) navigation.navigate('Profile', { userId, conversationId });
    else navigation.navigate('GroupInfo', { conversationId });
  }

  function subtitle(): ReactNode {
    if (typists && !isClosed(conversation)) {
      return (
        <Text variant="meta" tone="accent" maxFontSizeMultiplier={pinnedTextScale}>
          {describeTyping(kind, typists)}
        </Text>
      );
    }
    if (Subtitle) return <Subtitle conversation={conversation} />;
    if (!hasPeer) return t('people', { count: participantCount });
    return conversation.request && userId ? t('requests:notInContacts') : undefined;
  }

  return (
    <ScreenHeader
      title={conversationTitle(conversation)}
      subtitle={subtitle()}
      leading={
        (peer || hasInfo) &&
        !crowded && <ConversationPicture conversation={conversation} size={36} />
      }
      onTitlePress={hasInfo ? openInfo : undefined}
      actions={
        <>
          <Slot name="HeaderActions" {...slot} />
          {InfoButton && <InfoButton {...slot} />}
          {hasInfo && (
            <IconButton icon="information-outline" label={t('info')} onPress={openInfo} />
          )}
        </>
      }
    />
  );
}
