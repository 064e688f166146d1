import {
  conversationEndpoints,
  groupEndpoints,
  type Conversation,
  type EndpointInput,
  type Profile,
} from '@hereabouts/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Api } from '../api/client';
import { useChat } from '../chat/ChatContext';
import { participantsKey } from '../chat/useParticipants';
import { showToast } from '../core/feedback/toast';
import { useServices } from '../core/services/services';
import { t } from '../i18n';

type Request<Input> = UseMutationResult<Conversation, Error, Input>;
export type NewConversation = EndpointInput<typeof conversationEndpoints.create>['body'];

/** A request that answers with a conversation, which every screen then shows at once. */
function useConversationRequest<Input>(
  request: (api: Api, input: Input) => Promise<Conversation>
): Request<Input> {
  const { api, queryClient } = useServices();
  const chat = useChat();
  return useMutation({
    mutationFn: (input: Input) => request(api, input),
    onSuccess(conversation) {
      chat.adopt(conversation);
      void queryClient.invalidateQueries({ queryKey: participantsKey(conversation.id) });
    },
    meta: { inlineError: true },
  });
}

export function useStartConversation(): Request<NewConversation> {
  return useConversationRequest((api, body) => api.call(conversationEndpoints.create, { body }));
}

export function useRenameGroup(id: string): Request<string> {
  return useConversationRequest((api, title) =>
    api.call(groupEndpoints.rename, { params: { id }, body: { title } })
  );
}

export function useAddToGroup(id: string): Request<Profile[]> {
  return useConversationRequest(async (api, people) => {
    const body = { userIds: people.map(person => person.id) };
    const { invitedIds, ...group } = await api.call(groupEndpoints.add, { params: { id }, body });
    const invited = people.filter(person => invitedIds.includes(person.id));
    const names = invited.map(person => person.displayName).join(', ');
    if (names) showToast(t('requests:invitation.sent', { names }), 'info');
    return group;
  });
}
