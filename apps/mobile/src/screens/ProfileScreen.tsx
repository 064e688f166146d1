import { Button, EmptyState, ListRow, Screen, Section } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/ApiError';
import { useMe } from '../auth/me';
import { useConversation } from '../chat/hooks';
import { QueryState } from '../core/QueryState';
import { ScreenHeader } from '../core/ScreenHeader';
import { showError } from '../core/toast';
import { MuteRow } from '../groups/MuteRow';
import { useStartConversation } from '../groups/requests';
import type { ScreenProps } from '../navigation/routes';
import { useBlockOn } from '../people/blocks';
import { useProfile, useSetContact } from '../people/directory';
import { HERO_PICTURE_SIZE, InfoHero, InfoHeroSkeleton } from '../people/InfoHero';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';
import { SafetySection } from '../people/SafetySection';

function ProfileBody({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('people');
  const { userId, conversationId = '' } = route.params;
  const isMe = useMe().id === userId;
  const query = useProfile(userId);
  const directChat = useConversation(conversationId);
  const blocked = useBlockOn(userId) !== undefined;
  const setContact = useSetContact(userId);
  const start = useStartConversation();

  const profile = query.data;
  // A direct chat knows its peer, so muting and blocking never wait for the profile.
  const person = profile ? namedPerson(profile) : (directChat?.peer ?? undefined);
  const relation = profile?.isContact ? t('profile.isContact') : undefined;

  function openChat(): void {
    if (directChat) return navigation.goBack();
    start.mutate(
      { userIds: [userId] },
      {
        onSuccess: ({ id }) => navigation.replace('Conversation', { conversationId: id }),
        onError: showError,
      }
    );
  }

  if (person ? person.kind === 'deleted' : hasErrorCode(query.error, 'not_found')) {
    return <EmptyState icon="account-off-outline" tone="muted" title={t('profile.gone')} />;
  }
  return (
    <QueryState query={{ ...query, data: person }} skeleton={<InfoHeroSkeleton />}>
      {shown => (
        <>
          <InfoHero
            picture={<PersonAvatar person={shown} size={HERO_PICTURE_SIZE} />}
            name={shown.name}
            caption={blocked ? t('profile.isBlocked') : relation}
          />
          {!isMe && (
            <>
              {!blocked && (
                <Button
                  icon="chat-outline"
                  label={t('profile.message')}
                  loading={start.isPending}
                  onPress={openChat}
                />
              )}
              <Section>
                {directChat && <MuteRow conversation={directChat} />}
                {profile && (
                  <ListRow
                    icon={profile.isContact ? 'account-minus-outline' : 'account-plus-outline'}
                    title={t(profile.isContact ? 'profile.removeContact' : 'profile.addContact')}
                    disabled={setContact.isPending}
                    onPress={() => setContact.mutate(!profile.isContact)}
                  />
                )}
              </Section>
              <SafetySection userId={userId} name={shown.name} />
            </>
          )}
        </>
      )}
    </QueryState>
  );
}

export function ProfileScreen(props: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('people');
  return (
    <Screen scroll header={<ScreenHeader title={t('profile.title')} />}>
      <ProfileBody {...props} />
    </Screen>
  );
}
