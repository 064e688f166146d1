import { Text, type TextTone } from '@hereabouts/design';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../core/services/services';
import { showError } from '../../core/feedback/toast';
import { splitAtLinks } from './links';

interface LinkedTextProps {
  text: string;
  linkTone: TextTone;
}

/** Goes inside a `Text`. */
export const LinkedText = memo(function LinkedText({ text, linkTone }: LinkedTextProps): ReactNode {
  const { device } = useServices();
  return splitAtLinks(text).map(({ text: words, url }, index) =>
    url ? (
      <Text
        key={index}
        role="link"
        tone={linkTone}
        style={styles.link}
        onPress={() => void device.openUrl(url).catch(showError)}
      >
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
