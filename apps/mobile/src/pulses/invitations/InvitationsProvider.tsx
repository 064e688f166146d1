import { findInvitation } from '@hereabouts/contracts';
import type { Action, IconName } from '@hereabouts/design';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { isClosed } from '../../chat/conversationFacts';
import { useConversation } from '../../chat/hooks';
import { showToast } from '../../core/feedback/toast';
import { useServices } from '../../core/services/services';
import { useProvided } from '../../core/services/useProvided';
import { t } from '../../i18n';
import { useOpenPulse } from '../preview/PreviewProvider';
import { InviteSheet } from './InviteSheet';

const InviteContext = createContext<((pulseId: string) => void) | null>(null);

/** Offers the ways of inviting people to a pulse that I am in. */
export function useInviteAction(pulseId: string): Action & { icon: IconName } {
  const invite = useProvided(InviteContext);
  return {
    icon: 'account-plus-outline',
    label: t('invitations:invite'),
    onPress: () => invite(pulseId),
  };
}

export function InvitationsProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const open = useOpenPulse();
  const [pulseId, setPulseId] = useState('');
  const conversation = useConversation(pulseId);
  if (pulseId && !conversation) setPulseId('');

  // Nobody listens before sign-up is done, so until then the link waits in the device.
  useEffect(
    () =>
      device.onOpenUrl(url => {
        const invitation = findInvitation(url);
        if (invitation) open({ id: invitation.pulseId });
        else showToast(t('invitations:brokenLink'), 'error');
      }),
    [device, open]
  );

  return (
    <InviteContext value={setPulseId}>
      {children}
      {conversation && !isClosed(conversation) && (
        <InviteSheet conversation={conversation} onClosed={() => setPulseId('')} />
      )}
    </InviteContext>
  );
}
