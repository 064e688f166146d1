import { Button, Card, pinnedTextScale, spacing, Text } from '@hereabouts/design';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface QuestionCardProps {
  title: string;
  body: string;
  /** Those that are false or undefined are left out. */
  answers: (ComponentProps<typeof Button> | false | undefined)[];
}

/** A question that waits on the screen without getting in the way, unlike a dialog. */
export function QuestionCard({ title, body, answers }: QuestionCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} padding="md" style={styles.card}>
      <Text variant="rowTitle" numberOfLines={3} maxFontSizeMultiplier={pinnedTextScale}>
        {title}
      </Text>
      <Text variant="secondary" tone="muted" maxFontSizeMultiplier={pinnedTextScale}>
        {body}
      </Text>
      <View style={styles.answers}>
        {answers.map(
          answer =>
            answer && (
              <Button key={answer.label} pinned size="small" style={styles.answer} {...answer} />
            )
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  answer: { flexGrow: 1 },
});
