import { conversationEndpoints, type Person } from '@hereabouts/contracts';
import { ChoiceRow, onDemand, Section } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequest } from '../core/ui/ConfirmRequest';
import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';
import { personName } from '../people/person';
import { useChat } from './ChatContext';
import { useKindExtension, type ConversationProps } from './extension';
import { participantsKey } from './useParticipants';

interface RemoveParticipantDialogProps extends ConversationProps {
  person: Person | null;
  onClose: () => void;
}

export const RemoveParticipantDialog = onDemand(
  MountedRemoveParticipantDialog,
  props => props.person
);

function MountedRemoveParticipantDialog({
  conversation: { id, kind },
  person,
  onClose,
}: RemoveParticipantDialogProps): ReactElement {
  const { t } = useTranslation('chat');
  const { api, queryClient } = useServices();
  const chat = useChat();
  const { removal, removeMessagesOf } = useKindExtension(kind);
  const [sweeping, setSweeping] = useState(false);

  async function remove(unwanted: Person): Promise<void> {
    const params = { id, personId: unwanted.id };
    await api.call(conversationEndpoints.removeParticipant, { params });
    if (sweeping) await removeMessagesOf?.(api, params);
    showToast(t('participant.removed', { name: personName(unwanted) }));
    void queryClient.invalidateQueries({ queryKey: participantsKey(id) });
    void chat.refresh(id);
  }

  function close(): void {
    setSweeping(false);
    onClose();
  }

  return (
    <ConfirmRequest
      subject={person}
      title={t('participant.removeTitle', { name: person ? personName(person) : '' })}
      body={removal?.warning() ?? t('participant.removeWarning')}
      confirmLabel={t('remove.confirm')}
      request={remove}
      onClose={close}
    >
      {removeMessagesOf && (
        <Section>
          <ChoiceRow
            role="checkbox"
            title={t('participant.removeMessages')}
            selected={sweeping}
            onPress={() => setSweeping(!sweeping)}
          />
        </Section>
      )}
    </ConfirmRequest>
  );
}
