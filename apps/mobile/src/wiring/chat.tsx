import { ChatProvider } from '../chat/ChatProvider';
import { useUnreadTotal } from '../chat/hooks';
import { ChatsScreen } from '../screens/ChatsScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import type { AppFeature } from './AppFeature';

export const chatFeature: AppFeature = {
  Provider: ChatProvider,
  tabs: { Chats: ChatsScreen },
  tabBadges: { Chats: useUnreadTotal },
  screens: { Conversation: { component: ConversationScreen } },
};
