import type { Sign } from '@hereabouts/contracts';
import { Icon, pinnedTextScale, signInk, spacing, Text, type IconName } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

// prettier-ignore
const ICONS: Record<Sign['symbol'], IconName> = {
  boat: 'sail-boat', star: 'star', moon: 'moon-waning-crescent', key: 'key-variant',
  umbrella: 'umbrella', bell: 'bell', anchor: 'anchor', tree: 'pine-tree', fish: 'fish',
  crown: 'crown', bicycle: 'bicycle', rocket: 'rocket-launch', leaf: 'leaf', cactus: 'cactus',
  plane: 'airplane', cloud: 'cloud',
};

/** The symbol, and the sign in words. It names nobody and no place, since it is held up in public. */
export function SignView({ color, symbol }: Sign): ReactElement {
  const { t } = useTranslation('meet');
  const { width, height } = useWindowDimensions();
  return (
    <View style={styles.sign}>
      <Icon name={ICONS[symbol]} size={Math.min(width * 0.7, height * 0.38)} color={signInk} />
      <Text role="heading" aria-level={1} variant="display" color={signInk} align="center">
        {t('sign.name', { color: t(`signColors.${color}`), symbol: t(`signSymbols.${symbol}`) })}
      </Text>
      <Text weight="medium" color={signInk} align="center" maxFontSizeMultiplier={pinnedTextScale}>
        {t('sign.how')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
