import type { CardDetails } from '@hereabouts/contracts';
import { Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const DOT_WIDTH = 10;

/** "Up for food · Nearby", or one under the other with no dot. */
export function UpFor({ intent }: Pick<CardDetails, 'intent'>): ReactElement {
  const { t } = useTranslation('meet');
  return (
    <View style={styles.line}>
      <Text variant="meta" tone="muted">
        {t(`intents.${intent}.phrase`)}
      </Text>
      <View>
        <Text aria-hidden variant="meta" tone="muted" align="center" style={styles.dot}>
          ·
        </Text>
        <Text variant="meta" tone="muted">
          {t('card.nearby')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: DOT_WIDTH, overflow: 'hidden' },
  // It hangs in the gap, and so is clipped at the start of a line.
  dot: { position: 'absolute', start: -DOT_WIDTH, width: DOT_WIDTH },
});
