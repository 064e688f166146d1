import { Banner, Button, spacing } from '@hereabouts/design';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SlotProps } from '../../chat/extension';
import { DraftsPanel } from './DraftsPanel';
import { useDraftsControls } from './DraftsProvider';

/** Above the composer: the drafts, or the way back to my own text once a draft has replaced it. */
export function DraftsDock({ conversation, composer }: SlotProps): ReactElement | null {
  const { t } = useTranslation('ai');
  const { asked, swap } = useDraftsControls();
  const untouched = useSyncExternalStore(
    composer.subscribe,
    () => composer.getText() === swap?.draft
  );

  if (asked) return <DraftsPanel conversation={conversation} asked={asked} style={styles.dock} />;
  if (!untouched || !swap?.replaced.trim()) return null;
  const undo = (): void => {
    composer.setText(swap.replaced);
    composer.replyTo(swap.replacedQuote);
  };
  return (
    <Banner
      role="status"
      tone="muted"
      icon="creation"
      title={t('drafts.replaced')}
      trailing={<Button size="small" variant="ghost" label={t('drafts.undo')} onPress={undo} />}
      style={styles.dock}
    />
  );
}

const styles = StyleSheet.create({
  dock: { marginHorizontal: spacing.md, marginVertical: 2 },
});
