import type { IceConfig, ServerEvent } from '@hereabouts/contracts';
import { ParticipantRow } from '../conversations';
import type { Tx } from '../db/database';
import { Contact, User } from '../people/entities';
import { namedPerson } from '../people/person';
import type { Platform } from '../service/platform';
import type { Connection } from '../realtime/connection';
import type { Call } from './entities';
import type { IcePolicy } from './ice';

/** A member's devices: all of them, only one socket, or all but one. */
interface Audience {
  userId: string;
  only?: string;
  except?: string;
}

export function deviceOf({ userId, id }: Connection): Audience {
  return { userId, only: id };
}

/** Tells devices about a call, once the transaction commits. */
export class CallNews {
  constructor(
    private readonly platform: Platform,
    private readonly ice: IcePolicy
  ) {}

  async tellState(tx: Tx, call: Call, audience: Audience): Promise<void> {
    const { id: callId, conversationId, media, state } = call;
    if (state === 'ringing') {
      const outgoing = audience.userId === call.callerId;
      const id = outgoing ? call.calleeId : call.callerId;
      const peer = namedPerson(await tx.manager.findOneByOrFail(User, { id }));
      const request = { conversationId, userId: audience.userId, requestFrom: call.callerId };
      const fromStranger = !outgoing && (await tx.manager.existsBy(ParticipantRow, request));
      const facts = { callId, conversationId, media, peer, outgoing, fromStranger };
      this.tell(tx, audience, { type: 'call.ringing', ...facts });
    } else if (state === 'connected') {
      this.tell(tx, audience, {
        type: 'call.accepted',
        callId,
        ice: await this.route(tx, call, audience.userId),
      });
    } else if (state === 'missed') {
      this.tell(tx, audience, { type: 'call.missed', callId });
    } else {
      const facts = { durationMs: call.durationMs ?? undefined, lost: call.lost };
      this.tell(tx, audience, { type: 'call.ended', callId, reason: state, ...facts });
    }
  }

  tellElsewhere(tx: Tx, callId: string, audience: Audience): void {
    this.tell(tx, audience, { type: 'call.ended', callId, reason: 'elsewhere' });
  }

  private tell(tx: Tx, { userId, ...devices }: Audience, event: ServerEvent): void {
    this.platform.sockets.sendOnCommit(tx, [userId], event, devices);
  }

  private async route(tx: Tx, { callerId, calleeId }: Call, userId: string): Promise<IceConfig> {
    const contacts = await tx.manager.findBy(Contact, [
      { ownerId: callerId, contactUserId: calleeId },
      { ownerId: calleeId, contactUserId: callerId },
    ]);
    return {
      iceServers: this.ice.servers(userId, this.platform.clock.now()),
      iceTransportPolicy: this.ice.relayStrangers && contacts.length < 2 ? 'relay' : 'all',
    };
  }
}
