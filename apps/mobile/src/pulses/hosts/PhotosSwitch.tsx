import { pulseEndpoints } from '@hereabouts/contracts';
import { SwitchRow } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../chat/ChatContext';
import type { ConversationProps } from '../../chat/extension';
import { useServices } from '../../core/services/services';

export function PhotosSwitch({ conversation: { id, photosOff } }: ConversationProps): ReactElement {
  const { t } = useTranslation('photos');
  const { api } = useServices();
  const chat = useChat();
  const change = useMutation({
    async mutationFn(allowed: boolean) {
      await api.call(pulseEndpoints.edit, { params: { id }, body: { photosOff: !allowed } });
      await chat.refresh(id);
    },
  });
  return (
    <SwitchRow
      icon="image-outline"
      title={t('allow')}
      subtitle={t('allowHint')}
      value={change.isPending ? change.variables : !photosOff}
      disabled={change.isPending}
      onValueChange={allowed => change.mutate(allowed)}
    />
  );
}
