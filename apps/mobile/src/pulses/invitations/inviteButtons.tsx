import { Button } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { useInviteAction } from './InvitationsProvider';

export function InviteButton({ conversation }: ConversationProps): ReactElement | null {
  const invite = useInviteAction(conversation.id);
  return isClosed(conversation) ? null : <Button {...invite} />;
}

export function InviteMenuItem({ conversation }: ConversationProps): ReactElement | null {
  const invite = useInviteAction(conversation.id);
  return conversation.kind === 'pulse' ? <MenuItem {...invite} /> : null;
}
