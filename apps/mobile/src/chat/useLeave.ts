import { conversationEndpoints } from '@hereabouts/contracts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../core/services/services';
import { useChat } from './ChatContext';

/** Leaves a conversation without asking, and returns to the tabs. */
export function useLeave(): (id: string) => Promise<void> {
  const { api } = useServices();
  const navigation = useNavigation();
  const chat = useChat();
  return async id => {
    await api.call(conversationEndpoints.leave, { params: { id } });
    navigation.dispatch(StackActions.popToTop());
    chat.erase(id, 'left');
  };
}
