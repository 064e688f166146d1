import { captionOf } from '@hereabouts/contracts';
import { Button, Card, spacing, TapGuard, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useChat } from '../ChatContext';
import { worthKeeping } from '../engine/drafts';
import type { UnsentPhoto } from '../engine/state';
import { useChatState } from '../hooks';
import { UnsentThumbnail } from '../photos/UnsentThumbnail';
import { useCopy } from '../useCopy';

const THUMBNAIL_SIDE = 56;

interface UnsentCardProps {
  label: string;
  tone: 'muted' | 'danger';
  text: string;
  photos?: UnsentPhoto[];
  onDelete: () => void;
}

function UnsentCard({ label, tone, text, photos, onDelete }: UnsentCardProps): ReactElement {
  const { t } = useTranslation(['chat', 'photos']);
  const copy = useCopy();
  return (
    <Card padding="md" aria-label={label} style={styles.card}>
      <View style={styles.words}>
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
        {photos && (
          <View role="img" aria-label={t('photos:mine')} style={styles.photos}>
            {photos.map(({ id }) => (
              <UnsentThumbnail key={id} id={id} side={THUMBNAIL_SIDE} />
            ))}
          </View>
        )}
        {!!text && (
          <Text userText variant="secondary" numberOfLines={3}>
            {text}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        {!!text && (
          <Button variant="secondary" size="small" label={t('copy')} onPress={() => copy(text)} />
        )}
        <Button variant="secondary" size="small" label={t('menu.delete')} onPress={onDelete} />
      </View>
    </Card>
  );
}

interface UnsentProps {
  conversationId: string;
}

/** The draft, where there is no composer to hold it. */
export function UnsentDraft({ conversationId: id }: UnsentProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { drafts } = useChat();
  const kept = worthKeeping(useChatState(state => state.drafts[id]));
  if (!kept) return null;
  return (
    <UnsentCard
      label={t('composer.unsent')}
      tone="muted"
      text={kept.text}
      photos={kept.photos}
      onDelete={() => drafts.clear(id)}
    />
  );
}

/** The outbox and draft of a conversation that cannot be shown. */
export function UnsentTexts({ conversationId: id }: UnsentProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { outbox } = useChat();
  const hasDraft = useChatState(state => id in state.drafts);
  const unsent = useChatState(
    useShallow(state => state.outbox.filter(({ conversationId }) => conversationId === id))
  );
  if (unsent.length === 0 && !hasDraft) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.cards}
    >
      {unsent.map(outgoing => (
        <UnsentCard
          key={outgoing.clientId}
          label={t('failure.notSent')}
          tone="danger"
          text={captionOf(outgoing)}
          photos={outgoing.photo && [outgoing.photo]}
          onDelete={() => outbox.discard(outgoing)}
        />
      ))}
      <UnsentDraft conversationId={id} />
      {/* Deleting one card moves the next one's Delete under the finger. */}
      <TapGuard key={unsent.length + Number(hasDraft)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  cards: { gap: spacing.sm, padding: spacing.md },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
