import { IconButton, spacing } from '@hereabouts/design';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChatExtensions, type SlotProps } from '../extension';
import { MenuSheet } from '../MenuItem';
import { Slot } from '../Slot';

/** The plus button, and what it offers. */
export const ComposerMenu = memo(function ComposerMenu(slot: SlotProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const [open, setOpen] = useState(false);
  if (!useChatExtensions().some(extension => extension.ComposerMenuItems)) return null;
  return (
    <>
      <IconButton
        icon="plus-circle-outline"
        tone="muted"
        label={t('composer.add')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <MenuSheet visible={open} title={t('composer.add')} onClose={() => setOpen(false)}>
        <Slot name="ComposerMenuItems" {...slot} />
      </MenuSheet>
    </>
  );
});

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.sm },
});
