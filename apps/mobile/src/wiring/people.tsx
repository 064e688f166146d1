import { GroupInvitations } from '../groups/GroupInvitations';
import { AddToGroupScreen } from '../screens/AddToGroupScreen';
import { GroupInfoScreen } from '../screens/GroupInfoScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { NewGroupScreen } from '../screens/NewGroupScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import type { AppFeature } from './AppFeature';

export const peopleFeature: AppFeature = {
  chat: { ChatsHeader: GroupInvitations },
  screens: {
    NewChat: { component: NewChatScreen },
    NewGroup: { component: NewGroupScreen },
    Profile: { component: ProfileScreen },
    GroupInfo: { component: GroupInfoScreen },
    AddToGroup: { component: AddToGroupScreen },
  },
};
