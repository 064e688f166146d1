import { Banner, Button, spacing } from '@hereabouts/design';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SlotProps } from '../../chat/extension';
import { SuggestionsPanel } from './SuggestionsPanel';
import { useSuggestionsControls } from './SuggestionsProvider';

/** Above the composer: the suggestions, or the way back to my own text once a suggestion has replaced it. */
export function SuggestionsDock({ conversation, composer }: SlotProps): ReactElement | null {
  const { t } = useTranslation('ai');
  const { asked } = useSuggestionsControls();
  const suggestion = useSyncExternalStore(composer.subscribe, composer.getSuggestion);

  if (asked)
    return <SuggestionsPanel conversation={conversation} asked={asked} style={styles.dock} />;
  if (!suggestion?.replaced.text.trim()) return null;
  return (
    <Banner
      role="status"
      tone="muted"
      icon="creation"
      title={t('suggestions.replaced')}
      trailing={
        <Button
          size="small"
          variant="ghost"
          label={t('suggestions.undo')}
          onPress={composer.undoSuggestion}
        />
      }
      style={styles.dock}
    />
  );
}

const styles = StyleSheet.create({
  dock: { marginHorizontal: spacing.md, marginVertical: 2 },
});
