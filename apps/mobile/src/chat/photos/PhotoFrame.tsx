import {
  Icon,
  pinnedTextScale,
  radius,
  spacing,
  Spinner,
  Text,
  ThemeProvider,
  Touchable,
  useTheme,
  type IconName,
} from '@hereabouts/design';
import { toByteArray } from 'base64-js';
import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';

/** Taller and wider photos are cropped here, and whole in the viewer. */
const [TALLEST, WIDEST] = [3 / 4, 3];

/** With no icon, it has a spinner. */
interface PhotoNote {
  text: string;
  icon?: IconName;
}

interface PhotoFrameProps {
  photo: { width: number; height: number; thumbHash?: string };
  uri?: string;
  label: string;
  note?: PhotoNote;
  onPress: () => void;
  onLongPress: () => void;
}

/** Its size comes from the message alone, so that no row moves when the picture arrives. */
export function PhotoFrame({ photo, uri, label, note, ...presses }: PhotoFrameProps): ReactElement {
  const { colors } = useTheme();
  const { width, height, thumbHash } = photo;
  const likeness = useMemo(
    () => thumbHash && thumbHashToDataURL(toByteArray(thumbHash)),
    [thumbHash]
  );
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, width / height));
  return (
    <Touchable
      {...presses}
      aria-label={note ? `${note.text}. ${label}` : label}
      style={[styles.frame, { aspectRatio, backgroundColor: colors.surface }]}
    >
      {!!likeness && (
        <Image source={{ uri: likeness }} resizeMode="stretch" style={StyleSheet.absoluteFill} />
      )}
      {!!uri && (
        <Image
          testID="photo"
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {note && (
        <ThemeProvider scheme="dark">
          <Note {...note} />
        </ThemeProvider>
      )}
    </Touchable>
  );
}

function Note({ text, icon }: PhotoNote): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.note, { backgroundColor: colors.scrim }]}>
      {icon ? <Icon name={icon} size={18} tone="text" /> : <Spinner size="small" tone="text" />}
      <Text
        tabular
        variant="secondary"
        weight="bold"
        maxFontSizeMultiplier={pinnedTextScale}
        style={styles.words}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginTop: spacing.xs,
    marginBottom: 2,
    borderRadius: radius.button,
  },
  note: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
  },
  words: { flexShrink: 1 },
});
