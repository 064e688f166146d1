import { cleanLine, limits, truncate } from '@hereabouts/contracts';
import { Banner, Button, spacing } from '@hereabouts/design';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AiNotice } from './AiNotice';
import { usePollOptions } from './queries';
import { useAiOffered } from './switches';

interface SuggestOptionsProps {
  conversationId: string;
  question: string;
  /** The poll's fields as they stand, empty ones too. */
  options: string[];
  /** Given only options that are new, and no more than the poll has room for. */
  onSuggest: (options: string[]) => void;
}

export function SuggestOptions({
  conversationId,
  question,
  options,
  onSuggest,
}: SuggestOptionsProps): ReactElement | null {
  const { t } = useTranslation('ai');
  const offered = useAiOffered('pollOptions');
  const { mutate, data, error, isPending } = usePollOptions();

  // Not a callback of `mutate`, which would hold the form as it was before any further typing.
  const deliver = useEffectEvent(onSuggest);
  useEffect(() => {
    if (data?.length) deliver(data);
  }, [data]);

  if (!offered) return null;
  const typed = options.filter(cleanLine).map(option => truncate(option, limits.poll.optionLength));
  const ask = (): void =>
    mutate({
      conversationId,
      question: truncate(question, limits.poll.questionLength),
      options: typed,
    });

  return (
    <View style={styles.stack}>
      <Button
        variant="secondary"
        icon="creation"
        label={t('options.suggest')}
        loading={isPending}
        disabled={typed.length >= limits.poll.maxOptions}
        onPress={ask}
      />
      {error && (
        <AiNotice
          action="pollOptions"
          error={error}
          failedTitle={t('options.failed')}
          onRetry={ask}
        />
      )}
      {data?.length === 0 && (
        <Banner
          role="status"
          tone="muted"
          icon="information-outline"
          title={t('options.none')}
          subtitle={t('options.noneBody')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
