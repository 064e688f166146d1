import type { Message } from '@hereabouts/contracts';

export function myReaction({ reactions }: Message): string | undefined {
  return reactions?.find(({ mine }) => mine)?.emoji;
}

/** The message as it will be once my reaction is `chosen`, or taken back if that is null. */
export function withMyReaction(message: Message, chosen: string | null): Message {
  const counts = new Map(
    message.reactions?.map(({ emoji, count, mine }) => [emoji, count - Number(mine)])
  );
  if (chosen) counts.set(chosen, (counts.get(chosen) ?? 0) + 1);
  const reactions = [...counts]
    .filter(([, count]) => count > 0)
    .map(([emoji, count]) => ({ emoji, count, mine: emoji === chosen }));
  return { ...message, reactions };
}
