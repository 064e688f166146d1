import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { headerHeight, radius, spacing } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';

const BACK_ICONS = { back: 'chevron-left', close: 'close' } as const;

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  back?: { label: string; onPress: () => void; icon?: keyof typeof BACK_ICONS };
  leading?: ReactNode;
  actions?: ReactNode;
  onTitlePress?: () => void;
}

export function Header({
  title,
  subtitle,
  back,
  leading,
  actions,
  onTitlePress,
}: HeaderProps): ReactElement {
  const identity = (
    <>
      {leading}
      <View style={styles.words}>
        {title ? (
          <Text
            role="heading"
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={pinnedTextScale}
          >
            {title}
          </Text>
        ) : null}
        <Subtitle text={subtitle} numberOfLines={1} maxFontSizeMultiplier={pinnedTextScale} />
      </View>
    </>
  );
  return (
    <View style={[styles.header, !back && styles.withoutBack]}>
      {back && (
        <IconButton
          icon={BACK_ICONS[back.icon ?? 'back']}
          label={back.label}
          onPress={back.onPress}
        />
      )}
      {onTitlePress ? (
        <Touchable onPress={() => onTitlePress()} style={styles.identity}>
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: headerHeight,
    padding: spacing.xs,
  },
  withoutBack: { paddingStart: spacing.md },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
  },
  words: { flex: 1 },
});
