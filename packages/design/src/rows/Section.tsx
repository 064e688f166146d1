import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../content/Card';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { spacing } from '../tokens/layout';

interface SectionProps {
  label?: string;
  footnote?: string;
  role?: Role;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ label, footnote, role, children, style }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      {label ? (
        <Text role="heading" aria-level={2} variant="tag" tone="muted">
          {label}
        </Text>
      ) : null}
      <Card padding="none" role={role} aria-label={role && label}>
        {children}
      </Card>
      <Subtitle text={footnote} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
