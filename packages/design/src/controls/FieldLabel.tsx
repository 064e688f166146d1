import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text/Text';
import { spacing } from '../tokens/layout';

export interface FieldLabelProps {
  label: string;
  /** The caller counts, so that the figure agrees with the rule that validates the field. */
  counter?: { count: number; max: number };
}

export function FieldLabel({ label, counter }: FieldLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="tag" tone="muted" style={styles.label}>
        {label}
      </Text>
      {counter && (
        <Text variant="meta" tone={counter.count > counter.max ? 'danger' : 'muted'} tabular>
          {`${counter.count} / ${counter.max}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
