import { invitationLink } from '@hereabouts/contracts';
import { Button, Sheet, spacing, Text, useRoom } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { conversationTitle } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { useServices } from '../../core/services/services';
import { useAbout } from '../../core/services/useAbout';
import { isolate } from '../../core/text/isolate';
import { ErrorBanner } from '../../core/ui/ErrorBanner';
import { QueryState } from '../../core/ui/QueryState';
import { formatDistance } from '../distance';
import { usePulse } from '../queries';
import { QrCode } from './QrCode';
import { SendInChat } from './SendInChat';

interface InviteSheetProps extends ConversationProps {
  onClosed: () => void;
}

export function InviteSheet({ conversation, onClosed }: InviteSheetProps): ReactElement {
  const { t } = useTranslation(['invitations', 'common']);
  const [visible, setVisible] = useState(true);
  const close = (): void => setVisible(false);
  return (
    <Sheet
      visible={visible}
      title={t('title', { title: isolate(conversationTitle(conversation)) })}
      closeLabel={t('common:close')}
      onClose={close}
      onClosed={onClosed}
    >
      <QueryState compact query={useAbout()}>
        {({ publicUrl }) => (
          <Ways
            conversation={conversation}
            link={invitationLink({ pulseId: conversation.id, publicUrl })}
            onSent={close}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

interface WaysProps extends ConversationProps {
  link: string;
  onSent: () => void;
}

function Ways({ conversation, link, onSent }: WaysProps): ReactElement {
  const { t } = useTranslation('invitations');
  const { device } = useServices();
  const { narrow } = useRoom();
  const radiusM = usePulse(conversation.id).data?.radiusM;
  const [copied, setCopied] = useState(false);
  const [choosingChat, setChoosingChat] = useState(false);
  const [shareError, setShareError] = useState<unknown>();

  function share(): void {
    setShareError(undefined);
    device
      .share(t('shared', { title: conversationTitle(conversation), link }))
      .catch(setShareError);
  }

  function copy(): void {
    device.clipboard.copy(link);
    setCopied(true);
  }

  const half = {
    variant: 'secondary',
    style: styles.half,
    ...(narrow && { icon: undefined }),
  } as const;
  return (
    <>
      <QrCode text={link} label={t('code')} />
      <Text variant="secondary" tone="muted" align="center">
        {radiusM !== undefined && `${t('reach', { radius: formatDistance(radiusM) })}\n`}
        {t('anonymous')}
      </Text>
      <ErrorBanner error={shareError} />
      <Button icon="share-variant-outline" label={t('share')} onPress={share} />
      <View style={styles.pair}>
        <Button
          icon="chat-outline"
          label={t('send')}
          onPress={() => setChoosingChat(true)}
          {...half}
        />
        <Button
          icon={copied ? 'check' : 'content-copy'}
          label={t(copied ? 'copied' : 'copy')}
          onPress={copy}
          {...half}
        />
      </View>
      <SendInChat
        pulseId={conversation.id}
        visible={choosingChat}
        onSent={onSent}
        onClose={() => setChoosingChat(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { flexGrow: 1 },
});
