import { useUnreadTotal } from '../chat/hooks';
import { PinStrip } from '../chat/pins/PinStrip';
import { startChat } from '../chat/start';
import { ArchivedChatsScreen } from '../screens/ArchivedChatsScreen';
import { ChatsScreen } from '../screens/ChatsScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import type { AppFeature } from './AppFeature';

export const chatFeature: AppFeature = {
  start: startChat,
  tabs: { Chats: ChatsScreen },
  tabBadges: { Chats: useUnreadTotal },
  screens: {
    Conversation: { component: ConversationScreen },
    // A swipe there drags the picture.
    Photo: { component: PhotoScreen, options: { animation: 'fade', gestureEnabled: false } },
    ArchivedChats: { component: ArchivedChatsScreen },
  },
  chat: { kinds: { group: { Banner: PinStrip } } },
};
