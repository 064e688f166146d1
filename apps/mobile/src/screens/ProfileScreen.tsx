import type { Person } from '@hereabouts/contracts';
import { Button, EmptyState, Screen, Section } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/ApiError';
import { useMe } from '../auth/me';
import { AlertsRow } from '../chat/AlertsRow';
import { useConversation } from '../chat/hooks';
import { QueryState } from '../core/ui/QueryState';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { useOpenDirectChat } from '../groups/useOpenDirectChat';
import type { ScreenProps } from '../routes';
import { useBlockOn } from '../people/blocks';
import { ContactToggle } from '../people/ContactToggle';
import { useProfile } from '../people/directory';
import { HERO_PICTURE_SIZE, InfoHero, InfoHeroSkeleton } from '../people/InfoHero';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';
import { SafetySection } from '../people/SafetySection';
import { SearchRow } from '../search/chats/entrances';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('people');
  const { userId, conversationId = '' } = route.params;
  const isMe = useMe().id === userId;
  const query = useProfile(userId);
  const directChat = useConversation(conversationId);
  const blocked = useBlockOn(userId) !== undefined;
  const { open, opening } = useOpenDirectChat();

  const profile = query.data;
  // A direct chat knows its peer, so muting and blocking never wait for the profile.
  const person = directChat?.peer ?? (profile && namedPerson(profile));
  const gone = directChat ? person?.kind === 'deleted' : hasErrorCode(query.error, 'not_found');
  const relation = profile?.isContact ? t('profile.isContact') : undefined;

  const actionsFor = ({ name }: Person): ReactElement => (
    <>
      {!blocked && (
        <Button
          icon="chat-outline"
          label={t('profile.message')}
          loading={opening !== undefined}
          onPress={() => (directChat ? navigation.goBack() : open(userId))}
        />
      )}
      <Section>
        {directChat && <SearchRow conversation={directChat} />}
        {directChat && <AlertsRow conversation={directChat} />}
        {profile && <ContactToggle profile={profile} />}
      </Section>
      <SafetySection userId={userId} name={name} />
    </>
  );

  return (
    <Screen scroll header={<ScreenHeader title={t('profile.title')} />}>
      {gone ? (
        <EmptyState icon="account-off-outline" tone="muted" title={t('profile.gone')} />
      ) : (
        <QueryState query={{ ...query, data: person }} skeleton={<InfoHeroSkeleton />}>
          {shown => (
            <>
              <InfoHero
                picture={<PersonAvatar person={shown} size={HERO_PICTURE_SIZE} />}
                name={shown.name}
                caption={blocked ? t('profile.isBlocked') : relation}
              />
              {!isMe && actionsFor(shown)}
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
