/** The key of any query about one conversation. Erasing the conversation removes them all. */
export function conversationKey(conversationId: string, ...rest: string[]): string[] {
  return ['conversation', conversationId, ...rest];
}
