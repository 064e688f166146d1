import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
