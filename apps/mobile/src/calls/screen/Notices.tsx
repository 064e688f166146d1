import {
  Banner,
  Icon,
  IconButton,
  pinnedTextScale,
  radius,
  spacing,
  Text,
  useTheme,
  type IconName,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSettings } from '../../core/services/useOpenSettings';

interface PeerNoticeProps {
  icon: IconName;
  text: string;
}

/** Tells why the other person cannot be heard or seen. */
export function PeerNotice({ icon, text }: PeerNoticeProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().colors.raised }]}>
      <Icon name={icon} size={16} />
      <Text
        variant="meta"
        weight="semiBold"
        maxFontSizeMultiplier={pinnedTextScale}
        style={styles.words}
      >
        {text}
      </Text>
    </View>
  );
}

interface NoCameraNoticeProps {
  onClose: () => void;
}

export function NoCameraNotice({ onClose }: NoCameraNoticeProps): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const openSettings = useOpenSettings();
  return (
    <Banner
      pinned
      role="alert"
      tone="warning"
      icon="video-off"
      title={t('noCamera.title')}
      subtitle={t('noCamera.body')}
      onPress={openSettings}
      trailing={
        <IconButton icon="close" size="small" label={t('common:close')} onPress={onClose} />
      }
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  words: { flexShrink: 1 },
});
