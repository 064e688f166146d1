import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text/Text';
import { headerHeight, spacing } from '../tokens/layout';

interface LargeHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function LargeHeader({ title, actions }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {/* It is nearly as large as body text at 200% already, and a second line would never scroll away. */}
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.15} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: headerHeight,
    paddingStart: spacing.lg,
    paddingEnd: 6,
  },
  title: { flex: 1 },
});
