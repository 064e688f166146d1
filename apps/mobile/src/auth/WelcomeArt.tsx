import { Avatar, Icon, radius, Reach, spacing, Text, useTheme } from '@hereabouts/design';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Sizes are shares of the whole picture. */
const NEIGHBOURS = [
  { seed: 'Nimble Owl', icon: 'owl', share: 0.14, left: '10%', top: '23%' },
  { seed: 'Amber Cat', icon: 'cat', share: 0.14, left: '77%', top: '55%' },
  { seed: 'Bold Fish', icon: 'fish', share: 0.12, left: '24%', top: '78%' },
] as const;

interface WelcomeArtProps {
  size: number;
}

export function WelcomeArt({ size }: WelcomeArtProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const inView = useIsFocused();
  return (
    <View aria-hidden>
      <Reach size={size} rippling={inView}>
        <View style={[styles.centre, { width: size * 0.22, backgroundColor: colors.accent }]}>
          <Icon name="access-point" size={Math.round(size * 0.125)} tone="onAccent" />
        </View>
        {NEIGHBOURS.map(({ seed, icon, share, ...place }) => (
          <Avatar
            key={seed}
            seed={seed}
            icon={icon}
            size={Math.round(size * share)}
            style={[styles.neighbour, place]}
          />
        ))}
      </Reach>
      <View style={[styles.bubble, { backgroundColor: colors.raised }]}>
        <Text variant="meta" weight="semiBold" allowFontScaling={false}>
          {t('welcome.bubble')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  neighbour: { position: 'absolute' },
  bubble: {
    position: 'absolute',
    bottom: '78%',
    right: '9%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
