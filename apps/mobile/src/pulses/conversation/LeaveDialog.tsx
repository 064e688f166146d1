import { Dialog } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { useLeave } from '../../chat/useLeave';

interface LeaveDialogProps extends ConversationProps {
  visible: boolean;
  onClose: () => void;
}

export function LeaveDialog({ conversation, visible, onClose }: LeaveDialogProps): ReactElement {
  const { t } = useTranslation(['pulses', 'common']);
  const { leave, leaving, error } = useLeave(conversation.id);
  const whileActive = conversation.role === 'admin' ? 'leave.bodyCreator' : 'leave.body';
  return (
    <Dialog
      destructive
      visible={visible}
      title={t('leave.title')}
      body={t(isClosed(conversation) ? 'leave.bodyClosed' : whileActive)}
      confirmLabel={t('leave.action')}
      cancelLabel={t('common:cancel')}
      busy={leaving}
      error={error}
      onConfirm={leave}
      onCancel={onClose}
    />
  );
}
