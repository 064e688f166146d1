import type { CardDetails, MeetInterest, Person } from '@hereabouts/contracts';
import { Card, Chip, ChipGroup, spacing, Text } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../people/PersonAvatar';

interface CardFaceProps {
  person: Person;
  details: CardDetails | null;
  /** In place of what they are up for. */
  subtitle?: string;
  /** My own interests, which stand out. */
  liked?: MeetInterest[];
  /** Beside the name. */
  action?: ReactNode;
  /** After the chips. */
  menu?: ReactNode;
  children?: ReactNode;
}

/** A card as others see it: in People, on a wave and in its owner's preview. */
export function CardFace(props: CardFaceProps): ReactElement {
  const { person, details, subtitle, liked = [], action, menu, children } = props;
  const { t } = useTranslation('meet');
  const { line, interests = [], languages = [] } = details ?? {};
  const upFor = details && t('card.nearby', { intent: t(`intents.${details.intent}.phrase`) });
  const spoken = [
    ...interests.map(interest => {
      const name = t(`interests.${interest}`);
      return liked.includes(interest) ? t('card.shared', { interest: name }) : name;
    }),
    ...languages.map(language => t('card.speaks', { language: t(`languages.${language}`) })),
  ].join('. ');

  return (
    <Card aria-label={person.name} style={styles.card}>
      <View style={styles.head}>
        <View style={styles.identity}>
          <PersonAvatar person={person} size={48} />
          <View style={styles.fill}>
            <Text variant="rowTitle" numberOfLines={2}>
              {person.name}
            </Text>
            <Text variant="meta" tone="muted">
              {subtitle ?? upFor}
            </Text>
          </View>
        </View>
        {action}
      </View>
      {line ? (
        <Text userText variant="label">
          {line}
        </Text>
      ) : null}
      {spoken || menu ? (
        <View style={styles.foot}>
          {spoken ? (
            <View accessible role="img" aria-label={spoken} style={styles.fill}>
              <ChipGroup>
                {interests.map(interest => (
                  <Chip
                    key={interest}
                    label={t(`interests.${interest}`)}
                    selected={liked.includes(interest)}
                  />
                ))}
                {languages.length > 0 && <Chip label={languages.join(' · ').toUpperCase()} />}
              </ChipGroup>
            </View>
          ) : null}
          {menu}
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 14 },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  foot: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
});
