import type { Message } from '@hereabouts/contracts';
import { spacing, Touchable } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isolate } from '../../core/text/isolate';
import { linkCardOf, useChatExtensions } from '../extension';
import { senderName } from '../wording';
import { Quote } from './Quote';
import { useRowSetting } from './RowContext';

export function BubbleQuote({
  seq,
  sender,
  text: quoted,
  editedAt,
}: NonNullable<Message['quote']>): ReactElement {
  const { t } = useTranslation(['chat', 'everyday']);
  const { myId, goTo } = useRowSetting();
  const text = linkCardOf(useChatExtensions(), quoted)?.summary?.text ?? quoted;
  if (!sender || !text) {
    return (
      <View style={styles.inset}>
        <Quote text={t('message.quoteGone')} />
      </View>
    );
  }
  const author = senderName({ sender, mine: sender.id === myId });
  const name = editedAt ? t('everyday:edit.quoted', { name: isolate(author) }) : author;
  return (
    <Touchable
      aria-label={t('message.quote', { name, text })}
      onPress={() => goTo(seq)}
      style={styles.inset}
    >
      <Quote author={sender} heading={name} text={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: -spacing.xs, marginBottom: spacing.xs },
});
