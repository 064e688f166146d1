export type SearchRoutes = {
  AskPlace: undefined;
  /** Without a conversation, it covers all of mine. */
  SearchChats: { conversationId: string } | undefined;
};
