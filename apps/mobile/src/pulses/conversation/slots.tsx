import { EmptyState, IconButton } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { personName } from '../../people/person';
import { useInviteAction } from '../invitations/InvitationsProvider';
import { LifeRing, PulseIcon } from '../life/LifeRing';
import { lifetimeOf, useLife } from '../life/useLife';
import { usePulseActivity } from '../queries';
import { LeaveDialog } from './LeaveDialog';

export function PulseSubtitle({ conversation }: ConversationProps): ReactNode {
  const { t } = useTranslation('pulses');
  if (isClosed(conversation)) return <TookPart conversation={conversation} />;
  const people = t('people', { count: conversation.participantCount });
  return t('conversation.subtitle', { name: personName(conversation.me), people });
}

function TookPart({ conversation }: ConversationProps): string | null {
  const { t } = useTranslation('pulses');
  const count = usePulseActivity(conversation).data?.peopleCount;
  return count ? t('conversation.tookPart', { people: t('people', { count }) }) : null;
}

export function LeaveButton({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation('pulses');
  const [asking, setAsking] = useState(false);
  if (conversation.kind !== 'pulse' || isClosed(conversation)) return null;
  return (
    <>
      <IconButton icon="exit-to-app" label={t('leave.action')} onPress={() => setAsking(true)} />
      <LeaveDialog conversation={conversation} visible={asking} onClose={() => setAsking(false)} />
    </>
  );
}

export function PulseInfoButton({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation('pulses');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="information-outline"
      label={t('info.title')}
      onPress={() => navigation.navigate('PulseInfo', { conversationId: conversation.id })}
    />
  );
}

export function PulseEmptyHint({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation('pulses');
  const invite = useInviteAction(conversation.id);
  if (isClosed(conversation)) return null;
  return (
    <EmptyState
      icon="access-point"
      title={t('conversation.emptyTitle')}
      body={t('conversation.emptyBody')}
      secondaryAction={invite}
    />
  );
}

export function PulseRowPicture({
  conversation,
  size,
}: ConversationProps & { size: number }): ReactElement {
  const life = useLife(lifetimeOf(conversation));
  return (
    <LifeRing life={life} size={size}>
      <PulseIcon life={life} />
    </LifeRing>
  );
}
