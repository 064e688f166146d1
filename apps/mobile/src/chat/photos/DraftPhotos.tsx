import { Icon, radius, spacing, Touchable, useRoom, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useChat } from '../ChatContext';
import { useDraft, type ComposerProps } from '../composer/composerModel';

/** The photos that the next send takes along. */
export function DraftPhotos({ composer }: ComposerProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const side = useRoom().short ? 56 : 84;
  const photos = useDraft(composer, draft => draft.photos);
  const uris = useStore(useChat().photos.state, state => state.unsent);
  if (!photos?.length) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {photos.map(({ id }, index) => (
        <View
          key={id}
          style={[styles.photo, { width: side, height: side, backgroundColor: colors.raised }]}
        >
          {!!uris[id] && (
            <Image
              source={{ uri: uris[id] }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          )}
          <Touchable
            aria-label={t('remove', { number: index + 1 })}
            onPress={() => composer.removePhoto(id)}
            style={styles.remove}
          >
            <View style={[styles.disc, { backgroundColor: colors.background }]}>
              <Icon name="close" size={16} tone="text" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  photo: { overflow: 'hidden', alignItems: 'flex-end', borderRadius: radius.button },
  remove: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: spacing.xs },
  disc: { padding: 3, borderRadius: radius.pill },
});
