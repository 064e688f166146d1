export type PeopleRoutes = {
  NewChat: undefined;
  NewGroup: undefined;
  /** With `conversationId`, it serves as that direct chat's info and offers mute. */
  Profile: { userId: string; conversationId?: string };
  GroupInfo: { conversationId: string };
  AddToGroup: { conversationId: string };
};
