import type { Message } from '@hereabouts/contracts';
import { Card, spacing, Text, Touchable, useRoom, useTheme } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withoutPiledMarks } from './messages/folding';

export const NOTICE_MARK_SIZE = 36;

interface NoticeCardProps {
  message: Message;
  /** An icon or ring that says what kind of notice it is. */
  mark: ReactNode;
  /** The line under the text. */
  facts: ReactNode;
  dimmed?: boolean;
  onOpen?: () => void;
  /** A button at its end. */
  trailing?: ReactNode;
  /** Buttons beneath it. */
  children?: ReactNode;
}

/** A message that is lifted out of the conversation, as a pin or a tip is. */
export function NoticeCard({
  message,
  mark,
  facts,
  dimmed,
  onOpen,
  trailing,
  children,
}: NoticeCardProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const { cramped } = useRoom();
  const words = (
    <>
      {message.quote?.text && (
        <Text userText variant="meta" tone="muted" numberOfLines={1}>
          {withoutPiledMarks(message.quote.text)}
        </Text>
      )}
      <Text userText tone={dimmed ? 'muted' : 'text'} numberOfLines={4}>
        {withoutPiledMarks(message.text ?? '')}
      </Text>
      {facts}
    </>
  );
  return (
    <Card role="article" padding="md" style={[styles.card, { backgroundColor }]}>
      {!cramped && <View style={styles.mark}>{mark}</View>}
      <View style={styles.body}>
        <View style={styles.top}>
          {onOpen ? (
            <Touchable onPress={() => onOpen()} style={styles.words}>
              {words}
            </Touchable>
          ) : (
            <View style={styles.words}>{words}</View>
          )}
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  mark: { width: NOTICE_MARK_SIZE, alignItems: 'center' },
  body: { flex: 1 },
  top: { flexDirection: 'row' },
  words: { flex: 1, gap: 2 },
  trailing: { marginEnd: -spacing.sm },
});
