import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { spacing } from '../tokens/layout';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';
import { useWordsShare } from './useWordsShare';

/** A picture and a long word. */
const WORDS_WIDTH = 190;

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
  const main = [rowStyles.row, useWordsShare(WORDS_WIDTH), !!trailing && styles.beforeTrailing];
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
          style={main}
        >
          {body}
        </Touchable>
      ) : (
        <View style={main}>{body}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  beforeTrailing: { paddingEnd: spacing.sm },
  chevron: { marginHorizontal: -spacing.xs },
  trailing: { flexShrink: 1, marginEnd: spacing.lg },
});
