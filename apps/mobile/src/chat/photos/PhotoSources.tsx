import { Icon, radius, spacing, Text, Touchable, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from './useAttachPhotos';

const SOURCES = [
  { source: 'library', icon: 'image-multiple-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

interface PhotoSourcesProps {
  onChoose: (source: PhotoSource) => void;
}

export function PhotoSources({ onChoose }: PhotoSourcesProps): ReactElement {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  return (
    <View style={styles.tiles}>
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          onPress={() => onChoose(source)}
          style={[styles.tile, { backgroundColor: colors.tint.accent }]}
        >
          <Icon name={icon} size={28} tone="accent" />
          <Text weight="semiBold" tone="accent" align="center">
            {t(source)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
});
