import { Skeleton, Name, spacing, Text } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export const HERO_PICTURE_SIZE = 104;

interface InfoHeroProps {
  picture: ReactNode;
  name: string;
  caption?: string;
}

/** The top of a person's or a group's page. */
export function InfoHero({ picture, name, caption }: InfoHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      {picture}
      <Name role="heading" variant="heading" align="center" userText style={styles.name}>
        {name}
      </Name>
      <Text variant="secondary" tone="muted" align="center">
        {caption ?? ' '}
      </Text>
    </View>
  );
}

export function InfoHeroSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton round width={HERO_PICTURE_SIZE} height={HERO_PICTURE_SIZE} />
      <Skeleton width={160} height={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2 },
  skeleton: { alignItems: 'center', gap: spacing.lg },
  name: { alignSelf: 'stretch', marginTop: spacing.md },
});
