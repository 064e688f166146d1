import { spacing, Text, Touchable, type TextTone } from '@hereabouts/design';
import {
  useContext,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { FOLDED_LINES, needsFolding } from './folding';
import { StopFollowingContext } from './useScrollPosition';

/** "Read more" takes a line of its own, so text that wraps onto just one more is left whole. */
const TALLEST_WHOLE_TEXT = `${'\n'.repeat(FOLDED_LINES)}\u00A0`;

/** Well under a line, in points. */
const ROUNDING = 8;

interface FoldedTextProps extends ComponentProps<typeof Text> {
  userText: string;
  /** Follows the last word, while that is shown. */
  ending: ReactNode;
  buttonTone: TextTone;
}

/** A message's text, of which a long one shows its first lines and "Read more". */
export function FoldedText(props: FoldedTextProps): ReactElement {
  const { ending, buttonTone, children, ...text } = props;
  // Rows are recycled, and the key keeps one text's state from passing to another.
  if (needsFolding(props.userText) !== 'no') return <LongText key={props.userText} {...props} />;
  return (
    <Text {...text}>
      {children}
      {ending}
    </Text>
  );
}

function LongText({ ending, buttonTone, children, ...text }: FoldedTextProps): ReactElement {
  const { t } = useTranslation('chat');
  const stopFollowing = useContext(StopFollowingContext);
  const [opened, setOpened] = useState(false);
  const [tooLong, setTooLong] = useState(needsFolding(text.userText) === 'yes');
  const heights = useRef({ text: 0, ruler: Infinity });
  const measuring = !tooLong;
  const folded = tooLong && !opened;

  // A line's height depends on the phone's text size, so the text is held against blank lines.
  function measure(part: 'text' | 'ruler', { nativeEvent }: LayoutChangeEvent): void {
    // A screen that is covered by another can report no size at all.
    if (nativeEvent.layout.height > 0) heights.current[part] = nativeEvent.layout.height;
    if (heights.current.text > heights.current.ruler + ROUNDING) setTooLong(true);
  }

  function open(): void {
    stopFollowing();
    setOpened(true);
  }

  return (
    <>
      <Text
        {...text}
        numberOfLines={opened ? undefined : FOLDED_LINES + (measuring ? 2 : 0)}
        onLayout={event => measure('text', event)}
      >
        {children}
        {!folded && ending}
      </Text>
      {measuring && (
        <Text aria-hidden style={styles.ruler} onLayout={event => measure('ruler', event)}>
          {TALLEST_WHOLE_TEXT}
        </Text>
      )}
      {folded && (
        <Touchable hitSlop={spacing.md} onPress={open} style={styles.button}>
          <Text weight="bold" tone={buttonTone}>
            {t('message.readMore')}
            {ending}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  button: { alignSelf: 'flex-start', minHeight: 0 },
});
