import { Icon, ListRow, radius, touchTarget, useTheme, type IconName } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

/** An action at the head of a list of people, with its icon in line with their avatars. */
export function ActionRow({ icon, ...row }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const disc = (
    <View style={[styles.disc, { backgroundColor: colors.tint.accent }]}>
      <Icon name={icon} tone="accent" />
    </View>
  );
  return <ListRow {...row} strong leading={disc} />;
}

const styles = StyleSheet.create({
  disc: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
