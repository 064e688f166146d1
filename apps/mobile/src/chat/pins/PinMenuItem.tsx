import { kindPolicies } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInCharge } from '../conversationFacts';
import type { MessageActionProps } from '../extension';
import { MenuItem } from '../MenuItem';
import { usePinning, usePins } from './queries';

export function PinMenuItem({ conversation, message }: MessageActionProps): ReactElement | null {
  const mayPin = kindPolicies[conversation.kind].allowsPins && isInCharge(conversation);
  return mayPin ? <PinOrUnpin message={message} /> : null;
}

function PinOrUnpin({ message }: Pick<MessageActionProps, 'message'>): ReactElement {
  const { t } = useTranslation('board');
  const isPinned = usePins(message.conversationId).data?.some(
    pin => pin.message.seq === message.seq
  );
  const action = isPinned ? 'remove' : 'add';
  const { mutate } = usePinning(action);
  return (
    <MenuItem
      icon={isPinned ? 'pin-off-outline' : 'pin-outline'}
      label={t(`pin.${action}`)}
      onPress={() => mutate(message)}
    />
  );
}
