import {
  Icon,
  pinnedTextScale,
  radius,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** It looks like the field that it opens. */
export function AskButton(): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('place.label')}
      onPress={() => navigation.navigate('AskPlace')}
      style={[styles.field, { backgroundColor: colors.raised, borderColor: colors.line }]}
    >
      <Icon name="magnify" tone="muted" />
      <Text
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={pinnedTextScale}
        style={styles.words}
      >
        {t('place.placeholder')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
});
