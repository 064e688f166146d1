import { Text, type TextTone } from '@hereabouts/design';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../core/services/services';
import { useLinks } from './LinkOpener';
import { splitAtLinks, splitAtNumbers } from './links';

interface LinkedTextProps {
  text: string;
  linkTone: TextTone;
  /** Its links then ask before they open. */
  fromStranger: boolean;
  /** A phone number in it opens the dialler. */
  dialsNumbers?: boolean;
}

/** Goes inside a `Text`, under a `LinkOpener`. */
export const LinkedText = memo(function LinkedText({
  text,
  linkTone,
  fromStranger,
  dialsNumbers,
}: LinkedTextProps): ReactNode {
  const follow = useLinks()[fromStranger ? 'ask' : 'open'];
  const { device } = useServices();
  const spans = splitAtLinks(text).flatMap(span =>
    dialsNumbers && !span.url ? splitAtNumbers(span.text, device.region) : span
  );
  return spans.map(({ text: words, url }, index) =>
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
