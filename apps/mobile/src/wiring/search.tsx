import { AskPlaceScreen } from '../screens/AskPlaceScreen';
import { SearchChatsScreen } from '../screens/SearchChatsScreen';
import { SearchButton } from '../search/chats/entrances';
import type { AppFeature } from './AppFeature';

export const searchFeature: AppFeature = {
  screens: {
    AskPlace: { component: AskPlaceScreen, options: { animation: 'fade' } },
    SearchChats: { component: SearchChatsScreen, options: { animation: 'fade' } },
  },
  chat: { HeaderActions: SearchButton },
};
