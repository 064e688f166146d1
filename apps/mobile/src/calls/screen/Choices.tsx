import { IconButton, spacing, type IconName, type Tone } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Choice {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

interface ChoicesProps {
  choices: Choice[];
}

/** The large round buttons at the foot of a call that is ringing or over. */
export function Choices({ choices }: ChoicesProps): ReactElement {
  return (
    <View style={styles.row}>
      {choices.map(choice => (
        <View key={choice.icon} style={styles.place}>
          <IconButton {...choice} variant="filled" size="call" showLabel />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.md, paddingBottom: spacing.xl },
  place: { flex: 1, alignItems: 'center' },
});
