import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../accessibility';
import { Touchable } from '../controls/Touchable';
import { useWordsShare } from '../rows/useWordsShare';
import { Icon, type IconName } from '../text/Icon';
import { Subtitle } from '../text/Subtitle';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { useRoom } from '../theme/useRoom';
import type { Tone } from '../tokens/colors';
import { radius, spacing, touchTarget } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';

const WORDS_WIDTH = { title: 170, withSubtitle: 210 };
/** The least width at which a countdown's longest line fits at full size, with its chevron. */
const WHOLE_LINE_FROM = 390;

interface BannerProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Sits outside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** It can't be scrolled away, so its text grows less. */
  pinned?: boolean;
  /** Sets the subtitle beside the title. A small phone then has room for the words alone. */
  oneLine?: boolean;
  /** Has screen readers announce it. Leave it out for a countdown. */
  role?: 'alert' | 'status';
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  subtitle,
  tone = 'accent',
  icon,
  leading,
  trailing,
  onPress,
  pinned = false,
  oneLine = false,
  role,
  'aria-label': spokenLabel,
  testID,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(role && title);
  const { cramped, narrow, width } = useRoom();
  const snug = oneLine && width < WHOLE_LINE_FROM;
  const wordsOnly = oneLine && narrow;
  const main = [
    styles.main,
    useWordsShare(WORDS_WIDTH[subtitle ? 'withSubtitle' : 'title']),
    oneLine && styles.slim,
    wordsOnly && styles.tight,
  ];
  const growth = pinned && { maxFontSizeMultiplier: pinnedTextScale };
  const message = (
    <>
      {!wordsOnly && leading}
      {icon && !cramped && <Icon name={icon} size={20} tone={tone} />}
      <View style={[styles.words, oneLine && styles.line]}>
        <Text {...growth} variant={snug ? 'meta' : 'secondary'} weight="bold" tone={tone} tabular>
          {title}
        </Text>
        <Subtitle {...growth} text={subtitle} />
      </View>
    </>
  );
  return (
    <View
      role={role}
      testID={testID}
      style={[styles.banner, { backgroundColor: colors.tint[tone] }, style]}
    >
      {onPress ? (
        <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={main}>
          {message}
          {!trailing && !snug && <Icon name="chevron-right" size={20} tone="muted" />}
        </Touchable>
      ) : (
        <View style={main}>{message}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.button,
  },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  slim: { gap: spacing.sm, paddingVertical: 2, paddingEnd: spacing.xs },
  tight: { paddingStart: 10, paddingEnd: 0 },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  trailing: { flexShrink: 1, marginEnd: spacing.md, marginVertical: 6 },
});
