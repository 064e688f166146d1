export type ChatRoutes = {
  /** With `seq`, it goes to that message and highlights it, also if the screen is open already. */
  Conversation: { conversationId: string; seq?: number };
  Photo: { conversationId: string; seq: number };
  ArchivedChats: undefined;
};
