import type { ReactElement } from 'react';
import { Image, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { useIdentityColors } from '../theme/useIdentityColors';
import { radius, touchTarget } from '../tokens/layout';
import { initials } from './initials';

interface AvatarProps {
  /** Chooses the gradient. */
  seed: string;
  name?: string;
  uri?: string | null;
  icon?: IconName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({
  seed,
  name = '',
  uri,
  icon,
  size = touchTarget,
  style,
}: AvatarProps): ReactElement {
  const { colors, drained } = useTheme();
  const [from, to] = useIdentityColors(seed).gradient;
  const backgroundImage = `linear-gradient(135deg, ${from} 10%, ${to} 90%)`;
  const letters = icon ? '' : initials(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundImage }, style]}
    >
      {letters ? (
        <Text
          weight="extraBold"
          color={colors.onAvatar}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {letters}
        </Text>
      ) : (
        <Icon name={icon ?? 'account'} size={Math.round(size * 0.56)} color={colors.onAvatar} />
      )}
      {/* The photo covers the initials, which show while it loads and if it never does. */}
      {uri ? (
        <View style={[StyleSheet.absoluteFill, drained && styles.drained]}>
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
          {drained && Platform.OS === 'ios' && (
            <View style={[StyleSheet.absoluteFill, styles.greyWash]} />
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  drained: { filter: 'grayscale(1)' },
  // iOS has no such filter, so there the photo takes the saturation of a grey laid over it.
  greyWash: { backgroundColor: 'grey', mixBlendMode: 'saturation' },
});
