import { Avatar } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { PersonAvatar } from '../people/PersonAvatar';
import { useKindExtension, type ConversationProps } from './extension';

interface ConversationPictureProps extends ConversationProps {
  size: number;
}

export function ConversationPicture({
  conversation,
  size,
}: ConversationPictureProps): ReactElement {
  const { RowPicture } = useKindExtension(conversation.kind);
  if (RowPicture) return <RowPicture conversation={conversation} size={size} />;
  if (conversation.peer) return <PersonAvatar person={conversation.peer} size={size} />;
  return <Avatar seed={conversation.id} icon="account-group" size={size} />;
}
