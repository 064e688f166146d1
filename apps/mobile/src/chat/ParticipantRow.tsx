import type { Person } from '@hereabouts/contracts';
import { ListRow } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { personName } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';
import { usePersonSheets } from './PersonSheets';

interface ParticipantRowProps {
  person: Person;
  isMe: boolean;
  subtitle?: string;
  trailing?: ReactNode;
}

/** Someone in a conversation. Unless it is me, pressing the row opens their sheet. */
export function ParticipantRow({ person, isMe, ...row }: ParticipantRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const sheets = usePersonSheets();
  const name = personName(person);
  return (
    <ListRow
      strong
      title={isMe ? t('participant.me', { name }) : name}
      leading={<PersonAvatar person={person} />}
      onPress={isMe ? undefined : () => sheets.show(person)}
      {...row}
    />
  );
}
