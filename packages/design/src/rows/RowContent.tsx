import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Name } from '../text/Name';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { useRoom } from '../theme/useRoom';
import type { TextTone } from '../tokens/colors';
import { spacing } from '../tokens/layout';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: TextTone;
  leading?: ReactNode;
  value?: string;
  /** A bold title, for a person or a conversation. */
  strong?: boolean;
  danger?: boolean;
}

export function RowContent({
  title,
  subtitle,
  icon,
  iconTone = 'muted',
  leading,
  value,
  strong = false,
  danger = false,
}: RowContentProps): ReactElement {
  const { cramped } = useRoom();
  const Title = strong ? Name : Text;
  return (
    <>
      {leading}
      {icon && !cramped && <Icon name={icon} size={20} tone={danger ? 'danger' : iconTone} />}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Title
            variant={strong ? 'rowTitle' : 'label'}
            tone={danger ? 'danger' : 'text'}
            style={styles.fitted}
          >
            {title}
          </Title>
          {value ? (
            <Text variant="secondary" tone="muted" style={styles.fitted}>
              {value}
            </Text>
          ) : null}
        </View>
        <Subtitle text={subtitle} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 1 },
  // The value drops beneath the title when the two don't fit side by side.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  fitted: { maxWidth: '100%' },
});
