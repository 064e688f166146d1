import { Icon, IconButton, pinnedTextScale, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SlotProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { useTipDraft } from './useTipDraft';

export function AddTipMenuItem({ conversation }: SlotProps): ReactElement | null {
  const { t } = useTranslation('board');
  const [, setAsTip] = useTipDraft(conversation.id);
  if (conversation.kind !== 'pulse') return null;
  return <MenuItem icon="lightbulb-outline" label={t('tip.add')} onPress={() => setAsTip(true)} />;
}

export function TipDraftBar({ conversation }: SlotProps): ReactElement | null {
  const { t } = useTranslation('board');
  const [asTip, setAsTip] = useTipDraft(conversation.id);
  if (!asTip) return null;
  return (
    <View role="status" style={styles.bar}>
      <Icon name="lightbulb-on-outline" size={20} tone="success" />
      <Text
        variant="meta"
        tone="muted"
        maxFontSizeMultiplier={pinnedTextScale}
        style={styles.words}
      >
        <Text variant="meta" weight="bold" tone="success" maxFontSizeMultiplier={pinnedTextScale}>
          {t('tip.writing')}
        </Text>
        {` · ${t('tip.writingHint')}`}
      </Text>
      <IconButton
        icon="close"
        tone="muted"
        label={t('tip.cancel')}
        onPress={() => setAsTip(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  words: { flex: 1 },
});
