import { randomUUID } from 'node:crypto';
import { allowsPhotos, DAY_MS, limits, MINUTE_MS, type Photo } from '@hereabouts/contracts';
import { IsNull, LessThanOrEqual, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { blockedReach } from '../blocks/rules';
import {
  canSee,
  MessageRow,
  PhotoRow,
  Visibility,
  withFolded,
  writeRefusal,
  type Conversations,
  type Membership,
} from '../conversations';
import type { Tx } from '../db/database';
import type { Quota } from '../platform/quotas';
import { found, Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { encodePhoto } from './encodePhoto';
import type { FileStore } from './stores/fileStore';

/** Far longer than writing a file can take. */
const WRITING_MS = 10 * MINUTE_MS;
const SWEEP_BATCH = 20;

const fileNameOf = (id: string): string => `${id}.jpg`;

/** A direct chat keeps the words of someone whom I have blocked, but not their photos. */
async function showsItsPhoto(
  manager: EntityManager,
  membership: Membership,
  message: MessageRow
): Promise<boolean> {
  const visibility = await Visibility.of(manager, membership.userId);
  return (
    canSee(withFolded(visibility.viewer(membership)), message) &&
    blockedReach(visibility.blocks, membership.userId, message.senderId) !== 'blocked_by_you'
  );
}

/**
 * A photo's row is made before its file and deleted after it. So whenever a process dies, no file
 * is left that the sweep does not know of.
 */
export class Photos {
  private readonly allowance: Quota;

  constructor(
    private readonly platform: Platform,
    private readonly conversations: Conversations,
    private readonly files: FileStore
  ) {
    this.allowance = platform.quotas.define({
      name: 'photos',
      limit: limits.photo.perDay,
      windowMs: DAY_MS,
      refusal: 'photo_limit',
    });
  }

  async upload(userId: string, conversationId: string, file: Uint8Array): Promise<Photo> {
    const { db, clock, images } = this.platform;
    const after = (ms: number): Date => new Date(clock.now() + ms);
    await this.requireAllowed(
      db.manager,
      await this.conversations.membershipOf(userId, conversationId)
    );
    const { remaining, retryAt } = await this.allowance.balance(userId);
    if (remaining === 0) throw new Refusal('photo_limit', { retryAt });

    const { jpeg, ...outline } = await images.convert(
      userId,
      file,
      'photo_unreadable',
      encodePhoto
    );
    const id = randomUUID();
    await db.transact(({ manager }) =>
      manager.insert(PhotoRow, { id, userId, ...outline, deleteAt: after(WRITING_MS) })
    );
    await this.files.put(fileNameOf(id), jpeg);
    // Only now does it join its conversation, or a purge could sweep it ahead of the writing.
    await this.conversations.withMembership(userId, conversationId, async tx => {
      await this.allowance.take(tx, userId);
      await tx.manager.update(PhotoRow, id, {
        conversationId,
        deleteAt: after(limits.photo.unsentMs),
      });
    });
    return { id, ...outline };
  }

  /** Refuses all but those who can see its message. Until it has one, it is its uploader's alone. */
  async readAs(userId: string, id: string): Promise<Uint8Array> {
    const { manager } = this.platform.db;
    const { seq, deleteAt, ...photo } = found(await manager.findOneBy(PhotoRow, { id }));
    const membership = await this.conversations.membershipOf(userId, found(photo.conversationId));
    const message =
      seq && (await manager.findOneBy(MessageRow, { conversationId: membership.id, seq }));
    const isShown = message
      ? !deleteAt && (await showsItsPhoto(manager, membership, message))
      : photo.userId === userId;
    if (!isShown) throw new Refusal('not_found');
    return found(await this.read(id));
  }

  read(id: string): Promise<Uint8Array | undefined> {
    return this.files.get(fileNameOf(id));
  }

  sentBy(userId: string): Promise<PhotoRow[]> {
    return this.platform.db.manager.findBy(PhotoRow, { userId, deleteAt: IsNull() });
  }

  /** They are refused once `tx` commits, and the sweep takes their files moments later. */
  async erase({ manager }: Tx, which: FindOptionsWhere<PhotoRow>): Promise<void> {
    await manager.update(PhotoRow, which, { deleteAt: new Date(this.platform.clock.now()) });
  }

  /** It takes no lock, since two processes that delete the same file do no harm. */
  readonly sweep = async (now: number): Promise<boolean> => {
    const { db } = this.platform;
    const where = { deleteAt: LessThanOrEqual(new Date(now)) };
    const ids = (await db.manager.find(PhotoRow, { where, take: SWEEP_BATCH })).map(({ id }) => id);
    if (ids.length === 0) return false;
    await Promise.all(ids.map(id => this.files.remove(fileNameOf(id))));
    await db.transact(({ manager }) => manager.delete(PhotoRow, ids));
    return true;
  };

  private async requireAllowed(manager: EntityManager, membership: Membership): Promise<void> {
    const roster = await this.conversations.rosters.of(manager, membership);
    const refusal = writeRefusal(membership, roster, membership.userId, this.platform.clock.now());
    if (refusal) throw new Refusal(refusal);
    if (!allowsPhotos(membership)) throw new Refusal('photos_off');
  }
}
