import { IconButton, spacing } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ComposerProps } from '../composer/composerModel';
import { messageAt } from '../engine/merge';
import { useChatExtensions } from '../extension';
import { useChatState } from '../hooks';
import { Quote } from '../messages/Quote';
import { summarize } from '../wording';

interface EditBarProps extends ComposerProps {
  seq: number;
}

export function EditBar({ conversation, composer, seq }: EditBarProps): ReactElement {
  const { t } = useTranslation('everyday');
  const extensions = useChatExtensions();
  const original = useChatState(state => messageAt(state.histories[conversation.id], seq));
  return (
    <View style={styles.bar}>
      <Quote
        author={conversation.me}
        heading={t('edit.heading')}
        text={original ? summarize(original, extensions).text : t('edit.earlier')}
      />
      <IconButton
        icon="close"
        tone="muted"
        label={t('edit.cancel')}
        onPress={composer.stopEditing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
