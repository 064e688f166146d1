import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text/Text';
import { spacing } from '../tokens/layout';

interface LargeHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function LargeHeader({ title, actions }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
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
    minHeight: 56,
    paddingStart: spacing.lg,
    paddingEnd: 6,
  },
  title: { flex: 1 },
});
