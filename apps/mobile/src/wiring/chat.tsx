import { useUnreadTotal } from '../chat/hooks';
import { startChat } from '../chat/start';
import { ChatsScreen } from '../screens/ChatsScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import type { AppFeature } from './AppFeature';

export const chatFeature: AppFeature = {
  start: startChat,
  tabs: { Chats: ChatsScreen },
  tabBadges: { Chats: useUnreadTotal },
  screens: { Conversation: { component: ConversationScreen } },
};
