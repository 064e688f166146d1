import { conversationEndpoints } from '@hereabouts/contracts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { errorText } from '../core/errorText';
import { useServices } from '../core/services';
import { useChat } from './ChatContext';

interface Leave {
  /** Leaves without asking, and returns to the tabs. */
  leave: () => void;
  leaving: boolean;
  /** Why the last try failed, for the dialog that asked. */
  error: string | undefined;
}

export function useLeave(id: string): Leave {
  const { api } = useServices();
  const navigation = useNavigation();
  const chat = useChat();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.call(conversationEndpoints.leave, { params: { id } }),
    onSuccess() {
      navigation.dispatch(StackActions.popToTop());
      chat.erase(id, 'left');
    },
    meta: { inlineError: true },
  });
  return { leave: () => mutate(), leaving: isPending, error: error ? errorText(error) : undefined };
}
