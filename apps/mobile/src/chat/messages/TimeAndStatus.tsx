import { Icon, spacing, Text, Touchable, typography, type TextTone } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { STATUS_ICONS, type Status } from './status';

const ICON_SIZE = 14;
const CHARACTER_WIDTH = 0.6 * typography.caption.fontSize;

interface TimeAndStatusContent {
  time: string;
  status?: Status;
}

interface TimeAndStatusProps extends TimeAndStatusContent {
  /** For screen readers, which cannot tell by the bubble's side. */
  sender: string;
  forMe?: boolean;
  tone: TextTone;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A message's time and progress. It is also the button for the message's menu. */
export function TimeAndStatus({
  time,
  status,
  sender,
  forMe,
  tone,
  onPress,
  style,
}: TimeAndStatusProps): ReactElement {
  const { t } = useTranslation('chat');
  const details = status ? `${time}, ${t(`message.${status}`)}` : time;
  return (
    <Touchable
      aria-label={t(forMe ? 'message.optionsForMe' : 'message.options', { details })}
      accessibilityHint={t('message.sender', { sender })}
      hitSlop={spacing.md}
      onPress={onPress}
      style={[styles.time, style]}
    >
      <Text variant="caption" tone={tone}>
        {time}
      </Text>
      {status && <Icon name={STATUS_ICONS[status]} size={ICON_SIZE} tone={tone} />}
    </Touchable>
  );
}

/** Ends a text, keeping room for the time on its last line, or wrapping to make a line for it. */
export function TimeAndStatusSpacer({ time, status }: TimeAndStatusContent): ReactElement {
  const timeWidth = time.length * CHARACTER_WIDTH * PixelRatio.getFontScale();
  const width = spacing.xs + timeWidth + (status ? ICON_SIZE + spacing.xs : 0);
  return <View style={[styles.room, { width }]} />;
}

const styles = StyleSheet.create({
  // The whole bubble is the target for a finger.
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 3,
    minWidth: 0,
    minHeight: 0,
    outlineOffset: 2,
  },
  room: { height: 1 },
});
