import { aliasAnimal, type Person } from '@hereabouts/contracts';
import { Avatar, ThemeProvider } from '@hereabouts/design';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../core/services/services';
import { personSeed } from './person';

interface PersonAvatarProps {
  person: Person;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function PersonAvatar({ person, ...look }: PersonAvatarProps): ReactElement {
  const { api } = useServices();
  const avatar = { ...look, seed: personSeed(person) };
  const { kind, name, avatarUrl } = person;
  if (kind === 'named')
    return <Avatar {...avatar} name={name} uri={avatarUrl && api.url(avatarUrl)} />;
  if (kind === 'alias') return <Avatar {...avatar} icon={aliasAnimal(name) ?? 'paw'} />;
  return (
    <ThemeProvider drained>
      <Avatar {...avatar} icon={kind === 'deleted' ? 'account-off' : 'account'} />
    </ThemeProvider>
  );
}
