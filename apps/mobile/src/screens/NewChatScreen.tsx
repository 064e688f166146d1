import type { Profile } from '@hereabouts/contracts';
import { IconButton, ListRow, Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../core/ScreenHeader';
import { showError } from '../core/toast';
import { useStartConversation } from '../groups/requests';
import type { ScreenProps } from '../navigation/routes';
import { ActionRow } from '../people/ActionRow';
import { MatchContacts } from '../people/MatchContacts';
import { PeopleFinder } from '../people/PeopleFinder';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation('people');
  const start = useStartConversation();

  function openChat(profile: Profile): void {
    start.mutate(
      { userIds: [profile.id] },
      {
        onSuccess: ({ id }) => navigation.replace('Conversation', { conversationId: id }),
        onError: showError,
      }
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('newChat')} />}>
      <PeopleFinder
        actions={
          <>
            <ActionRow
              icon="account-multiple-plus-outline"
              title={t('group.new')}
              onPress={() => navigation.navigate('NewGroup')}
            />
            <MatchContacts />
          </>
        }
        renderPerson={profile => (
          <ListRow
            strong
            leading={<PersonAvatar person={namedPerson(profile)} />}
            title={profile.displayName}
            onPress={() => openChat(profile)}
            trailing={
              <IconButton
                icon="information-outline"
                tone="muted"
                label={t('profile.open', { name: profile.displayName })}
                loading={start.isPending && start.variables.userIds.includes(profile.id)}
                onPress={() => navigation.navigate('Profile', { userId: profile.id })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
