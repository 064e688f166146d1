import { pulseEndpoints, type Conversation } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../chat/ChatContext';
import { ConfirmRequest } from '../core/ui/ConfirmRequest';
import { useServices } from '../core/services/services';
import { pulseKeys } from './queries';

interface EndPulseDialogProps {
  /** Null keeps the dialog closed. */
  pulse: Pick<Conversation, 'id' | 'title'> | null;
  onClose: () => void;
}

export function EndPulseDialog({ pulse, onClose }: EndPulseDialogProps): ReactElement {
  const { t } = useTranslation('pulses');
  const { api, queryClient } = useServices();
  const chat = useChat();

  async function end({ id }: { id: string }): Promise<void> {
    await api.call(pulseEndpoints.end, { params: { id } });
    await Promise.all([
      chat.refresh(id),
      queryClient.invalidateQueries({ queryKey: pulseKeys.mine }),
    ]);
  }

  return (
    <ConfirmRequest
      subject={pulse}
      title={t('end.title', { title: pulse?.title ?? '' })}
      body={t('end.body')}
      confirmLabel={t('end.confirm')}
      request={end}
      onClose={onClose}
    />
  );
}
