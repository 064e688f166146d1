import { messageEndpoints, type Message, type Person } from '@hereabouts/contracts';
import { Banner, Button, Sheet, spacing, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../../../chat/ChatContext';
import type { ConversationProps } from '../../../chat/extension';
import { useRestore } from '../../../chat/folds/useRestore';
import { NOTICE_MARK_SIZE, NoticeCard } from '../../../chat/NoticeCard';
import { RemoveParticipantDialog } from '../../../chat/RemoveParticipantDialog';
import { useServices } from '../../../core/services/services';
import { isolate } from '../../../core/text/isolate';
import { formatDayAndTime } from '../../../core/text/time';
import { ErrorBanner } from '../../../core/ui/ErrorBanner';
import { personName } from '../../../people/person';
import { PersonAvatar } from '../../../people/PersonAvatar';
import { useReported } from './queries';

/** A host's strip, and the sheet behind it. It is there only while a reported message waits. */
export function ReportedMessages({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation(['folds', 'common']);
  const navigation = useNavigation();
  const reported = useReported(conversation);
  const [reviewing, setReviewing] = useState(false);
  const [unwanted, setUnwanted] = useState<Person | null>(null);
  if (reviewing && reported.length === 0) setReviewing(false);

  function open({ conversationId, seq }: Message): void {
    setReviewing(false);
    navigation.navigate('Conversation', { conversationId, seq });
  }

  return (
    <>
      {reported.length > 0 && (
        <Banner
          pinned
          oneLine
          tone="warning"
          icon="flag-outline"
          title={t('waiting', { count: reported.length })}
          onPress={() => setReviewing(true)}
          style={styles.strip}
        />
      )}
      <Sheet
        visible={reviewing && !unwanted}
        title={t('review.title')}
        subtitle={t('review.subtitle')}
        closeLabel={t('common:close')}
        onClose={() => setReviewing(false)}
      >
        {reported.map(message => (
          <ReportedCard
            key={message.id}
            message={message}
            onOpen={() => open(message)}
            onRemoveAuthor={() => setUnwanted(message.sender)}
          />
        ))}
      </Sheet>
      <RemoveParticipantDialog
        conversation={conversation}
        person={unwanted}
        onClose={() => setUnwanted(null)}
      />
    </>
  );
}

interface ReportedCardProps {
  message: Message;
  onOpen: () => void;
  onRemoveAuthor: () => void;
}

function ReportedCard({ message, onOpen, onRemoveAuthor }: ReportedCardProps): ReactElement {
  const { t } = useTranslation('folds');
  const { api, clock } = useServices();
  const chat = useChat();
  const { conversationId: id, seq, sender, createdAt } = message;
  const restore = useRestore({ inlineError: true });
  const remove = useMutation({
    mutationFn: async () =>
      chat.receive(await api.call(messageEndpoints.remove, { params: { id, seq } })),
    meta: { inlineError: true },
  });
  const button = { size: 'small', disabled: restore.isPending || remove.isPending } as const;
  return (
    <NoticeCard
      message={message}
      onOpen={onOpen}
      mark={<PersonAvatar person={sender} size={NOTICE_MARK_SIZE} />}
      facts={
        <Text variant="meta" tone="muted">
          {`${isolate(personName(sender))} · ${formatDayAndTime(createdAt, clock.now())}`}
        </Text>
      }
    >
      <ErrorBanner error={restore.error ?? remove.error} />
      <View style={styles.buttons}>
        <Button
          {...button}
          variant="secondary"
          label={t('restore')}
          onPress={() => restore.mutate(message)}
        />
        <Button
          {...button}
          variant="secondaryDanger"
          label={t('review.remove')}
          onPress={() => remove.mutate()}
        />
        <Button
          {...button}
          variant="secondaryDanger"
          label={t('review.removeAuthor')}
          onPress={onRemoveAuthor}
        />
      </View>
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
