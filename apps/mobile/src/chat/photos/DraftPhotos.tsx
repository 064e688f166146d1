import { Icon, radius, spacing, Touchable, useRoom, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDraft, type ComposerProps } from '../composer/composerModel';
import { UnsentThumbnail } from './UnsentThumbnail';

/** The photos that the next send takes along. */
export function DraftPhotos({ composer }: ComposerProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const side = useRoom().short ? 56 : 84;
  const photos = useDraft(composer, draft => draft.photos);
  if (!photos?.length) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {photos.map(({ id }, index) => (
        <UnsentThumbnail key={id} id={id} side={side}>
          <Touchable
            aria-label={t('remove', { number: index + 1 })}
            onPress={() => composer.removePhoto(id)}
            style={styles.remove}
          >
            <View style={[styles.disc, { backgroundColor: colors.background }]}>
              <Icon name="close" size={16} tone="text" />
            </View>
          </Touchable>
        </UnsentThumbnail>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  remove: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: spacing.xs },
  disc: { padding: 3, borderRadius: radius.pill },
});
