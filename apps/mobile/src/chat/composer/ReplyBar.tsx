import { IconButton, spacing } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { personName } from '../../people/person';
import { messageAt } from '../engine/merge';
import { useChatExtensions } from '../extension';
import { useChatState } from '../hooks';
import { Quote } from '../messages/Quote';
import { summarize } from '../wording';
import { useDraft, type ComposerProps } from './composerModel';

/** A draft keeps only the place of what it answers, so a block or a deletion shows here too. */
export function ReplyBar({ conversation, composer }: ComposerProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const extensions = useChatExtensions();
  const seq = useDraft(composer, draft => draft.replyToSeq);
  const original = useChatState(state => messageAt(state.histories[conversation.id], seq));
  if (seq === undefined) return null;

  return (
    <View style={styles.bar}>
      {original ? (
        <Quote
          author={original.sender}
          heading={
            original.mine
              ? t('composer.replyingToMyself')
              : t('composer.replyingTo', { name: personName(original.sender) })
          }
          text={summarize(original, extensions).text}
        />
      ) : (
        <Quote text={t('composer.replyingToEarlier')} />
      )}
      <IconButton
        icon="close"
        tone="muted"
        label={t('composer.cancelReply')}
        onPress={() => composer.replyTo(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
