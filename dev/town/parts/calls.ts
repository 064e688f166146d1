import { randomUUID } from 'node:crypto';
import { conversationEndpoints } from '@hereabouts/contracts';
import { conversationsOf, type Cast, type Happening } from '../part';

/** A video call that Maya missed. */
export async function calls({ hana, maya }: Cast): Promise<Happening[]> {
  if ((await conversationsOf(hana)).some(({ peer }) => peer?.id === maya.id)) return [];

  async function act(): Promise<void> {
    const chat = await hana.call(conversationEndpoints.create, { body: { userIds: [maya.id] } });
    const callId = randomUUID();
    hana.socket.send({
      type: 'call.invite',
      conversationId: chat.id,
      media: 'video',
      clientId: callId,
    });
    hana.socket.send({ type: 'call.end', callId });
    await hana.socket.settle();
  }
  return [{ minutesAgo: 41, act }];
}
