import { Banner, Button, ProgressBar, spacing } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSettings } from '../core/services/useOpenSettings';
import { ActionRow } from './ActionRow';
import { useContactMatching } from './useContactMatching';

export function MatchContacts(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const openSettings = useOpenSettings();
  const { matching, progress } = useContactMatching();
  const { data: outcome, isPending } = matching;

  function status(): string {
    if (isPending) return t('matching.working');
    if (outcome?.kind === 'matched') return t('matching.found', { count: outcome.count });
    return t('matching.promise');
  }

  return (
    <>
      <ActionRow
        icon="contacts-outline"
        title={t('matching.action')}
        subtitle={status()}
        onPress={isPending ? undefined : () => matching.mutate()}
      />
      {isPending && (
        <View style={styles.beneath}>
          <ProgressBar progress={progress} label={t('matching.working')} />
        </View>
      )}
      {outcome?.kind === 'denied' && (
        <View style={styles.beneath}>
          <Banner
            role="alert"
            tone="warning"
            icon="account-lock-outline"
            title={t('matching.denied')}
            subtitle={t('matching.deniedHint')}
          />
          <Button
            variant="secondary"
            size="small"
            label={t('common:openSettings')}
            onPress={openSettings}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beneath: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
