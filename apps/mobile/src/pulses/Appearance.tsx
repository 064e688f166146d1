import { APPEARANCE_CHOICES, type AppearanceChoice, type Person } from '@hereabouts/contracts';
import { Card, Icon, SegmentedControl, spacing, Text, useRoom } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../auth/me';
import { pulsePerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

const AVATAR_SIZE = 36;

interface Choosing {
  choice: AppearanceChoice;
  onChoose: (choice: AppearanceChoice) => void;
}

/** Settings decides until I choose, and a choice never carries over to another pulse. */
export function useAppearanceChoice(pulseId?: string): Choosing {
  const usual = useMe().pulseVisibility === 'alias' ? 'alias' : 'name';
  const [made, make] = useState<{ pulseId?: string; choice: AppearanceChoice }>();
  return {
    choice: made && made.pulseId === pulseId ? made.choice : usual,
    onChoose: choice => make({ pulseId, choice }),
  };
}

interface AppearanceProps extends Choosing {
  note: string;
  /** The alias that I have written under there, which leaves nothing to choose. */
  returningAs?: Person;
}

/** How I will appear, chosen before I start or join a pulse. */
export function Appearance({ choice, onChoose, note, returningAs }: AppearanceProps): ReactElement {
  const { t } = useTranslation('pulses');
  const me = useMe();
  const { cramped } = useRoom();
  const chosen =
    choice === 'fresh' ? undefined : pulsePerson(me, choice === 'name' ? 'named' : 'alias');
  const person = returningAs ?? chosen;
  return (
    <Card padding="md" style={styles.card}>
      <View style={styles.line}>
        {!cramped && (
          <View style={styles.picture}>
            {person ? (
              <PersonAvatar person={person} size={AVATAR_SIZE} />
            ) : (
              <Icon name="shuffle-variant" tone="accent" />
            )}
          </View>
        )}
        <View style={styles.words}>
          <Text variant="secondary" weight="bold">
            {person ? t('appearAs', { name: person.name }) : t('appearance.freshTitle')}
          </Text>
          <Text variant="meta" tone="muted">
            {`${t(`appearance.notes.${returningAs ? 'returning' : choice}`)} ${note}`}
          </Text>
        </View>
      </View>
      {!returningAs && (
        <SegmentedControl
          label={t('appearance.label')}
          options={APPEARANCE_CHOICES.map(value => ({
            value,
            label: t(`appearance.choices.${value}`),
          }))}
          value={choice}
          onChange={onChoose}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: AVATAR_SIZE, alignItems: 'center' },
  words: { flex: 1 },
});
