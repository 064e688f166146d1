import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  limits,
  type ServerEvent,
  type Wave,
  type WaveOpener,
  type WaveTarget,
} from '@hereabouts/contracts';
import { MoreThan } from 'typeorm';
import type { Conversations } from '../../conversations';
import type { Tx } from '../../db/database';
import type { User } from '../../people/entities';
import { lockMembers } from '../../people/locks';
import type { Platform } from '../../service/platform';
import type { Quota } from '../../platform/quotas';
import { Refusal } from '../../platform/refusal';
import { openChatsOf, startChat } from '../chats/start';
import { WaveRow } from '../entities';
import { requireWavesOn } from '../intro';
import { tell } from '../tell';
import { addressOf } from './address';
import { blockedEitherWay, fateOf, rememberPass } from './delivery';
import { pendingWaves, waveView } from './pending';

type Outcome = { wave: Wave } | { conversationId: string };

/** Sending and answering waves. Whatever changes a wave holds the lock of one of its accounts. */
export class Waves {
  private readonly daily: Quota;

  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations
  ) {
    this.daily = platform.quotas.define({
      name: 'waves',
      limit: limits.meet.wavesPerDay,
      windowMs: DAY_MS,
      refusal: 'daily_wave_limit',
    });
  }

  async send(tx: Tx, senderId: string, target: WaveTarget, opener: WaveOpener): Promise<Outcome> {
    const { manager } = tx;
    const now = this.platform.clock.now();
    const { recipientId } = await addressOf(manager, senderId, target, now);
    if (recipientId === senderId) {
      throw new Refusal('invalid_request', { message: 'You cannot wave at yourself.' });
    }
    const users = await lockMembers(tx, [senderId, recipientId]);
    await requireWavesOn(manager, senderId);
    // Read again: until the locks were held, either could still hide or change their identity.
    const address = await addressOf(manager, senderId, target, now);

    const chats = await openChatsOf(manager, senderId, now);
    const chat = chats.find(({ theirs }) => theirs === address.recipient.knownAs);
    if (chat) return { conversationId: chat.conversationId };

    const wave: WaveRow = {
      ...address,
      id: randomUUID(),
      opener,
      state: await fateOf(manager, address, users[1], now),
      lapsesAt: new Date(now + limits.meet.waveMs),
    };
    const opposite = await this.opposite(tx, wave);
    const blocked = await blockedEitherWay(manager, senderId, recipientId);
    if (opposite && opposite.state !== 'barred' && !blocked) {
      return { conversationId: await this.match(tx, users, opposite, wave) };
    }
    // Arriving without crossing, it would tell the recipient that their own wave was dropped.
    if (opposite) wave.state = 'barred';
    return { wave: waveView(await this.store(tx, wave, users), senderId, users, now) };
  }

  /** The chat's id, or null for a wave that can lead nowhere any more. */
  async accept(tx: Tx, userId: string, id: string): Promise<string | null> {
    const { wave, users } = await this.lockReceived(tx, userId, id);
    if (wave.state === 'accepted') {
      const chats = await openChatsOf(tx.manager, userId, this.platform.clock.now());
      const opened = chats.find(
        ({ mine, theirs }) => mine === wave.recipient.knownAs && theirs === wave.sender.knownAs
      );
      return opened?.conversationId ?? null;
    }
    if (wave.state !== 'shown') return null;
    if (!(await blockedEitherWay(tx.manager, userId, wave.senderId))) {
      return this.match(tx, users, wave);
    }
    await tx.manager.update(WaveRow, id, { state: 'barred' });
    tell(tx, this.platform, [userId]);
    return null;
  }

  async pass(tx: Tx, userId: string, id: string): Promise<void> {
    const { wave } = await this.lockReceived(tx, userId, id);
    if (wave.state === 'accepted') return;
    const pass = { passerId: userId, passedId: wave.senderId, knownAs: wave.sender.knownAs };
    await rememberPass(tx.manager, pass, this.platform.clock.now());
    await tx.manager.update(WaveRow, { id, state: 'shown' }, { state: 'unshown' });
    tell(tx, this.platform, [userId]);
  }

  /** The pending wave between the same two identities, the other way round. */
  private async opposite({ manager }: Tx, wave: WaveRow): Promise<WaveRow | undefined> {
    const back = { senderId: wave.recipientId, recipientId: wave.senderId };
    return (await pendingWaves(manager, back, this.platform.clock.now())).find(
      ({ sender, recipient }) =>
        sender.knownAs === wave.recipient.knownAs && recipient.knownAs === wave.sender.knownAs
    );
  }

  /** Counts it the same whatever its fate. A wave still pending at that identity stands in for it. */
  private async store(tx: Tx, wave: WaveRow, users: User[]): Promise<WaveRow> {
    const { senderId, recipientId } = wave;
    const now = this.platform.clock.now();
    const pending = await pendingWaves(tx.manager, { senderId }, now);
    const earlier = pending.find(({ recipient }) => recipient.knownAs === wave.recipient.knownAs);
    if (earlier) return earlier;
    await this.daily.take(tx, senderId);
    if (pending.length >= limits.meet.pendingWaves) {
      throw new Refusal('pending_wave_limit', { retryAt: pending.at(-1)?.lapsesAt.getTime() });
    }

    await tx.manager.insert(WaveRow, wave);
    tell(tx, this.platform, [senderId]);
    // Waving and taking it back, over and over, must not keep ringing someone's phone.
    const pair = { senderId, recipientId, state: 'withdrawn' } as const;
    const takenBack = await pendingWaves(tx.manager, pair, now);
    const event: ServerEvent = takenBack.some(
      ({ sender }) => sender.knownAs === wave.sender.knownAs
    )
      ? { type: 'meet.changed' }
      : { type: 'wave.new', wave: waveView(wave, recipientId, users, now) };
    tell(tx, this.platform, wave.state === 'shown' ? [recipientId] : [], event);
    return wave;
  }

  private async match(tx: Tx, users: User[], wave: WaveRow, back?: WaveRow): Promise<string> {
    await tx.manager.update(WaveRow, wave.id, { state: 'accepted' });
    const conversationId = await startChat(tx, this.engine, users, wave, back);
    tell(tx, this.platform, [wave.recipientId]);
    tell(tx, this.platform, [wave.senderId], {
      type: 'wave.accepted',
      wave: waveView(wave, wave.senderId, users, this.platform.clock.now()),
      conversationId,
    });
    return conversationId;
  }

  private async lockReceived(
    tx: Tx,
    recipientId: string,
    id: string
  ): Promise<{ wave: WaveRow; users: User[] }> {
    const read = async (): Promise<WaveRow> => {
      const lapsesAt = MoreThan(new Date(this.platform.clock.now()));
      const wave = await tx.manager.findOneBy(WaveRow, { id, recipientId, lapsesAt });
      if (!wave) throw new Refusal('wave_gone');
      return wave;
    };
    const users = await lockMembers(tx, [(await read()).senderId, recipientId]);
    return { wave: await read(), users };
  }
}
