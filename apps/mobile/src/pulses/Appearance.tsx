import { Card, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../auth/me';
import { pulsePerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

interface AppearanceProps {
  note: string;
}

/** How I will appear, shown before I start or join a pulse. */
export function Appearance({ note }: AppearanceProps): ReactElement {
  const { t } = useTranslation('pulses');
  const person = pulsePerson(useMe());
  return (
    <Card padding="md" style={styles.card}>
      <PersonAvatar person={person} size={36} />
      <View style={styles.words}>
        <Text variant="secondary" weight="bold">
          {t('appearAs', { name: person.name })}
        </Text>
        <Text variant="meta" tone="muted">
          {note}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
