import type { MeetIntent, Person } from '@hereabouts/contracts';
import type { IconName } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useProvided } from '../../core/services/useProvided';
import { useStanding, type Standing } from '../queries';

/** Someone to wave at, and how I appear to them. */
export interface Addressee {
  person: Person;
  me: Person;
  /** What their card, and then mine, is up for. Without them, `person` is a pulse's persona. */
  intents?: MeetIntent[];
}

/** Opens the wave sheet. */
export const WaveAtContext = createContext<((addressee: Addressee) => void) | null>(null);

const ICONS: Record<Standing['kind'], IconName> = {
  strangers: 'hand-wave-outline',
  waved: 'check',
  wavedAtMe: 'hand-wave',
  talking: 'chat-outline',
};

interface NextStep {
  kind: Standing['kind'];
  icon: IconName;
  label: string;
  /** With their name. */
  fullLabel: string;
  take: () => void;
}

/** The one thing to do with someone: wave, see to the wave between us, or open our chat. */
export function useNextStep(addressee: Addressee): NextStep {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const waveAt = useProvided(WaveAtContext);
  const standing = useStanding(addressee.person);
  const { kind } = standing;
  return {
    kind,
    icon: ICONS[kind],
    label: t(`steps.${kind}.label`),
    fullLabel: t(`steps.${kind}.full`, { name: addressee.person.name }),
    take() {
      if (standing.kind === 'talking') {
        navigation.navigate('Conversation', { conversationId: standing.conversationId });
      } else if (kind === 'strangers') waveAt(addressee);
      else navigation.navigate('Waves');
    },
  };
}
