import { Text, type TextTone } from '@hereabouts/design';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLinks } from './LinkOpener';
import { splitAtLinks } from './links';

interface LinkedTextProps {
  text: string;
  linkTone: TextTone;
  /** Its links then ask before they open. */
  fromStranger: boolean;
}

/** Goes inside a `Text`, under a `LinkOpener`. */
export const LinkedText = memo(function LinkedText({
  text,
  linkTone,
  fromStranger,
}: LinkedTextProps): ReactNode {
  const follow = useLinks()[fromStranger ? 'ask' : 'open'];
  return splitAtLinks(text).map(({ text: words, url }, index) =>
    url ? (
      <Text key={index} role="link" tone={linkTone} style={styles.link} onPress={() => follow(url)}>
        {words}
      </Text>
    ) : (
      words
    )
  );
});

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
