import { onDemand } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { useLeave } from '../../chat/useLeave';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';

interface LeaveDialogProps extends ConversationProps {
  visible: boolean;
  onClose: () => void;
}

export const LeaveDialog = onDemand(MountedLeaveDialog, props => props.visible);

function MountedLeaveDialog({ conversation, visible, onClose }: LeaveDialogProps): ReactElement {
  const { t } = useTranslation('pulses');
  const leave = useLeave();
  const whileActive = conversation.role === 'admin' ? 'leave.bodyCreator' : 'leave.body';
  return (
    <ConfirmRequest
      subject={visible ? conversation.id : null}
      title={t('leave.title')}
      body={t(isClosed(conversation) ? 'leave.bodyClosed' : whileActive)}
      confirmLabel={t('leave.action')}
      request={leave}
      onClose={onClose}
    />
  );
}
