import { IconButton, ListRow, Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { useChatPartners } from '../groups/useChatPartners';
import { useOpenDirectChat } from '../groups/useOpenDirectChat';
import type { ScreenProps } from '../routes';
import { ActionRow } from '../people/ActionRow';
import { MatchContacts } from '../people/MatchContacts';
import { PeopleFinder } from '../people/PeopleFinder';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation('people');
  const chatPartners = useChatPartners();
  const { open, opening } = useOpenDirectChat();

  return (
    <Screen header={<ScreenHeader title={t('newChat')} />}>
      <PeopleFinder
        chatPartners={chatPartners}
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
            onPress={() => open(profile.id)}
            trailing={
              <IconButton
                icon="information-outline"
                tone="muted"
                label={t('profile.open', { name: profile.displayName })}
                loading={opening === profile.id}
                onPress={() => navigation.navigate('Profile', { userId: profile.id })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
