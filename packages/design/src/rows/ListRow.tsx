import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { spacing } from '../tokens/layout';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';

interface ListRowProps extends RowContentProps {
  /** Sits outside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  trailing,
  chevron = false,
  onPress,
  disabled,
  'aria-label': spokenLabel,
  style,
  ...content
}: ListRowProps): ReactElement {
  const body = (
    <>
      <RowContent {...content} />
      {chevron && <Icon name="chevron-right" size={20} tone="muted" style={styles.chevron} />}
    </>
  );
  return (
    <View style={[styles.frame, style]}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          aria-label={spokenLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={[rowStyles.row, styles.main]}
        >
          {body}
        </Touchable>
      ) : (
        <View style={[rowStyles.row, styles.main]}>{body}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  chevron: { marginHorizontal: -spacing.xs },
  trailing: { maxWidth: '50%', marginEnd: spacing.lg },
});
