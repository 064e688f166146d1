import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../accessibility';
import { spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Text } from './Text';

interface ErrorTextProps {
  message: string;
  id?: string;
}

export function ErrorText({ message, id }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={16} tone="danger" />
      <Text
        id={id}
        role="alert"

        variant="meta"
        tone="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
