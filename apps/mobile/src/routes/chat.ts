export type ChatRoutes = {
  Conversation: { conversationId: string };
};
