import { allowsPhotos } from '@hereabouts/contracts';
import { IconButton, spacing, Text } from '@hereabouts/design';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SlotProps } from '../extension';
import { MenuSheet } from '../MenuItem';
import { PhotoSources } from '../photos/PhotoSources';
import { useAttachPhotos, type PhotoSource } from '../photos/useAttachPhotos';
import { Slot } from '../Slot';

/** The plus button, and what it offers. */
export const ComposerMenu = memo(function ComposerMenu(slot: SlotProps): ReactElement {
  const { conversation } = slot;
  const { t } = useTranslation(['chat', 'errors']);
  const [open, setOpen] = useState(false);
  const attach = useAttachPhotos(conversation.id);
  const chosen = useRef<PhotoSource>(undefined);

  function choose(source: PhotoSource): void {
    chosen.current = source;
    setOpen(false);
  }

  // iOS would show the picker on the sheet, and dismiss the two together.
  function onClosed(): void {
    if (chosen.current) attach(chosen.current);
    chosen.current = undefined;
  }

  return (
    <>
      <IconButton
        icon="plus-circle-outline"
        tone="muted"
        label={t('composer.add')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <MenuSheet
        visible={open}
        title={t('composer.add')}
        onClose={() => setOpen(false)}
        onClosed={onClosed}
      >
        {allowsPhotos(conversation) && <PhotoSources onChoose={choose} />}
        <Slot name="ComposerMenuItems" {...slot} />
        {conversation.photosOff && (
          <Text variant="secondary" tone="muted" style={styles.note}>
            {t('errors:photos_off')}
          </Text>
        )}
      </MenuSheet>
    </>
  );
});

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.sm },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
